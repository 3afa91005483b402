import type { StoreName } from '@keyhako/core'
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { users } from '../auth/tables'

/** The primary key omits the user, so that a subscription has only one owner. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<StoreName>().notNull(),
    subscriptionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    activeUntil: timestamp({ withTimezone: true }),
    /** A replaced subscription grants nothing, whatever the store reports for it. */
    replaced: boolean().notNull().default(false),
    /** Null once the subscription has ended. */
    nextCheckAt: timestamp({ withTimezone: true })
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index('subscriptions_user_id_index').on(table.userId),
    index('subscriptions_next_check_at_index').on(table.nextCheckAt)
  ]
)
export type SubscriptionRow = typeof subscriptions.$inferSelect
