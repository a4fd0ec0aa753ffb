import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { Instrument } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'

const CATALOGUE_STALE_TIME_MS = 60 * 60 * 1000

export function useInstruments(): UseQueryResult<Instrument[]> {
  const { publicApi } = useClient()
  return useQuery({
    queryKey: queryKeys.instruments,
    queryFn: async () => (await publicApi.get<Instrument[]>('/instruments')).data,
    staleTime: CATALOGUE_STALE_TIME_MS,
  })
}
