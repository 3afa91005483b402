import { readExportJson, type ExportFailure, type ExportFile } from './json/read-export-json'
import { readTableText } from './table/read-table'
import type { Table, TableFailure } from './table/table'

export type ImportSource = { kind: 'table'; table: Table } | { kind: 'json'; file: ExportFile }

export type ImportFailure = Exclude<TableFailure, 'json'> | ExportFailure

export type ImportSourceResult =
  { source: ImportSource; failure: null } | { source: null; failure: ImportFailure }

/** Reads a file's text or pasted text as a table or as our JSON export. Never throws. */
export function readImportSource(text: string): ImportSourceResult {
  const table = readTableText(text)
  if (table.failure === null) return { source: { kind: 'table', table }, failure: null }
  if (table.failure !== 'json') return { source: null, failure: table.failure }

  const file = readExportJson(text)
  return file.failure
    ? { source: null, failure: file.failure }
    : { source: { kind: 'json', file }, failure: null }
}
