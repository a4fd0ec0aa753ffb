import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { queryKeys } from '../../../api/queryKeys'
import type { Account } from '../../../api/types'
import { useClient } from '../../../client/ClientProvider'
import { useSession } from '../../../session/useSession'

export function useAccount(): UseQueryResult<Account> {
  const { api } = useClient()
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: async () => (await api.get<Account>('/account')).data,
    enabled: useSession().status === 'signedIn',
  })
}
