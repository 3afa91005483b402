import { boolean, date, index, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The normalized e-mail address, or the E.164 phone number. */
  address: text().notNull().unique(),
  premium: boolean().notNull().default(false),
  premiumUntil: timestamp({ withTimezone: true }),
  aiUsedToday: smallint().notNull().default(0),
  aiDay: date(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow()
})

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp({ withTimezone: true }).notNull()
  },
  (table) => [index('sessions_user_id_index').on(table.userId)]
)
