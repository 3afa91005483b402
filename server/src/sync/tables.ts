import type { TableName } from '@keyhako/core'
import { json, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { users } from '../auth/tables'

/**
 * Every personal row of every table in `Changes`. The server validates and orders these rows but
 * never queries their fields, so one index scan pages through all of a user's tables.
 */
export const syncedRows = pgTable(
  'synced_rows',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tableName: text().$type<TableName>().notNull(),
    id: uuid().notNull(),
    /** The client's time of the edit. It decides conflicts. */
    updatedAt: timestamp({ withTimezone: true, mode: 'string' }).notNull(),
    /** The pull cursor. It rises strictly in the order that one user's rows are committed. */
    storedAt: timestamp({ withTimezone: true, mode: 'string' }).notNull(),
    /** The row in its canonical form, exactly as a pull returns it. */
    content: json().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.tableName, table.id] }),
    uniqueIndex('synced_rows_cursor_index').on(table.userId, table.storedAt)
  ]
)

/** Holds one row, which the operator updates after restoring a backup. */
export const syncEpoch = pgTable('sync_epoch', {
  epoch: uuid().primaryKey().defaultRandom()
})
