import { millisecondsInDay } from 'date-fns/constants'
import type { StoreApi } from 'zustand/vanilla'
import type { DataServices, Unsubscribe } from '../../app/services'
import type { AccountStore } from '../account/account-store'
import { startBackgroundTask } from '../background-task'
import type { PremiumState } from './premium-state'

/** `setTimeout` overflows at 2^31 ms, which is less than a month. */
const MAX_TIMER_DELAY_MS = millisecondsInDay

/**
 * Runs `checkSubscription` as a background task, and also when the account or the purchase changes
 * and when premium is due to expire. It repeats while a receipt is unsent or a purchase is pending.
 */
export function startSubscriptionChecks(
  services: DataServices,
  account: AccountStore,
  state: StoreApi<PremiumState>,
  checkSubscription: () => Promise<boolean>
): Unsubscribe {
  const { clock } = services
  let cancelExpiryTimer: (() => void) | undefined

  const { restartTask, stopTask } = startBackgroundTask(services, async () => {
    const isReceiptSubmitted = await checkSubscription()
    return isReceiptSubmitted && !state.getState().isPurchasePending ? 'done' : 'retry'
  })

  function restartExpiryTimer(): void {
    cancelExpiryTimer?.()
    const { expiryTimeMs } = state.getState()
    if (expiryTimeMs === null) return
    const delayMs = Math.min(expiryTimeMs - clock.getNow().getTime(), MAX_TIMER_DELAY_MS)
    cancelExpiryTimer = clock.startTimer(delayMs, restartTask)
  }

  const removeStateListener = state.subscribe((current, previous) => {
    restartExpiryTimer()
    const hasGainedPremium = current.isPremium && !previous.isPremium
    const hasBecomePending = current.isPurchasePending && !previous.isPurchasePending
    if (hasGainedPremium || hasBecomePending) restartTask()
  })
  const removeAccountListener = account.state.subscribe(
    ({ signedInAccount: current }, { signedInAccount: previous }) => {
      if (current?.id !== previous?.id || current?.premium !== previous?.premium) restartTask()
    }
  )
  restartExpiryTimer()

  return () => {
    stopTask()
    cancelExpiryTimer?.()
    removeStateListener()
    removeAccountListener()
  }
}
