import { getSessionDate, getSessionStart } from '@keyhako/core'
import { useDayStart } from './use-day-start'

/** Today's session day as YYYY-MM-DD. It updates at 06:00, and on a return to the foreground. */
export function useSessionDate(): string {
  return getSessionDate(useDayStart(getSessionStart))
}
