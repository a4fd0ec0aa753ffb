import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { TranscriptionPage } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { usePollInterval } from '../live/usePollInterval'
import { isActiveStatus, type StatusFilter } from '../utils/status'
import { flattenPages, selectNewest, type TranscriptionPages } from '../utils/transcriptionCache'

const STATUS_PARAMETERS = { all: undefined, active: 'inProgress', ready: 'ready', failed: 'failed' }

export function useTranscriptionPages(
  search: string,
  status: StatusFilter
): UseInfiniteQueryResult<TranscriptionPages> {
  const { api, queryClient } = useClient()
  const pollInterval = usePollInterval()
  return useInfiniteQuery({
    queryKey: queryKeys.songbook(search, status),
    async queryFn({ pageParam: cursor }) {
      const params = { search: search || undefined, status: STATUS_PARAMETERS[status], cursor }
      const { data: page } = await api.get<TranscriptionPage>('/transcriptions', { params })
      return { ...page, items: page.items.map((item) => selectNewest(queryClient, item)) }
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Patching a list marks it fresh, although its members may have changed.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      flattenPages(state.data).some((item) => isActiveStatus(item.status)) && pollInterval,
  })
}
