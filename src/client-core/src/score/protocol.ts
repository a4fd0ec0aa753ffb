/**
 * The messages between a client and the score view, which draws the notation and owns the player.
 * They cross a WebView on the phone, so every value is plain JSON.
 */
import type { Chunk, MeasureRange, Timeline } from './types'

export const MEASURES_PER_CHUNK = 4
export const TAB_PART_SUFFIX = '_tab'

export interface NotationLayout {
  /** The MusicXML parts to draw: a part's id for its staves, with `TAB_PART_SUFFIX` for its TAB. */
  xmlPartIds: string[]
  /** The part whose chord symbols are drawn. */
  chordPartId: string
  staffCount: number
  /** The natural width of each measure, in staff spaces. */
  measureWidths: number[]
  zoom: number
}

export interface ScoreMarks {
  selectedNoteIds: string[]
  uncertainNoteIds: string[]
  showsCursor: boolean
}

export interface Patch {
  midiProgram: number
  isDrums: boolean
}

export type SequenceNote = [startSec: number, endSec: number, pitchMidi: number, velocity: number]

/** The notes of one staff, the smallest unit that can be muted. */
export interface SequenceChannel extends Patch {
  id: string
  notes: SequenceNote[]
}

export interface PlayerSettings {
  rate: number
  loop: MeasureRange | null
  hasMetronome: boolean
  hasCountIn: boolean
  silentChannelIds: string[]
  /** Identifies the audio file that the client plays instead of the notes; null plays the notes. */
  trackId: string | null
}

export interface PlayerStatus {
  state: 'paused' | 'loading' | 'playing'
  positionSec: number
  /** The `Date.now()` value at `positionSec`; in the future during a count-in. */
  timestampMs: number
  rate: number
  /** The position at which playback ends or returns to the start of the loop. */
  limitSec: number
}

export interface ScorePress {
  tick: number
  partId: string | null
  staff: number | null
  noteId: string | null
  isAdditive: boolean
}

export type ScoreViewCommand =
  | { type: 'setScore'; version: number; timeline: Timeline; layout: NotationLayout | null }
  /** A null `layout` suspends drawing while the piano roll covers the notation. */
  | { type: 'setLayout'; layout: NotationLayout | null }
  /** Draws one system of a `layout` that may be set next, once nothing else is left to draw. */
  | { type: 'prerenderLayout'; layout: NotationLayout }
  | { type: 'addChunks'; version: number; chunks: Chunk[] }
  | { type: 'setMarks'; marks: ScoreMarks }
  | { type: 'revealNote'; noteId: string; tick: number }
  | { type: 'setSequence'; channels: SequenceChannel[] }
  | { type: 'setPlayerSettings'; settings: PlayerSettings }
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'seek'; positionSec: number }
  | { type: 'audition'; patch: Patch; pitchMidi: number }
  | { type: 'syncTrack'; playId: number; positionSec: number; timestampMs: number }

export type ScoreViewEvent =
  | { type: 'ready' }
  | { type: 'chunksNeeded'; version: number; chunkIndices: number[] }
  /** Every system in the viewport is drawn. */
  | { type: 'rendered' }
  | { type: 'renderFailed'; message: string }
  | { type: 'pressed'; press: ScorePress }
  | { type: 'pinched'; scale: number }
  | { type: 'loopDragged'; loop: MeasureRange }
  | { type: 'statusChanged'; status: PlayerStatus }
  | { type: 'playerFailed'; message: string }
  | { type: 'playTrack'; playId: number; positionSec: number; rate: number }
  | { type: 'pauseTrack' }

/** The client's end of the link to a score view. */
export interface ScoreViewConnection {
  /** Registers the function that delivers commands, and returns the function that removes it. */
  attach(sendCommand: (command: ScoreViewCommand) => void): () => void
  receiveEvent(event: ScoreViewEvent): void
}

export function getChunkIndex(measureIndex: number): number {
  return Math.floor(measureIndex / MEASURES_PER_CHUNK)
}

/** Extrapolates the player's position from its last status. */
export function estimatePositionSec(status: PlayerStatus, timestampMs = Date.now()): number {
  if (status.state !== 'playing') return status.positionSec
  const elapsedSec = Math.max(0, timestampMs - status.timestampMs) / 1000
  return Math.min(status.limitSec, status.positionSec + elapsedSec * status.rate)
}
