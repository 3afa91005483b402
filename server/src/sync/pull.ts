import { MAX_PULL_ROWS } from '@keyhako/core'
import { count, eq, sql } from 'drizzle-orm'
import { getAccountFields } from '../auth/accounts'
import { createUnauthorizedError } from '../auth/authenticate'
import { users } from '../auth/tables'
import { INITIAL_CURSOR, formatCursor } from '../database/cursor'
import type { ServerServices } from '../services'
import { ROWS_JSON_AGGREGATE, serializePullResponse, type TableJson } from './changes-json'
import { syncEpoch } from './tables'

/** Reads one page of the rows stored after `since`, as the JSON of a `PullResponse`. */
type ChangeReader = (userId: string, since: string | undefined) => Promise<Buffer>

/**
 * The subquery hides the limit from the planner, which then reads the index in order and stops.
 * Given a constant, it expects an average account, and sorts all remaining rows for every page.
 */
const PAGE_SUBQUERY = sql`(
  select table_name, stored_at, content from synced_rows
  where user_id = ${sql.placeholder('userId')} and stored_at > ${sql.placeholder('cursor')}
  order by stored_at limit (select ${MAX_PULL_ROWS}::integer)
) page`

export function createChangeReader({ database, getNow }: ServerServices): ChangeReader {
  const selectAccount = database
    .select({ user: users, epoch: sql<string>`(select epoch from ${syncEpoch})` })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_sync_account')

  const selectTables = database
    .select({
      tableName: sql<TableJson['tableName']>`table_name`,
      rowsJson: ROWS_JSON_AGGREGATE,
      rowCount: count(),
      cursor: formatCursor(sql`max(stored_at)`)
    })
    .from(PAGE_SUBQUERY)
    .groupBy(sql`table_name`)
    .orderBy(sql`max(stored_at)`)
    .prepare('select_synced_rows')

  return async (userId, since) => {
    const cursor = since || INITIAL_CURSOR
    const [[account], tables] = await Promise.all([
      selectAccount.execute({ userId }),
      selectTables.execute({ userId, cursor })
    ])
    if (!account) throw createUnauthorizedError()

    return serializePullResponse(tables, {
      lastPulledAt: tables.at(-1)?.cursor ?? cursor,
      hasMore: tables.reduce((sum, table) => sum + table.rowCount, 0) === MAX_PULL_ROWS,
      epoch: account.epoch,
      account: getAccountFields(account.user, getNow())
    })
  }
}
