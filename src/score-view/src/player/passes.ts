import type { SequenceChannel, SequenceNote } from '@scorelark/client-core/score'
import type { ScheduledNote } from './Synthesizer'

/** One uninterrupted run through the score, from a position to the end of the loop or the piece. */
export interface Pass {
  startSec: number
  endSec: number
  /** The audio clock's time at `startSec`. */
  startTime: number
  rate: number
}

/** Musicians play slightly ahead of the beat, and such a note belongs to the following measure. */
const ONSET_TOLERANCE_SEC = 0.06
const MIN_RESUMED_NOTE_SEC = 0.15

export function getPassTime(pass: Pass, positionSec: number): number {
  return pass.startTime + (positionSec - pass.startSec) / pass.rate
}

export function getPassEndTime(pass: Pass): number {
  return getPassTime(pass, pass.endSec)
}

export function getPassPosition(pass: Pass, time: number): number {
  return Math.min(pass.endSec, pass.startSec + Math.max(0, time - pass.startTime) * pass.rate)
}

function isNoteInPass([startSec, endSec]: SequenceNote, pass: Pass, isDrums: boolean): boolean {
  if (startSec >= pass.endSec - ONSET_TOLERANCE_SEC) return false
  if (startSec >= pass.startSec - ONSET_TOLERANCE_SEC) return true
  return !isDrums && endSec >= pass.startSec + MIN_RESUMED_NOTE_SEC
}

/** Returns the notes of `pass` that start in the half-open interval from `fromTime` to `toTime`. */
export function listPassNotes(
  channel: SequenceChannel,
  pass: Pass,
  fromTime: number,
  toTime: number
): ScheduledNote[] {
  const notes: ScheduledNote[] = []
  for (const note of channel.notes) {
    const startTime = getPassTime(pass, Math.max(note[0], pass.startSec))
    if (startTime < fromTime || startTime >= toTime) continue
    if (!isNoteInPass(note, pass, channel.isDrums)) continue
    const [, endSec, pitchMidi, velocity] = note
    const releaseSec = Math.max(Math.min(endSec, pass.endSec), pass.startSec + ONSET_TOLERANCE_SEC)
    notes.push({ channel, pitchMidi, velocity, startTime, endTime: getPassTime(pass, releaseSec) })
  }
  return notes
}
