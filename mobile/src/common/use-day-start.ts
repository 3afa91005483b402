import { addDays } from 'date-fns/addDays'
import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { useAppData } from '../data/hooks'

/**
 * The start of today, as `getDayStart` defines it. It updates when the next day starts, and on a
 * return to the foreground. `getDayStart` must be a stable function.
 */
export function useDayStart(getDayStart: (time: Date) => Date): Date {
  const { clock, device } = useAppData().services

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: (() => void) | undefined
      function checkDate(): void {
        onChange()
        const now = clock.getNow()
        cancelTimer?.()
        cancelTimer = clock.startTimer(
          addDays(getDayStart(now), 1).getTime() - now.getTime(),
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
    [clock, device, getDayStart]
  )
  const startTimeMs = useSyncExternalStore(subscribe, () => getDayStart(clock.getNow()).getTime())
  return useMemo(() => new Date(startTimeMs), [startTimeMs])
}
