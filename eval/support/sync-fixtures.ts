import { randomUUID } from 'node:crypto'
import type { Performance } from '@keyhako/core'
import { createSeededRandom } from '../../dev/seeded-random'
import { createDatabaseIfMissing, dropDatabase } from '../../dev/server/postgres'
import {
  buildReleaseServer,
  startServerProcess,
  type ServerProcess
} from '../../dev/server/server-process'
import { createTemporaryDatabaseUrl } from '../../dev/server/temporary-server'
import { createSession } from '../../server/src/auth/sessions'
import { users } from '../../server/src/auth/tables'
import { closeDatabase, openDatabase, type Database } from '../../server/src/database/connection'
import { runTransaction } from '../../server/src/database/transaction'

export interface SyncFixture {
  database: Database
  /** The built release server, with its default logging. */
  server: ServerProcess
  /** Starts another entry point on the same database. */
  startServer(entryPath: string): Promise<ServerProcess>
}

export interface SyntheticAccount {
  userId: string
  headers: { authorization: string }
}

/** The release server requires this setting. No evaluation requests a code, so nothing connects. */
const UNUSED_SMTP_URL = 'smtp://mail.invalid'
const YEAR_MS = 365 * 24 * 60 * 60 * 1000

const getRandom = createSeededRandom(5)

/** Returns an integer from 0 to `limit - 1`. */
export function getRandomInteger(limit: number): number {
  return Math.floor(getRandom() * limit)
}

/** Runs `task` against a release server process on a temporary database, then removes both. */
export async function runWithSyncFixture(
  task: (fixture: SyncFixture) => Promise<void>
): Promise<void> {
  const databaseUrl = await createTemporaryDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  const database = await openDatabase(databaseUrl)
  const servers: ServerProcess[] = []

  async function startServer(entryPath: string): Promise<ServerProcess> {
    const settings = { DATABASE_URL: databaseUrl, SMTP_URL: UNUSED_SMTP_URL }
    const server = await startServerProcess(entryPath, settings)
    servers.push(server)
    return server
  }

  try {
    await task({ database, server: await startServer(buildReleaseServer()), startServer })
  } finally {
    await Promise.all(servers.map((server) => server.stopServer()))
    await closeDatabase(database)
    await dropDatabase(databaseUrl)
  }
}

export function createSyntheticPerformances(rowCount: number): Performance[] {
  return Array.from({ length: rowCount }, () => {
    const sungAt = new Date(Date.now() - getRandomInteger(YEAR_MS)).toISOString()
    return {
      id: randomUUID(),
      updatedAt: sungAt,
      deleted: false,
      songRef: { kind: 'catalog', id: `synthetic-${getRandomInteger(3000)}` },
      keyShift: getRandomInteger(15) - 7,
      octaveShift: 0,
      score: (70_000 + getRandomInteger(30_000)) / 1000,
      rating: 1 + getRandomInteger(5),
      memo: getRandomInteger(3) === 0 ? `サビの前で息を吸う (take ${getRandomInteger(100)})` : null,
      machine: 'DAM',
      tagIds: Array.from({ length: getRandomInteger(3) }, () => randomUUID()),
      sungAt
    }
  })
}

/** Inserts signed-in accounts, each with `rowsPerAccount` performances spread through the table. */
export async function insertSyntheticAccounts(
  database: Database,
  accountCount: number,
  rowsPerAccount: number
): Promise<SyntheticAccount[]> {
  const accounts: SyntheticAccount[] = []
  await runTransaction(database, async (transaction) => {
    const addresses = Array.from({ length: accountCount }, () => ({
      address: `${randomUUID()}@example.com`
    }))
    for (const { id } of await transaction.insert(users).values(addresses).returning()) {
      const token = await createSession(transaction, id, new Date())
      accounts.push({ userId: id, headers: { authorization: `Bearer ${token}` } })
    }
  })

  // Sorted ids make the index writes sequential.
  const userIds = accounts.map(({ userId }) => userId).sort()
  for (const row of createSyntheticPerformances(rowsPerAccount)) {
    await database.$client.query(
      `insert into synced_rows (user_id, table_name, id, updated_at, stored_at, content)
       select unnest($1::uuid[]), 'performances', $2, $3, statement_timestamp(), $4`,
      [userIds, row.id, row.updatedAt, row]
    )
  }
  await database.$client.query('vacuum analyze users, sessions, synced_rows')
  return accounts
}
