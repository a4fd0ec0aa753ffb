import { toByteArray } from 'base64-js'
import pTimeout from 'p-timeout'
import { Platform } from 'react-native'
import AudioRecord from 'react-native-audio-record'
import * as Permissions from 'react-native-permissions'
import {
  RECORDING_SAMPLE_RATE,
  type MicrophonePermission,
  type PermissionStatus,
  type Recorder,
} from '../microphone'
import { setPlaybackCategory } from './audioFiles'

const { ANDROID, IOS } = Permissions.PERMISSIONS
const PERMISSION = Platform.OS === 'ios' ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO
const STATUSES: Record<Permissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
}

/** Android's VOICE_RECOGNITION source has no gain control or noise suppression, which suits music. */
const ANDROID_AUDIO_SOURCE = 6
const WAV_FILE_NAME = 'recording.wav'
const STOP_TIMEOUT_MS = 30_000

export const microphonePermission: MicrophonePermission = {
  check: async () => STATUSES[await Permissions.check(PERMISSION)],
  request: async () => STATUSES[await Permissions.request(PERMISSION)],
  openSettings: () => Permissions.openSettings(),
}

let isRecording = false

export const recorder: Recorder = {
  async start(onSamples) {
    if (isRecording) throw new Error('start was called during a recording')
    isRecording = true
    AudioRecord.init({
      sampleRate: RECORDING_SAMPLE_RATE,
      channels: 1,
      bitsPerSample: 16,
      audioSource: ANDROID_AUDIO_SOURCE,
      wavFile: WAV_FILE_NAME,
    })
    AudioRecord.on('data', (base64) => onSamples(new Int16Array(toByteArray(base64).buffer)))
    AudioRecord.start()
  },
  async stop() {
    if (!isRecording) throw new Error('stop was called without a recording')
    try {
      await pTimeout(AudioRecord.stop(), { milliseconds: STOP_TIMEOUT_MS })
      return `documents/${WAV_FILE_NAME}`
    } finally {
      isRecording = false
      // On iOS the library leaves the session in the Record category, which silences playback.
      setPlaybackCategory()
    }
  },
}
