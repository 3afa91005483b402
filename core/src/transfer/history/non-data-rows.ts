import { isPlaceholder, normalizeCell } from '../cells/cell'
import type { ImportLayout } from './layout'

const SUMMARY_LABEL =
  /^((grand |sub)?totals?|sum|average|avg|mean|count|[総合小]?計|総合計|平均点?)[:：.]?$/i
const UNIT = /^[(（]?([%％点]|pts|points|semitones)[)）]?$/i
const SUMMARY_VALUE = /^([-+]?[\d.,]+ ?(点|曲|回|件|%|songs)?)?$/

/** True for a repeated header, a total or average, a row of units, and an unfilled row. */
export function isNonDataRow(cells: readonly string[], layout: ImportLayout): boolean {
  const { header, mapping, isOwnExport } = layout
  const columns = Object.values(mapping)
  return (
    columns.every((column) => hasNoValue(cells[column] ?? '', column === mapping.title)) ||
    columns.every((column) => cells[column] === header?.cells[column]) ||
    (!isOwnExport && isSummaryRow(cells, mapping.date))
  )
}

function hasNoValue(cell: string, isTitle: boolean): boolean {
  return isPlaceholder(cell) || (!isTitle && UNIT.test(cell))
}

function isSummaryRow(cells: readonly string[], dateColumn: number | undefined): boolean {
  const labelColumn = cells.findIndex(Boolean)
  if (!SUMMARY_LABEL.test(cells[labelColumn] ?? '')) return false
  return cells.every((cell, column) => {
    if (column === labelColumn || isPlaceholder(cell)) return true
    return column !== dateColumn && SUMMARY_VALUE.test(normalizeCell(cell))
  })
}
