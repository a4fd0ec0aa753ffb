import { useMutation } from '@tanstack/react-query'
import type { Mutation } from '../../../api/Mutation'
import type { Transcription } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { cacheTranscription } from '../utils/transcriptionCache'

export function useRenameTranscription(): Mutation<{ id: string; title: string }, Transcription> {
  const { api, queryClient } = useClient()
  return useMutation({
    mutationFn: async ({ id, title }) =>
      (await api.patch<Transcription>(`/transcriptions/${id}`, { title })).data,
    onSuccess: (transcription) => cacheTranscription(queryClient, transcription),
  })
}
