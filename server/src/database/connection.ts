import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import { describeError } from '../describe-error'

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0]

const CONNECTION_TIMEOUT_MS = 5_000

/** For the pool that serves requests, so that a stalled PostgreSQL gives a 503 in time. */
export const REQUEST_POOL_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: 5_000,
  // Enforced by the client, for when PostgreSQL does not answer at all.
  query_timeout: 6_000,
  // Releases the locks of a server process whose host has gone.
  idle_in_transaction_session_timeout: 15_000
}

/** Opens a connection pool, and checks that PostgreSQL answers and stores UTF-8. */
export async function openDatabase(
  databaseUrl: string,
  poolOptions: pg.PoolConfig = {}
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions
  })
  // An 'error' event without a listener ends the process. The pool replaces a broken client, and
  // a query that was using it rejects, so there is nothing else to do.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  try {
    await assertUtf8Encoding(pool)
  } catch (error) {
    await pool.end()
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${describeError(error).message}`)
  }
  return drizzle({ client: pool, casing: 'snake_case' })
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end()
}

async function assertUtf8Encoding(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ server_encoding: string }>('show server_encoding')
  const encoding = rows[0]?.server_encoding
  if (encoding !== 'UTF8') throw new Error(`the database's encoding is ${encoding}, not UTF8`)
}
