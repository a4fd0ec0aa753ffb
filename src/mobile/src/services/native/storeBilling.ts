import type { BillingPlan, BillingService, StoreReceipt } from '@scorelark/client-core'
import { Platform } from 'react-native'
import NativeStoreBilling, { type StorePurchase } from './specs/NativeStoreBilling'

/** The subscriptions of both stores, in the order of the paywall. */
const PERIODS_BY_PRODUCT_ID: Record<string, BillingPlan['period']> = {
  scorelark_pro_yearly: 'year',
  scorelark_pro_monthly: 'month',
}

function buildReceipt({ token }: StorePurchase): StoreReceipt {
  return { store: Platform.OS === 'ios' ? 'appStore' : 'playStore', receipt: token }
}

async function getActiveReceipts(): Promise<StoreReceipt[]> {
  return (await NativeStoreBilling.getActivePurchases()).map(buildReceipt)
}

export const storeBilling: BillingService = {
  async getPlans() {
    const productIds = Object.keys(PERIODS_BY_PRODUCT_ID)
    const products = await NativeStoreBilling.getProducts(productIds)
    return products
      .map((product) => ({ ...product, period: PERIODS_BY_PRODUCT_ID[product.id] }))
      .sort((first, second) => productIds.indexOf(first.id) - productIds.indexOf(second.id))
  },
  async purchase(planId) {
    const purchase = await NativeStoreBilling.purchase(planId)
    return purchase ? buildReceipt(purchase) : null
  },
  async restore() {
    await NativeStoreBilling.syncPurchases()
    return getActiveReceipts()
  },
  getEntitlement: async () => (await getActiveReceipts())[0] ?? null,
}
