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

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3

export function serializePullResponse(
  changes: TableJson[],
  fields: Omit<PullResponse, 'changes'>
): Buffer {
  const fieldsJson = JSON.stringify(fields).slice(1, -1)
  return encodeFragments(['{"changes":', ...listChangesFragments(changes), `,${fieldsJson}}`])
}

export function serializePushResponse(
  newer: TableJson[],
  refused: PushResponse['refused']
): Buffer {
  const refusedJson = JSON.stringify(refused)
  return encodeFragments([
    '{"newer":',
    ...listChangesFragments(newer),
    `,"refused":${refusedJson}}`
  ])
}

/** The JSON of a `Changes` object, in fragments that leave each table's text uncopied. */
function listChangesFragments(tables: TableJson[]): string[] {
  const members = TABLE_NAMES.flatMap((name) => {
    const rowsJson = tables.find(({ tableName }) => tableName === name)?.rowsJson
    if (name !== 'profile') return [',', `"${name}":[`, rowsJson ?? '', ']']
    return rowsJson ? [',', '"profile":', rowsJson] : []
  })
  return ['{', ...members.slice(1), '}']
}

/** Joining the fragments first would copy a page several times, and measure it once more. */
function encodeFragments(fragments: string[]): Buffer {
  const codeUnitCount = fragments.reduce((sum, fragment) => sum + fragment.length, 0)
  const buffer = Buffer.allocUnsafe(codeUnitCount * MAX_UTF8_BYTES_PER_CODE_UNIT)
  let byteCount = 0
  for (const fragment of fragments) byteCount += buffer.write(fragment, byteCount)
  return buffer.subarray(0, byteCount)
}
