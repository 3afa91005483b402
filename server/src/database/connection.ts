import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import { describeError } from '../describe-error'

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]

const CONNECTION_TIMEOUT_MS = 5_000

/** Opens a connection pool, and checks that PostgreSQL answers. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  })
  // An 'error' event without a listener ends the process. The pool replaces a broken client, and
  // a query that was using it rejects, so there is nothing else to do.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  try {
    await pool.query('select 1')
  } catch (error) {
    await pool.end()
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeError(error).message}`)
  }
  return drizzle({ client: pool, casing: 'snake_case' })
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end()
}
