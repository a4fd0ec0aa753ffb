import type { FilePath } from './files'

export interface AudioFile {
  durationSec: number
  /** Starts or resumes playback. `onEnd` runs when the file ends, not when it is paused. */
  play(onEnd: () => void): void
  pause(): void
  seek(positionSec: number): void
  /** Changes the tempo and keeps the pitch. A paused file stays paused. */
  setSpeed(rate: number): void
  getPositionSec(): Promise<number>
  release(): void
}

export interface AudioFiles {
  /** `path` must be ASCII without spaces, because iOS parses it as a URL. */
  load(path: FilePath): Promise<AudioFile>
}
