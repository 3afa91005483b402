import { pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core'
import { users } from '../auth/tables'

/** One row for each refresh in progress. The row of a killed server expires and is never charged. */
export const aiReservations = pgTable(
  'ai_reservations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull()
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })]
)
