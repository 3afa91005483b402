import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core'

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
export type User = typeof users.$inferSelect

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

/** The latest code of each address. Both hashes are keyed with AUTH_SECRET. */
export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull()
})

/** One fixed window for each rate limit and subject (an address, a caller or a user id). */
export const rateLimitWindows = pgTable('rate_limit_windows', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull()
})
