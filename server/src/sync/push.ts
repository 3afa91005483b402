import type { PushRequest } from '@keyhako/core'
import { and, eq, sql } from 'drizzle-orm'
import { createUnauthorizedError } from '../auth/authenticate'
import type { Database, Transaction } from '../database/connection'
import { runTransaction } from '../database/transaction'
import { getRowKey, type CanonicalRow } from './canonical-rows'
import { ROWS_JSON_AGGREGATE, serializePushResponse, type TableJson } from './changes-json'
import { syncedRows } from './tables'
import { validatePush } from './validate-push'

/** Stores the valid rows that win their conflicts, and returns the JSON of a `PushResponse`. */
export async function pushChanges(
  database: Database,
  userId: string,
  changes: PushRequest['changes']
): Promise<Buffer> {
  const { rows, refused } = validatePush(changes)
  const winningRows = await runTransaction(database, async (transaction) => {
    await acquirePushLock(transaction, userId)
    const storableRows = rows.filter((row) => !isEmptyProfile(row))
    const writtenKeys = await upsertNewerRows(transaction, userId, storableRows)
    const losingRows = rows.filter((row) => !writtenKeys.has(getRowKey(row)))
    return selectStoredRows(transaction, userId, losingRows)
  })
  return serializePushResponse(winningRows, refused)
}

/** A profile without a range is never stored, so it can neither replace a range nor outrank one. */
function isEmptyProfile({ content }: CanonicalRow): boolean {
  return 'rangeLow' in content && content.rangeLow === null
}

/**
 * Serializes one user's pushes until commit. Without it, a transaction with an earlier `stored_at`
 * could commit after a pull has moved its cursor past that time. It takes the same lock as
 * `lockUser`, without building a query and mapping a row on the busiest write path.
 */
async function acquirePushLock(transaction: Transaction, userId: string): Promise<void> {
  const { rowCount } = await transaction.execute(
    sql`select from users where id = ${userId} for no key update`
  )
  if (rowCount === 0) throw createUnauthorizedError()
}

/** Returns the keys of the rows written. `stored_at` rises even if the clock is set back. */
async function upsertNewerRows(
  transaction: Transaction,
  userId: string,
  rows: CanonicalRow[]
): Promise<Set<string>> {
  const result = await transaction.execute<Pick<CanonicalRow, 'tableName' | 'id'>>(sql`
    with cursor_start as (
      select greatest(statement_timestamp(), max(stored_at)) as stored_at
      from synced_rows where user_id = ${userId}
    )
    insert into synced_rows (user_id, table_name, id, updated_at, stored_at, content)
    select ${userId}, pushed."tableName", pushed.id, pushed."updatedAt",
      cursor_start.stored_at + pushed.ordinality * interval '1 microsecond', pushed.content
    from cursor_start, rows from (
      json_to_recordset(${JSON.stringify(rows)})
        as ("tableName" text, id uuid, "updatedAt" timestamptz, content json)
    ) with ordinality as pushed
    on conflict (user_id, table_name, id) do update
      set updated_at = excluded.updated_at, stored_at = excluded.stored_at, content = excluded.content
      where excluded.updated_at > synced_rows.updated_at
    returning table_name as "tableName", id
  `)
  return new Set(result.rows.map(getRowKey))
}

async function selectStoredRows(
  transaction: Transaction,
  userId: string,
  rows: CanonicalRow[]
): Promise<TableJson[]> {
  if (rows.length === 0) return []
  const tableNames = sql.param(rows.map((row) => row.tableName))
  const ids = sql.param(rows.map((row) => row.id))
  return transaction
    .select({ tableName: syncedRows.tableName, rowsJson: ROWS_JSON_AGGREGATE })
    .from(syncedRows)
    .where(
      and(
        eq(syncedRows.userId, userId),
        sql`(table_name, id) in (select * from unnest(${tableNames}::text[], ${ids}::uuid[]))`
      )
    )
    .groupBy(syncedRows.tableName)
}
