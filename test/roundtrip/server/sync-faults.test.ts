import pg from 'pg'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { runTransaction } from '../../../server/src/database/transaction'
import { createSignedInUser } from '../../shared/accounts'
import { createPerformance, createSyncClient } from './sync-support'

let api, operatorClient
beforeAll(async () => {
  api = await startTemporaryServer()
  operatorClient = new pg.Client(api.databaseUrl)
  await operatorClient.connect()
})
afterAll(async () => {
  await operatorClient.end()
  await api.stopServer()
})

function terminateServerConnections() {
  return operatorClient.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`)
}

test('a transaction that cannot begin releases its client', async () => {
  const pool = api.services.database.$client
  pool.once('acquire', (client) => client.end())
  await expect(runTransaction(api.services.database, async () => {})).rejects.toThrow('begin')
  expect(pool.idleCount).toBe(pool.totalCount)
})

test('every acknowledged push is stored although connections are dropped', async () => {
  const client = createSyncClient(api.url, await createSignedInUser(api))
  const acknowledgedIds = []
  let isWriting = true

  async function runWriter() {
    while (isWriting) {
      const row = createPerformance()
      const response = await client.requestPush(
        JSON.stringify({ changes: { performances: [row] } })
      )
      await response.text()
      if (response.ok) acknowledgedIds.push(row.id)
    }
  }

  async function waitForAcknowledgements() {
    const expectedCount = acknowledgedIds.length + 20
    await expect
      .poll(() => acknowledgedIds.length, { timeout: 20_000 })
      .toBeGreaterThan(expectedCount)
  }

  const writers = Promise.all(Array.from({ length: 8 }, runWriter))
  await waitForAcknowledgements()
  for (let round = 0; round < 4; round++) {
    await terminateServerConnections()
    await waitForAcknowledgements()
  }
  isWriting = false
  await writers

  const { rows } = await operatorClient.query('select id from synced_rows')
  expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds))
})
