import { drizzle } from 'drizzle-orm/node-postgres'
import type { Database, Transaction } from './connection'

/**
 * Use this instead of `database.transaction`, which never releases its client when `begin` fails
 * (drizzle-orm 0.45), so that dropped connections exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  task: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect()
  try {
    return await drizzle({ client, casing: 'snake_case' }).transaction(task)
  } finally {
    client.release()
  }
}
