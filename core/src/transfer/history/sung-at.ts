import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import { setHours } from 'date-fns/setHours'
import { startOfDay } from 'date-fns/startOfDay'
import { timestampSchema } from '../../contract'
import { formatTimestamp } from '../../library'
import type { ParsedCell } from '../cells/cell'
import { parseDateTime } from '../cells/date-time'
import type { TimeOfDay } from '../cells/time-of-day'
import { hasOnlyMidnights } from './date-column'
import { getFilledCells, type ImportLayout } from './layout'
import { createOffsetLookup, getWallClockOffset } from './time-zone'

/** `separateTime` comes from a time column, and replaces any time in `dateText`. */
type SungAtParser = (
  dateText: string,
  separateTime: TimeOfDay | null
) => ParsedCell<{ sungAt: string; hasTime: boolean }>

/** A karaoke day turns over at 06:00, so midnight would put a plain date on the day before. */
const PLAIN_DATE_HOUR = 12
const LOCAL_NOON: TimeOfDay = {
  sinceMidnightMs: PLAIN_DATE_HOUR * millisecondsInHour,
  offsetMinutes: null
}

/** The `sungAt` of a performance on `day` whose time is unknown. */
export function getPlainDateInstant(day: Date): string {
  return formatTimestamp(setHours(startOfDay(day), PLAIN_DATE_HOUR))
}

export function createSungAtParser(layout: ImportLayout, timeZone: string): SungAtParser {
  const getOffset = createOffsetLookup(timeZone)
  const hasPlainDates = hasOnlyMidnights(getFilledCells(layout.dataRows, layout.mapping.date))

  return (dateText, separateTime) => {
    const { value: date, problem } = parseDateTime(dateText, layout.dateOrders)
    if (problem) return { problem }

    const time = separateTime ?? (hasPlainDates ? null : date.time)
    const { sinceMidnightMs, offsetMinutes } = time ?? LOCAL_NOON
    const wallClockMs = date.dateMs + sinceMidnightMs
    const offset = offsetMinutes ?? getWallClockOffset(wallClockMs, getOffset)
    const sungAt = new Date(wallClockMs - offset * millisecondsInMinute).toISOString()
    if (!timestampSchema.safeParse(sungAt).success) return { problem: 'outOfRange' }
    return { value: { sungAt, hasTime: time !== null } }
  }
}
