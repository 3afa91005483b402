import { readTable } from '../table/read-table'
import type { Table, TableFailure } from '../table/table'
import {
  createLineProblem,
  type ImportProblem,
  type ImportProblemCode,
  type ImportRowResult,
  type ImportedRow
} from './imported-row'
import { detectImportLayout, type ImportLayout, type ImportOverrides } from './layout'
import { createImportRowReader } from './row-reader'

interface ReadHistoryOptions extends ImportOverrides {
  /** The IANA time zone of dates that state no offset. */
  timeZone: string
}

interface HistoryCsvResult<Code = ImportProblemCode> {
  /** The rows that have no problem. */
  rows: ImportedRow[]
  /** In line order. */
  problems: ImportProblem<Code>[]
  /** The lines that hold no song: captions, headings, further headers and totals. */
  skippedLineCount: number
  layout: ImportLayout
}

/** Reads a whole file in one call. A refused file has one problem, whose code is the cause. */
export function readHistoryCsv(
  bytes: Uint8Array,
  options: ReadHistoryOptions
): HistoryCsvResult<ImportProblemCode | TableFailure> {
  const table = readTable(bytes)
  const layout = detectImportLayout(table, options)
  if (table.failure) {
    return {
      rows: [],
      problems: [createLineProblem(1, table.failure)],
      skippedLineCount: 0,
      layout
    }
  }
  const readRow = createImportRowReader(layout, options.timeZone)
  return collectImportResults(table, layout, layout.dataRows.map(readRow))
}

/** Combines `rowResults`, one for each of `layout.dataRows`, with the table's own problems. */
export function collectImportResults(
  table: Table,
  layout: ImportLayout,
  rowResults: readonly ImportRowResult[]
): HistoryCsvResult {
  const fileProblem = findFileProblem(table, layout)
  if (fileProblem) return { rows: [], problems: [fileProblem], skippedLineCount: 0, layout }

  const problems = [
    ...table.problems.map(({ line, code, value }) => createLineProblem(line, code, value)),
    ...rowResults.flatMap((result) => result.problems)
  ]
  const captionCount = layout.header ? table.rows.indexOf(layout.header) : 0
  const skippedResults = rowResults.filter((result) => !result.row && result.problems.length === 0)
  return {
    rows: rowResults.flatMap((result) => result.row ?? []),
    problems: problems.sort((first, second) => first.line - second.line),
    skippedLineCount: captionCount + skippedResults.length,
    layout
  }
}

function findFileProblem(table: Table, layout: ImportLayout): ImportProblem | null {
  const line = layout.header?.line ?? 1
  if (layout.dataRows.length === 0) {
    return table.problems.length === 0 ? createLineProblem(line, 'noRows') : null
  }
  return layout.mapping.title === undefined ? createLineProblem(line, 'missingTitleColumn') : null
}
