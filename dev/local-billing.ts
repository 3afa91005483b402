import type { ReceiptRequest } from '@keyhako/core'
import { addMonths } from 'date-fns/addMonths'
import type {
  Billing,
  BillingPlan,
  KeyValueStorage,
  PlanId,
  StoreSubscription
} from '../mobile/src/app/services'
import { formatLocalReceipt } from './local-receipt'

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed'

/** `Billing` without a store, plus the controls that a store's own screens would offer. */
export interface LocalBilling extends Billing {
  /** Applies to the next `purchase` only. The default is 'purchased'. */
  setNextOutcome(outcome: PurchaseOutcome): void
  /** Completes the pending purchase, if any. The app sees it at its next `status` call. */
  approvePendingPurchase(): Promise<void>
  /** Expires the subscription now. POST the result to /billing/receipt to end it on the server. */
  endSubscription(): Promise<ReceiptRequest | null>
}

export interface LocalBillingDependencies {
  getNow(): Date
  createId(): string
}

interface Purchase {
  subscriptionId: string
  planId: PlanId
  expiresAt: string
}

interface StoreAccount {
  purchase?: Purchase
  pendingPlanId?: PlanId
}

const STORAGE_KEY = 'local-billing'
const PERIOD_MONTHS: Record<PlanId, number> = { monthly: 1, yearly: 12 }
const SAMPLE_PLANS: BillingPlan[] = [
  { id: 'monthly', displayPrice: '¥380', trial: null },
  { id: 'yearly', displayPrice: '¥2,900', trial: { count: 7, unit: 'day' } }
]

/** `storage` stands for the store account, so keep it apart from the storage that the app wipes. */
export function createLocalBilling(
  storage: KeyValueStorage,
  { getNow, createId }: LocalBillingDependencies
): LocalBilling {
  let nextOutcome: PurchaseOutcome = 'purchased'

  async function readAccount(): Promise<StoreAccount> {
    const values = await storage.getMany([STORAGE_KEY])
    return JSON.parse(values[STORAGE_KEY] ?? '{}')
  }

  function writeAccount(account: StoreAccount): Promise<void> {
    return storage.setMany({ [STORAGE_KEY]: JSON.stringify(account) })
  }

  async function startSubscription(planId: PlanId): Promise<StoreSubscription> {
    const expiresAt = addMonths(getNow(), PERIOD_MONTHS[planId]).toISOString()
    const purchase = { subscriptionId: createId(), planId, expiresAt }
    await writeAccount({ purchase })
    return toStoreSubscription(purchase)
  }

  async function findActiveSubscription(): Promise<StoreSubscription | null> {
    const { purchase } = await readAccount()
    const isActive = purchase && new Date(purchase.expiresAt) > getNow()
    return isActive ? toStoreSubscription(purchase) : null
  }

  return {
    async getPlans() {
      const { purchase } = await readAccount()
      // The stores offer the trial only to an account that has never subscribed.
      return SAMPLE_PLANS.map((plan) => (purchase ? { ...plan, trial: null } : plan))
    },
    async purchase(planId) {
      const outcome = nextOutcome
      nextOutcome = 'purchased'
      switch (outcome) {
        case 'purchased':
          return { outcome, subscription: await startSubscription(planId) }
        case 'pending':
          await writeAccount({ ...(await readAccount()), pendingPlanId: planId })
          return { outcome }
        case 'cancelled':
          return { outcome }
        case 'failed':
          throw new Error("The purchase failed because the next outcome was set to 'failed'")
      }
    },
    restore: findActiveSubscription,
    status: findActiveSubscription,
    setNextOutcome(outcome) {
      nextOutcome = outcome
    },
    async approvePendingPurchase() {
      const { pendingPlanId } = await readAccount()
      if (pendingPlanId) await startSubscription(pendingPlanId)
    },
    async endSubscription() {
      const account = await readAccount()
      if (!account.purchase) return null
      const purchase = { ...account.purchase, expiresAt: getNow().toISOString() }
      await writeAccount({ purchase })
      const { store, receipt } = toStoreSubscription(purchase)
      return { store, receipt }
    }
  }
}

function toStoreSubscription({ subscriptionId, planId, expiresAt }: Purchase): StoreSubscription {
  const receipt = formatLocalReceipt({ subscriptionId, expiresAt: new Date(expiresAt) })
  return { store: 'apple', receipt, planId, expiresAt }
}
