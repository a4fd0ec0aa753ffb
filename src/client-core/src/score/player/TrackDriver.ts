import type { ScoreViewCommand } from '../protocol'

/** One loaded audio file: react-native-sound on the phone, an audio element in the browser. */
export interface AudioTrack {
  durationSec: number
  /** Starts or resumes playback. `onEnd` runs when the file ends. */
  play(onEnd: () => void): void
  pause(): void
  seek(positionSec: number): void
  /** Changes the tempo and keeps the pitch. A paused track stays paused. */
  setSpeed(rate: number): void
  getPositionSec(): Promise<number>
  release(): void
}

export interface TrackRequest {
  /** The API path of the MP3 file. */
  path: string
  /** A name for a local copy that changes whenever the audio does. */
  fileName: string
}

export type LoadTrack = (request: TrackRequest) => Promise<AudioTrack>

const SYNC_INTERVAL_MS = 400
/** A native player rewinds when it ends, so positions this close to the end are not reported. */
const END_MARGIN_SEC = 1

/** Plays the client's audio track as the player commands, and reports the track's clock to it. */
export class TrackDriver {
  private track: AudioTrack | null = null
  private timer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly sendCommand: (command: ScoreViewCommand) => void) {}

  replaceTrack(track: AudioTrack | null): void {
    this.pause()
    this.track?.release()
    this.track = track
  }

  play(playId: number, startSec: number, rate: number): void {
    const { track } = this
    this.pause()
    if (!track || startSec >= track.durationSec) return
    track.seek(startSec)
    track.setSpeed(rate)
    track.play(() => clearInterval(timer))
    const timer = setInterval(async () => {
      const positionSec = await track.getPositionSec()
      if (positionSec > track.durationSec - END_MARGIN_SEC) clearInterval(timer)
      else if (positionSec > startSec) {
        this.sendCommand({ type: 'syncTrack', playId, positionSec, timestampMs: Date.now() })
      }
    }, SYNC_INTERVAL_MS)
    this.timer = timer
  }

  pause(): void {
    clearInterval(this.timer)
    this.track?.pause()
  }
}
