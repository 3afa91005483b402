import {
  MAX_TABLE_BYTES,
  collectImportResults,
  createImportRowReader,
  createRowConverter,
  detectImportLayout,
  readExportItem,
  readFileText,
  readImportSource,
  type DateQuestion,
  type ExportFile,
  type ExportProblem,
  type ImportContents,
  type ImportLayout,
  type ImportOverrides,
  type ImportProblem,
  type ImportSource,
  type ImportSourceResult,
  type Table
} from '@keyhako/core'
import type { PickedFile } from '../../app/services'
import { deriveId } from './derive-id'
import type { TransferProgress, Slicer } from './slicer'

export interface ImportReading extends ImportContents {
  problems: (ImportProblem | ExportProblem)[]
  /** Null for a JSON export. */
  layout: ImportLayout | null
  dateQuestion: DateQuestion | null
  skippedLineCount: number
}

const READING_START: TransferProgress = { stage: 'reading', fraction: 0 }

/** Rejects only if the system cannot read the file. */
export async function openImportFile(
  file: PickedFile,
  slicer: Slicer
): Promise<ImportSourceResult> {
  if (file.sizeInBytes > MAX_TABLE_BYTES) return { source: null, failure: 'tooLarge' }
  const { text, failure } = readFileText(await file.readBytes())
  if (failure) return { source: null, failure }
  await slicer.yieldIfDue(READING_START)
  return readImportSource(text)
}

/** Validates every row of `source`. The result does not depend on the phone's data. */
export function readImport(
  source: ImportSource,
  overrides: ImportOverrides,
  timeZone: string,
  slicer: Slicer
): Promise<ImportReading> {
  return source.kind === 'json'
    ? readJsonItems(source.file, slicer)
    : readTableRows(source.table, overrides, timeZone, slicer)
}

async function readJsonItems(file: ExportFile, slicer: Slicer): Promise<ImportReading> {
  const results = await slicer.mapItems('reading', file.items, readExportItem)
  return {
    records: results.flatMap((result) => result.record ?? []),
    range: file.range,
    hasExactNames: true,
    problems: file.problems.concat(results.flatMap((result) => result.problem ?? [])),
    layout: null,
    dateQuestion: null,
    skippedLineCount: 0
  }
}

async function readTableRows(
  table: Table,
  overrides: ImportOverrides,
  timeZone: string,
  slicer: Slicer
): Promise<ImportReading> {
  const layout = detectImportLayout(table, overrides)
  await slicer.yieldIfDue(READING_START)

  const readRow = createImportRowReader(layout, timeZone)
  const convertRow = createRowConverter(deriveId, timeZone)
  const results = await slicer.mapItems('reading', layout.dataRows, (tableRow) => {
    const { row, problems } = readRow(tableRow)
    return { row, problems, record: row && convertRow(row) }
  })
  const { problems, skippedLineCount } = collectImportResults(table, layout, results)
  return {
    records: results.flatMap((result) => result.record ?? []),
    range: null,
    hasExactNames: layout.isOwnExport,
    problems,
    layout,
    dateQuestion: layout.dateQuestion,
    skippedLineCount
  }
}
