export type { DateOrder } from './cells/calendar-date'
export * from './history/format-history-csv'
export { IMPORT_FIELDS } from './history/imported-row'
export type {
  HistoryCsvRow,
  ImportField,
  ImportProblem,
  ImportProblemCode,
  ImportedRow
} from './history/imported-row'
export { detectImportLayout } from './history/layout'
export type { ImportColumn, ImportLayout, ImportOverrides } from './history/layout'
export * from './history/read-history-csv'
export * from './history/row-reader'
export * from './table/header'
export * from './table/read-table'
export * from './table/table'
