import { getSessionDate, getSessionStart } from '@keyhako/core'
import { addDays } from 'date-fns/addDays'
import { useCallback, useSyncExternalStore } from 'react'
import { useAppData } from '../data/hooks'

/** Today's session day as YYYY-MM-DD. It updates at 06:00, and on a return to the foreground. */
export function useSessionDate(): string {
  const { clock, device } = useAppData().services

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: (() => void) | undefined
      function checkDate(): void {
        onChange()
        const now = clock.getNow()
        cancelTimer?.()
        cancelTimer = clock.startTimer(
          addDays(getSessionStart(now), 1).getTime() - now.getTime(),
          checkDate
        )
      }
      checkDate()
      const removeListener = device.addForegroundListener(checkDate)
      return () => {
        cancelTimer?.()
        removeListener()
      }
    },
    [clock, device]
  )
  return useSyncExternalStore(subscribe, () => getSessionDate(clock.getNow()))
}
