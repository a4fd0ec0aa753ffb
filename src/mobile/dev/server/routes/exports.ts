import type { Schemas } from '@scorelark/client-core'
import { createRandomId } from '../../createRandomId'
import { createTimestamp } from '../factories'
import { findById, HttpError, type RouteContext, type Routes } from '../routing'

const FILE_TYPES = {
  pdf: { extension: 'pdf', mediaType: 'application/pdf' },
  midi: { extension: 'mid', mediaType: 'audio/midi' },
  musicxml: { extension: 'musicxml', mediaType: 'application/vnd.recordare.musicxml+xml' },
  guitarpro: { extension: 'gp5', mediaType: 'application/x-guitar-pro' },
}

function getExport({
  getUser,
  pathValues: [id],
}: RouteContext<unknown>): Schemas['ExportResponse'] {
  return findById(getUser().exports, id)
}

export const exportRoutes: Routes = {
  'POST /exports'({ getUser, body }: RouteContext<Required<Schemas['CreateExportRequest']>>) {
    const user = getUser()
    const transcription = findById(user.transcriptions, body.transcriptionId)
    if (user.account.plan === 'free') throw new HttpError(402, 'SUBSCRIPTION_REQUIRED')
    if (transcription.isDemo) throw new HttpError(403, 'DEMO_NOT_EXPORTABLE')
    const { extension, mediaType } = FILE_TYPES[body.format]
    user.exports.unshift({
      ...body,
      id: createRandomId(),
      revisionId: createRandomId(),
      revisionNumber: 1,
      status: 'ready',
      errorCode: null,
      fileName: `${transcription.title}.${extension}`,
      mediaType,
      previewStatus: null,
      createdAt: createTimestamp(),
    })
    return user.exports[0]
  },
  'GET /exports/:id': getExport,
  'GET /exports/:id/file': (context) => `Content of ${getExport(context).fileName}`,
  'POST /exports/:id/mail': getExport,
  'POST /exports/:id/preview': (context) =>
    Object.assign(getExport(context), { previewStatus: 'ready' }),
  'GET /exports/:id/preview': (context) => `Audio of ${getExport(context).fileName}`,
}
