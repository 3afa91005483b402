import {
  DATE_ORDERS,
  ORDER_DEPENDENT_DATE,
  parseCalendarDate,
  type DateOrder
} from '../cells/calendar-date'
import { normalizeCell } from '../cells/cell'

export interface DateColumnFormat {
  /** The orders that fit the whole column: the choices to offer when `ambiguousDate` is set. */
  dateOrders: DateOrder[]
  /** The first date that `dateOrders` read differently, or null when no question is needed. */
  ambiguousDate: string | null
}

const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?|12:00(:00)?\sAM)$/i

/** Decides the order of day, month and year from all of a column's `cells`. */
export function detectDateFormat(cells: readonly string[]): DateColumnFormat {
  const dateTexts = new Set(
    cells.map((cell) => ORDER_DEPENDENT_DATE.exec(normalizeCell(cell))?.[0] ?? '')
  )
  const dates = [...dateTexts].filter((date) => DATE_ORDERS.some((order) => isValid(date, order)))

  const commonOrders = DATE_ORDERS.filter((order) => dates.every((date) => isValid(date, order)))
  const dateOrders =
    commonOrders.length > 0
      ? commonOrders
      : DATE_ORDERS.filter((order) => dates.some((date) => isValid(date, order)))
  const ambiguousDate = dates.find(
    (date) => parseCalendarDate(date, dateOrders).problem === 'ambiguousDate'
  )
  return { dateOrders, ambiguousDate: ambiguousDate ?? null }
}

export interface DateQuestion {
  /** As the file spells it. */
  dateText: string
  /** What `dateText` means in each possible order, as YYYY-MM-DD. */
  readings: { order: DateOrder; date: string }[]
}

/** Null when the column's own dates settle the order. */
export function getDateQuestion({
  ambiguousDate,
  dateOrders
}: DateColumnFormat): DateQuestion | null {
  if (ambiguousDate === null) return null
  const readings = dateOrders.flatMap((order) => {
    const { value: dateMs } = parseCalendarDate(ambiguousDate, [order])
    return dateMs === undefined ? [] : { order, date: new Date(dateMs).toISOString().slice(0, 10) }
  })
  return { dateText: ambiguousDate, readings }
}

/** True when several dates all end in 00:00, which is how many programs write a plain date. */
export function hasOnlyMidnights(cells: readonly string[]): boolean {
  return cells.every((cell) => MIDNIGHT_SUFFIX.test(cell)) && new Set(cells).size > 1
}

function isValid(date: string, order: DateOrder): boolean {
  return !parseCalendarDate(date, [order]).problem
}
