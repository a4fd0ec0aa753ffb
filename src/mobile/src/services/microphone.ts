import type { FilePath } from './files'

export const RECORDING_SAMPLE_RATE = 44_100

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked'

export interface MicrophonePermission {
  /** On Android, `check` reports `denied` for a blocked permission. */
  check(): Promise<PermissionStatus>
  request(): Promise<PermissionStatus>
  openSettings(): Promise<void>
}

export interface Recorder {
  /** Records 16-bit mono audio, and passes each block of it to `onSamples`. */
  start(onSamples: (samples: Int16Array) => void): Promise<void>
  /** Returns the WAV file, which the next recording overwrites. */
  stop(): Promise<FilePath>
}
