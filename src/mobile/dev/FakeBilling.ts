import type {
  BillingPlan,
  BillingService,
  KeyValueStorage,
  StoreReceipt,
} from '@scorelark/client-core'
import { createRandomId } from './createRandomId'
import type { ShowDialog } from './ShowDialog'

const RECEIPT_KEY = 'receipt'
const PLANS: BillingPlan[] = [
  { id: 'scorelark_pro_yearly', title: 'Yearly', priceText: '$59.99', period: 'year' },
  { id: 'scorelark_pro_monthly', title: 'Monthly', priceText: '$9.99', period: 'month' },
]

/** A store whose purchase prompt lets the tester succeed, fail or cancel. Only a dev server accepts its receipts. */
export class FakeBilling implements BillingService {
  private readonly storage: KeyValueStorage
  private readonly showDialog: ShowDialog

  constructor(storage: KeyValueStorage, showDialog: ShowDialog) {
    this.storage = storage
    this.showDialog = showDialog
  }

  async getPlans(): Promise<BillingPlan[]> {
    return PLANS
  }

  async purchase(planId: string): Promise<StoreReceipt | null> {
    const choice = await this.showDialog({
      title: 'Test store',
      message: 'This purchase costs nothing.',
      choices: ['Buy', 'Fail', 'Cancel'],
    })
    if (choice === 'Cancel') return null
    if (choice === 'Fail') throw new Error(`The test store declined planId=${planId}`)
    await this.storage.setItem(RECEIPT_KEY, `fake:${planId}:${createRandomId()}`)
    return this.getEntitlement()
  }

  async restore(): Promise<StoreReceipt[]> {
    const receipt = await this.getEntitlement()
    return receipt ? [receipt] : []
  }

  async getEntitlement(): Promise<StoreReceipt | null> {
    const receipt = await this.storage.getItem(RECEIPT_KEY)
    return receipt ? { store: 'playStore', receipt } : null
  }
}
