import { tzOffset } from '@date-fns/tz'
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants'

/** Returns a time zone's offset from UTC at `timestamp`, in whole minutes. */
export type OffsetLookup = (timestamp: number) => number

/**
 * Each Intl call crosses into native code on Hermes, so offsets are cached by week. Only a week
 * in which the clocks change needs a call per timestamp.
 */
export function createOffsetLookup(timeZone: string): OffsetLookup {
  const offsetsByWeek = new Map<number, number>()

  function queryOffset(timestamp: number): number {
    const offset = tzOffset(timeZone, new Date(timestamp))
    if (Number.isNaN(offset)) throw new RangeError(`Unknown timeZone "${timeZone}"`)
    return Math.round(offset)
  }

  function getWeekStartOffset(weekIndex: number): number {
    const offset = offsetsByWeek.get(weekIndex) ?? queryOffset(weekIndex * millisecondsInWeek)
    offsetsByWeek.set(weekIndex, offset)
    return offset
  }

  return (timestamp) => {
    const weekIndex = Math.floor(timestamp / millisecondsInWeek)
    const offset = getWeekStartOffset(weekIndex)
    return offset === getWeekStartOffset(weekIndex + 1) ? offset : queryOffset(timestamp)
  }
}

/** Returns the offset in force at a wall-clock time, which is given as if it were UTC. */
export function getWallClockOffset(wallClockMs: number, getOffset: OffsetLookup): number {
  return getOffset(wallClockMs - getOffset(wallClockMs) * millisecondsInMinute)
}
