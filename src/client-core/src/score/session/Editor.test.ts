import { describe, expect, test } from 'vitest'
import { INVALID_EDIT, NETWORK_ERROR, openEditor } from '../../../dev/testing/openScoreSession'
import { buildNote } from '../../../dev/testing/scoreFactories'
import { buildPutNote } from '../editor/localEdits'
import type { Operation } from '../types'

const notes = [buildNote('n1'), buildNote('n2', { startTick: 480, pitchMidi: 64 })]

async function openWithRaisedNote() {
  const opened = await openEditor(notes)
  opened.session.noteActions.offset({ semitones: 1 })
  await expect.poll(() => opened.getState().editor.present.notation).not.toBeNull()
  return opened
}

test('an edit shows before the server answers', async () => {
  const { session, api, getNotes } = await openEditor(notes)
  api.previewEdit.mockReturnValue(new Promise(() => {}))

  session.noteActions.offset({ semitones: 1 })

  expect(getNotes()[0].pitchMidi).toBe(61)
})

test('a burst of edits costs two previews', async () => {
  const { session, api, getState } = await openEditor(notes)

  for (let count = 0; count < 10; count += 1) session.noteActions.offset({ semitones: 1 })

  await expect.poll(() => getState().editor.present.notation).not.toBeNull()
  expect(api.previewEdit).toHaveBeenCalledTimes(2)
})

test('a rejected edit is taken back with a notice', async () => {
  const { session, api, getState, getNotes } = await openWithRaisedNote()
  api.previewEdit.mockRejectedValueOnce(INVALID_EDIT)

  session.noteActions.offset({ semitones: 50 })

  await expect.poll(() => getState().notice?.message).toContain('doesn’t fit')
  expect(getNotes()[0].pitchMidi).toBe(61)
})

test('a failed preview keeps the edit', async () => {
  const { session, api, getState, getNotes } = await openEditor(notes)
  api.previewEdit.mockRejectedValue(NETWORK_ERROR)

  session.noteActions.offset({ semitones: 1 })

  await expect.poll(() => getState().notice?.message).toContain('Your edits are still here')
  expect(getNotes()[0].pitchMidi).toBe(61)
})

test('a rejected correction adds no undo step', async () => {
  const { session, api, getState } = await openEditor(notes)
  api.previewEdit.mockRejectedValueOnce(INVALID_EDIT)

  await session.editor.applyCorrection({ type: 'transpose', semitones: 2 })

  expect(getState().editor.past).toEqual([])
})

test('a correction made while another is pending is applied after it', async () => {
  const { session, getState } = await openEditor(notes)
  const operations: Operation[] = [
    { type: 'transpose', semitones: 2 },
    { type: 'setComposer', composer: 'Beethoven' },
  ]

  await Promise.all(operations.map((operation) => session.editor.applyCorrection(operation)))

  expect(getState().editor.present.operations).toEqual(operations)
})

test('the score view gets edited chunks from the preview and the others as saved', async () => {
  const { session, commands } = await openWithRaisedNote()
  const version = commands.filter(({ type }) => type === 'setScore').length

  await session.link.serveChunks(version, [0, 1])

  const chunks = commands.flatMap((command) => (command.type === 'addChunks' ? command.chunks : []))
  expect(chunks.map(({ musicXml }) => musicXml)).toEqual(['edited', 'saved'])
})

test('a save makes the next revision and leaves the editor', async () => {
  const { session, getState, getCurrent } = await openWithRaisedNote()

  expect(await session.editor.save()).toBe(2)

  expect(getCurrent().notes[0].pitchMidi).toBe(61)
  expect(getState().isEditing).toBe(false)
})

test('a failed save is repeated with the same edits and idempotency key', async () => {
  const { session, api } = await openWithRaisedNote()
  api.saveEdit.mockRejectedValueOnce(NETWORK_ERROR)

  expect(await session.editor.save()).toBeNull()
  expect(await session.editor.save()).toBe(2)

  expect(api.saveEdit.mock.calls[1]).toEqual(api.saveEdit.mock.calls[0])
})

describe('after another client has saved', () => {
  async function openWithConflict(...otherOperations: Operation[]) {
    const opened = await openWithRaisedNote()
    await opened.api.saveEdit({ baseRevisionNumber: 1, operations: otherOperations })
    return opened
  }

  test('a refresh leaves the unsaved edit alone', async () => {
    const { session, getNotes } = await openWithConflict({ type: 'deleteNote', id: 'n2' })

    await session.loader.refresh()

    expect(getNotes().map((note) => note.pitchMidi)).toEqual([61, 64])
  })

  test('discarding the edit shows the newer revision', async () => {
    const { session, getCurrent, getNotes } = await openWithConflict({
      type: 'deleteNote',
      id: 'n2',
    })

    session.editor.discard()

    await expect.poll(getNotes).toEqual(getCurrent().notes)
  })

  test('a second save keeps the edits of both', async () => {
    const { session, getCurrent } = await openWithConflict({ type: 'deleteNote', id: 'n2' })

    expect(await session.editor.save()).toBeNull()
    expect(await session.editor.save()).toBe(3)

    expect(getCurrent().notes.map((note) => note.pitchMidi)).toEqual([61])
  })

  test('edits to different fields of one note are merged', async () => {
    const { session, getNotes } = await openWithConflict({ ...buildPutNote(notes[0]), lyric: 'la' })

    await session.editor.save()

    expect(getNotes()[0]).toMatchObject({ pitchMidi: 61, lyric: 'la' })
  })

  test('an edited pitch follows a transposition of the whole score', async () => {
    const transposedNotes = notes.map((note) => ({ ...note, pitchMidi: note.pitchMidi + 2 }))
    const { session, getNotes } = await openWithConflict(...transposedNotes.map(buildPutNote))

    await session.editor.save()

    expect(getNotes().map((note) => note.pitchMidi)).toEqual([63, 66])
  })

  test('an edited note that vanished comes back and is reported', async () => {
    const { session, getState, getNotes } = await openWithConflict({ type: 'deleteNote', id: 'n1' })

    await session.editor.save()

    expect(getNotes()[0]).toMatchObject({ id: 'n1', pitchMidi: 61 })
    expect(getState().notice?.message).toContain('A note that you edited was deleted')
  })

  test('only the edit that no longer applies is left out', async () => {
    const { session, api, getState, getNotes } = await openWithConflict(buildPutNote(notes[1]))
    await session.editor.applyCorrection({ type: 'deleteNote', id: 'n2' })
    // The whole list is rejected, and then its first operation alone.
    api.previewEdit.mockRejectedValueOnce(INVALID_EDIT).mockRejectedValueOnce(INVALID_EDIT)

    await session.editor.save()

    expect(getNotes().map((note) => note.pitchMidi)).toEqual([60])
    expect(getState().notice?.message).toContain('One edit no longer fits')
  })

  test('a replayed edit can still be undone', async () => {
    const { session, getCurrent, getNotes } = await openWithConflict({
      type: 'deleteNote',
      id: 'n2',
    })
    await session.editor.save()

    session.editor.dispatch({ type: 'undo' })

    expect(getNotes()).toEqual(getCurrent().notes)
  })
})
