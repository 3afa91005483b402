import { describeError } from '../describe-error'
import type { ApiServer } from '../http/api-server'
import type { ServerServices } from '../services'
import { recheckDueSubscriptions } from './recheck'

const POLL_INTERVAL_MS = 60_000

/** Polls for due subscriptions while the server runs. Closing waits for the batch in progress. */
export function registerRecheckTimer(server: ApiServer, services: ServerServices): void {
  const stopController = new AbortController()
  let timer: NodeJS.Timeout | undefined
  let activeRun: Promise<void> | undefined

  function startRun(): void {
    activeRun ??= recheckDueSubscriptions(services, server.log, stopController.signal)
      .catch((error: unknown) => {
        server.log.error({ error: describeError(error) }, 'Cannot claim due subscriptions')
      })
      .finally(() => {
        activeRun = undefined
      })
  }

  server.addHook('onReady', async () => {
    timer = setInterval(startRun, POLL_INTERVAL_MS)
  })
  // `preClose` runs before the `onClose` hook that closes the database.
  server.addHook('preClose', async () => {
    clearInterval(timer)
    stopController.abort()
    await activeRun
  })
}
