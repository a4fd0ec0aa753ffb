import { expect, test } from 'vitest'
import {
  connectSession,
  createMemoryValue,
  NETWORK_ERROR,
  openEditor,
} from '../../../dev/testing/openScoreSession'
import { buildNote } from '../../../dev/testing/scoreFactories'
import { MAX_UNDO_STEPS } from '../editor/reducer'
import type { UnsavedEdits } from './Editor'
import type { OfflineCopy } from './ScoreLoader'

const notes = [buildNote('n1'), buildNote('n2', { startTick: 480, pitchMidi: 64 })]

/** Raises the first note from pitch 60, one semitone per undo step. */
async function editScore(stepCount = 1) {
  const storages = {
    offlineStorage: createMemoryValue<OfflineCopy>(),
    editStorage: createMemoryValue<UnsavedEdits>(),
  }
  const opened = await openEditor(notes, storages)
  for (let step = 0; step < stepCount; step += 1)
    opened.session.noteActions.offset({ semitones: 1 })

  async function restartSession() {
    // The in-memory writes finish before the next task.
    await new Promise((resolve) => setTimeout(resolve))
    return connectSession({ api: opened.api, ...storages })
  }

  async function reopenScore() {
    const restarted = await restartSession()
    await restarted.session.loadScore()
    return restarted
  }

  return { ...opened, ...storages, restartSession, reopenScore }
}

test('a new session resumes every unsaved edit, also those beyond the undo limit', async () => {
  const stepCount = MAX_UNDO_STEPS + 5
  const { reopenScore } = await editScore(stepCount)

  const { getState, getNotes } = await reopenScore()

  expect(getState().editor.present.operations).toHaveLength(stepCount)
  expect(getNotes()[0].pitchMidi).toBe(60 + stepCount)
})

test('resumed edits are undone one at a time', async () => {
  const { reopenScore } = await editScore(2)
  const { session, getNotes } = await reopenScore()

  session.editor.dispatch({ type: 'undo' })

  expect(getNotes()[0].pitchMidi).toBe(61)
})

test.each(['save', 'discard'] as const)('nothing is resumed after a %s', async (method) => {
  const { session, reopenScore } = await editScore()
  await session.editor[method]()

  const { getState } = await reopenScore()

  expect(getState().isEditing).toBe(false)
})

test('edits are resumed from the offline copy while the server is unreachable', async () => {
  const { api, restartSession } = await editScore()
  const { session, getNotes } = await restartSession()
  for (const request of [api.getRevision, api.getRevisionNumber, api.previewEdit]) {
    request.mockRejectedValue(NETWORK_ERROR)
  }

  await expect(session.loadScore()).rejects.toBe(NETWORK_ERROR)

  expect(getNotes()[0].pitchMidi).toBe(61)
})

test('edits outlast a failed download of their base revision', async () => {
  const { api, offlineStorage, restartSession } = await editScore()
  const { session, getNotes } = await restartSession()
  await offlineStorage.write(null)
  api.getRevision.mockRejectedValueOnce(NETWORK_ERROR)

  await expect(session.loadScore()).rejects.toBe(NETWORK_ERROR)
  await session.loadScore()

  expect(getNotes()[0].pitchMidi).toBe(61)
})

test('resumed edits are merged with a revision that another client saved meanwhile', async () => {
  const { api, getCurrent, reopenScore } = await editScore()
  await api.saveEdit({ baseRevisionNumber: 1, operations: [{ type: 'deleteNote', id: 'n2' }] })
  const { session } = await reopenScore()

  expect(await session.editor.save()).toBeNull()
  expect(await session.editor.save()).toBe(3)

  expect(getCurrent().notes.map((note) => note.pitchMidi)).toEqual([61])
})

test('a save whose response was lost is repeated with its idempotency key', async () => {
  const { api, session, reopenScore } = await editScore()
  api.saveEdit.mockRejectedValueOnce(NETWORK_ERROR)
  await session.editor.save()
  const reopened = await reopenScore()

  await reopened.session.editor.save()

  expect(api.saveEdit.mock.calls[1]).toEqual(api.saveEdit.mock.calls[0])
})
