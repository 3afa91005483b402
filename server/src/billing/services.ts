import type { StoreName } from '@keyhako/core'
import type { FastifyBaseLogger } from 'fastify'

/** A store's current record of one subscription. */
export interface SubscriptionStatus {
  /** Stays the same across renewals. */
  subscriptionId: string
  /** The end of the paid, trial or grace period. Null if the store grants no access. */
  activeUntil: Date | null
  /** False once only a new purchase can make it active again. */
  canRenew: boolean
  /** The subscription that this one replaces, after a change of plan. */
  replacedSubscriptionId?: string
}

export interface StoreCallContext {
  now: Date
  signal: AbortSignal
  logger: FastifyBaseLogger
}

/**
 * Both methods reject with `InvalidReceiptError` if the purchase is not a Keyhako subscription.
 * Any other rejection means that the store gave no usable response.
 */
export interface StoreClient {
  verifyReceipt(receipt: string, context: StoreCallContext): Promise<SubscriptionStatus>
  fetchSubscription(subscriptionId: string, context: StoreCallContext): Promise<SubscriptionStatus>
}

export interface BillingServices {
  /** A store without settings has no client. */
  storeClients: Partial<Record<StoreName, StoreClient>>
}
