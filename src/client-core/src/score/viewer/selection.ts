import { shallow } from 'zustand/shallow'
import { findMeasureAtTick } from '../timeline'
import type { Note, Revision } from '../types'

const UNCERTAIN_CONFIDENCE = 0.6

/** Many components ask for the same list after an edit, and each answer is a pass over all notes. */
function memoizeLatest<Inputs extends unknown[]>(listNotes: (...inputs: Inputs) => Note[]) {
  let latest: { inputs: Inputs; notes: Note[] } | undefined
  return (...inputs: Inputs): Note[] => {
    if (!latest || !shallow(latest.inputs, inputs)) latest = { inputs, notes: listNotes(...inputs) }
    return latest.notes
  }
}

export function isUncertain(note: Note): boolean {
  return note.confidence < UNCERTAIN_CONFIDENCE
}

export const listUncertainNotes = memoizeLatest((revision: Revision) =>
  revision.notes.filter(isUncertain)
)

export const listNotesById = memoizeLatest((revision: Revision, noteIds: string[]) => {
  const idSet = new Set(noteIds)
  return idSet.size === 0 ? [] : revision.notes.filter((note) => idSet.has(note.id))
})

export function listStaffNotes(revision: Revision, staff: Pick<Note, 'partId' | 'staff'>): Note[] {
  return revision.notes.filter((note) => note.partId === staff.partId && note.staff === staff.staff)
}

/** Returns the notes that start in the same measure and on the same staff as `note`. */
export function listMeasureNotes(revision: Revision, note: Note): Note[] {
  const { startTick, endTick } = findMeasureAtTick(revision, note.startTick)
  return listStaffNotes(revision, note).filter(
    (other) => startTick <= other.startTick && other.startTick < endTick
  )
}

type NotePosition = Pick<Note, 'id' | 'startTick' | 'pitchMidi'>

function compareNotes(a: NotePosition, b: NotePosition): number {
  const idOrder = Number(a.id > b.id) - Number(a.id < b.id)
  return a.startTick - b.startTick || a.pitchMidi - b.pitchMidi || idOrder
}

/** Returns the note after or before `origin`, a note or a tick: by time, then upwards in a chord. */
export function findAdjacentNote(
  notes: Note[],
  origin: Note | number,
  direction: 1 | -1
): Note | undefined {
  const position =
    typeof origin === 'number' ? { id: '', startTick: origin, pitchMidi: -1 } : origin
  let nearest: Note | undefined
  for (const note of notes) {
    const isBeyond = direction * compareNotes(note, position) > 0
    if (isBeyond && (!nearest || direction * compareNotes(note, nearest) < 0)) nearest = note
  }
  return nearest
}
