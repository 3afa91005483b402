import { isPlaceholder, normalizeCell } from '../cells/cell'
import type { ImportLayout } from './layout'

const SUMMARY_LABEL =
  /^((grand |sub)?totals?|sum|average|avg|mean|count|[総合小]?計|総合計|平均点?)[:：.]?$/i
const SUMMARY_VALUE = /^([-+]?[\d.,]+ ?(点|曲|回|件|%|songs)?)?$/

/** True for a repeated header, a total or average, and a row with nothing in a mapped column. */
export function isNonDataRow(cells: readonly string[], layout: ImportLayout): boolean {
  const { header, mapping, isOwnExport } = layout
  const columns = Object.values(mapping)
  return (
    columns.every((column) => isPlaceholder(cells[column] ?? '')) ||
    columns.every((column) => cells[column] === header?.cells[column]) ||
    (!isOwnExport && isSummaryRow(cells, mapping.date))
  )
}

function isSummaryRow(cells: readonly string[], dateColumn: number | undefined): boolean {
  const labelColumn = cells.findIndex(Boolean)
  if (!SUMMARY_LABEL.test(cells[labelColumn] ?? '')) return false
  return cells.every((cell, column) => {
    if (column === labelColumn || isPlaceholder(cell)) return true
    return column !== dateColumn && SUMMARY_VALUE.test(normalizeCell(cell))
  })
}
