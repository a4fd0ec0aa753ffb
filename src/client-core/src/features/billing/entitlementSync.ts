import { noop, QueryObserver } from '@tanstack/react-query'
import { queryKeys } from '../../api/queryKeys'
import type { Client } from '../../client/createClient'
import { redeemReceipt } from './api/redeemReceipt'

const SYNC_INTERVAL_MS = 60 * 60 * 1000

/**
 * Sends the store's current receipt now, on reconnection, and when the app returns after an hour,
 * because renewals reach the server in no other way. Returns a function that stops it.
 */
export function startEntitlementSync(
  client: Pick<Client, 'api' | 'billing' | 'queryClient'>
): () => void {
  const { billing, queryClient } = client
  if (!billing) return noop
  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeys.storeEntitlement,
    async queryFn() {
      const receipt = await billing.getEntitlement()
      return receipt && redeemReceipt(client, receipt)
    },
    staleTime: SYNC_INTERVAL_MS,
    gcTime: 0,
  })
  return observer.subscribe(noop)
}
