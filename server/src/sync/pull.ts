import { MAX_PULL_ROWS, type PullResponse } from '@keyhako/core'
import { and, eq, gt, sql } from 'drizzle-orm'
import { getAccountFields } from '../auth/accounts'
import { createUnauthorizedError } from '../auth/authenticate'
import { users } from '../auth/tables'
import type { ServerServices } from '../services'
import { groupRowsByTable } from './group-rows'
import { syncEpoch, syncedRows } from './tables'

const INITIAL_CURSOR = new Date(0).toISOString()

type ChangeReader = (userId: string, since: string | undefined) => Promise<PullResponse>

/** Returns a function that reads one page of the rows stored after `since`. */
export function createChangeReader({ database, getNow }: ServerServices): ChangeReader {
  const selectAccount = database
    .select({ user: users, epoch: sql<string>`(select epoch from ${syncEpoch})` })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_sync_account')

  const selectRows = database
    .select({
      tableName: syncedRows.tableName,
      content: syncedRows.content,
      // Formatted by PostgreSQL, because a Date would drop the microseconds.
      cursor: sql<string>`to_char(stored_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`
    })
    .from(syncedRows)
    .where(
      and(
        eq(syncedRows.userId, sql.placeholder('userId')),
        gt(syncedRows.storedAt, sql.placeholder('cursor'))
      )
    )
    .orderBy(syncedRows.storedAt)
    .limit(MAX_PULL_ROWS + 1)
    .prepare('select_synced_rows')

  return async (userId, since) => {
    const [account] = await selectAccount.execute({ userId })
    if (!account) throw createUnauthorizedError()

    const cursor = since || INITIAL_CURSOR
    const rows = await selectRows.execute({ userId, cursor })
    const page = rows.slice(0, MAX_PULL_ROWS)
    return {
      changes: groupRowsByTable(page),
      lastPulledAt: page.at(-1)?.cursor ?? cursor,
      hasMore: rows.length > page.length,
      epoch: account.epoch,
      account: getAccountFields(account.user, getNow())
    }
  }
}
