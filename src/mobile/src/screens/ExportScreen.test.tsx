import { act, screen, waitFor } from '@testing-library/react-native'
import { sendPageEvent } from '../../dev/testing/FakeScoreWebView'
import { chooseViewerAction } from '../../dev/testing/flows'
import { pressButton, pressControl, renderApp } from '../../dev/testing/renderApp'

async function openExport(app = renderApp({ transcriptions: [{}] })) {
  await chooseViewerAction('Export')
  return app
}

test('sharing a PDF passes the downloaded file to the share sheet', async () => {
  const { device, services } = await openExport()

  await pressButton('Share PDF')

  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalled())
  const [file] = services.shareSheet.shareFile.mock.calls[0]
  expect(file).toMatchObject({ name: 'Ode to Joy.pdf', mimeType: 'application/pdf' })
  expect(device.files.has(file.path)).toBe(true)
})

test('the chosen parts and paper size are exported', async () => {
  const { user } = await openExport()

  await pressControl('checkbox', 'Flute')
  await pressControl('radio', 'US Letter')
  await pressButton('Save file')

  await screen.findByText('File saved')
  expect(user.exports).toMatchObject([{ format: 'pdf', partIds: ['p2'], paperSize: 'letter' }])
})

test('the PDF preview of other parts is captured only after they are drawn', async () => {
  const { services } = await openExport()
  const captureDataUri = jest.spyOn(services.viewCapture, 'captureDataUri')
  async function drawPreview() {
    sendPageEvent({ type: 'ready' })
    sendPageEvent({ type: 'rendered' })
    await screen.findByLabelText('Preview of the first lines of the score')
  }
  await screen.findByRole('checkbox', { name: 'Flute' })
  await drawPreview()

  await pressControl('checkbox', 'Flute')
  expect(captureDataUri).toHaveBeenCalledTimes(1)

  await drawPreview()
  expect(captureDataUri).toHaveBeenCalledTimes(2)
})

test('nothing can be exported without a part', async () => {
  await openExport()

  await pressControl('checkbox', 'All parts')

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled()
})

test('an export can be mailed to the account', async () => {
  await openExport()

  await pressButton('Email it to me')

  expect(await screen.findByText('Sent to musician@example.com')).toBeOnTheScreen()
})

test('the MIDI preview plays the audio that the server renders', async () => {
  const { device } = await openExport()

  await pressControl('radio', 'MIDI')
  await pressButton('Listen to the MIDI')

  await waitFor(() =>
    expect([...device.playingPaths]).toEqual([expect.stringMatching(/preview.mp3$/)])
  )
})

test('a failed download is shown, and opens no share sheet', async () => {
  const { server, services } = await openExport()
  server.failRoute('GET /exports/:id/file', 500, 'INTERNAL_ERROR')

  await pressButton('Share PDF')

  expect(await screen.findByText(/Try again later/)).toBeOnTheScreen()
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled()
})

test('a free user is sent to the paywall', async () => {
  await openExport(renderApp({ account: { plan: 'free' }, transcriptions: [{ isDemo: true }] }))

  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen()
})

test('a demo is transcribed in full, and the export continues with the result', async () => {
  const { server, user } = await openExport(renderApp({ transcriptions: [{ isDemo: true }] }))

  await pressButton('Transcribe the full piece')
  await screen.findByRole('progressbar', { name: 'Queued' })
  await act(() => server.runJobs())
  await pressButton('Save file')

  await screen.findByText('File saved')
  expect(user.transcriptions[0]).toMatchObject({
    id: user.exports[0].transcriptionId,
    isDemo: false,
  })
})
