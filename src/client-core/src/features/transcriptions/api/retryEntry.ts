import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import type { Transcription } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { cacheTranscription } from '../utils/transcriptionCache'

/** Retries the failed upload or transcription `entryId`. */
export function useRetryEntry(entryId: string): Mutation {
  const { api, queryClient, uploads } = useClient()
  return useMutation({
    async mutationFn() {
      const id = uploads.resolveTranscriptionId(entryId)
      if (!id) return uploads.retry(entryId)
      const { data } = await api.post<Transcription>(`/transcriptions/${id}/retry`)
      cacheTranscription(queryClient, data)
    },
  })
}
