import { SEMITONES_PER_OCTAVE, SPELLINGS } from '../pitches'
import { convertTickToSeconds } from '../timeline'
import type { Note, Operation, PutNote, Revision } from '../types'

/** Returns the operation that puts `note` back unchanged. */
export function buildPutNote(note: Note): PutNote {
  return {
    type: 'putNote',
    id: note.id,
    partId: note.partId,
    pitchMidi: note.pitchMidi,
    startTick: note.startTick,
    durationTicks: note.durationTicks,
    velocity: note.velocity,
    staff: note.staff,
    lyric: note.lyric,
    finger: note.finger,
    technique: note.technique,
    spelling: null,
    string: note.stringFret?.string ?? null,
  }
}

/** Guesses the result of `operation`. Spelling and string stand only until the server's preview. */
function estimateNote(revision: Revision, operation: PutNote, previous: Note | undefined): Note {
  const { id, partId, pitchMidi, startTick, durationTicks } = operation
  const samePitchNote = previous?.pitchMidi === pitchMidi ? previous : undefined
  const startSec = Math.max(0, convertTickToSeconds(revision, startTick))
  const [commonSpelling] = SPELLINGS[pitchMidi % SEMITONES_PER_OCTAVE]
  return {
    id,
    partId,
    pitchMidi,
    startTick,
    durationTicks,
    startSec,
    durationSec: Math.max(0, convertTickToSeconds(revision, startTick + durationTicks) - startSec),
    velocity: operation.velocity,
    confidence: 1,
    staff: operation.staff ?? 1,
    voice: previous?.voice ?? 1,
    spelling: operation.spelling ?? samePitchNote?.spelling ?? commonSpelling,
    stringFret:
      samePitchNote?.stringFret?.string === operation.string ? samePitchNote.stringFret : null,
    lyric: operation.lyric,
    finger: operation.finger,
    technique: operation.technique,
  }
}

/** Merges `changedNotes` into the sorted `notes`. Other notes keep their identity and order. */
export function replaceNotes(notes: Note[], changedNotes: Note[], deletedIds: string[]): Note[] {
  const removedIds = new Set([...deletedIds, ...changedNotes.map((note) => note.id)])
  const insertions = [...changedNotes].sort((a, b) => a.startTick - b.startTick)
  const mergedNotes: Note[] = []
  let insertedCount = 0
  for (const note of notes) {
    while (
      insertedCount < insertions.length &&
      insertions[insertedCount].startTick < note.startTick
    ) {
      mergedNotes.push(insertions[insertedCount])
      insertedCount += 1
    }
    if (!removedIds.has(note.id)) mergedNotes.push(note)
  }
  return mergedNotes.concat(insertions.slice(insertedCount))
}

/** Applies the note edits among `operations` for instant feedback; the others need the server. */
export function applyLocalEdits(revision: Revision, operations: Operation[]): Revision {
  const putNotes = new Map<string, PutNote>()
  const deletedIds: string[] = []
  for (const operation of operations) {
    if (operation.type === 'putNote') putNotes.set(operation.id, operation)
    if (operation.type === 'deleteNote') {
      putNotes.delete(operation.id)
      deletedIds.push(operation.id)
    }
  }
  const previousNotes = revision.notes.filter((note) => putNotes.has(note.id))
  const previousById = new Map(previousNotes.map((note) => [note.id, note]))
  const changedNotes = [...putNotes.values()].map((operation) =>
    estimateNote(revision, operation, previousById.get(operation.id))
  )
  return { ...revision, notes: replaceNotes(revision.notes, changedNotes, deletedIds) }
}
