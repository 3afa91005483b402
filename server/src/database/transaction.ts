import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import type { PoolClient } from 'pg'
import { describeError } from '../describe-error'
import { DatabaseConnectionError, isDatabaseUnavailable } from './availability'
import type { Database, Transaction } from './connection'

/** Each instance caches its column names, so it is kept for as long as its client. */
const databasesByClient = new WeakMap<PoolClient, NodePgDatabase>()

/**
 * Use this instead of `database.transaction`, which never releases its client when `begin` fails
 * (drizzle-orm 0.45), so that dropped connections exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  task: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError(describeError(error).message)
  })
  let shouldDestroyClient = false
  try {
    const clientDatabase =
      databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' })
    databasesByClient.set(client, clientDatabase)
    return await clientDatabase.transaction(task)
  } catch (error) {
    // After a client timeout the transaction may still be open, so no other request may inherit it.
    shouldDestroyClient = isDatabaseUnavailable(error)
    throw error
  } finally {
    client.release(shouldDestroyClient)
  }
}
