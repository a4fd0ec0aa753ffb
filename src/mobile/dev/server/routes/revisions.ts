import type { Schemas } from '@scorelark/client-core'
import { createTimestamp } from '../factories'
import revision from '../fixtures/revision.json'
import { HttpError, type RouteContext, type Routes } from '../routing'
import { getTranscription } from './transcriptions'

type EditContext = RouteContext<Schemas['SaveRevisionRequest']>

// The score page does not run in screen tests, so a chunk needs no MusicXML.
const chunk = {
  index: 0,
  firstMeasureIndex: 0,
  measureCount: revision.measures.length,
  musicXml: '',
}
const chunkPage = { chunkCount: 1, chunks: [chunk] }

/** Every revision has the canned notes; only its number changes. */
function addRevision(context: RouteContext<unknown>) {
  const transcription = getTranscription(context)
  const number = (transcription.currentRevisionNumber ?? 0) + 1
  transcription.currentRevisionNumber = number
  return { ...revision, number }
}

function getSharedTranscription({ server, pathValues: [token], getUser }: RouteContext<unknown>) {
  const transcription = server.users
    .flatMap((user) => user.transcriptions)
    .find(({ id }) => server.shareLinks.get(id)?.token === token)
  if (!transcription) throw new HttpError(404, 'NOT_FOUND')
  if (transcription.isDemo) getUser()
  return transcription
}

export const revisionRoutes: Routes = {
  'GET /transcriptions/:id/revisions/current': (context) => ({
    ...revision,
    number: getTranscription(context).currentRevisionNumber,
  }),
  'GET /transcriptions/:id/revisions/:number/chunks': () => chunkPage,
  'GET /transcriptions/:id/revisions'(context) {
    const length = getTranscription(context).currentRevisionNumber ?? 0
    const createdAt = createTimestamp()
    return Array.from({ length }, (_, index) => ({
      number: length - index,
      createdBy: 'user',
      createdAt,
    }))
  },
  'POST /transcriptions/:id/revisions/preview': ({ body }: EditContext) => ({
    ...chunkPage,
    revision: null,
    changedNotes: body.operations
      .filter((operation) => operation.type === 'putNote')
      .map((operation) => ({ ...revision.notes[0], ...operation, spelling: 'C' })),
    deletedNoteIds: [],
    chords: revision.chords,
    changedChunkIndices: [0],
  }),
  'POST /transcriptions/:id/revisions'(context: EditContext) {
    const isStale =
      context.body.baseRevisionNumber !== getTranscription(context).currentRevisionNumber
    if (isStale) throw new HttpError(409, 'REVISION_CONFLICT')
    return addRevision(context)
  },
  'POST /transcriptions/:id/revisions/:number/restore': addRevision,
  'GET /transcriptions/:id/parts/:partId/:track': () => 'MP3 bytes',
  'GET /shared/:token': getSharedTranscription,
  'GET /shared/:token/revisions/current': () => revision,
  'GET /shared/:token/revisions/:number/chunks': () => chunkPage,
}
