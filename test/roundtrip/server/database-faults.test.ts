import pg from 'pg'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { dropDatabase } from '../../../dev/server/postgres'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { isDatabaseUnavailable } from '../../../server/src/database/availability'
import { closeDatabase, openDatabase } from '../../../server/src/database/connection'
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

async function openSeparatePool(poolOptions?) {
  const database = await openDatabase(api.databaseUrl, poolOptions)
  onTestFinished(() => closeDatabase(database))
  return database
}

test('a transaction that cannot begin releases its client', async () => {
  const database = await openSeparatePool()
  database.$client.once('acquire', (client) => client.end())
  await expect(runTransaction(database, async () => {})).rejects.toThrow('begin')
  expect(database.$client.totalCount).toBe(0)
})

test('a transaction that times out does not leave its connection in the pool', async () => {
  const database = await openSeparatePool({ query_timeout: 500 })
  await expect(
    runTransaction(database, (transaction) => transaction.execute('select pg_sleep(60)'))
  ).rejects.toSatisfy(isDatabaseUnavailable)
  expect(database.$client.totalCount).toBe(0)
})

test.each([
  ['set local statement_timeout = 1; select pg_sleep(60)', true],
  ['select 1 / 0', false]
])('after "%s" fails, isDatabaseUnavailable is %s', async (query, expected) => {
  const error = await api.services.database.execute(query).catch((caughtError) => caughtError)
  expect(isDatabaseUnavailable(error)).toBe(expected)
})

test('every call answers 503 while PostgreSQL refuses connections', async () => {
  const failingApi = await startTemporaryServer()
  onTestFinished(() => failingApi.stopServer())
  const { headers } = await createSignedInUser(failingApi)
  await dropDatabase(failingApi.databaseUrl)

  const payload = { email: 'singer@example.com', code: '000000' }
  const getPaths = ['/health', '/catalog', '/popular', '/sync']
  const postPaths = [
    '/auth/request-code',
    '/auth/sign-in',
    '/sync',
    '/ai/suggestions',
    '/billing/receipt'
  ]
  for (const request of [
    ...getPaths.map((url) => ({ url })),
    ...postPaths.map((url) => ({ url, method: 'POST', payload }))
  ]) {
    const response = await failingApi.server.inject({ ...request, headers })
    expect([response.statusCode, response.json().code], request.url).toEqual([
      503,
      'service_unavailable'
    ])
  }
})

test('while connections are dropped, each push is either stored or answered with 503', async () => {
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
      if (response.status !== 503) acknowledgedIds.push(row.id)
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
