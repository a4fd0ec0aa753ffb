import { WaveFile } from 'wavefile'
import {
  RECORDING_SAMPLE_RATE,
  type MicrophonePermission,
  type PermissionStatus,
  type Recorder,
} from '../../../src/services/microphone'
import { writeFile } from './files'
import { showSystemDialog } from './systemDialog'

const PERMISSION_KEY = 'microphonePermission'
const RECORDING_PATH = 'documents/recording.wav'
const BLOCK_SIZE = 4096
const MAX_SAMPLE_VALUE = 32_767

async function checkPermission(): Promise<PermissionStatus> {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? 'denied'
}

async function promptForPermission(title: string): Promise<void> {
  const message = 'Allow Scorelark to use the microphone?'
  const choice = await showSystemDialog({ title, message, choices: ['Allow', 'Don’t allow'] })
  localStorage.setItem(PERMISSION_KEY, choice === 'Allow' ? 'granted' : 'blocked')
}

/** Behaves like iOS, which prompts once and then leaves the choice to its settings. */
export const microphonePermission: MicrophonePermission = {
  check: checkPermission,
  async request() {
    if ((await checkPermission()) === 'denied') await promptForPermission('Microphone')
    return checkPermission()
  },
  openSettings: () => promptForPermission('Settings'),
}

let recording: { stream: MediaStream; context: AudioContext; blocks: Int16Array<ArrayBuffer>[] }

export const recorder: Recorder = {
  async start(onSamples) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
    })
    const context = new AudioContext({ sampleRate: RECORDING_SAMPLE_RATE, latencyHint: 'playback' })
    recording = { stream, context, blocks: [] }
    const processor = context.createScriptProcessor(BLOCK_SIZE, 1, 1)
    processor.onaudioprocess = ({ inputBuffer }) => {
      const block = Int16Array.from(
        inputBuffer.getChannelData(0),
        (sample) => Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE
      )
      recording.blocks.push(block)
      onSamples(block)
    }
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination)
  },
  async stop() {
    const { stream, context, blocks } = recording
    stream.getTracks().forEach((track) => track.stop())
    await context.close()
    const wav = new WaveFile()
    wav.fromScratch(
      1,
      RECORDING_SAMPLE_RATE,
      '16',
      new Int16Array(await new Blob(blocks).arrayBuffer())
    )
    await writeFile(RECORDING_PATH, new Uint8Array(wav.toBuffer()))
    return RECORDING_PATH
  },
}
