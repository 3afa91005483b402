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
 * and when premium is due to lapse. It repeats while a receipt is unsent or a purchase is pending.
 */
export function startSubscriptionChecks(
  services: DataServices,
  account: AccountStore,
  state: StoreApi<PremiumState>,
  checkSubscription: () => Promise<boolean>
): Unsubscribe {
  const { clock } = services
  let cancelLapseTimer: (() => void) | undefined

  const { restartTask, stopTask } = startBackgroundTask(services, async () => {
    const isReceiptSettled = await checkSubscription()
    return isReceiptSettled && !state.getState().isPurchasePending ? 'done' : 'retry'
  })

  function restartLapseTimer(): void {
    cancelLapseTimer?.()
    const { lapseTimeMs } = state.getState()
    if (lapseTimeMs === null) return
    const delayMs = Math.min(lapseTimeMs - clock.getNow().getTime(), MAX_TIMER_DELAY_MS)
    cancelLapseTimer = clock.startTimer(delayMs, restartTask)
  }

  const removeStateListener = state.subscribe((current, previous) => {
    restartLapseTimer()
    const hasGainedPremium = current.isPremium && !previous.isPremium
    const hasBecomePending = current.isPurchasePending && !previous.isPurchasePending
    if (hasGainedPremium || hasBecomePending) restartTask()
  })
  const removeAccountListener = account.state.subscribe(
    ({ signedInAccount: current }, { signedInAccount: previous }) => {
      if (current?.id !== previous?.id || current?.premium !== previous?.premium) restartTask()
    }
  )
  restartLapseTimer()

  return () => {
    stopTask()
    cancelLapseTimer?.()
    removeStateListener()
    removeAccountListener()
  }
}
