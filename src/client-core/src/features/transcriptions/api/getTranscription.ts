import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { Transcription } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { usePollInterval } from '../live/usePollInterval'
import { isActiveStatus } from '../utils/status'
import {
  cacheTranscription,
  findCachedTranscription,
  selectNewest,
} from '../utils/transcriptionCache'

function hasPendingWork({ status, parts }: Transcription) {
  const hasPendingStems = parts.some((part) => part.stemStatus === 'pending')
  return isActiveStatus(status) || (status === 'ready' && hasPendingStems)
}

/** Keeps the transcription current while the server works on it. A null `id` requests nothing. */
export function useTranscription(id: string | null): UseQueryResult<Transcription> {
  const { api, queryClient } = useClient()
  const pollInterval = usePollInterval()
  return useQuery({
    queryKey: queryKeys.transcription(id ?? ''),
    async queryFn({ signal }) {
      const { data } = await api.get<Transcription>(`/transcriptions/${id}`, { signal })
      cacheTranscription(queryClient, data)
      return selectNewest(queryClient, data)
    },
    enabled: id !== null,
    initialData: () => findCachedTranscription(queryClient, id ?? ''),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data !== undefined && hasPendingWork(state.data) && pollInterval,
  })
}
