import { useMutation } from '@tanstack/react-query'
import { getErrorCode } from '../../../api/ApiError'
import type { Mutation } from '../../../api/Mutation'
import { useClient } from '../../../client/ClientProvider'
import { evictTranscription } from '../utils/transcriptionCache'

function ignoreNotFound(error: unknown) {
  if (getErrorCode(error) !== 'NOT_FOUND') throw error
}

/** Deletes an upload or a transcription by its id. */
export function useDeleteEntry(): Mutation<string> {
  const client = useClient()
  return useMutation({
    async mutationFn(entryId) {
      const id = client.uploads.resolveTranscriptionId(entryId)
      if (!id) return client.uploads.remove(entryId)
      await client.api.delete(`/transcriptions/${id}`).catch(ignoreNotFound)
      evictTranscription(client, id)
    },
  })
}
