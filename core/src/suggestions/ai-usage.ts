import { tz } from '@date-fns/tz'
import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import { startOfDay } from 'date-fns/startOfDay'
import type { AccountFields } from '../contract'

export interface AiUsage {
  aiDay: string
  aiUsedToday: number
}

/** The usage that applies at `now`. `aiDay` only moves forward, so switching zones resets nothing. */
export function advanceAiUsage(
  { aiDay, aiUsedToday }: Pick<AccountFields, 'aiDay' | 'aiUsedToday'>,
  now: Date,
  timeZone: string
): AiUsage {
  const localDay = formatISO(now, { representation: 'date', in: tz(timeZone) })
  if (aiDay !== null && aiDay >= localDay) return { aiDay, aiUsedToday }
  return { aiDay: localDay, aiUsedToday: 0 }
}

/** Seconds from `now` to the midnight that ends `aiDay` in `timeZone`. */
export function countSecondsUntilAiReset(aiDay: string, now: Date, timeZone: string): number {
  const resetTime = startOfDay(addDays(parseISO(aiDay, { in: tz(timeZone) }), 1))
  return Math.ceil((resetTime.getTime() - now.getTime()) / 1000)
}
