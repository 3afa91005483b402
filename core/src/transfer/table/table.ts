/** Admits an export of 10,000 performances even if every memo is Japanese and of full length. */
export const MAX_TABLE_BYTES = 20 * 1024 * 1024
export const MAX_TABLE_LINES = 200_000
export const MAX_TABLE_COLUMNS = 500

export interface TableRow {
  /** The 1-based line of the file on which the row starts. */
  line: number
  /** Trimmed text. Rows of one table can differ in length. */
  cells: string[]
}

/** A line that cannot be split into cells. */
export interface TableProblem {
  line: number
  code: 'malformedQuotes'
  value: string
}

export type BinaryFormat = 'zip' | 'xls' | 'pdf' | 'image'
export type NonTableFormat = BinaryFormat | 'json' | 'html'

/** Why a whole file is refused. `zip` covers xlsx, ods and Numbers; `html` covers XML. */
export type TableFailure = NonTableFormat | 'tooLarge' | 'empty' | 'unknownEncoding'

export interface Table {
  /** Excludes blank rows. Empty when `failure` is set. */
  rows: TableRow[]
  problems: TableProblem[]
  failure: TableFailure | null
}
