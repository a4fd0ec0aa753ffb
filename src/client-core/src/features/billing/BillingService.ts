import type { StoreReceipt } from '../../api/types'

export interface BillingPlan {
  id: string
  title: string
  /** The price as the store formats it, in the user's currency. */
  priceText: string
  period: 'month' | 'year'
}

/** An app store's billing. A receipt grants nothing until the server has verified it. */
export interface BillingService {
  getPlans(): Promise<BillingPlan[]>
  /** Resolves with null when the user cancels, and rejects when the purchase fails. */
  purchase(planId: string): Promise<StoreReceipt | null>
  /** The active purchases of the store account. The store may ask the user to sign in. */
  restore(): Promise<StoreReceipt[]>
  /** The purchase that the store holds now, without a prompt. */
  getEntitlement(): Promise<StoreReceipt | null>
}
