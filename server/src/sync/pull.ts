import { MAX_PULL_ROWS } from '@keyhako/core'
import { and, count, eq, gt, max, sql } from 'drizzle-orm'
import { getAccountFields } from '../auth/accounts'
import { createUnauthorizedError } from '../auth/authenticate'
import { users } from '../auth/tables'
import type { ServerServices } from '../services'
import { ROWS_JSON_AGGREGATE, serializePullResponse } from './changes-json'
import { syncEpoch, syncedRows } from './tables'

const INITIAL_CURSOR = new Date(0).toISOString()

/** Reads one page of the rows stored after `since`, as the JSON of a `PullResponse`. */
type ChangeReader = (userId: string, since: string | undefined) => Promise<string>

export function createChangeReader({ database, getNow }: ServerServices): ChangeReader {
  const selectAccount = database
    .select({ user: users, epoch: sql<string>`(select epoch from ${syncEpoch})` })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_sync_account')

  const page = database
    .select()
    .from(syncedRows)
    .where(
      and(
        eq(syncedRows.userId, sql.placeholder('userId')),
        gt(syncedRows.storedAt, sql.placeholder('cursor'))
      )
    )
    .orderBy(syncedRows.storedAt)
    .limit(MAX_PULL_ROWS)
    .as('page')

  const selectTables = database
    .select({
      tableName: page.tableName,
      rowsJson: ROWS_JSON_AGGREGATE,
      rowCount: count(),
      // Formatted by PostgreSQL, because a Date would drop the microseconds.
      cursor: sql<string>`to_char(max(stored_at) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`
    })
    .from(page)
    .groupBy(page.tableName)
    .orderBy(max(page.storedAt))
    .prepare('select_synced_rows')

  return async (userId, since) => {
    const [account] = await selectAccount.execute({ userId })
    if (!account) throw createUnauthorizedError()

    const cursor = since || INITIAL_CURSOR
    const tables = await selectTables.execute({ userId, cursor })
    return serializePullResponse(tables, {
      lastPulledAt: tables.at(-1)?.cursor ?? cursor,
      hasMore: tables.reduce((sum, table) => sum + table.rowCount, 0) === MAX_PULL_ROWS,
      epoch: account.epoch,
      account: getAccountFields(account.user, getNow())
    })
  }
}
