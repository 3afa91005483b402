import { getRetryDelayMs } from '@keyhako/core'
import type { DataServices } from '../app/services'

export interface BackgroundTask {
  /** Runs the task now, and resets the retry delay. */
  restartTask(): void
  stopTask(): void
}

/** Runs `task` now, in the foreground, on reconnect, and with backoff while it asks for a retry. */
export function startBackgroundTask(
  { device, clock, getRandomNumber }: DataServices,
  task: () => Promise<'done' | 'retry'>
): BackgroundTask {
  let cancelRetry: (() => void) | undefined
  let isStopped = false

  async function runTask(attemptNumber: number): Promise<void> {
    const result = await task()
    cancelRetry?.()
    if (result === 'done' || isStopped) return
    const delayMs = getRetryDelayMs(attemptNumber, getRandomNumber())
    cancelRetry = clock.startTimer(delayMs, () => void runTask(attemptNumber + 1))
  }

  const restartTask = (): void => void runTask(1)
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
