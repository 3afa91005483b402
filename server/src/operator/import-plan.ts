import type { LineProblem } from './problems'

/** What an import would do. It is applied only when there are no problems. */
export interface ImportPlan<TableRecord> {
  /** One for each row that differs from the database. */
  changes: { record: TableRecord; isNew: boolean; description: string }[]
  problems: LineProblem[]
  warnings: string[]
}
