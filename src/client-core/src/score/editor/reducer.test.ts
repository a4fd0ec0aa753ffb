import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildNote, buildRevision } from '../../../dev/testing/scoreFactories'
import { listRange } from '../numbers'
import type { Operation, Preview } from '../types'
import { buildPutNote } from './localEdits'
import {
  createEditorState,
  MAX_UNDO_STEPS,
  reduceEditor,
  type EditorAction,
  type EditorState,
} from './reducer'

const note = buildNote('n1')
const initialState = createEditorState(
  buildRevision({ notes: [note, buildNote('n2', { startTick: 960 })] })
)

const noteIds = fc.constantFrom('n1', 'n2', 'n3', 'n4')
const operationLists = fc.array(
  fc.oneof(
    noteIds.map((id): Operation => ({ type: 'deleteNote', id })),
    fc
      .tuple(noteIds, fc.record({ pitchMidi: fc.nat(127), startTick: fc.nat(10_000) }))
      .map(([id, fields]) => buildPutNote(buildNote(id, fields)))
  ),
  { maxLength: MAX_UNDO_STEPS }
)

function applyEach(operations: Operation[], state = initialState): EditorState {
  const actions = operations.map((operation): EditorAction => ({
    type: 'edit',
    operations: [operation],
  }))
  return actions.reduce(reduceEditor, state)
}

function repeatAction(state: EditorState, type: 'undo' | 'redo', count: number): EditorState {
  return listRange(1, count).reduce((current) => reduceEditor(current, { type }), state)
}

function setPitch(pitchMidi: number): Operation {
  return buildPutNote({ ...note, pitchMidi })
}

function buildPreview(overrides: Partial<Preview>): Preview {
  const chunkFields = { chunkCount: 2, chunks: [], changedChunkIndices: [0] }
  return {
    ...chunkFields,
    revision: null,
    changedNotes: [],
    deletedNoteIds: [],
    chords: [],
    ...overrides,
  }
}

test('undoing every edit restores the base revision', () => {
  fc.assert(
    fc.property(operationLists, (operations) => {
      const undone = repeatAction(applyEach(operations), 'undo', operations.length)

      expect(undone.present).toBe(initialState.present)
    })
  )
})

test('redo restores what undo removed', () => {
  fc.assert(
    fc.property(operationLists, fc.nat(MAX_UNDO_STEPS), (operations, count) => {
      const edited = applyEach(operations)

      const redone = repeatAction(repeatAction(edited, 'undo', count), 'redo', count)

      expect(redone.present).toBe(edited.present)
    })
  )
})

test('edited notes stay sorted and their ids unique', () => {
  fc.assert(
    fc.property(operationLists, (operations) => {
      const { notes } = applyEach(operations).present.revision

      expect(notes).toEqual(notes.toSorted((a, b) => a.startTick - b.startTick))
      expect(new Set(notes.map(({ id }) => id)).size).toBe(notes.length)
    })
  )
})

test('the last 50 of 60 edits can be undone, and the first 10 stay', () => {
  const { present } = repeatAction(applyEach(listRange(1, 60).map(setPitch)), 'undo', 60)

  expect(present.operations).toHaveLength(10)
  expect(present.revision.notes[0].pitchMidi).toBe(10)
})

test('an edit after an undo clears the redo steps', () => {
  const undone = repeatAction(applyEach([setPitch(61)]), 'undo', 1)

  expect(applyEach([setPitch(62)], undone).future).toEqual([])
})

test("the server's spelling replaces the local estimate", () => {
  const edited = applyEach([setPitch(61)])
  const preview = buildPreview({ changedNotes: [{ ...note, pitchMidi: 61, spelling: 'Db' }] })

  const { present } = reduceEditor(edited, {
    type: 'confirm',
    operations: edited.present.operations,
    preview,
  })

  expect(present.revision.notes.map(({ spelling }) => spelling)).toEqual(['Db', 'C'])
})

test('a late preview of an earlier draft changes nothing', () => {
  const first = applyEach([setPitch(61)])
  const second = applyEach([setPitch(62)], first)
  const { operations } = first.present

  expect(reduceEditor(second, { type: 'confirm', operations, preview: buildPreview({}) })).toBe(
    second
  )
})

test('a correction shares the notes that it left unchanged', () => {
  const preview = buildPreview({ revision: structuredClone(initialState.base) })
  const operations: Operation[] = [{ type: 'setSwing', isSwing: true }]

  const { present } = reduceEditor(initialState, { type: 'edit', operations, preview })

  expect(present.revision.notes[0]).toBe(note)
})
