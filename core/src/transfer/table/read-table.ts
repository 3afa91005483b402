import Encoding from 'encoding-japanese'
import { detectDelimiter } from './delimiter'
import { detectBinaryFormat, detectTextFormat } from './file-format'
import { parseRows } from './parse-rows'
import {
  MAX_TABLE_BYTES,
  MAX_TABLE_COLUMNS,
  MAX_TABLE_LINES,
  type Table,
  type TableFailure
} from './table'

const BYTE_ORDER_MARKS = /^\uFEFF+/

/** Excel's optional first line, such as `sep=;`. */
const DELIMITER_DECLARATION = /^"?sep=([,;|\t])"?[,;|\t ]*(?=\n|$)/i

export type FileText =
  { text: string; failure: null } | { text: null; failure: Exclude<TableFailure, 'json'> }

/** Decodes a text file. Never throws: a refused file has `failure` set. */
export function readFileText(bytes: Uint8Array): FileText {
  const binaryFormat = detectBinaryFormat(bytes)
  if (binaryFormat) return { text: null, failure: binaryFormat }
  if (bytes.length > MAX_TABLE_BYTES) return { text: null, failure: 'tooLarge' }

  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' })
  if (text.includes('\0')) return { text: null, failure: 'unknownEncoding' }
  return { text: text.replace(BYTE_ORDER_MARKS, ''), failure: null }
}

/** Reads a CSV or TSV file. Never throws: a refused file has `failure` set. */
export function readTable(bytes: Uint8Array): Table {
  const { text, failure } = readFileText(bytes)
  return failure ? createFailure(failure) : readTableText(text)
}

/** Reads delimited text, such as pasted rows. */
export function readTableText(text: string): Table {
  if (text.length > MAX_TABLE_BYTES) return createFailure('tooLarge')
  const textFormat = detectTextFormat(text)
  if (textFormat) return createFailure(textFormat)

  const lines = text.replace(BYTE_ORDER_MARKS, '').split(/\r\n?|\n/, MAX_TABLE_LINES + 1)
  if (lines.length > MAX_TABLE_LINES) return createFailure('tooLarge')

  const content = lines.join('\n')
  const delimiter = DELIMITER_DECLARATION.exec(content)?.[1] ?? detectDelimiter(content)
  const table = parseRows(content.replace(DELIMITER_DECLARATION, ''), delimiter)
  if (table.rows.length === 0 && table.problems.length === 0) return createFailure('empty')
  if (table.rows.some((row) => row.cells.length > MAX_TABLE_COLUMNS)) {
    return createFailure('tooLarge')
  }
  return table
}

function createFailure(failure: TableFailure): Table {
  return { rows: [], problems: [], failure }
}
