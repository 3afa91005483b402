import { PLAN_PRODUCT_IDS } from '@keyhako/core'
import { Platform } from 'react-native'
import type { Billing, PlanId, Services, StoreSubscription } from '../../app/services'
import type { NativePurchase, Spec } from './NativeBilling'
import { findPlan, selectOffer } from './offers'

const PLAN_IDS: PlanId[] = ['monthly', 'yearly']

export function createStoreBilling(
  nativeBilling: Spec,
  { clock, device }: Pick<Services, 'clock' | 'device'>
): Billing {
  /**
   * Google refunds a purchase that is not acknowledged in three days. This does not wait for the
   * server: a guest has no account, and the store keeps listing a finished subscription.
   */
  async function finishPurchases(): Promise<void> {
    try {
      const purchases = await nativeBilling.getUnfinishedPurchases()
      const paidPurchases = purchases.filter((purchase) => toSubscription(purchase, clock.getNow()))
      await Promise.all(paidPurchases.map(({ id }) => nativeBilling.finishPurchase(id)))
    } catch {
      // The purchase stays unfinished, and the next launch or return to the foreground retries it.
    }
  }

  async function findSubscription(): Promise<StoreSubscription | null> {
    const purchases = await nativeBilling.getCurrentPurchases()
    const subscriptions = purchases.map((purchase) => toSubscription(purchase, clock.getNow()))
    return subscriptions.find((subscription) => subscription !== null) ?? null
  }

  nativeBilling.onPurchasesChanged(finishPurchases)
  nativeBilling.observePurchases()
  device.addForegroundListener((isForeground) => {
    if (isForeground) void finishPurchases()
  })
  void finishPurchases()

  return {
    async getPlans() {
      const productIds = Object.values(PLAN_PRODUCT_IDS)
      const offers = await nativeBilling.getOffers(productIds)
      const plans = PLAN_IDS.flatMap((planId) => findPlan(offers, planId) ?? [])
      if (plans.length === 0) throw new Error(`The store has no offer for ${productIds.join(', ')}`)
      return plans
    },

    async purchase(planId) {
      const productId = PLAN_PRODUCT_IDS[planId]
      const offer = selectOffer(await nativeBilling.getOffers([productId]), planId)
      if (!offer) throw new Error(`The store has no offer for ${productId}`)

      const result = await nativeBilling.purchaseProduct(productId, offer.offerToken)
      if (result.isCancelled) return { outcome: 'cancelled' }
      const subscription = result.purchase && toSubscription(result.purchase, clock.getNow())
      if (!subscription) return { outcome: 'pending' }

      void finishPurchases()
      return { outcome: 'purchased', subscription }
    },

    async restore() {
      await nativeBilling.syncPurchases()
      void finishPurchases()
      return findSubscription()
    },

    status: findSubscription
  }
}

/** Returns null for an unpaid purchase, and for a product that is not a plan. */
function toSubscription(purchase: NativePurchase, now: Date): StoreSubscription | null {
  const { productId, receipt, isPending, expiresAtMs } = purchase
  const planId = PLAN_IDS.find((id) => PLAN_PRODUCT_IDS[id] === productId)
  if (!planId || isPending) return null

  // In a billing grace period the App Store lists a subscription past its expiry date.
  const isExpiryKnown = expiresAtMs !== null && expiresAtMs > now.getTime()
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    receipt,
    planId,
    expiresAt: isExpiryKnown ? new Date(expiresAtMs).toISOString() : null
  }
}
