import type { Schemas } from '@scorelark/client-core'
import { createRandomId } from '../../createRandomId'
import { buildTranscription, createTimestamp } from '../factories'
import instruments from '../fixtures/instruments.json'
import type { User } from '../InMemoryServer'
import { findById, type RouteContext, type Routes } from '../routing'

type Transcription = Schemas['TranscriptionResponse']

const QUEUED_STATE = { status: 'queued', progress: 0, etaSec: 60, errorCode: null } as const

export function getTranscription({
  getUser,
  pathValues: [id],
}: RouteContext<unknown>): Transcription {
  return findById(getUser().transcriptions, id)
}

function queueJob(user: User, values: Partial<Transcription>): Transcription {
  const job = buildTranscription({
    ...values,
    ...QUEUED_STATE,
    isDemo: user.account.plan === 'free',
  })
  user.transcriptions.unshift(job)
  return job
}

function matchesQuery({ title, status }: Transcription, query: URLSearchParams): boolean {
  const statusGroup = status === 'ready' || status === 'failed' ? status : 'inProgress'
  const search = query.get('search') ?? ''
  return (
    (query.get('status') ?? statusGroup) === statusGroup &&
    title.toLowerCase().includes(search.toLowerCase())
  )
}

export const transcriptionRoutes: Routes = {
  'GET /instruments': () => instruments,
  'GET /transcriptions': ({ getUser, query }) => ({
    items: getUser().transcriptions.filter((transcription) => matchesQuery(transcription, query)),
    nextCursor: null,
  }),
  'POST /transcriptions'({ getUser, body }: RouteContext<Schemas['CreateTranscriptionRequest']>) {
    const { kind } = findById(getUser().sources, body.sourceId)
    return queueJob(getUser(), { ...body, sourceKind: kind })
  },
  'GET /transcriptions/:id': getTranscription,
  'PATCH /transcriptions/:id': (context: RouteContext<{ title: string }>) =>
    context.server.updateTranscription(getTranscription(context), context.body),
  'DELETE /transcriptions/:id'({ getUser, pathValues: [id] }) {
    const user = getUser()
    user.transcriptions = user.transcriptions.filter((transcription) => transcription.id !== id)
  },
  'POST /transcriptions/:id/retry': (context) =>
    context.server.updateTranscription(getTranscription(context), QUEUED_STATE),
  'POST /transcriptions/:id/rerun'(context) {
    const { title, mode, sourceId, sourceKind } = getTranscription(context)
    return queueJob(context.getUser(), { title, mode, sourceId, sourceKind })
  },
  'GET /transcriptions/:id/share-link': ({ server, pathValues: [id] }) => ({
    shareLink: server.shareLinks.get(id) ?? null,
  }),
  'POST /transcriptions/:id/share-link'({ server, pathValues: [id] }) {
    const token = createRandomId()
    const link = {
      token,
      url: `https://scorelark.test/app/shared/${token}`,
      createdAt: createTimestamp(),
    }
    server.shareLinks.set(id, link)
    return link
  },
  'DELETE /transcriptions/:id/share-link'({ server, pathValues: [id] }) {
    server.shareLinks.delete(id)
  },
}
