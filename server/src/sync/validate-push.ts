import {
  MAX_PUSH_ROWS,
  type PushRequest,
  type RefusalCode,
  type RefusedRow,
  type TableName
} from '@keyhako/core'
import { z } from 'zod'
import { ApiError } from '../http/api-error'
import { getRowKey, parseCanonicalRow, type CanonicalRow } from './canonical-rows'

const identifiedRowSchema = z.object({ id: z.string().max(100) })

/** Splits a push into its valid rows, one for each table and id, and its refused rows. */
export function validatePush(changes: PushRequest['changes']): {
  rows: CanonicalRow[]
  refused: RefusedRow[]
} {
  const { profile, ...rowTables } = changes
  const rowCount = Object.values(rowTables).reduce((sum, rows) => sum + rows.length, 0)
  if (rowCount > MAX_PUSH_ROWS) {
    throw new ApiError(
      'payload_too_large',
      `A push has at most ${MAX_PUSH_ROWS} rows, not ${rowCount}`
    )
  }

  const tables = { ...rowTables, profile: profile == null ? [] : [profile] }
  const rowsByKey = new Map<string, CanonicalRow>()
  const refused: RefusedRow[] = []
  for (const [tableName, inputs] of Object.entries(tables) as [TableName, unknown[]][]) {
    for (const [index, input] of inputs.entries()) {
      try {
        const row = parseCanonicalRow(tableName, input)
        const key = getRowKey(row)
        const duplicate = rowsByKey.get(key)
        if (!duplicate || row.updatedAt > duplicate.updatedAt) rowsByKey.set(key, row)
      } catch (error) {
        if (!(error instanceof z.ZodError)) throw error
        const id = identifiedRowSchema.safeParse(input).data?.id ?? null
        refused.push({ table: tableName, index, id, ...describeIssue(error.issues[0]!) })
      }
    }
  }
  return { rows: [...rowsByKey.values()], refused }
}

function describeIssue(issue: z.core.$ZodIssue): Pick<RefusedRow, 'code' | 'message'> {
  return {
    code: getRefusalCode(issue),
    message: `${issue.path.join('.') || 'row'}: ${issue.message}`
  }
}

function getRefusalCode(issue: z.core.$ZodIssue): RefusalCode {
  if (/(At|Date)$/.test(String(issue.path[0]))) return 'invalid_date'
  if (issue.code === 'too_big' && issue.origin === 'string') return 'text_too_long'
  if (issue.code === 'invalid_format' && issue.format === 'regex') return 'invalid_text'
  return 'invalid_row'
}
