import { BYTES_PER_MEGABYTE } from '@scorelark/client-core'
import { fireEvent, screen } from '@testing-library/react-native'
import {
  feedMicrophone,
  pickMp3,
  recordTake,
  startRecording,
  submitSource,
} from '../../dev/testing/flows'
import { fillField, pressButton, pressControl, renderApp } from '../../dev/testing/renderApp'

describe('Record', () => {
  test('a denied permission can be requested again', async () => {
    const { services } = renderApp()
    services.microphonePermission.request.mockResolvedValueOnce('denied')
    await pressButton('New transcription')
    await pressButton('Start recording')

    await pressButton('Allow microphone')

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen()
  })

  test('a blocked permission offers only the system settings', async () => {
    const { services } = renderApp()
    services.microphonePermission.check.mockResolvedValue('blocked')
    await pressButton('New transcription')

    await pressButton('Open settings')

    expect(services.microphonePermission.openSettings).toHaveBeenCalled()
    expect(screen.queryByText('Allow microphone')).toBeNull()
  })

  test.each([
    { amplitude: 50, hint: /very quiet/ },
    { amplitude: -32768, hint: /too loud/ },
  ])('an amplitude of $amplitude shows the hint $hint', async ({ amplitude, hint }) => {
    const app = renderApp()
    await startRecording()

    feedMicrophone(app, 4, amplitude)

    expect(screen.getByText(hint)).toBeOnTheScreen()
  })

  test('a recording stops by itself at ten minutes', async () => {
    const app = renderApp()
    await startRecording()

    feedMicrophone(app, 600)

    expect(await screen.findByText('0:00 / 10:00')).toBeOnTheScreen()
  })

  test('a take under three seconds is refused', async () => {
    await recordTake(renderApp(), 2)

    expect(await screen.findByText(/at least 3 seconds/)).toBeOnTheScreen()
  })

  test('a take can be played back', async () => {
    const app = renderApp()
    await recordTake(app, 5)

    await pressButton('Listen')

    expect([...app.device.playingPaths]).toEqual([expect.stringMatching(/takes/)])
  })

  test('leaving during a recording keeps the take, also after a restart', async () => {
    const app = renderApp()
    await startRecording()
    feedMicrophone(app, 20)

    await pressButton('Back')
    await screen.findByText(/No transcriptions yet/)
    app.restartApp()
    await pressButton('New transcription')

    expect(await screen.findByText('0:00 / 0:20')).toBeOnTheScreen()
  })

  test('Retake deletes the take', async () => {
    const app = renderApp()
    await recordTake(app, 5)

    await pressButton('Retake')
    await pressButton('Discard')

    await screen.findByRole('button', { name: 'Start recording' })
    expect(app.device.files.size).toBe(0)
  })
})

describe('Upload', () => {
  const oversized = { sizeBytes: 60 * BYTES_PER_MEGABYTE }
  const sizeMessage = 'This file is 60 MB. The limit is 50 MB.'

  test.each([
    { name: 'a 60 MB file', metadata: {}, content: oversized, message: sizeMessage },
    {
      name: 'a 60 MB file of unreported size',
      metadata: { sizeBytes: null },
      content: oversized,
      message: sizeMessage,
    },
    {
      name: 'an 11 minute file',
      metadata: {},
      content: { durationSec: 660 },
      message: /11:00 long/,
    },
    {
      name: 'a WAV file',
      metadata: { name: 'a.wav', mimeType: 'audio/wav' },
      content: {},
      message: /isn’t an MP3/,
    },
  ])('$name is refused', async ({ metadata, content, message }) => {
    await pickMp3(renderApp(), metadata, content)

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull()
  })

  test('a non-Latin .MP3 name without a type or size becomes the title', async () => {
    await pickMp3(renderApp(), { name: 'Калинка.MP3', mimeType: null, sizeBytes: null })

    await pressButton('Next')

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Калинка')
  })

  test('uploading does not request the microphone', async () => {
    const app = renderApp()

    await pickMp3(app)
    await screen.findByText('My song')

    expect(app.services.microphonePermission.request).not.toHaveBeenCalled()
  })
})

describe('Link', () => {
  async function renderWithPastedLink(link: string) {
    const app = renderApp()
    app.services.clipboard.getText.mockResolvedValue(link)
    await pressButton('New transcription')
    await pressControl('tab', 'Link')
    await pressButton('Paste')
    return app
  }

  test('a typed trim reaches the server in seconds', async () => {
    const { user } = await renderWithPastedLink('https://youtu.be/concert')

    await fillField('Start', '1:00')
    await fillField('End', '3:00')
    await submitSource()

    await screen.findByRole('progressbar', { name: 'Queued' })
    expect(user.sources).toMatchObject([{ kind: 'videoLink', trimStartSec: 60, trimEndSec: 180 }])
  })

  test('moving a handle updates its field', async () => {
    await renderWithPastedLink('https://youtu.be/concert')

    const handle = await screen.findByLabelText('Start handle')
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

    expect(screen.getByLabelText('Start')).toHaveDisplayValue('0:30')
  })

  test('a span over ten minutes disables Next', async () => {
    await renderWithPastedLink('https://youtu.be/concert')

    await fillField('End', '12:00')

    expect(screen.getByText(/The limit is 10 minutes/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled()
  })

  test.each([
    { link: 'https://example.com/song', message: /Paste a link to a video on/ },
    { link: 'https://youtu.be/unavailable', message: /private, live or no longer available/ },
  ])('$link is refused with its reason', async ({ link, message }) => {
    await renderWithPastedLink(link)

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })
})
