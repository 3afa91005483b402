import type { CellProblemCode } from '../cells/cell'
import type { TableProblem } from '../table/table'

/** The fields that a column can map to. In this order they are also the CSV export's header. */
export const IMPORT_FIELDS = [
  'title',
  'artist',
  'key',
  'octave',
  'score',
  'rating',
  'date',
  'time',
  'machine',
  'tags',
  'memo'
] as const
export type ImportField = (typeof IMPORT_FIELDS)[number]

/** One performance or listed song as a CSV file holds it. Null means unknown. */
export interface HistoryCsvRow {
  title: string
  /** Empty when unknown. */
  artist: string
  keyShift: number | null
  octaveShift: number
  score: number | null
  rating: number | null
  memo: string | null
  tags: string[]
  machine: string | null
  /** An ISO instant in UTC. */
  sungAt: string | null
}

export interface ImportedRow extends HistoryCsvRow {
  line: number
  /** False when the file gives no time of day; a `sungAt` is then local noon. */
  hasTime: boolean
}

export type ImportProblemCode =
  | TableProblem['code']
  | CellProblemCode
  | 'noRows'
  | 'missingTitleColumn'
  | 'missingTitle'
  | 'extraCells'
  | 'spreadsheetError'

export interface ImportProblem<Code = ImportProblemCode> {
  line: number
  code: Code
  /** Null, like `column`, when the problem concerns the whole line or file. */
  field: ImportField | null
  /** The 0-based column index. */
  column: number | null
  value: string
}

export interface ImportRowResult {
  /** Null when the row has problems, and for a row that holds no song, such as a total. */
  row: ImportedRow | null
  problems: ImportProblem[]
}

export function createLineProblem<Code extends string>(
  line: number,
  code: Code,
  value = ''
): ImportProblem<Code> {
  return { line, code, field: null, column: null, value }
}
