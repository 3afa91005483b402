import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'

/** The SQLSTATE classes and codes that report the state of PostgreSQL, not a fault in a query. */
const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, during a failover
  '28', // invalid authorization
  '3D', // missing database
  '53', // insufficient resources: connections, memory or disk
  '57' // shutdown, startup or statement timeout
]

/** The pool could not provide a connection. */
export class DatabaseConnectionError extends Error {}

/** Whether `error` means that PostgreSQL is down, overloaded or not answering. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true
  if (!(error instanceof DrizzleQueryError)) return false

  // Without an error response from PostgreSQL, the socket failed or a client timeout fired.
  if (!(error.cause instanceof pg.DatabaseError)) return true
  const { code = '' } = error.cause
  return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => code.startsWith(prefix))
}
