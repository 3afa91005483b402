import { isPlaceholder, normalizeCell } from '../cells/cell'
import type { ColumnMapping } from '../table/header'
import type { ImportField } from './imported-row'

const UNIT = /^[(（]?([%％点]|pts|points|semitones)[)）]?$/i
/** A section's name, a footnote, a date, or the table name that Numbers writes. */
const HEADING = /^(【[^】]*】$|[■□◆◇▼※]|\d{4}[-/.年]\d\d?[-/.月]\d|(table|表) ?\d+$)/i
const SUMMARY_LABEL =
  /^((grand |sub)?totals?|sum|average|avg|mean|count|[総合小]?計|総合計|平均点?|最[高低]点|曲数)[:：.]?$/i
const SUMMARY_VALUE = /^[-+]?[\d.,]+ ?(点|曲|回|件|%|songs)?$/

/** True for an unfilled row and for a row of units. */
export function isEmptyRow(cells: readonly string[], mapping: ColumnMapping<ImportField>): boolean {
  return Object.values(mapping).every((column) => {
    const cell = cells[column] ?? ''
    return isPlaceholder(cell) || (column !== mapping.title && UNIT.test(cell))
  })
}

/** A summary needs a value, because "Mean" alone is a song. */
export function isHeadingOrSummary(
  cells: readonly string[],
  dateColumn: number | undefined
): boolean {
  const labelColumn = cells.findIndex(Boolean)
  const label = cells[labelColumn] ?? ''
  if (!HEADING.test(label) && !SUMMARY_LABEL.test(label)) return false

  const values = cells.filter((cell, column) => column !== labelColumn && !isPlaceholder(cell))
  if (HEADING.test(label)) return values.length === 0
  const hasDate = dateColumn !== labelColumn && !isPlaceholder(cells[dateColumn ?? -1] ?? '')
  return (
    !hasDate && values.length > 0 && values.every((cell) => SUMMARY_VALUE.test(normalizeCell(cell)))
  )
}
