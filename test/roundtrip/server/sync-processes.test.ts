import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { SERVER_DIRECTORY } from '../../../dev/server/server-process'
import { POLL_OPTIONS, postJson, setUpProcessFixture } from './process-support'
import { LATER, createPerformance, createPerformances, createSyncClient } from './sync-support'

const ENTRY_PATH = join(SERVER_DIRECTORY, 'src/main.ts')

const fixture = setUpProcessFixture()
const { countBlockedQueries } = fixture

let servers
beforeAll(async () => {
  servers = await Promise.all([fixture.startServer(ENTRY_PATH), fixture.startServer(ENTRY_PATH)])
})

/** Signs in to a new account, and returns a sync client for each process. */
async function createClients() {
  const session = await fixture.signIn(servers[0])
  return servers.map(({ url }) => createSyncClient(url, session))
}

describe('two release processes on one database', () => {
  test('a code submitted to both at once works once', async () => {
    const credentials = await fixture.receiveCredentials(servers[0])
    const responses = await Promise.all(
      [...servers, ...servers].map((server) => postJson(server, '/auth/sign-in', credentials))
    )
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401])
  })

  test('a slow push is not skipped when a later push and a pull overlap it', async () => {
    const clients = await createClients()
    const row = createPerformance()
    const editedRow = { ...row, updatedAt: LATER }
    await clients[0].pushChanges({ performances: [row] })

    // Locking the stored row pauses the next push after it has chosen its stored_at.
    const releaseLock = await fixture.holdLock('select from synced_rows where id = $1 for update', [
      row.id
    ])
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
    releaseLock()
    await Promise.all([slowPush, laterPush])

    expect((await clients[1].pullPage(lastPulledAt)).changes.performances).toContainEqual(editedRow)
  })

  test('pulls concurrent with pushes deliver every row exactly once', async () => {
    const clients = await createClients()
    const pushedIds = []
    const pulledIds = []

    async function runWriter(batchSize, writerIndex) {
      for (let pushIndex = 0; pushIndex < 10; pushIndex++) {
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
    const clients = await createClients()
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
