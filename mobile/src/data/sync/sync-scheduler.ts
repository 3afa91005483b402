import { getRetryDelayMs } from '@keyhako/core'
import type { Unsubscribe } from '../../app/services'
import type { SessionStore } from '../account/session-store'
import type { BaseStores } from '../base-stores'
import type { SyncStore } from './sync-store'

/** Lets a save's screen transition finish, and gathers a burst of edits into one push. */
const CHANGE_DEBOUNCE_MS = 1_000

/** Syncs now, on sign-in, after a change, in the foreground, on reconnect and after a failure. */
export function startSyncScheduler(
  { services: { clock, device, getRandomNumber }, libraryStore }: BaseStores,
  sessionStore: SessionStore,
  syncStore: SyncStore
): Unsubscribe {
  let failureCount = 0
  let cancelTimer: (() => void) | undefined

  function startSync(): void {
    cancelTimer?.()
    void syncStore.syncNow()
  }

  function restartSync(): void {
    failureCount = 0
    startSync()
  }

  function scheduleSync(delayMs: number): void {
    cancelTimer?.()
    if (sessionStore.getSession()) cancelTimer = clock.startTimer(delayMs, startSync)
  }

  function hasPendingRows(): boolean {
    return libraryStore.state.getState().pendingCount > 0
  }

  function handleSyncEnd(hasFailed: boolean): void {
    cancelTimer?.()
    failureCount = hasFailed ? failureCount + 1 : 0
    if (hasFailed) scheduleSync(getRetryDelayMs(failureCount, getRandomNumber()))
    else if (hasPendingRows()) scheduleSync(CHANGE_DEBOUNCE_MS)
  }

  const unsubscribeFunctions = [
    syncStore.state.subscribe(({ isSyncing, failure }) => {
      if (!isSyncing) handleSyncEnd(failure !== null)
    }),
    libraryStore.state.subscribe(() => {
      if (hasPendingRows() && !syncStore.state.getState().isSyncing) {
        scheduleSync(CHANGE_DEBOUNCE_MS)
      }
    }),
    sessionStore.state.subscribe((current, previous) => {
      if (current.signedInAccount?.id !== previous.signedInAccount?.id) restartSync()
    }),
    // Timers stop in the background, so pending rows are pushed on the way there.
    device.addForegroundListener((isForeground) => {
      if (isForeground || hasPendingRows()) restartSync()
    }),
    device.addReconnectListener(restartSync)
  ]
  startSync()

  return () => {
    cancelTimer?.()
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
  }
}
