import { replaceEqualDeep } from '@tanstack/react-query'
import type { Note, Operation, Preview, Revision } from '../types'
import { applyLocalEdits, replaceNotes } from './localEdits'

export const MAX_UNDO_STEPS = 50

/** The score after some operations. */
export interface Draft {
  /** Every operation since the base revision, including those that can no longer be undone. */
  operations: Operation[]
  revision: Revision
  /** How the notation differs from the base's; null while `revision` is only a local estimate. */
  notation: Pick<Preview, 'changedChunkIndices' | 'chunks'> | null
}

export interface EditorState {
  base: Revision
  past: Draft[]
  present: Draft
  future: Draft[]
}

export type EditorAction =
  /** Adds one undo step. Without a `preview`, its result is estimated. */
  | { type: 'edit'; operations: Operation[]; preview?: Preview }
  | { type: 'undo' }
  | { type: 'redo' }
  /** The server's answers for the draft that holds this very `operations` array. */
  | { type: 'confirm'; operations: Operation[]; preview: Preview }
  | { type: 'reject'; operations: Operation[] }
  /** Replays the history on a newer revision. An operation without a replacement is left out. */
  | { type: 'rebase'; base: Revision; replacements: Map<Operation, Operation> }

function estimateDraft(base: Revision, operations: Operation[]): Draft {
  return operations.length === 0
    ? { operations, revision: base, notation: { changedChunkIndices: [], chunks: [] } }
    : { operations, revision: applyLocalEdits(base, operations), notation: null }
}

export function createEditorState(base: Revision): EditorState {
  return { base, past: [], present: estimateDraft(base, []), future: [] }
}

/** Returns the present operations by undo step. Those beyond the undo limit form the first one. */
export function listSteps({ past, present }: EditorState): Operation[][] {
  return [...past, present]
    .map(({ operations }, index) => operations.slice(past[index - 1]?.operations.length ?? 0))
    .filter((operations) => operations.length > 0)
}

/** After a correction each preview repeats every note. Sharing equal ones keeps 50 drafts small. */
function shareEqualNotes(revision: Revision, knownNotes: Note[]): Revision {
  const knownById = new Map(knownNotes.map((note) => [note.id, note]))
  const notes = revision.notes.map((note) => replaceEqualDeep(knownById.get(note.id), note))
  return { ...revision, notes }
}

function confirmDraft(base: Revision, draft: Draft, preview: Preview): Draft {
  const { changedNotes, deletedNoteIds, chords, changedChunkIndices, chunks } = preview
  return {
    operations: draft.operations,
    revision: preview.revision
      ? shareEqualNotes(preview.revision, draft.revision.notes)
      : { ...base, chords, notes: replaceNotes(base.notes, changedNotes, deletedNoteIds) },
    notation: { changedChunkIndices, chunks },
  }
}

function addStep(state: EditorState, operations: Operation[], preview?: Preview): EditorState {
  const { base, past, present } = state
  const draft = {
    operations: [...present.operations, ...operations],
    revision: applyLocalEdits(present.revision, operations),
    notation: null,
  }
  return {
    base,
    past: [...past, present].slice(-MAX_UNDO_STEPS),
    present: preview ? confirmDraft(base, draft, preview) : draft,
    future: [],
  }
}

function undoStep(state: EditorState): EditorState {
  const { base, past, present, future } = state
  const previous = past.at(-1)
  if (!previous) return state
  return { base, past: past.slice(0, -1), present: previous, future: [present, ...future] }
}

function redoStep(state: EditorState): EditorState {
  const [next, ...future] = state.future
  return next ? { ...state, past: [...state.past, state.present], present: next, future } : state
}

function rebaseHistory(
  state: EditorState,
  base: Revision,
  replacements: Map<Operation, Operation>
): EditorState {
  const rebaseDraft = ({ operations }: Draft) =>
    estimateDraft(
      base,
      operations.flatMap((operation) => replacements.get(operation) ?? [])
    )
  return {
    base,
    past: state.past.map(rebaseDraft),
    present: rebaseDraft(state.present),
    future: [],
  }
}

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'edit':
      return addStep(state, action.operations, action.preview)
    case 'undo':
      return undoStep(state)
    case 'redo':
      return redoStep(state)
    case 'confirm':
      if (action.operations !== state.present.operations) return state
      return { ...state, present: confirmDraft(state.base, state.present, action.preview) }
    case 'reject':
      if (action.operations !== state.present.operations) return state
      return { ...undoStep(state), future: [] }
    case 'rebase':
      return rebaseHistory(state, action.base, action.replacements)
  }
}
