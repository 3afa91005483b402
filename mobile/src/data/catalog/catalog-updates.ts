import type { DataServices, Unsubscribe } from '../../app/services'
import type { CatalogStore } from './catalog-store'
import type { PopularStore } from './popular-store'

const FIRST_RETRY_DELAY_MS = 5_000
const MAX_RETRY_DELAY_MS = 300_000

/** Refreshes the catalogue and the Popular 30 now, in the foreground, on reconnect and after a failure. */
export function startCatalogUpdates(
  { device, clock }: DataServices,
  catalog: CatalogStore,
  popular: PopularStore
): Unsubscribe {
  let retryDelayMs = FIRST_RETRY_DELAY_MS
  let cancelRetry: (() => void) | undefined
  let isStopped = false

  async function refreshAll(): Promise<void> {
    await Promise.all([catalog.refreshCatalog(), popular.refreshPopular()])
    cancelRetry?.()
    if (catalog.state.getState().hasRefreshFailed && !isStopped) {
      cancelRetry = clock.startTimer(retryDelayMs, refreshAll)
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS
    }
  }

  const removeReconnectListener = device.addReconnectListener(refreshAll)
  const removeForegroundListener = device.addForegroundListener((isForeground) => {
    if (isForeground) void refreshAll()
  })
  void refreshAll()

  return () => {
    isStopped = true
    cancelRetry?.()
    removeReconnectListener()
    removeForegroundListener()
  }
}
