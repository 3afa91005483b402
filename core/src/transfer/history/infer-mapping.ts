import { DATE_ORDERS } from '../cells/calendar-date'
import { isPlaceholder, parseValueCell, type ParsedCell } from '../cells/cell'
import { parseDateTime } from '../cells/date-time'
import { parseKey } from '../cells/key'
import { createRatingParser } from '../cells/rating'
import { parseScoreWithUnit } from '../cells/score'
import { parseTimeOfDay } from '../cells/time-of-day'
import type { ColumnMapping } from '../table/header'
import type { ImportField } from './imported-row'

const BARE_NUMBER = /^[1-9]\d*$/
/** Smaller numbers are more likely row numbers or counts than machine scores. */
const MIN_TYPICAL_SCORE = 40

/**
 * Maps the columns of a table with no header, given each column's sample values. The first two
 * text columns are the title and the artist.
 */
export function inferMapping(samplesByColumn: readonly string[][]): ColumnMapping<ImportField> {
  const mapping: ColumnMapping<ImportField> = {}
  samplesByColumn.forEach((samples, column) => {
    const candidates = getCandidateFields(samples.filter((cell) => !isPlaceholder(cell)))
    const field = candidates.find((candidate) => mapping[candidate] === undefined)
    if (field) mapping[field] = column
  })
  return mapping
}

function getCandidateFields(cells: readonly string[]): ImportField[] {
  const isMostly = (predicate: (cell: string) => boolean): boolean =>
    cells.filter(predicate).length > cells.length / 2
  const isMostlyParsed = (parse: (text: string) => ParsedCell<unknown>): boolean =>
    isMostly((cell) => !parseValueCell(cell, parse).problem)

  if (cells.length === 0) return []
  if (isMostly(isDate)) return ['date']
  if (isMostly(isTypicalScore)) return ['score']
  // Unsigned small numbers could be keys, ratings or row numbers, so the singer maps them.
  if (cells.every((cell) => BARE_NUMBER.test(cell.normalize('NFKC')))) return []
  if (isMostlyParsed(parseKey) && cells.every((cell) => !/[★☆⭐/]/.test(cell))) return ['key']
  if (isMostlyParsed(createRatingParser(cells))) return ['rating']
  if (isMostlyParsed(parseTimeOfDay)) return ['time']
  return ['title', 'artist']
}

function isDate(cell: string): boolean {
  const { problem } = parseValueCell(cell, (text) => parseDateTime(text, DATE_ORDERS))
  return problem !== 'unreadable'
}

function isTypicalScore(cell: string): boolean {
  return (parseValueCell(cell, parseScoreWithUnit).value ?? 0) >= MIN_TYPICAL_SCORE
}
