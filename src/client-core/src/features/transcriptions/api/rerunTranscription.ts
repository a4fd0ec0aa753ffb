import { useMutation } from '@tanstack/react-query'
import { nanoid } from 'nanoid/non-secure'
import { useRef } from 'react'
import type { Mutation } from '../../../api/Mutation'
import type { Transcription, TranscriptionSettings } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { cacheTranscription } from '../utils/transcriptionCache'

interface RerunRequest {
  id: string
  /** Omitted settings keep the original's values. */
  settings?: Partial<TranscriptionSettings>
}

/** Creates a new transcription of the same source, under the current plan. */
export function useRerunTranscription(): Mutation<RerunRequest, Transcription> {
  const { api, queryClient } = useClient()
  // Repeating a request whose response was lost must not use the plan's minutes twice.
  const unconfirmedKeys = useRef(new Map<string, string>())
  return useMutation({
    async mutationFn(request) {
      const requestText = JSON.stringify(request)
      const idempotencyKey = unconfirmedKeys.current.get(requestText) ?? nanoid()
      unconfirmedKeys.current.set(requestText, idempotencyKey)
      const body = { ...request.settings, idempotencyKey }
      const { data } = await api.post<Transcription>(`/transcriptions/${request.id}/rerun`, body)
      unconfirmedKeys.current.delete(requestText)
      return data
    },
    onSuccess: (transcription) => cacheTranscription(queryClient, transcription),
  })
}
