import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Mutation } from '../../api/Mutation'
import { queryKeys } from '../../api/queryKeys'
import type { Entitlement } from '../../api/types'
import { useClient } from '../../client/ClientProvider'
import { redeemReceipt } from './api/redeemReceipt'
import type { BillingPlan } from './BillingService'

function useBillingService() {
  const { billing } = useClient()
  if (!billing) throw new Error('The client was created without a billing adapter')
  return billing
}

export function usePlans(): UseQueryResult<BillingPlan[]> {
  const billing = useBillingService()
  return useQuery({ queryKey: queryKeys.plans, queryFn: () => billing.getPlans() })
}

/** Buys a plan by its id. Resolves with null when the user cancels. */
export function usePurchase(): Mutation<string, Entitlement | null> {
  const client = useClient()
  const billing = useBillingService()
  return useMutation({
    async mutationFn(planId) {
      const receipt = await billing.purchase(planId)
      return receipt && redeemReceipt(client, receipt)
    },
  })
}

/** Resolves with null when the store account has no active subscription. */
export function useRestorePurchases(): Mutation<void, Entitlement | null> {
  const client = useClient()
  const billing = useBillingService()
  return useMutation({
    async mutationFn() {
      const receipts = await billing.restore()
      const entitlements = await Promise.all(
        receipts.map((receipt) => redeemReceipt(client, receipt))
      )
      return entitlements.find((entitlement) => entitlement.active) ?? null
    },
  })
}
