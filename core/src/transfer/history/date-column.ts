import {
  DATE_ORDERS,
  ORDER_DEPENDENT_DATE,
  parseCalendarDate,
  type DateOrder
} from '../cells/calendar-date'
import { normalizeCell } from '../cells/cell'

export interface DateQuestion {
  /** The column's first ambiguous date, as the file spells it. */
  dateText: string
  /** What `dateText` means in each possible order, as YYYY-MM-DD. */
  readings: { order: DateOrder; date: string }[]
}

export interface DateColumnFormat {
  /** The orders in which the column's dates are parsed. */
  dateOrders: DateOrder[]
  /** Null when the dates decide the order. It stays set once answered, so that the answer can change. */
  dateQuestion: DateQuestion | null
}

const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)?\sAM)$/i

/** Decides the order of day, month and year from all of a column's `cells`, or else by `answer`. */
export function detectDateFormat(cells: readonly string[], answer?: DateOrder): DateColumnFormat {
  const dateTexts = new Set(
    cells.map((cell) => ORDER_DEPENDENT_DATE.exec(normalizeCell(cell))?.[0] ?? '')
  )
  const dates = [...dateTexts].filter((date) =>
    DATE_ORDERS.some((order) => isValidDate(date, order))
  )

  const commonOrders = DATE_ORDERS.filter((order) =>
    dates.every((date) => isValidDate(date, order))
  )
  const dateOrders =
    commonOrders.length > 0
      ? commonOrders
      : DATE_ORDERS.filter((order) => dates.some((date) => isValidDate(date, order)))
  const dateQuestion = findDateQuestion(dates, dateOrders)
  return { dateOrders: dateQuestion && answer ? [answer] : dateOrders, dateQuestion }
}

/** True when several dates all end in 00:00, which is how many programs write a plain date. */
export function hasOnlyMidnights(cells: readonly string[]): boolean {
  return cells.length > 1 && cells.every((cell) => MIDNIGHT_SUFFIX.test(cell))
}

function findDateQuestion(dates: string[], orders: DateOrder[]): DateQuestion | null {
  const dateText = dates.find((date) => parseCalendarDate(date, orders).problem === 'ambiguousDate')
  if (dateText === undefined) return null
  const readings = orders.flatMap((order) => {
    const { value: dateMs } = parseCalendarDate(dateText, [order])
    return dateMs === undefined ? [] : { order, date: new Date(dateMs).toISOString().slice(0, 10) }
  })
  return { dateText, readings }
}

function isValidDate(date: string, order: DateOrder): boolean {
  return !parseCalendarDate(date, [order]).problem
}
