import type { Schemas } from '@scorelark/client-core'
import { createRandomId } from '../../createRandomId'
import { createTimestamp } from '../factories'
import { findById, HttpError, type RouteContext, type Routes } from '../routing'

export const sourceRoutes: Routes = {
  'POST /sources/video-preview'({ body }: RouteContext<Schemas['VideoPreviewRequest']>) {
    const { videoUrl } = body
    if (!videoUrl.includes('youtu')) throw new HttpError(422, 'INVALID_VIDEO_URL')
    if (videoUrl.includes('unavailable')) throw new HttpError(422, 'SOURCE_UNAVAILABLE')
    return { videoUrl, title: 'Live concert', thumbnailUrl: null, durationSec: 1200, startSec: 0 }
  },
  'POST /sources'({ getUser, body }: RouteContext<Schemas['CreateSourceRequest']>) {
    const source: Schemas['SourceResponse'] = {
      id: createRandomId(),
      kind: body.kind,
      status: body.kind === 'videoLink' ? 'ready' : 'uploading',
      errorCode: null,
      videoUrl: body.videoUrl ?? null,
      trimStartSec: body.trimStartSec ?? 0,
      trimEndSec: body.trimEndSec ?? null,
      durationSec: body.durationSec ?? null,
      sizeBytes: body.sizeBytes ?? null,
      receivedBytes: 0,
      createdAt: createTimestamp(),
    }
    getUser().sources.push(source)
    return source
  },
  'GET /sources/:id': ({ getUser, pathValues: [id] }) => findById(getUser().sources, id),
  'PUT /sources/:id'({ getUser, pathValues: [id], headers }) {
    const source = findById(getUser().sources, id)
    const [, firstByte, lastByte] = headers['Content-Range'].split(/[ /-]/).map(Number)
    if (firstByte > source.receivedBytes) throw new HttpError(409, 'UPLOAD_GAP')
    source.receivedBytes = lastByte + 1
    if (source.receivedBytes === source.sizeBytes) source.status = 'ready'
    return source
  },
}
