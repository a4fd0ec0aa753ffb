import { BYTES_PER_MEGABYTE } from '@scorelark/client-core'
import { act, screen } from '@testing-library/react-native'
import type { PickedFile } from '../../src/services/documents'
import { RECORDING_SAMPLE_RATE } from '../../src/services/microphone'
import type { FakeFile } from './FakeDevice'
import { pressButton, pressControl, type RenderedApp } from './renderApp'

/** `metadata` is what the picker reports, and `content` is what the file really is. */
export async function pickMp3(
  { device, services }: RenderedApp,
  metadata: Partial<PickedFile> = {},
  content: Partial<FakeFile> = {}
): Promise<void> {
  const file = { sizeBytes: 3 * BYTES_PER_MEGABYTE, durationSec: 120, ...content }
  services.documentPicker.pickMp3.mockResolvedValue({
    name: 'My_song.mp3',
    mimeType: 'audio/mpeg',
    sizeBytes: file.sizeBytes,
    copyTo: async (path: string) => device.files.set(path, file),
    ...metadata,
  })
  await pressButton('New transcription')
  await pressControl('tab', 'Upload')
  await pressButton('Choose an MP3')
}

export async function startRecording(): Promise<void> {
  await pressButton('New transcription')
  await pressButton('Start recording')
  await screen.findByRole('button', { name: 'Stop recording' })
}

export function feedMicrophone(
  { device }: RenderedApp,
  durationSec: number,
  amplitude = 8000
): void {
  const oneSecond = new Int16Array(RECORDING_SAMPLE_RATE).fill(amplitude)
  act(() => {
    for (let second = 0; second < durationSec; second += 1) device.microphoneListener?.(oneSecond)
  })
}

export async function recordTake(app: RenderedApp, durationSec: number): Promise<void> {
  await startRecording()
  feedMicrophone(app, durationSec)
  await pressButton('Stop recording')
}

export async function submitSource(): Promise<void> {
  await pressButton('Next')
  await pressButton('Transcribe')
}

/** Opens the songbook's "Ode to Joy", and chooses an item of the viewer's menu. */
export async function chooseViewerAction(name: string): Promise<void> {
  await pressButton(/Ode to Joy/)
  await pressButton('More actions')
  await pressButton(name)
}
