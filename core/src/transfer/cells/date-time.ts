import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants'
import { parseCalendarDate, type DateOrder } from './calendar-date'
import type { ParsedCell } from './cell'
import { convertDayFraction, parseTimeOfDay, type TimeOfDay } from './time-of-day'

interface DateTime {
  /** The calendar date, as the timestamp of its midnight in UTC. */
  dateMs: number
  time: TimeOfDay | null
}

const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30)
/** A spreadsheet's day number, from 1982 to 2064. */
const SERIAL_DATE = /^([345]\d{4})(?:[.,](\d+))?$/
const UNIX_TIMESTAMP = /^(1\d{9})(\d{3})?$/
const COMPACT_DATE_TIME = /^(\d{4})(\d\d)(\d\d)[t _-]?(\d\d)(\d\d)(\d\d)?(?!\d)/
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?:\.0+$)?(?!\d)/
const ISO_TIME_WITHOUT_SECONDS = /\dt\d\d:\d\d(?=-)/
const WEEKDAY =
  /\([月火水木金土日祝・曜]+\)|[月火水木金土日]曜日?| [月火水木金土](?= \d+:|$)|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?/g
const ZONE_DESCRIPTION = /(?<=[-+]\d{4}) \(.*\)$/
const TIME_START = /(?:午[前後] ?|\b[ap]m ?)?(?<!\d)\d{1,2}(?:[:時]| ?[ap]\.?m\b)/

/** Parses a normalized date with an optional weekday, time and offset. */
export function parseDateTime(text: string, orders: readonly DateOrder[]): ParsedCell<DateTime> {
  const numericDate = parseSerialDate(text) ?? parseUnixTimestamp(text)
  if (numericDate) return { value: numericDate }

  const plainText = text
    .replace(COMPACT_DATE_TIME, '$1-$2-$3 $4:$5:$6')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .replace(ISO_TIME_WITHOUT_SECONDS, '$&:00')
    .replace(ZONE_DESCRIPTION, '')
    .replace(WEEKDAY, ' ')
    .replace(/[(), ]+/g, ' ')
    .trim()
  const timeIndex = TIME_START.exec(plainText)?.index
  const date = parseCalendarDate(
    plainText.slice(0, timeIndex).replace(/(?<=\d)t$|( at)? $/, ''),
    orders
  )
  if (date.problem) return date
  if (timeIndex === undefined) return { value: { dateMs: date.value, time: null } }

  const time = parseTimeOfDay(plainText.slice(timeIndex))
  return time.problem ? time : { value: { dateMs: date.value, time: time.value } }
}

function parseSerialDate(text: string): DateTime | null {
  const match = SERIAL_DATE.exec(text)
  if (!match) return null
  const fraction = Number(`0.${match[2] ?? 0}`)
  return {
    dateMs: SERIAL_EPOCH_MS + Number(match[1]) * millisecondsInDay,
    time: fraction === 0 ? null : convertDayFraction(fraction)
  }
}

function parseUnixTimestamp(text: string): DateTime | null {
  const match = UNIX_TIMESTAMP.exec(text)
  if (!match) return null
  const timestamp = Number(match[1]) * millisecondsInSecond + Number(match[2] ?? 0)
  const sinceMidnightMs = timestamp % millisecondsInDay
  return { dateMs: timestamp - sinceMidnightMs, time: { sinceMidnightMs, offsetMinutes: 0 } }
}
