import { MAX_LENGTH } from '../../contract'
import { stripMachineSuffix } from '../../search'
import { isPlaceholder, parseValueCell, type ParsedCell } from '../cells/cell'
import { parseKey, parseOctave } from '../cells/key'
import { FILLED_STAR, parseRating } from '../cells/rating'
import { parseScoreWithUnit } from '../cells/score'
import { parseTags } from '../cells/tags'
import { parseText } from '../cells/text'
import { parseTimeOfDay } from '../cells/time-of-day'
import type { TableRow } from '../table/table'
import {
  createLineProblem,
  type ImportField,
  type ImportProblem,
  type ImportProblemCode,
  type ImportedRow
} from './imported-row'
import { getFilledCells, type ImportLayout } from './layout'
import { isNonDataRow } from './non-data-rows'
import { createSungAtParser } from './sung-at'

export interface ImportRowResult {
  /** Null when the row has problems, and for a row that holds no song, such as a total. */
  row: ImportedRow | null
  problems: ImportProblem[]
}

/** Returns the function that reads one of `layout.dataRows`, so a caller can work in slices. */
export function createImportRowReader(
  layout: ImportLayout,
  timeZone: string
): (tableRow: TableRow) => ImportRowResult {
  const { header, mapping, isOwnExport } = layout
  const parseSungAt = createSungAtParser(layout, timeZone)
  const hasFilledStars = FILLED_STAR.test(getFilledCells(layout.dataRows, mapping.rating).join(''))

  function readFields({ line, cells }: TableRow): ImportRowResult {
    const problems: ImportProblem[] = []

    function getCell(field: ImportField): string {
      const column = mapping[field]
      return column === undefined ? '' : (cells[column] ?? '')
    }

    function getOptionalText(field: ImportField): string {
      const cell = getCell(field)
      return isOwnExport || !isPlaceholder(cell) ? cell : ''
    }

    function addProblem(field: ImportField, code: ImportProblemCode): void {
      problems.push({ line, code, field, column: mapping[field] ?? null, value: getCell(field) })
    }

    function unwrapCell<Value>(field: ImportField, parsed: ParsedCell<Value>): Value | null {
      if (parsed.problem) addProblem(field, parsed.problem)
      return parsed.value ?? null
    }

    function readValue<Value>(
      field: ImportField,
      parse: (text: string) => ParsedCell<Value>
    ): Value | null {
      return unwrapCell(field, parseValueCell(getCell(field), parse))
    }

    function readText(field: 'artist' | 'memo' | 'machine'): string | null {
      return unwrapCell(field, parseText(getOptionalText(field), MAX_LENGTH[field]))
    }

    function readTitle(): string {
      const { value, problem } = parseText(getCell('title'), MAX_LENGTH.title)
      if (value) return isOwnExport ? value : stripMachineSuffix(value)
      addProblem('title', problem ?? 'missingTitle')
      return ''
    }

    const title = readTitle()
    const key = readValue('key', parseKey)
    const time = readValue('time', parseTimeOfDay)
    const date = readValue('date', (text) => parseSungAt(text, time))
    const row: ImportedRow = {
      line,
      title,
      artist: readText('artist') ?? '',
      keyShift: key?.keyShift ?? null,
      octaveShift: readValue('octave', parseOctave) ?? key?.octaveShift ?? 0,
      score: readValue('score', parseScoreWithUnit),
      rating: readValue('rating', (text) => parseRating(text, hasFilledStars)),
      memo: readText('memo'),
      tags: unwrapCell('tags', parseTags(getOptionalText('tags'))) ?? [],
      machine: readText('machine'),
      sungAt: date?.sungAt ?? null,
      hasTime: date?.hasTime ?? false
    }
    return { row: problems.length === 0 ? row : null, problems }
  }

  return (tableRow) => {
    if (isNonDataRow(tableRow.cells, layout)) return { row: null, problems: [] }

    // A cell past the header usually means that an unquoted delimiter has shifted the others.
    const extraCell = header && tableRow.cells.slice(header.cells.length).find(Boolean)
    if (!extraCell) return readFields(tableRow)
    return { row: null, problems: [createLineProblem(tableRow.line, 'extraCells', extraCell)] }
  }
}
