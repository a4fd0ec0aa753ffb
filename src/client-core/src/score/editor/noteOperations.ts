import { createId } from '../ids'
import { DRUM_PITCHES } from '../pitches'
import { clamp } from '../numbers'
import { getPart, isDrumPart } from '../parts'
import type { Note, PutNote, Score } from '../types'
import { buildPutNote } from './localEdits'

const MAX_MIDI_PITCH = 127
const DEFAULT_VELOCITY = 80

export type NoteChanges = Partial<Omit<PutNote, 'type' | 'id'>>

export type NewNote = Pick<
  PutNote,
  'partId' | 'staff' | 'pitchMidi' | 'startTick' | 'durationTicks'
>

/** Returns the operation that applies `changes`, or null if they change nothing. */
export function changeNote(note: Note, changes: NoteChanges): PutNote | null {
  const unchanged = buildPutNote(note)
  const fields = Object.keys(changes) as (keyof NoteChanges)[]
  if (fields.every((field) => changes[field] === unchanged[field])) return null
  const operation = { ...unchanged, ...changes }
  // The server chooses the string for another pitch, and the hand in another part.
  if (operation.partId !== note.partId) return { ...operation, staff: null, string: null }
  return operation.pitchMidi === note.pitchMidi ? operation : { ...operation, string: null }
}

export function createNote(note: NewNote): PutNote {
  return {
    type: 'putNote',
    id: createId(),
    partId: note.partId,
    staff: note.staff,
    pitchMidi: note.pitchMidi,
    startTick: note.startTick,
    durationTicks: note.durationTicks,
    velocity: DEFAULT_VELOCITY,
    spelling: null,
    string: null,
    lyric: null,
    finger: null,
    technique: null,
  }
}

/** Returns the pitch `semitones` above `note`. A drum note moves to the neighbouring drum. */
export function shiftPitch(score: Score, note: Note, semitones: number): number {
  if (!isDrumPart(score, getPart(score, note.partId))) {
    return clamp(note.pitchMidi + semitones, 0, MAX_MIDI_PITCH)
  }
  const drumIndex = DRUM_PITCHES.indexOf(note.pitchMidi) + semitones
  return DRUM_PITCHES[clamp(drumIndex, 0, DRUM_PITCHES.length - 1)]
}

export interface NoteOffset {
  semitones?: number
  startTicks?: number
  durationTicks?: number
}

export function offsetNote(score: Score, note: Note, offset: NoteOffset): NoteChanges {
  const { semitones = 0, startTicks = 0, durationTicks = 0 } = offset
  const newDurationTicks = note.durationTicks + durationTicks
  return {
    pitchMidi: semitones === 0 ? note.pitchMidi : shiftPitch(score, note, semitones),
    startTick: Math.max(0, note.startTick + startTicks),
    durationTicks: newDurationTicks > 0 ? newDurationTicks : note.durationTicks,
  }
}
