import { findFloorIndex } from '../numbers'
import { getPatch } from '../parts'
import type { SequenceChannel, SequenceNote } from '../protocol'
import type { Note, Revision, Score } from '../types'
import { listStaffNotes } from '../viewer/selection'
import { listChannelIds } from './mix'

type PedalMark = Revision['pedalMarks'][number]

function getReleaseSec(note: Note, pedalMarks: PedalMark[]): number {
  const keyUpSec = Math.round(1000 * (note.startSec + note.durationSec)) / 1000
  const pedal = pedalMarks.at(findFloorIndex(pedalMarks, keyUpSec, (mark) => mark.startSec))
  return pedal && pedal.startSec < keyUpSec ? Math.max(keyUpSec, pedal.endSec) : keyUpSec
}

function buildNotes(notes: Note[], pedalMarks: PedalMark[]): SequenceNote[] {
  const sequenceNotes: SequenceNote[] = []
  const lastNoteByPitch = new Map<number, SequenceNote>()
  for (const note of [...notes].sort((a, b) => a.startSec - b.startSec)) {
    const { startSec, pitchMidi, velocity } = note
    // A release that came after the next attack of the same key would cut that note off.
    const previous = lastNoteByPitch.get(pitchMidi)
    if (previous) previous[1] = Math.min(previous[1], startSec)
    const current: SequenceNote = [startSec, getReleaseSec(note, pedalMarks), pitchMidi, velocity]
    lastNoteByPitch.set(pitchMidi, current)
    sequenceNotes.push(current)
  }
  return sequenceNotes.filter(([startSec, endSec]) => endSec > startSec)
}

/** Returns what the synthesizer plays: the notes as performed, held for as long as the pedal is. */
export function buildSequence(score: Score): SequenceChannel[] {
  const { revision } = score
  return revision.parts.flatMap((part) => {
    const pedalMarks = revision.pedalMarks.filter((mark) => mark.partId === part.id)
    return listChannelIds(score, part).map((id, staffIndex) => {
      const notes = listStaffNotes(revision, { partId: part.id, staff: staffIndex + 1 })
      return { ...getPatch(score, part), id, notes: buildNotes(notes, pedalMarks) }
    })
  })
}

/** Returns the length of the audio, or more where an edit put notes after its end. */
export function getPlaybackDurationSec({ notes, durationSec }: Revision): number {
  const lastNote = notes.at(-1)
  return Math.max(durationSec, lastNote ? lastNote.startSec + lastNote.durationSec : 0)
}
