/** Wraps `task` so that callers who arrive while it runs share that run. */
export function shareInFlight<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let currentRun: Promise<Result> | null = null
  return () => {
    currentRun ??= task().finally(() => {
      currentRun = null
    })
    return currentRun
  }
}
