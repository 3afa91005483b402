import { MAX_LENGTH } from '../../contract'
import { stripMachineSuffix } from '../../search'
import { SPREADSHEET_ERROR, isPlaceholder, parseValueCell, type ParsedCell } from '../cells/cell'
import { parseKey, parseOctave } from '../cells/key'
import { createRatingParser } from '../cells/rating'
import { createScoreParser } from '../cells/score'
import { parseTags } from '../cells/tags'
import { parseText } from '../cells/text'
import { parseTimeOfDay } from '../cells/time-of-day'
import type { ColumnMapping } from '../table/header'
import type { TableRow } from '../table/table'
import type {
  ImportField,
  ImportProblem,
  ImportProblemCode,
  ImportRowResult,
  ImportedRow
} from './imported-row'
import { getFilledCells, type ImportLayout } from './layout'
import { createSungAtParser } from './sung-at'

type FieldReader = (row: TableRow, mapping: ColumnMapping<ImportField>) => ImportRowResult

/** Returns the function that parses the cells of a row that holds a song. */
export function createFieldReader(layout: ImportLayout, timeZone: string): FieldReader {
  const { dataRows, isOwnExport } = layout
  const parseSungAt = createSungAtParser(layout, timeZone)
  const parseScore = createScoreParser(getFilledCells(dataRows, layout.mapping.score))
  const parseRating = createRatingParser(getFilledCells(dataRows, layout.mapping.rating))

  return ({ line, cells }, mapping) => {
    const problems: ImportProblem[] = []

    function getCell(field: ImportField): string {
      const column = mapping[field]
      return column === undefined ? '' : (cells[column] ?? '')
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

    function readTextCell(field: ImportField): string {
      const cell = getCell(field)
      if (isOwnExport) return cell
      if (SPREADSHEET_ERROR.test(cell)) addProblem(field, 'spreadsheetError')
      return isPlaceholder(cell) ? '' : cell
    }

    function readText(field: 'title' | 'artist' | 'memo' | 'machine'): string | null {
      return unwrapCell(field, parseText(readTextCell(field), MAX_LENGTH[field]))
    }

    const title = readText('title') ?? ''
    if (title === '' && problems.length === 0) addProblem('title', 'missingTitle')
    const key = readValue('key', parseKey)
    const time = readValue('time', parseTimeOfDay)
    const date = readValue('date', (text) => parseSungAt(text, time))
    const row: ImportedRow = {
      line,
      title: isOwnExport ? title : stripMachineSuffix(title),
      artist: readText('artist') ?? '',
      keyShift: key?.keyShift ?? null,
      octaveShift: readValue('octave', parseOctave) || (key?.octaveShift ?? 0),
      score: readValue('score', parseScore),
      rating: readValue('rating', parseRating),
      memo: readText('memo'),
      tags: unwrapCell('tags', parseTags(readTextCell('tags'))) ?? [],
      machine: readText('machine'),
      sungAt: date?.sungAt ?? null,
      hasTime: date?.hasTime ?? false
    }
    return { row: problems.length === 0 ? row : null, problems }
  }
}
