import { vi } from 'vitest'
import { ApiError } from '../../src/api/ApiError'
import type { ScoreApi } from '../../src/score/api/scoreApi'
import { applyLocalEdits } from '../../src/score/editor/localEdits'
import { listRange } from '../../src/score/numbers'
import type { ScoreViewCommand } from '../../src/score/protocol'
import { ScoreSession, type ScoreSessionOptions } from '../../src/score/session/ScoreSession'
import { selectRevision } from '../../src/score/session/state'
import type { StoredValue } from '../../src/score/session/StoredValue'
import type { Note, Operation } from '../../src/score/types'
import { buildRevision, INSTRUMENTS } from './scoreFactories'

export const NETWORK_ERROR = new ApiError('NETWORK_ERROR', 'The server is unreachable')
export const INVALID_EDIT = new ApiError('INVALID_EDIT', 'The edit does not apply', 422)

function buildChunks(musicXml: string, { start = 0, count = 0 }) {
  return listRange(start, start + count - 1).map((index) => ({
    index,
    firstMeasureIndex: 4 * index,
    measureCount: 4,
    musicXml,
  }))
}

/** A server that knows only note edits, and reports the first chunk as changed by each. */
export function createFakeScoreServer(notes: Note[]) {
  const revisions = [buildRevision({ notes })]
  const getCurrent = () => revisions[revisions.length - 1]
  const api = {
    getInstruments: async () => INSTRUMENTS,
    getRevisionNumber: vi.fn(async () => getCurrent().number),
    getRevision: vi.fn(async (revisionNumber = revisions.length) => revisions[revisionNumber - 1]),
    getChunks: vi.fn<ScoreApi['getChunks']>(async (_, range) => buildChunks('saved', range)),
    previewEdit: vi.fn<ScoreApi['previewEdit']>(async (request) => ({
      revision: applyLocalEdits(
        revisions[request.baseRevisionNumber - 1],
        request.operations as Operation[]
      ),
      changedNotes: [],
      deletedNoteIds: [],
      chords: [],
      changedChunkIndices: [0],
      chunkCount: 2,
      chunks: buildChunks('edited', request.chunkRange ?? {}),
    })),
    saveEdit: vi.fn<ScoreApi['saveEdit']>(async ({ baseRevisionNumber, operations }) => {
      if (baseRevisionNumber !== getCurrent().number) {
        throw new ApiError('REVISION_CONFLICT', 'The base revision is stale', 409)
      }
      const edited = applyLocalEdits(getCurrent(), operations as Operation[])
      revisions.push({ ...edited, number: baseRevisionNumber + 1 })
      return getCurrent()
    }),
    listRevisions: vi.fn(),
    restoreRevision: vi.fn(),
    getTrackRequest: ({ kind }) =>
      kind === 'transcription' ? null : { path: kind, fileName: kind },
  } satisfies ScoreApi
  return { api, getCurrent }
}

export function createMemoryValue<Value>(): StoredValue<Value> {
  let json = 'null'
  return {
    read: async () => JSON.parse(json),
    async write(value) {
      json = JSON.stringify(value)
    },
  }
}

/** Connects a session to a score view that only records its commands. */
export function connectSession(options: Omit<ScoreSessionOptions, 'isOwned'>) {
  const session = new ScoreSession({ ...options, isOwned: true })
  const commands: ScoreViewCommand[] = []
  const detach = session.attach((command) => commands.push(command))
  session.receiveEvent({ type: 'ready' })
  const { getState } = session.store
  const getNotes = () => selectRevision(getState()).notes
  return { session, commands, detach, getState, getNotes }
}

export async function openScoreSession(notes: Note[], options: Partial<ScoreSessionOptions> = {}) {
  const server = createFakeScoreServer(notes)
  const connection = connectSession({ api: server.api, ...options })
  await connection.session.loadScore()
  return { ...server, ...connection }
}

/** Opens the editor with the first of `notes` selected. */
export async function openEditor(notes: Note[], options: Partial<ScoreSessionOptions> = {}) {
  const opened = await openScoreSession(notes, options)
  opened.session.editor.start()
  opened.session.selection.selectNote(notes[0])
  return opened
}
