import { TABLE_NAMES, type PullResponse, type PushResponse, type TableName } from '@keyhako/core'
import { sql } from 'drizzle-orm'

// Rows are validated before they are stored, so a reply copies their JSON text without parsing it.

export interface TableJson {
  tableName: TableName
  /** The table's rows as comma-separated JSON objects. */
  rowsJson: string
}

/** The `rowsJson` of a query on `synced_rows` that is grouped by `table_name`. */
export const ROWS_JSON_AGGREGATE = sql<string>`string_agg(content::text, ',')`

export function serializePullResponse(
  changes: TableJson[],
  fields: Omit<PullResponse, 'changes'>
): string {
  return `{"changes":${serializeChanges(changes)},${JSON.stringify(fields).slice(1, -1)}}`
}

export function serializePushResponse(
  newer: TableJson[],
  refused: PushResponse['refused']
): string {
  return `{"newer":${serializeChanges(newer)},"refused":${JSON.stringify(refused)}}`
}

function serializeChanges(tables: TableJson[]): string {
  const members = TABLE_NAMES.flatMap((name) => {
    const rowsJson = tables.find(({ tableName }) => tableName === name)?.rowsJson
    if (name !== 'profile') return `"${name}":[${rowsJson ?? ''}]`
    return rowsJson ? `"profile":${rowsJson}` : []
  })
  return `{${members.join(',')}}`
}
