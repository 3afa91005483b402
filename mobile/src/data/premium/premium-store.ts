import {
  confirmPurchase,
  decidePremiumStatus,
  shouldSubmitReceipt,
  storePurchaseSchema,
  type PurchaseSource
} from '@keyhako/core'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { PlanId, PurchaseResult, StoreSubscription, Unsubscribe } from '../../app/services'
import type { AccountStore } from '../account/account-store'
import type { BaseStores } from '../base-stores'
import { createSerialQueue } from '../storage/serial-queue'
import type { PremiumState } from './premium-state'
import { startSubscriptionChecks } from './subscription-checks'
import { verifyReceipt } from './verify-receipt'

export type PurchaseOutcome = PurchaseResult['outcome'] | 'purchaseFailed'
type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed'

/** No method rejects: a failure is logged, and reported in the result. */
export interface PremiumStore {
  state: StoreApi<PremiumState>
  purchasePlan(planId: PlanId): Promise<PurchaseOutcome>
  restorePurchase(): Promise<RestoreOutcome>
  /** Asks the store, and submits the receipt if it is due. Resolves to false if it is still due. */
  checkSubscription(): Promise<boolean>
  startSubscriptionChecks(): Unsubscribe
}

const storedPurchaseSchema = z.object({ purchase: storePurchaseSchema.nullable() })

export async function openPremiumStore(
  { services, personalValues, api, diagnostics }: BaseStores,
  account: AccountStore
): Promise<PremiumStore> {
  const { billing, clock } = services
  const stored = await personalValues.openValue('premium', storedPurchaseSchema, { purchase: null })
  const state = createStore<PremiumState>(() => ({ ...readStatus(), isPurchasePending: false }))
  // The queue keeps a slow status reply from overwriting a later purchase.
  const enqueueTask = createSerialQueue()

  function readStatus(): Omit<PremiumState, 'isPurchasePending'> {
    const { purchase } = stored.state.getState()
    const { signedInAccount } = account.state.getState()
    const status = decidePremiumStatus(signedInAccount, purchase, clock.getNow())
    return { ...status, store: purchase?.store ?? null }
  }

  function updateStatus(): void {
    state.setState(readStatus())
  }

  async function savePurchase(
    subscription: StoreSubscription | null,
    source: PurchaseSource
  ): Promise<void> {
    const previous = stored.state.getState().purchase
    if (!previous && !subscription) return
    const purchase = subscription && confirmPurchase(previous, subscription, source, clock.getNow())
    await stored.updateValue({ purchase })
    if (purchase && purchase.receipt !== previous?.receipt)
      state.setState({ isPurchasePending: false })
  }

  /** Resolves to false if a receipt is due and the server neither accepted nor refused it. */
  async function submitReceipt(): Promise<boolean> {
    const submitter = account.state.getState().signedInAccount
    const { purchase } = stored.state.getState()
    if (!submitter || !purchase || !shouldSubmitReceipt(submitter, purchase, clock.getNow()))
      return true
    try {
      const { result, accountFields } = await verifyReceipt(api, purchase)
      const isStillSignedIn = account.state.getState().signedInAccount?.id === submitter.id
      if (accountFields && isStillSignedIn) await account.updateAccountFields(accountFields)
      const verification = { result, accountId: submitter.id }
      // The purchase is null if the phone's data was erased during the request.
      await stored.updateValue((current) => ({
        purchase: current.purchase && { ...current.purchase, verification }
      }))
      return true
    } catch (error) {
      diagnostics.logError('premium.receipt', error)
      return false
    }
  }

  function saveAndSubmitPurchase(
    subscription: StoreSubscription | null,
    source: PurchaseSource
  ): Promise<boolean> {
    return enqueueTask(async () => {
      await savePurchase(subscription, source)
      return submitReceipt()
    })
  }

  function checkSubscription(): Promise<boolean> {
    updateStatus()
    return enqueueTask(async () => {
      try {
        await savePurchase(await billing.status(), 'statusCheck')
      } catch (error) {
        diagnostics.logError('premium.status', error)
      }
      return submitReceipt()
    })
  }

  stored.state.subscribe(updateStatus)
  account.state.subscribe(updateStatus)

  return {
    state,
    checkSubscription,
    async purchasePlan(planId) {
      try {
        const result = await billing.purchase(planId)
        if (result.outcome === 'pending') state.setState({ isPurchasePending: true })
        if (result.outcome === 'purchased')
          await saveAndSubmitPurchase(result.subscription, 'purchase')
        return result.outcome
      } catch (error) {
        diagnostics.logError('premium.purchase', error)
        return 'purchaseFailed'
      }
    },
    async restorePurchase() {
      try {
        const subscription = await billing.restore()
        const isGuest = account.state.getState().signedInAccount === null
        const source = isGuest ? 'guestRestore' : 'statusCheck'
        const isReceiptSubmitted = await saveAndSubmitPurchase(subscription, source)
        if (!subscription) return 'nothingToRestore'
        return isReceiptSubmitted || state.getState().isPremium ? 'restored' : 'restoreFailed'
      } catch (error) {
        diagnostics.logError('premium.restore', error)
        return 'restoreFailed'
      }
    },
    startSubscriptionChecks: () =>
      startSubscriptionChecks(services, account, state, checkSubscription)
  }
}
