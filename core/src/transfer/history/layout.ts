import type { DateOrder } from '../cells/calendar-date'
import type { ColumnMapping } from '../table/header'
import type { Table, TableRow } from '../table/table'
import { detectDateFormat, type DateColumnFormat } from './date-column'
import { findHistoryHeader } from './history-header'
import { IMPORT_FIELDS, type ImportField } from './imported-row'
import { inferMapping } from './infer-mapping'

export interface ImportColumn {
  index: number
  /** Null when the column has no header. */
  name: string | null
  /** The first few distinct values. */
  samples: string[]
}

/** The singer's corrections to a detected layout. */
export interface ImportOverrides {
  /** Replaces the whole detected mapping. */
  mapping?: ColumnMapping<ImportField>
  dateOrder?: DateOrder
  /** True takes the first row as the header when no known header is found. */
  hasHeader?: boolean
}

export interface ImportLayout extends DateColumnFormat {
  /** Null when the table has none, in which case `mapping` is inferred from the values. */
  header: TableRow | null
  dataRows: TableRow[]
  columns: ImportColumn[]
  mapping: ColumnMapping<ImportField>
  /** In our own export, a memo of "-" or a song called "Total" is what the singer typed. */
  isOwnExport: boolean
}

const SAMPLED_ROW_COUNT = 50
const SHOWN_SAMPLE_COUNT = 3
/** The length of a song ("3:45", "0:03:45") or of a visit ("2", "1.5時間"). */
const DURATION = /^((0?0:0)?[1-9]:\d\d|\d(\.\d+)? ?(時間|h)?)$/

/** Makes every decision that concerns a whole column, before any row is read. */
export function detectImportLayout(table: Table, overrides: ImportOverrides = {}): ImportLayout {
  const knownHeader = overrides.hasHeader === false ? null : findHistoryHeader(table.rows)
  const headerIndex = knownHeader?.rowIndex ?? (overrides.hasHeader ? 0 : -1)
  const header = table.rows[headerIndex] ?? null
  const dataRows = table.rows.slice(headerIndex + 1)

  const columnCount =
    header?.cells.length ?? dataRows.reduce((count, row) => Math.max(count, row.cells.length), 0)
  const sampledRows = dataRows.slice(0, SAMPLED_ROW_COUNT)
  const samplesByColumn = Array.from({ length: columnCount }, (_, index) =>
    getFilledCells(sampledRows, index)
  )
  const columns = samplesByColumn.map((samples, index) => ({
    index,
    name: header?.cells[index] || null,
    samples: [...new Set(samples)].slice(0, SHOWN_SAMPLE_COUNT)
  }))

  const mapping =
    overrides.mapping ??
    omitDurationColumn(knownHeader?.mapping ?? inferMapping(samplesByColumn), samplesByColumn)
  const dateFormat = detectDateFormat(getFilledCells(dataRows, mapping.date), overrides.dateOrder)
  const isOwnExport = IMPORT_FIELDS.every((field, column) => header?.cells[column] === field)
  return { header, dataRows, columns, mapping, isOwnExport, ...dateFormat }
}

/** Null when `column` is not imported. */
export function findColumnField(
  mapping: ColumnMapping<ImportField>,
  column: number
): ImportField | null {
  return IMPORT_FIELDS.find((field) => mapping[field] === column) ?? null
}

/** Maps `column` to `field` alone. The column that had `field` is no longer imported. */
export function assignColumnField(
  mapping: ColumnMapping<ImportField>,
  column: number,
  field: ImportField | null
): ColumnMapping<ImportField> {
  const otherEntries = Object.entries(mapping).filter(([, mappedColumn]) => mappedColumn !== column)
  return Object.fromEntries(field ? [...otherEntries, [field, column]] : otherEntries)
}

export function getFilledCells(rows: readonly TableRow[], column: number | undefined): string[] {
  if (column === undefined) return []
  return rows.map((row) => row.cells[column] ?? '').filter(Boolean)
}

/** A column named "Time" can hold durations in place of times of day. */
function omitDurationColumn(
  mapping: ColumnMapping<ImportField>,
  samplesByColumn: readonly string[][]
): ColumnMapping<ImportField> {
  const { time, ...otherFields } = mapping
  const samples = time === undefined ? [] : (samplesByColumn[time] ?? [])
  const isDuration = samples.length > 0 && samples.every((cell) => DURATION.test(cell))
  return isDuration ? otherFields : mapping
}
