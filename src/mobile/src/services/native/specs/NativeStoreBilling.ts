import { TurboModuleRegistry, type TurboModule } from 'react-native'

export type StoreProduct = { id: string; title: string; priceText: string }

/** `token` is StoreKit's signed transaction or Google Play's purchase token. */
export type StorePurchase = { productId: string; token: string }

/** Methods reject with the code `STORE_ERROR`, or `PURCHASE_PENDING` while a payment awaits approval. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>
  /** Resolves with null if the user cancels. */
  purchase(productId: string): Promise<StorePurchase | null>
  getActivePurchases(): Promise<StorePurchase[]>
  /** Asks the store for the account's purchases, which may prompt for its password. */
  syncPurchases(): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling')
