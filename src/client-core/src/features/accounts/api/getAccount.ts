import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { Account } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { useSession } from '../../../session/useSession'

/** The account with its plan, usage and entitlement, which stay cached for offline use. */
export function useAccount(options?: { refetchInterval: number }): UseQueryResult<Account> {
  const { api } = useClient()
  return useQuery({
    ...options,
    queryKey: queryKeys.account,
    queryFn: async () => (await api.get<Account>('/account')).data,
    enabled: useSession().status === 'signedIn',
  })
}
