import type { ErrorCode } from '../../api/ApiError'
import type { TranscriptionSettings } from '../../api/types'
import type { RequestHeaders } from '../../session/credentials'

export interface FileSource {
  kind: 'recording' | 'upload'
  fileUri: string
  sizeBytes: number
  durationSec?: number | null
}

export interface LinkSource {
  kind: 'videoLink'
  videoUrl: string
  trimStartSec: number
  trimEndSec: number
}

export type UploadSource = FileSource | LinkSource

export interface UploadRequest {
  source: UploadSource
  settings: TranscriptionSettings
}

/**
 * A request on its way to becoming a job.
 *
 * `pending` and `paused` alternate as the connection comes and goes. An upload ends as `done`, or
 * as `failed` when the server rejects it, and a retry then makes it `pending` again.
 */
export interface Upload extends UploadRequest {
  /** Also the idempotency key of the job. */
  id: string
  userId: string
  createdAt: string
  status: 'pending' | 'paused' | 'failed' | 'done'
  sentBytes: number
  sourceId: string | null
  transcriptionId: string | null
  errorCode: ErrorCode | null
}

/** One try at submitting `upload`, which ends when `signal` aborts. */
export interface UploadAttempt {
  upload: Upload
  signal: AbortSignal
  saveSourceId(sourceId: string): Promise<void>
  reportProgress(sentBytes: number): void
}

export interface ChunkRequest {
  fileUri: string
  startByte: number
  /** Exclusive. */
  endByte: number
  url: string
  headers: RequestHeaders
  signal: AbortSignal
  /** `sentBytes` counts from the start of the chunk. */
  onProgress(sentBytes: number): void
}

export interface UploadTransport {
  /** PUTs a range of the file. Resolves for every HTTP status, and rejects without a response. */
  sendChunk(request: ChunkRequest): Promise<{ status: number; body: string }>
  hasFile(fileUri: string): Promise<boolean>
  removeFile(fileUri: string): Promise<void>
}
