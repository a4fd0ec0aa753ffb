import type { Note, Operation, PutNote, Revision } from '../types'
import { buildPutNote } from './localEdits'

export interface Replay {
  /** The replayed form of each operation that still applies. */
  replacements: Map<Operation, Operation>
  /** Edited notes that the newer revision had deleted, and that the replay brings back. */
  vanishedNoteIds: string[]
  skippedCount: number
}

type NoteIndex = Map<string, Note>

function indexNotes(revision: Revision): NoteIndex {
  return new Map(revision.notes.map((note) => [note.id, note]))
}

/** Returns how far most notes of a part moved, as after a transposition or a moved downbeat. */
function findCommonShift(
  oldNotes: NoteIndex,
  newNotes: NoteIndex,
  partId: string,
  field: 'pitchMidi' | 'startTick'
): number {
  const shifts = [...oldNotes.values()]
    .filter((note) => note.partId === partId)
    .map((note) => (newNotes.get(note.id) ?? note)[field] - note[field])
    .sort((a, b) => a - b)
  const medianShift = shifts[Math.floor(shifts.length / 2)]
  const shiftedCount = shifts.filter((shift) => shift === medianShift).length
  return shiftedCount > shifts.length / 2 ? medianShift : 0
}

/** Returns the function that carries a note edit over from `oldNotes` to `newNotes`. */
function createNoteMerger(oldNotes: NoteIndex, newNotes: NoteIndex, partId: string) {
  const semitones = findCommonShift(oldNotes, newNotes, partId, 'pitchMidi')
  const ticks = findCommonShift(oldNotes, newNotes, partId, 'startTick')
  return (operation: PutNote): PutNote => {
    const shifted = {
      ...operation,
      pitchMidi: operation.pitchMidi + semitones,
      startTick: operation.startTick + ticks,
    }
    const [oldNote, newNote] = [oldNotes.get(operation.id), newNotes.get(operation.id)]
    if (!oldNote || !newNote) return shifted
    // The fields that the edit left alone come from the newer note.
    const unchanged = buildPutNote(oldNote)
    const isChanged = (field: keyof PutNote) => operation[field] !== unchanged[field]
    const changes = Object.entries(shifted).filter(([field]) => isChanged(field as keyof PutNote))
    return { ...buildPutNote(newNote), ...Object.fromEntries(changes) }
  }
}

/** Adapts `operations`, made on `oldBase`, to `newBase`. `isValid` asks the server about a list. */
export async function replayOperations(
  operations: Operation[],
  oldBase: Revision,
  newBase: Revision,
  isValid: (operations: Operation[]) => Promise<boolean>
): Promise<Replay> {
  const [oldNotes, newNotes] = [indexNotes(oldBase), indexNotes(newBase)]
  const mergers = new Map(
    oldBase.parts.map(({ id }) => [id, createNoteMerger(oldNotes, newNotes, id)])
  )
  const mergedOperations = operations.map((operation) =>
    operation.type === 'putNote'
      ? (mergers.get(operation.partId)?.(operation) ?? operation)
      : operation
  )

  const areAllValid = await isValid(mergedOperations)
  const replacements = new Map<Operation, Operation>()
  for (const [index, merged] of mergedOperations.entries()) {
    if (areAllValid || (await isValid([...replacements.values(), merged]))) {
      replacements.set(operations[index], merged)
    }
  }

  const editedIds = new Set<string>()
  for (const operation of replacements.values()) {
    if (operation.type === 'putNote') editedIds.add(operation.id)
    if (operation.type === 'deleteNote') editedIds.delete(operation.id)
  }
  return {
    replacements,
    vanishedNoteIds: [...editedIds].filter((id) => oldNotes.has(id) && !newNotes.has(id)),
    skippedCount: operations.length - replacements.size,
  }
}
