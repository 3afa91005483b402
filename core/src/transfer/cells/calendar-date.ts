import type { ParsedCell } from './cell'

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

/** A date whose meaning depends on a DateOrder: "01/02/2026" or "26.3.15". */
export const ORDER_DEPENDENT_DATE =
  /(?<![\w:./-])(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{1,2})(?!\d)/

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ')
/** The year before each Japanese era's first year. */
const ERA_BASE_YEARS: Record<string, number> = {
  令和: 2018,
  r: 2018,
  平成: 1988,
  h: 1988,
  昭和: 1925,
  s: 1925
}
/** Two-digit years from this value up are in the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69

const YEAR_FIRST_DATE = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?[日.]?$/
const ERA_YEAR = /^(令和|平成|昭和|[rhs]) ?(\d{1,2}|元)/
const DAY_THEN_MONTH_NAME =
  /^(\d{1,2})(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-z]{3,})[-/. ]*'?(\d{4}|\d\d)$/
const MONTH_NAME_THEN_DAY = /^([a-z]{3,})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/. ]+'?(\d{4}|\d\d)$/
const YEAR_THEN_MONTH_NAME = /^(\d{4})[-/. ]([a-z]{3,})[-/. ]+(\d{1,2})$/
const DATE_WITHOUT_YEAR = /^(\d{1,2}[-/.月]\d{1,2}日?|\d{1,2}[- ][a-z]{3,}|[a-z]{3,}[- ]\d{1,2})$/

/**
 * Parses a normalized date with no time into the timestamp of its midnight in UTC. A date that
 * `orders` can read in several ways is a problem.
 */
export function parseCalendarDate(text: string, orders: readonly DateOrder[]): ParsedCell<number> {
  const candidates = listCandidateDates(text, orders)
  if (candidates.length === 0) {
    return { problem: DATE_WITHOUT_YEAR.test(text) ? 'missingYear' : 'unreadable' }
  }
  const dates = candidates.filter((candidate) => candidate !== null)
  const date = dates[0]
  if (date === undefined) return { problem: 'nonexistentDate' }
  return dates.every((other) => other === date) ? { value: date } : { problem: 'ambiguousDate' }
}

function listCandidateDates(text: string, orders: readonly DateOrder[]): (number | null)[] {
  const yearFirst =
    YEAR_FIRST_DATE.exec(text.replace(ERA_YEAR, convertEraYear)) ?? YEAR_THEN_MONTH_NAME.exec(text)
  if (yearFirst) return [createDate(yearFirst, 'yearFirst')]

  const dayFirst = DAY_THEN_MONTH_NAME.exec(text)
  if (dayFirst) return [createDate(dayFirst, 'dayFirst')]

  const monthFirst = MONTH_NAME_THEN_DAY.exec(text)
  if (monthFirst) return [createDate(monthFirst, 'monthFirst')]

  const numeric = ORDER_DEPENDENT_DATE.exec(text)
  return numeric?.[0] === text ? orders.map((order) => createDate(numeric, order)) : []
}

function convertEraYear(_match: string, era: string, eraYear: string): string {
  return String(Number(ERA_BASE_YEARS[era]) + (eraYear === '元' ? 1 : Number(eraYear)))
}

const GROUP_INDEXES = {
  dayFirst: { day: 1, month: 2, year: 3 },
  monthFirst: { month: 1, day: 2, year: 3 },
  yearFirst: { year: 1, month: 2, day: 3 }
}

/** Returns null when the calendar has no such date. */
function createDate(match: RegExpExecArray, order: DateOrder): number | null {
  const indexes = GROUP_INDEXES[order]
  const year = parseYear(match[indexes.year] ?? '')
  const monthIndex = parseMonthIndex(match[indexes.month] ?? '')
  const day = Number(match[indexes.day])

  const date = new Date(Date.UTC(year, monthIndex, day))
  return date.getUTCFullYear() === year && date.getUTCMonth() === monthIndex ? date.getTime() : null
}

function parseYear(text: string): number {
  const year = Number(text)
  if (text.length !== 2) return year
  return year + (year < CENTURY_PIVOT ? 2000 : 1900)
}

function parseMonthIndex(text: string): number {
  const month = Number(text)
  return Number.isNaN(month) ? MONTH_NAMES.findIndex((name) => name.startsWith(text)) : month - 1
}
