import type { DataServices } from '../app/services'

const FIRST_RETRY_DELAY_MS = 5_000
const MAX_RETRY_DELAY_MS = 300_000

export interface BackgroundTask {
  /** Runs the task now, and resets the retry delay. */
  restartTask(): void
  stopTask(): void
}

/** Runs `task` now, in the foreground, on reconnect, and with backoff while it asks for a retry. */
export function startBackgroundTask(
  { device, clock }: DataServices,
  task: () => Promise<'done' | 'retry'>
): BackgroundTask {
  let cancelRetry: (() => void) | undefined
  let isStopped = false

  async function runTask(retryDelayMs: number): Promise<void> {
    const result = await task()
    cancelRetry?.()
    if (result === 'done' || isStopped) return
    const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
    cancelRetry = clock.startTimer(retryDelayMs, () => void runTask(nextDelayMs))
  }

  const restartTask = (): void => void runTask(FIRST_RETRY_DELAY_MS)
  const removeReconnectListener = device.addReconnectListener(restartTask)
  const removeForegroundListener = device.addForegroundListener((isForeground) => {
    if (isForeground) restartTask()
  })
  restartTask()

  return {
    restartTask,
    stopTask() {
      isStopped = true
      cancelRetry?.()
      removeReconnectListener()
      removeForegroundListener()
    }
  }
}
