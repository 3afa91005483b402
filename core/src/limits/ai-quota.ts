import type { AccountFields } from '../contract'
import { advanceAiUsage } from '../suggestions'
import { getPlanLimits } from './plan-limits'

/** The AI refreshes left on the local day of `now`. */
export function countRemainingAiRefreshes(
  account: Pick<AccountFields, 'aiDay' | 'aiUsedToday'>,
  isPremium: boolean,
  now: Date,
  timeZone: string
): number {
  const { aiUsedToday } = advanceAiUsage(account, now, timeZone)
  return Math.max(0, getPlanLimits(isPremium).aiRefreshesPerDay - aiUsedToday)
}
