import {
  MAX_TABLE_BYTES,
  MAX_TABLE_COLUMNS,
  MAX_TABLE_LINES,
  findHeaderRow,
  readTable,
  type ColumnAliases,
  type TableFailure
} from '@keyhako/core'
import type { z } from 'zod'
import { quoteValue, type LineProblem } from './problems'

type Column<Values> = keyof Values & string

export interface FileFormat<Values> {
  /** Parses one row, given as its cells by column. A column that the file lacks is left out. */
  rowSchema: z.ZodType<Values>
  aliases: ColumnAliases<Column<Values>>
  /** The header must have every column of one of these sets. */
  requiredColumnSets: Column<Values>[][]
}

export interface ParsedFile<Values> {
  rows: { line: number; values: Values }[]
  problems: LineProblem[]
  ignoredColumns: string[]
}

const SAVE_AS_CSV = 'Save the table as CSV UTF-8.'

const FAILURE_MESSAGES: Record<TableFailure, string> = {
  empty: 'The file is empty.',
  tooLarge: `The file exceeds ${MAX_TABLE_BYTES / 2 ** 20} MiB, ${MAX_TABLE_LINES} lines or ${MAX_TABLE_COLUMNS} columns. Split it.`,
  unknownEncoding: `The file's text encoding is not recognized. ${SAVE_AS_CSV}`,
  zip: `The file is a workbook or an archive. ${SAVE_AS_CSV}`,
  xls: `The file is an Excel workbook. ${SAVE_AS_CSV}`,
  pdf: `The file is a PDF. ${SAVE_AS_CSV}`,
  image: `The file is an image. ${SAVE_AS_CSV}`,
  json: `The file is JSON. ${SAVE_AS_CSV}`,
  html: `The file is HTML or XML. ${SAVE_AS_CSV}`
}

/** Parses the rows of a CSV file. Throws when the file as a whole is unusable. */
export function readRows<Values>(
  bytes: Uint8Array,
  format: FileFormat<Values>
): ParsedFile<Values> {
  const table = readTable(bytes)
  if (table.failure) throw new Error(FAILURE_MESSAGES[table.failure])

  const header = findHeaderRow(table.rows, format.aliases, [])
  if (
    !header ||
    !format.requiredColumnSets.some((set) => set.every((name) => name in header.mapping))
  ) {
    const alternatives = format.requiredColumnSets.map((set) => `"${set.join(',')}"`).join(' or ')
    throw new Error(`The file needs a header row with the columns ${alternatives}. See --help.`)
  }

  const columnIndexes = Object.entries(header.mapping) as [string, number][]
  const headerCells = table.rows[header.rowIndex]?.cells ?? []
  const dataRows = table.rows.slice(header.rowIndex + 1)
  if (dataRows.length + table.problems.length === 0) {
    throw new Error('The file has a header and no rows.')
  }

  const file: ParsedFile<Values> = {
    rows: [],
    problems: table.problems.map(({ line }) => ({
      line,
      message: 'a quotation mark is not closed'
    })),
    ignoredColumns: headerCells.filter(
      (name, index) => name && !columnIndexes.some(([, mappedIndex]) => mappedIndex === index)
    )
  }

  // Some programs end every data row with a delimiter, so an empty extra cell in all is harmless.
  const shortestRowLength = dataRows.reduce(
    (length, row) => Math.min(length, row.cells.length),
    Infinity
  )
  const maxRowLength = Math.max(headerCells.length, shortestRowLength)

  for (const { line, cells } of dataRows) {
    if (cells.length > maxRowLength || cells.slice(headerCells.length).some(Boolean)) {
      const message = 'the row has more cells than the header. Quote text that contains a comma'
      file.problems.push({ line, message })
    } else {
      const cellEntries = columnIndexes.map(([column, index]) => [column, cells[index] ?? ''])
      addRow(file, line, Object.fromEntries(cellEntries), format.rowSchema)
    }
  }
  return file
}

function addRow<Values>(
  file: ParsedFile<Values>,
  line: number,
  cellsByColumn: Record<string, string>,
  rowSchema: z.ZodType<Values>
): void {
  const result = rowSchema.safeParse(cellsByColumn)
  if (result.success) file.rows.push({ line, values: result.data })
  for (const issue of result.error?.issues ?? []) {
    const column = String(issue.path[0])
    const message = `${column} ${quoteValue(cellsByColumn[column] ?? '')} ${issue.message}`
    file.problems.push({ line, message })
  }
}
