import { act, screen } from '@testing-library/react-native'
import { pickMp3, recordTake, submitSource } from '../../dev/testing/flows'
import { pressButton, renderApp, type RenderedApp } from '../../dev/testing/renderApp'

const FAILED_JOB = { status: 'failed', errorCode: 'NO_MUSIC_DETECTED', isRetryable: true } as const

const findStage = (name: string) => screen.findByRole('progressbar', { name })

/** Submits a file whose connection is lost after the first chunk. Returns the spy on the transport. */
async function submitInterruptedUpload(app: RenderedApp) {
  const { uploadTransport } = app.services.clientAdapters
  const { sendChunk } = uploadTransport
  const sendChunkSpy = jest
    .spyOn(uploadTransport, 'sendChunk')
    .mockImplementationOnce(async (request) => {
      const response = await sendChunk(request)
      app.server.isReachable = false
      return response
    })
  await pickMp3(app)
  await submitSource()
  await screen.findByText(/Upload paused/)
  return sendChunkSpy
}

test('a running job shows its percentage and remaining time', async () => {
  renderApp({ transcriptions: [{ status: 'processing', progress: 40, etaSec: 20 }] })

  await pressButton('Ode to Joy')

  expect(await findStage('Analysing')).toHaveTextContent('40%')
  expect(screen.getByText('About 20 s left')).toBeOnTheScreen()
})

test.each([
  { transport: 'a socket', acceptsSockets: true },
  { transport: 'polling', acceptsSockets: false },
])('a finished job opens the score through $transport', async ({ acceptsSockets }) => {
  const { server } = renderApp({ transcriptions: [{ status: 'queued' }] })
  server.acceptsSockets = acceptsSockets
  await pressButton('Ode to Joy')
  await findStage('Queued')

  await act(() => server.runJobs())

  expect(await screen.findByRole('tab', { name: 'Notation' })).toBeOnTheScreen()
})

test('a job that fails shows the reason', async () => {
  const { server } = renderApp({ transcriptions: [{ status: 'queued' }] })
  server.jobErrorCode = 'SOURCE_UNAVAILABLE'
  await pressButton('Ode to Joy')

  await act(() => server.runJobs())

  expect(await screen.findByText(/This video is private/)).toBeOnTheScreen()
})

test('Retry queues a failed job again', async () => {
  renderApp({ transcriptions: [FAILED_JOB] })
  await pressButton('Ode to Joy')

  await pressButton('Retry')

  expect(await findStage('Queued')).toBeOnTheScreen()
})

test('a paused upload continues from the songbook when the connection returns', async () => {
  const app = renderApp()
  await submitInterruptedUpload(app)
  app.setOnline(false)
  await pressButton('Back to songbook')
  await screen.findByText('Paused')

  app.setOnline(true)

  expect(await screen.findByText('Queued')).toBeOnTheScreen()
})

test('after a restart an upload resumes from the acknowledged byte', async () => {
  const app = renderApp()
  const sendChunkSpy = await submitInterruptedUpload(app)
  const { receivedBytes } = app.user.sources[0]
  sendChunkSpy.mockClear()

  app.server.isReachable = true
  app.restartApp()

  await screen.findByText('Queued')
  expect(receivedBytes).toBeGreaterThan(0)
  expect(sendChunkSpy.mock.calls[0][0].startByte).toBe(receivedBytes)
})

test('a take whose upload was refused can be sent again after a restart', async () => {
  const app = renderApp()
  const restoreRoute = app.server.failRoute('POST /sources', 429, 'RATE_LIMITED')
  await recordTake(app, 5)
  await submitSource()
  await screen.findByText(/Too many attempts/)
  restoreRoute()

  app.restartApp()
  await pressButton(/^Recording \d/)
  await pressButton('Retry')

  await findStage('Queued')
  expect(app.user.sources).toMatchObject([{ kind: 'recording', status: 'ready' }])
})
