import type { ColumnMapping } from '../table/header'
import type { TableRow } from '../table/table'
import { createFieldReader } from './field-reader'
import { createHeaderMatcher } from './history-header'
import { createLineProblem, type ImportField, type ImportRowResult } from './imported-row'
import type { ImportLayout } from './layout'
import { isEmptyRow, isHeadingOrSummary } from './non-data-rows'

const SKIPPED_ROW: ImportRowResult = { row: null, problems: [] }
const DITTO_MARKS = ['〃', '同上']

/**
 * Returns the function that reads `layout.dataRows`, one call a row and in order, so that a caller
 * can work in slices. A further header starts a new table, which can have other columns.
 */
export function createImportRowReader(
  layout: ImportLayout,
  timeZone: string
): (tableRow: TableRow) => ImportRowResult {
  const readFields = createFieldReader(layout, timeZone)
  const matchHeader = createHeaderMatcher()
  let { header, mapping } = layout
  let previousCells: string[] = []

  /** Null unless `cells` is a header. */
  function findHeaderMapping(cells: string[]): ColumnMapping<ImportField> | null {
    if (isRepeatedHeader(cells, layout)) return layout.mapping
    const newMapping = layout.isOwnExport ? null : matchHeader(cells)
    const isTranslation = layout.header !== null && previousCells.length === 0
    return newMapping && isTranslation ? layout.mapping : newMapping
  }

  return (tableRow) => {
    const headerMapping = findHeaderMapping(tableRow.cells)
    if (headerMapping) {
      header = tableRow
      mapping = headerMapping
      return SKIPPED_ROW
    }

    const { line, cells } = tableRow
    if (isEmptyRow(cells, mapping)) return SKIPPED_ROW
    if (!layout.isOwnExport && isHeadingOrSummary(cells, mapping.date)) return SKIPPED_ROW

    // A cell past the header usually means that an unquoted delimiter has shifted the others.
    const extraCell = header && cells.slice(header.cells.length).find(Boolean)
    if (extraCell)
      return { row: null, problems: [createLineProblem(line, 'extraCells', extraCell)] }
    if (layout.isOwnExport) return readFields(tableRow, mapping)

    previousCells = resolveDittoMarks(cells, previousCells)
    return readFields({ line, cells: previousCells }, mapping)
  }
}

function isRepeatedHeader(cells: string[], { header, mapping }: ImportLayout): boolean {
  return (
    header !== null &&
    Object.values(mapping).every((column) => cells[column] === header.cells[column])
  )
}

function resolveDittoMarks(cells: string[], previousCells: string[]): string[] {
  return cells.map((cell, column) =>
    DITTO_MARKS.includes(cell) ? (previousCells[column] ?? cell) : cell
  )
}
