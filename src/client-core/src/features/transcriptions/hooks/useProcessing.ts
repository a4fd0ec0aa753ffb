import { ApiError } from '../../../api/ApiError'
import type { Mutation } from '../../../api/Mutation'
import { useIsOnline } from '../../../client/useIsOnline'
import { useUploads } from '../../uploads/useUploads'
import { useTranscription } from '../api/getTranscription'
import { useRetryEntry } from '../api/retryEntry'
import { describeTranscription, describeUpload, type ProcessingJob } from '../utils/processingJob'

export interface Processing {
  /** Undefined while loading, and when `error` prevents it. */
  job: ProcessingJob | undefined
  error: Error | null
  reload(): void
  retry: Mutation
}

/** Follows the upload or transcription `entryId` until it is ready or has failed. */
export function useProcessing(entryId: string): Processing {
  const isOnline = useIsOnline()
  const upload = useUploads().find(({ id }) => id === entryId)
  const {
    data: transcription,
    error,
    refetch,
  } = useTranscription(upload ? upload.transcriptionId : entryId)
  const isDeleted = transcription?.status === 'deleted'

  return {
    job: transcription
      ? describeTranscription(transcription)
      : upload && describeUpload(upload, isOnline),
    error: isDeleted ? new ApiError('NOT_FOUND', `entryId=${entryId} was deleted`) : error,
    reload: () => void refetch(),
    retry: useRetryEntry(entryId),
  }
}
