import { queryKeys } from '../../../api/queryKeys'
import type { Entitlement, StoreReceipt } from '../../../api/types'
import type { Client } from '../../../client/createClient'

/** Has the server verify `receipt`, and resolves once the account shows the resulting plan. */
export async function redeemReceipt(
  { api, queryClient }: Pick<Client, 'api' | 'queryClient'>,
  receipt: StoreReceipt
): Promise<Entitlement> {
  const { data } = await api.post<Entitlement>('/billing/receipts', receipt)
  await queryClient.invalidateQueries({ queryKey: queryKeys.account })
  return data
}
