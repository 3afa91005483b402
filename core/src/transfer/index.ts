export type { DateOrder } from './cells/calendar-date'
export type { DateQuestion } from './history/date-column'
export * from './history/format-history-csv'
export { IMPORT_FIELDS } from './history/imported-row'
export type {
  HistoryCsvRow,
  ImportField,
  ImportProblem,
  ImportProblemCode
} from './history/imported-row'
export { assignColumnField, detectImportLayout, findColumnField } from './history/layout'
export type { ImportColumn, ImportLayout, ImportOverrides } from './history/layout'
export * from './history/read-history-csv'
export * from './history/row-reader'
export { getPlainDateInstant } from './history/sung-at'
export * from './import-source'
export { collectExportData, hasMissingSongs } from './json/collect-export-data'
export * from './json/format-export-json'
export { readExportItem, type ExportFile, type ExportProblem } from './json/read-export-json'
export * from './plan/import-planner'
export * from './plan/row-converter'
export { countRowsByTable, omitSavedDrafts, type RowCounts } from './plan/saved-rows'
export { isUnmatchedImportedSong, type ResolvedSong } from './plan/song-resolver'
export { findHeaderRow, type ColumnAliases } from './table/header'
export * from './table/read-table'
export * from './table/table'
