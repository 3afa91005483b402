import { millisecondsInSecond, secondsInDay } from 'date-fns/constants'
import type { ParsedCell } from './cell'

export interface TimeOfDay {
  sinceMidnightMs: number
  /** The stated offset from UTC, or null for local time. */
  offsetMinutes: number | null
}

/** Japanese schedules write 01:30 after a late night as 25:30. */
const MAX_HOUR = 29
const ZONE_OFFSETS: Record<string, number> = { z: 0, utc: 0, gmt: 0, jst: 540 }

const ZONE_SUFFIX = / ?(?:(?:utc|gmt)?([-+])(0?\d|1[0-4])(?::?([0-5]\d))?|(z|utc|gmt|jst))$/
const MERIDIEM = / ?([ap]\.?m\.?|午[前後]) ?/
const CLOCK_TIME =
  /^(\d{1,2})(?:[:時] ?(?:([0-5]?\d)(?:[:分] ?(?:([0-5]?\d)(?:[.,](\d+))?秒?)?)?)?)?$/
/** The end of "19:00-22:00". A negative offset is told from it by the seconds before it. */
const SPAN_END = /(?<=^\d\d?:\d\d) ?[-~〜] ?(\d\d?:\d\d)?$/
const DAY_FRACTION = /^0\.\d+$/

/** Parses normalized text such as "21:30", "9:30 pm", "午後9時半" or "12:30:00.5+09:00". */
export function parseTimeOfDay(text: string): ParsedCell<TimeOfDay> {
  if (DAY_FRACTION.test(text)) return { value: convertDayFraction(Number(text)) }

  const startText = text.replace(SPAN_END, '')
  const zone = ZONE_SUFFIX.exec(startText)
  const clockText = startText.slice(0, zone?.index)
  const meridiem = MERIDIEM.exec(clockText)?.[0] ?? ''
  const clock = CLOCK_TIME.exec(clockText.replace(meridiem, '').replace('時半', ':30'))
  if (!clock) return { problem: 'unreadable' }

  const hour = applyMeridiem(Number(clock[1]), meridiem)
  if (hour > MAX_HOUR) return { problem: 'outOfRange' }

  const seconds = (hour * 60 + Number(clock[2] ?? 0)) * 60 + Number(clock[3] ?? 0)
  const milliseconds = Number((clock[4] ?? '').padEnd(3, '0').slice(0, 3))
  const sinceMidnightMs = seconds * millisecondsInSecond + milliseconds
  return { value: { sinceMidnightMs, offsetMinutes: zone && parseOffset(zone) } }
}

/** Converts a spreadsheet's time, a fraction of a day, to the nearest second. */
export function convertDayFraction(fraction: number): TimeOfDay {
  const sinceMidnightMs = Math.round(fraction * secondsInDay) * millisecondsInSecond
  return { sinceMidnightMs, offsetMinutes: null }
}

function applyMeridiem(hour: number, meridiem: string): number {
  if (meridiem === '' || hour > 12) return hour
  return (hour % 12) + (/p|後/.test(meridiem) ? 12 : 0)
}

function parseOffset([, sign, hours, minutes, zoneName]: RegExpExecArray): number {
  if (zoneName) return Number(ZONE_OFFSETS[zoneName])
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes ?? 0))
}
