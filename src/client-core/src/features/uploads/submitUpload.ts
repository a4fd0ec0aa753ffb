import type { AxiosInstance } from 'axios'
import {
  ApiError,
  buildResponseError,
  getErrorCode,
  HTTP_OK,
  throwNetworkError,
} from '../../api/ApiError'
import type { Schemas, Source, Transcription } from '../../api/types'
import type { SendAuthorized } from '../../session/authorizer'
import { BYTES_PER_MEGABYTE } from '../../utils/format'
import type { FileSource, UploadAttempt, UploadSource, UploadTransport } from './types'

export const CHUNK_SIZE_BYTES = BYTES_PER_MEGABYTE

interface UploadContext {
  api: AxiosInstance
  apiUrl: string
  sendAuthorized: SendAuthorized
  transport: UploadTransport
}

/**
 * Takes an upload from wherever it stopped to a queued job. Every step can be repeated: the server
 * reports the acknowledged byte, and the idempotency key prevents a second job.
 */
export async function submitUpload(
  context: UploadContext,
  attempt: UploadAttempt
): Promise<Transcription> {
  const { api } = context
  const { upload, signal } = attempt
  const source = (await findResumableSource(api, attempt)) ?? (await createSource(api, attempt))
  if (upload.source.kind !== 'videoLink') await sendFile(context, attempt, upload.source, source)

  const body: Schemas['CreateTranscriptionRequest'] = {
    ...upload.settings,
    sourceId: source.id,
    idempotencyKey: upload.id,
  }
  return (await api.post<Transcription>('/transcriptions', body, { signal })).data
}

/** Returns null when the upload has no source yet, or the server has discarded it. */
async function findResumableSource(api: AxiosInstance, { upload, signal }: UploadAttempt) {
  if (!upload.sourceId) return null
  try {
    const { data: source } = await api.get<Source>(`/sources/${upload.sourceId}`, { signal })
    if (source.errorCode) throw new ApiError(source.errorCode, `sourceId=${source.id} was rejected`)
    return source
  } catch (error) {
    if (['NOT_FOUND', 'UPLOAD_EXPIRED'].includes(getErrorCode(error))) return null
    throw error
  }
}

function buildSourceRequest(source: UploadSource): Schemas['CreateSourceRequest'] {
  if (source.kind === 'videoLink') return source
  return { kind: source.kind, sizeBytes: source.sizeBytes, durationSec: source.durationSec }
}

async function createSource(api: AxiosInstance, { upload, signal, saveSourceId }: UploadAttempt) {
  const { data } = await api.post<Source>('/sources', buildSourceRequest(upload.source), { signal })
  await saveSourceId(data.id)
  return data
}

async function sendFile(
  context: UploadContext,
  attempt: UploadAttempt,
  file: FileSource,
  initialSource: Source
) {
  let source = initialSource
  if (source.receivedBytes < file.sizeBytes && !(await context.transport.hasFile(file.fileUri))) {
    throw new ApiError('FILE_MISSING', `fileUri=${file.fileUri} does not exist`)
  }
  attempt.reportProgress(source.receivedBytes)
  while (source.receivedBytes < file.sizeBytes && !attempt.signal.aborted) {
    source = await sendNextChunk(context, attempt, file, source)
    attempt.reportProgress(source.receivedBytes)
  }
}

async function sendNextChunk(
  { apiUrl, sendAuthorized, transport }: UploadContext,
  { signal, reportProgress }: UploadAttempt,
  { fileUri, sizeBytes }: FileSource,
  { id, receivedBytes: startByte }: Source
): Promise<Source> {
  const endByte = Math.min(startByte + CHUNK_SIZE_BYTES, sizeBytes)
  const chunkHeaders = {
    'Content-Type': 'application/octet-stream',
    'Content-Range': `bytes ${startByte}-${endByte - 1}/${sizeBytes}`,
  }
  const request = {
    url: `${apiUrl}/sources/${id}`,
    fileUri,
    startByte,
    endByte,
    signal,
    onProgress: (sentBytes: number) => reportProgress(startByte + sentBytes),
  }
  const { status, body } = await sendAuthorized((headers) =>
    transport
      .sendChunk({ ...request, headers: { ...headers, ...chunkHeaders } })
      .catch(throwNetworkError)
  )
  if (status !== HTTP_OK) throw buildResponseError(status, body)
  return JSON.parse(body)
}
