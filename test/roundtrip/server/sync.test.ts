import { MAX_PULL_ROWS, MAX_PUSH_ROWS } from '@keyhako/core'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { runTransaction } from '../../../server/src/database/transaction'
import { createChangeReader } from '../../../server/src/sync/pull'
import { createSignedInUser } from '../../shared/accounts'
import {
  EARLIER,
  LATER,
  createPerformance,
  createPerformances,
  createProfile,
  createRowOfEachTable,
  createSyncClient
} from './sync-support'

let api, user, client
beforeAll(async () => {
  api = await startTemporaryServer()
})
beforeEach(async () => {
  user = await createSignedInUser(api)
  client = createSyncClient(api.url, user)
})
afterAll(() => api.stopServer())

const pullChanges = async (since?) => (await client.pullPage(since)).changes
const runQuery = (text, values?) => api.services.database.$client.query(text, values)

describe('merging', () => {
  test('a row of every table comes back as it was pushed', async () => {
    const changes = { ...createRowOfEachTable(), profile: createProfile() }
    await client.pushChanges(changes)
    expect(await pullChanges()).toEqual(changes)
  })

  test('omitted optional fields come back with their defaults', async () => {
    const { octaveShift, score, memo, machine, tagIds, deleted, ...row } = createPerformance()
    await client.pushChanges({ performances: [row] })
    expect((await pullChanges()).performances).toEqual([
      { ...row, octaveShift: 0, score: null, memo: null, machine: null, tagIds: [], deleted: false }
    ])
  })

  test('a later updatedAt replaces the stored row', async () => {
    const original = createPerformance()
    const edited = { ...original, rating: 5, updatedAt: LATER }
    await client.pushChanges({ performances: [original] })
    const { newer } = await client.pushChanges({ performances: [edited] })
    expect(newer.performances).toEqual([])
    expect((await pullChanges()).performances).toEqual([edited])
  })

  test.each([
    ['an earlier updatedAt', EARLIER],
    ['a tie', LATER],
    ['a tie written with an offset', '2026-12-02T19:00:00+09:00']
  ])('%s keeps the stored row and returns it in newer', async (_name, updatedAt) => {
    const stored = createPerformance({ updatedAt: LATER })
    await client.pushChanges({ performances: [stored] })
    const { newer } = await client.pushChanges({
      performances: [{ ...stored, rating: 1, updatedAt }]
    })
    expect(newer.performances).toEqual([stored])
    expect((await pullChanges()).performances).toEqual([stored])
  })

  test('an earlier edit does not restore a deleted row', async () => {
    const row = createPerformance()
    await client.pushChanges({ performances: [{ ...row, deleted: true, updatedAt: LATER }] })
    await client.pushChanges({ performances: [row] })
    expect((await pullChanges()).performances).toMatchObject([{ deleted: true }])
  })

  test('tombstones are stored without their text', async () => {
    await client.pushChanges(createRowOfEachTable({ deleted: true }))
    const { rows } = await runQuery('select * from synced_rows where user_id = $1', [user.userId])
    expect(rows).toHaveLength(5)
    expect(JSON.stringify(rows)).not.toMatch(/サビ|DAM|Title|Artist|closer|Note/)
  })

  test('one id in two tables is two rows', async () => {
    const changes = createRowOfEachTable({ id: createPerformance().id })
    await client.pushChanges(changes)
    expect(await pullChanges()).toEqual(changes)
  })
})

describe('the profile', () => {
  test('a later empty profile loses to a stored range', async () => {
    await client.pushChanges({ profile: createProfile() })
    const { newer } = await client.pushChanges({ profile: { updatedAt: LATER } })
    expect(newer.profile).toEqual(createProfile())
    expect((await pullChanges()).profile).toEqual(createProfile())
  })

  test('an earlier range wins after a later empty profile was pushed', async () => {
    await client.pushChanges({ profile: { updatedAt: LATER } })
    await client.pushChanges({ profile: createProfile() })
    expect((await pullChanges()).profile).toEqual(createProfile())
  })

  test('a push cannot write account fields', async () => {
    await client.pushChanges({
      profile: createProfile({ premium: true, premiumUntil: '2999-01-01T00:00:00Z' })
    })
    const { account, changes } = await client.pullPage()
    expect(account.premium).toBe(false)
    expect(changes.profile).toEqual(createProfile())
  })

  test.each([
    ['2999-01-01T00:00:00.000Z', true],
    ['2020-01-01T00:00:00.000Z', false]
  ])('with premiumUntil %s, a pull reports premium %s', async (premiumUntil, premium) => {
    const quota = { aiUsedToday: 2, aiDay: '2026-12-01' }
    const subscriber = await createSignedInUser(api, {
      ...quota,
      premium: true,
      premiumUntil: new Date(premiumUntil)
    })
    const { account } = await createSyncClient(api.url, subscriber).pullPage()
    expect(account).toMatchObject({ ...quota, id: subscriber.userId, premium, premiumUntil })
  })
})

describe('the cursor', () => {
  test('delivers a row that was edited long before it was pushed', async () => {
    await client.pushChanges({ performances: [createPerformance({ updatedAt: LATER })] })
    const { lastPulledAt } = await client.pullPage()
    const offlineRow = createPerformance({ updatedAt: '2020-01-01T00:00:00.000Z' })
    await client.pushChanges({ performances: [offlineRow] })
    expect((await pullChanges(lastPulledAt)).performances).toEqual([offlineRow])
  })

  test('does not move when a push is repeated', async () => {
    const changes = createRowOfEachTable()
    await client.pushChanges(changes)
    const { lastPulledAt } = await client.pullPage()
    await client.pushChanges(changes)
    expect(await client.pullPage(lastPulledAt)).toMatchObject({
      lastPulledAt,
      changes: { performances: [] }
    })
  })

  test('still rises after the database clock is set back', async () => {
    await client.pushChanges({ performances: [createPerformance()] })
    await runQuery(
      `update synced_rows set stored_at = stored_at + interval '1 day' where user_id = $1`,
      [user.userId]
    )
    const { lastPulledAt } = await client.pullPage()
    const row = createPerformance()
    await client.pushChanges({ performances: [row] })
    expect((await pullChanges(lastPulledAt)).performances).toEqual([row])
  })

  test('pages across tables, delivering each row once', async () => {
    const batches = [
      { performances: createPerformances(MAX_PUSH_ROWS) },
      { performances: createPerformances(MAX_PULL_ROWS - MAX_PUSH_ROWS - 2) },
      createRowOfEachTable()
    ]
    for (const batch of batches) await client.pushChanges(batch)
    const firstPage = await client.pullPage()
    const secondPage = await client.pullPage(firstPage.lastPulledAt)

    const getIds = (changesList) =>
      changesList
        .flatMap(Object.values)
        .flat()
        .map((row) => row.id)
        .sort()
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false])
    expect(getIds([firstPage.changes, secondPage.changes])).toEqual(getIds(batches))
  })

  test('reads only one page of an account that is much larger than the average', async () => {
    const insertRows = (usersQuery, rowCount) =>
      runQuery(`
        with owners as (${usersQuery})
        insert into synced_rows (user_id, table_name, id, updated_at, stored_at, content)
        select id, 'moodTags', gen_random_uuid(), now(), to_timestamp(row_number), '{}'
        from generate_series(1, ${rowCount}) row_number, owners order by row_number`)
    await insertRows(
      'insert into users (address) select gen_random_uuid() from generate_series(1, 200) returning id',
      50
    )
    await runQuery('analyze synced_rows')
    await insertRows(`select '${user.userId}'::uuid as id`, 2 * MAX_PULL_ROWS)

    await runTransaction(api.services.database, async (transaction) => {
      async function countRowsRead() {
        const { rows } = await transaction.execute(`
          select seq_tup_read + idx_tup_fetch as row_count
          from pg_stat_xact_user_tables where relname = 'synced_rows'`)
        return Number(rows[0].row_count)
      }
      // As on a new connection. A pooled one may have switched to a generic plan by now.
      await transaction.execute('set local plan_cache_mode = force_custom_plan')
      const initialCount = await countRowsRead()
      await createChangeReader({ ...api.services, database: transaction })(user.userId)
      expect((await countRowsRead()) - initialCount).toBe(MAX_PULL_ROWS)
    })
  })

  test('epoch changes only when the operator changes it', async () => {
    const { epoch } = await client.pullPage()
    expect((await client.pullPage()).epoch).toBe(epoch)
    await runQuery('update sync_epoch set epoch = gen_random_uuid()')
    expect((await client.pullPage()).epoch).not.toBe(epoch)
  })
})

describe('account isolation', () => {
  test.each(['GET', 'POST'])('%s /sync needs a token', async (method) => {
    const response = await api.server.inject({ method, url: '/sync' })
    expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized'])
  })

  test("pushing another account's ids does not change its rows", async () => {
    const row = createPerformance()
    await client.pushChanges({ performances: [row] })
    const otherClient = createSyncClient(api.url, await createSignedInUser(api))
    await otherClient.pushChanges({
      performances: [{ ...row, userId: user.userId, deleted: true, updatedAt: LATER }]
    })
    expect((await pullChanges()).performances).toEqual([row])
  })

  test("pushing another account's ids does not reveal its rows", async () => {
    const row = createPerformance({ memo: 'private', updatedAt: LATER })
    await client.pushChanges({ performances: [row] })
    const otherClient = createSyncClient(api.url, await createSignedInUser(api))
    const changes = { performances: [createPerformance({ id: row.id })] }
    const replies = [
      await otherClient.pushChanges(changes),
      await otherClient.pushChanges(changes),
      await otherClient.pullPage()
    ]
    expect(JSON.stringify(replies)).not.toContain('private')
  })
})

describe('pull headers', () => {
  test('a large page is compressed', async () => {
    await client.pushChanges({ performances: createPerformances(100) })
    expect((await client.requestPull('')).headers.get('content-encoding')).toBe('gzip')
  })

  test('no cache may store a page', async () => {
    expect((await client.requestPull('')).headers.get('cache-control')).toBe('no-store')
  })
})
