import type { Note, Operation, PutNote, Revision } from '../types'
import { buildPutNote } from './localEdits'

export interface Replay {
  /** The replayed form of each operation that still applies. */
  replacements: Map<Operation, Operation>
  /** Edited notes that the newer revision had deleted, and that the replay brings back. */
  vanishedNoteIds: string[]
  skippedCount: number
}

/** Keeps the fields that `operation` changed, and takes the others from the newer note. */
function mergeNoteEdit(operation: PutNote, oldNote: Note, newNote: Note): PutNote {
  const unchanged = buildPutNote(oldNote)
  const changes = Object.entries(operation).filter(
    ([field, value]) => value !== unchanged[field as keyof PutNote]
  )
  return { ...buildPutNote(newNote), ...Object.fromEntries(changes) }
}

function indexNotes(revision: Revision): Map<string, Note> {
  return new Map(revision.notes.map((note) => [note.id, note]))
}

/** Adapts `operations`, made on `oldBase`, to `newBase`. `isValid` asks the server about a list. */
export async function replayOperations(
  operations: Operation[],
  oldBase: Revision,
  newBase: Revision,
  isValid: (operations: Operation[]) => Promise<boolean>
): Promise<Replay> {
  const [oldNotes, newNotes] = [indexNotes(oldBase), indexNotes(newBase)]
  const mergedOperations = operations.map((operation) => {
    if (operation.type !== 'putNote') return operation
    const [oldNote, newNote] = [oldNotes.get(operation.id), newNotes.get(operation.id)]
    return oldNote && newNote ? mergeNoteEdit(operation, oldNote, newNote) : operation
  })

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
