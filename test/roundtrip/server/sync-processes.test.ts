import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { createDatabaseIfMissing, dropDatabase } from '../../../dev/server/postgres'
import { startServerProcess } from '../../../dev/server/server-process'
import { createTemporaryDatabaseUrl } from '../../../dev/server/temporary-server'
import { closeDatabase, openDatabase } from '../../../server/src/database/connection'
import { startSmtpInbox } from '../../shared/smtp-inbox'
import { createEmail, getBearerHeaders } from './auth-support'
import { LATER, createPerformance, createPerformances, createSyncClient } from './sync-support'

const POLL_OPTIONS = { timeout: 10_000 }

let inbox, databaseUrl, database, servers
beforeAll(async () => {
  inbox = await startSmtpInbox()
  databaseUrl = await createTemporaryDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  database = await openDatabase(databaseUrl)
  const settings = { DATABASE_URL: databaseUrl, SMTP_URL: inbox.url }
  servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)])
})
afterAll(async () => {
  await Promise.all([...servers, inbox].map((server) => server.stopServer()))
  await closeDatabase(database)
  await dropDatabase(databaseUrl)
})

function postJson(server, path, body) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body)
  })
}

async function receiveCredentials() {
  const email = createEmail()
  await postJson(servers[0], '/auth/request-code', { email })
  return { email, code: inbox.getLatestCode(email) }
}

/** Signs in to a new account, and returns a sync client for each process. */
async function signIn() {
  const credentials = await receiveCredentials()
  const { token } = await (await postJson(servers[1], '/auth/sign-in', credentials)).json()
  const clients = servers.map(({ url }) =>
    createSyncClient(url, { headers: getBearerHeaders(token) })
  )
  return { ...credentials, token, clients }
}

async function countBlockedQueries() {
  const { rowCount } = await database.$client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
  )
  return rowCount
}

describe('two release processes on one database', () => {
  test('a code submitted to both at once works once', async () => {
    const credentials = await receiveCredentials()
    const responses = await Promise.all(
      [...servers, ...servers].map((server) => postJson(server, '/auth/sign-in', credentials))
    )
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401])
  })

  test('a slow push is not skipped when a later push and a pull overlap it', async () => {
    const { clients } = await signIn()
    const row = createPerformance()
    const editedRow = { ...row, updatedAt: LATER }
    await clients[0].pushChanges({ performances: [row] })

    // Locking the stored row pauses the next push after it has chosen its stored_at.
    const lockHolder = await database.$client.connect()
    await lockHolder.query('begin')
    await lockHolder.query('select from synced_rows where id = $1 for update', [row.id])
    const slowPush = clients[0].pushChanges({ performances: [editedRow] })
    await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(1)

    let isLaterPushDone = false
    const laterPush = clients[1].pushChanges({ performances: [createPerformance()] }).then(() => {
      isLaterPushDone = true
    })
    await expect
      .poll(async () => isLaterPushDone || (await countBlockedQueries()) === 2, POLL_OPTIONS)
      .toBe(true)
    const { lastPulledAt } = await clients[1].pullPage()
    lockHolder.release(true)
    await Promise.all([slowPush, laterPush])

    expect((await clients[1].pullPage(lastPulledAt)).changes.performances).toContainEqual(editedRow)
  })

  test('pulls concurrent with pushes deliver every row exactly once', async () => {
    const { clients } = await signIn()
    const pushedIds = []
    const pulledIds = []

    async function runWriter(batchSize, writerIndex) {
      for (let pushIndex = 0; pushIndex < 15; pushIndex++) {
        const performances = createPerformances(batchSize)
        await clients[writerIndex % 2].pushChanges({ performances })
        pushedIds.push(...performances.map(({ id }) => id))
      }
    }
    let isWriting = true
    const writers = Promise.all([1, 1, 5, 20, 100, 200].map(runWriter)).finally(() => {
      isWriting = false
    })

    async function runReader() {
      let cursor = ''
      for (let pullIndex = 0; ; pullIndex++) {
        const wasWriting = isWriting
        const page = await clients[pullIndex % 2].pullPage(cursor)
        pulledIds.push(...page.changes.performances.map(({ id }) => id))
        cursor = page.lastPulledAt
        if (!wasWriting && !page.hasMore) return
      }
    }
    await Promise.all([writers, runReader()])

    expect(pulledIds.length).toBe(pushedIds.length)
    expect(pulledIds.sort()).toEqual(pushedIds.sort())
  })

  test('concurrent edits of one row end with the latest', async () => {
    const { clients } = await signIn()
    const row = createPerformance()
    const versions = Array.from({ length: 20 }, (_, index) => ({
      ...row,
      updatedAt: new Date(Date.parse(row.updatedAt) - index).toISOString()
    }))
    await Promise.all(
      versions.map((version, index) => clients[index % 2].pushChanges({ performances: [version] }))
    )
    expect((await clients[0].pullPage()).changes.performances).toEqual([row])
  })
})

describe('the release server', () => {
  test('logs no code, token, address or memo', async () => {
    const { email, code, token, clients } = await signIn()
    const memo = 'private memo'
    await clients[0].pushChanges({
      performances: [createPerformance({ memo }), createPerformance({ memo: `${memo}\0` })]
    })
    await clients[0].requestPush(`{"changes": ${memo}`)
    await postJson(servers[0], '/auth/request-code', { email: `rejected-${email}` })

    await expect.poll(servers[0].getOutput, POLL_OPTIONS).toContain('Code delivery failed')
    const output = servers.map((server) => server.getOutput()).join()
    expect(output).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${token}|${memo}`))
  })

  test('has no outbox', async () => {
    expect((await fetch(`${servers[0].url}/dev/outbox`)).status).toBe(404)
  })

  test('does not offer phone sign-in', async () => {
    const methodsResponse = await fetch(`${servers[0].url}/auth/methods`)
    const codeResponse = await postJson(servers[0], '/auth/request-code', { phone: '+12025550143' })
    expect(await methodsResponse.json()).toEqual({ phone: false })
    expect((await codeResponse.json()).code).toBe('phone_sign_in_unavailable')
  })
})
