import type { ErrorCode } from '../../../api/ApiError'
import { getErrorCodeMessage } from '../../../api/errorMessages'
import type { Transcription } from '../../../api/types'
import type { Upload } from '../../uploads/types'
import { getUploadPercent } from '../../uploads/uploadProgress'

export const PROCESSING_STAGES = ['uploading', 'queued', 'processing', 'ready'] as const

/** Failures that the same audio would cause again. */
const PERMANENT_ERROR_CODES: (ErrorCode | null)[] = [
  'AUDIO_TOO_LONG',
  'AUDIO_TOO_SHORT',
  'FILE_MISSING',
  'FILE_TOO_LARGE',
  'UNSUPPORTED_FORMAT',
]

export interface ProcessingJob {
  title: string
  stage: (typeof PROCESSING_STAGES)[number] | 'failed'
  /** The progress of the current stage, from 0 to 100. */
  percent: number
  /** Null until the server has the audio. */
  etaSec: number | null
  isPaused: boolean
  failureMessage: string | null
  isRetryable: boolean
  /** Null until the upload is complete. */
  transcriptionId: string | null
}

export function describeUpload(upload: Upload, isOnline: boolean): ProcessingJob {
  const hasFailed = upload.status === 'failed'
  return {
    title: upload.settings.title,
    stage: hasFailed ? 'failed' : 'uploading',
    percent: getUploadPercent(upload),
    etaSec: null,
    isPaused: !hasFailed && (upload.status === 'paused' || !isOnline),
    failureMessage: upload.errorCode && getErrorCodeMessage(upload.errorCode),
    isRetryable: hasFailed && !PERMANENT_ERROR_CODES.includes(upload.errorCode),
    transcriptionId: null,
  }
}

/** Returns undefined for a deleted transcription. */
export function describeTranscription(transcription: Transcription): ProcessingJob | undefined {
  const { id, title, status, progress, etaSec, errorCode, isRetryable } = transcription
  if (status === 'deleted') return undefined
  return {
    title,
    stage: status,
    percent: progress,
    etaSec,
    isPaused: false,
    failureMessage: status === 'failed' ? getErrorCodeMessage(errorCode ?? 'INTERNAL_ERROR') : null,
    isRetryable,
    transcriptionId: id,
  }
}
