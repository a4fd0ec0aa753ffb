import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { SharedTranscription } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'

/** Opens a view link. A demo's link fails with `UNAUTHORIZED` until someone signs in. */
export function useSharedTranscription(token: string): UseQueryResult<SharedTranscription> {
  const { api } = useClient()
  return useQuery({
    queryKey: queryKeys.sharedTranscription(token),
    queryFn: async () =>
      (await api.get<SharedTranscription>(`/shared/${encodeURIComponent(token)}`)).data,
  })
}
