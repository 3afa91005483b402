import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

/** Precedes every stored row. */
export const INITIAL_CURSOR = '1970-01-01T00:00:00.000000Z'

/** Formats a timestamp in PostgreSQL, because a `Date` would drop its microseconds. */
export function formatCursor(timestamp: SQLWrapper): SQL<string> {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`
}
