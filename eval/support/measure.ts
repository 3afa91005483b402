export function getPercentile(values: readonly number[], percentile: number): number {
  const sortedValues = [...values].sort((first, second) => first - second)
  return sortedValues[Math.max(0, Math.ceil((percentile / 100) * values.length) - 1)] ?? NaN
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 50)
}

export function measureMs(task: () => unknown): number {
  const startTime = performance.now()
  task()
  return performance.now() - startTime
}

export async function measureAsyncMs(task: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now()
  await task()
  return performance.now() - startTime
}
