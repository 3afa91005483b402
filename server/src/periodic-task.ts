import { describeError } from './describe-error'
import type { ApiServer } from './http/api-server'

interface PeriodicTask {
  /** Names the task in the log. */
  name: string
  intervalMs: number
  /** `stopSignal` aborts when the server starts to close. */
  runTask(stopSignal: AbortSignal): Promise<void>
}

/** Runs a task at startup and at each interval. Runs never overlap, and closing waits for one. */
export function schedulePeriodicTask(
  server: ApiServer,
  { name, intervalMs, runTask }: PeriodicTask
): void {
  const stopController = new AbortController()
  let timer: NodeJS.Timeout | undefined
  let activeRun: Promise<void> | undefined

  function startRun(): void {
    activeRun ??= runTask(stopController.signal)
      .catch((error: unknown) =>
        server.log.error({ error: describeError(error) }, `${name} failed`)
      )
      .finally(() => {
        activeRun = undefined
      })
  }

  server.addHook('onReady', async () => {
    startRun()
    timer = setInterval(startRun, intervalMs)
  })
  // `preClose` runs before the `onClose` hook that closes the database.
  server.addHook('preClose', async () => {
    clearInterval(timer)
    stopController.abort()
    await activeRun
  })
}
