import {
  createColumnMapper,
  findHeaderRow,
  type ColumnMapping,
  type HeaderRow
} from '../table/header'
import type { TableRow } from '../table/table'
import { HISTORY_COLUMN_ALIASES } from './column-aliases'
import type { ImportField } from './imported-row'

const MAX_CAPTION_ROW_COUNT = 2

/** Returns the function that maps a row that is certainly a header, and gives null for any other. */
export function createHeaderMatcher(): (cells: string[]) => ColumnMapping<ImportField> | null {
  const mapColumns = createColumnMapper(HISTORY_COLUMN_ALIASES)
  return (cells) => {
    if (cells.some((cell) => /^\d/.test(cell))) return null
    const mapping = mapColumns(cells)
    const { title, artist, key, score, date } = mapping
    return title !== undefined && (artist ?? key ?? score ?? date) !== undefined ? mapping : null
  }
}

/** The header of the first table in `rows`. */
export function findHistoryHeader(rows: readonly TableRow[]): HeaderRow<ImportField> | null {
  const header = findHeaderRow(rows, HISTORY_COLUMN_ALIASES, [])
  if (!header) return null
  if (Object.keys(header.mapping).length === 1) return findTitleHeader(rows)

  // An earlier table can have fewer columns. It has at least one row of data.
  const matchHeader = createHeaderMatcher()
  for (let rowIndex = 0; rowIndex < header.rowIndex - 1; rowIndex += 1) {
    const mapping = matchHeader(rows[rowIndex]!.cells)
    if (mapping) return { rowIndex, mapping }
  }
  return header
}

/** One known name could be a song called "Name", so it counts only at the top of the table. */
function findTitleHeader(rows: readonly TableRow[]): HeaderRow<ImportField> | null {
  const topRows = rows.slice(0, MAX_CAPTION_ROW_COUNT + 1)
  const header = findHeaderRow(topRows, HISTORY_COLUMN_ALIASES, ['title'])
  const rowsAbove = rows.slice(0, header?.rowIndex ?? 0)
  return rowsAbove.every((row) => row.cells.filter(Boolean).length === 1) ? header : null
}
