import type { Clock } from '../../mobile/src/app/services'

export interface Timing {
  totalMs: number
  /** The length of each run of work between two timers. */
  slicesMs: number[]
}

export interface CpuClock extends Clock {
  measureTask<Result>(task: () => Promise<Result>): Promise<[Result, Timing]>
}

const START_TIME = Date.parse('2026-06-01T00:00:00Z')

function getCpuMs(): number {
  const { user, system } = process.cpuUsage()
  return (user + system) / 1000
}

/** A clock that runs on this process's CPU time, so that a busy machine does not skew the slices. */
export function createCpuClock(): CpuClock {
  let slicesMs: number[] = []
  let sliceStartMs = 0

  function endSlice(): void {
    const nowMs = getCpuMs()
    slicesMs.push(nowMs - sliceStartMs)
    sliceStartMs = nowMs
  }

  return {
    getNow: () => new Date(START_TIME + getCpuMs()),
    startTimer(delayMs, callback) {
      endSlice()
      const timer = setTimeout(callback, delayMs)
      return () => clearTimeout(timer)
    },
    async measureTask(task) {
      slicesMs = []
      sliceStartMs = getCpuMs()
      const result = await task()
      endSlice()
      return [result, { slicesMs, totalMs: slicesMs.reduce((sum, sliceMs) => sum + sliceMs) }]
    }
  }
}
