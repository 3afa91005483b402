// React Native's codegen reads this file, and requires its name to start with "Native".
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native'

export type NativePricingPhase = {
  displayPrice: string
  isFree: boolean
  /** An ISO 8601 duration, such as "P1W". */
  period: string
  /** 0 for the regular price, which recurs until cancellation. */
  periodCount: number
}

/** One way to buy a product: at its regular price, or with introductory phases before it. */
export type NativeOffer = {
  productId: string
  /** Null on iOS, where the App Store applies the introductory offer itself. */
  offerToken: string | null
  isEligible: boolean
  /** In billing order. The last phase is the regular price. */
  phases: NativePricingPhase[]
}

export type NativePurchase = {
  /** The transaction id on iOS, and the purchase token on Android. */
  id: string
  productId: string
  /** The signed transaction on iOS, and the purchase token on Android. */
  receipt: string
  isPending: boolean
  /** Null on Android, which reports expiry only to the server. */
  expiresAtMs: number | null
}

export type NativePurchaseResult = {
  isCancelled: boolean
  /** Null if the purchase is cancelled, or awaits approval on iOS. */
  purchase: NativePurchase | null
}

export interface Spec extends TurboModule {
  getOffers(productIds: string[]): Promise<NativeOffer[]>
  purchaseProduct(productId: string, offerToken: string | null): Promise<NativePurchaseResult>
  /** The subscriptions that have neither expired nor been refunded. */
  getCurrentPurchases(): Promise<NativePurchase[]>
  getUnfinishedPurchases(): Promise<NativePurchase[]>
  /** Finishes the transaction on iOS, and acknowledges the purchase on Android. */
  finishPurchase(purchaseId: string): Promise<void>
  /** Prompts for the Apple Account password. Android has nothing to synchronize. */
  syncPurchases(): Promise<void>
  /** Starts `onPurchasesChanged`, which must not fire before JavaScript has loaded the module. */
  observePurchases(): void
  /** A renewal, an approval or a purchase made outside the app. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>
}

export const NativeBilling = TurboModuleRegistry.getEnforcing<Spec>('KeyhakoBilling')
