import { randomUUID } from 'node:crypto'
import { MAX_LENGTH, MAX_PUSH_BYTES, MAX_PUSH_ROWS, MAX_TAGS_PER_PERFORMANCE } from '@keyhako/core'
import fc from 'fast-check'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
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

const pullPerformances = async () => (await client.pullPage()).changes.performances
const readError = async (response) => [response.status, (await response.json()).code]
const createNestedPush = (depth) =>
  `{"changes":{"performances":[${'['.repeat(depth)}${']'.repeat(depth)}]}}`

describe('an invalid row', () => {
  test.each([
    ['a NUL', { memo: 'a\0b' }, 'invalid_text'],
    ['an unpaired surrogate', { memo: '🎤'.slice(0, 1) }, 'invalid_text'],
    ['a NUL in its song id', { songRef: { kind: 'catalog', id: '\0' } }, 'invalid_text'],
    ['a memo over the limit', { memo: 'a'.repeat(MAX_LENGTH.memo + 1) }, 'text_too_long'],
    ['30 February', { sungAt: '2026-02-30T10:00:00Z' }, 'invalid_date'],
    ['the year 0', { updatedAt: '0000-01-01T00:00:00Z' }, 'invalid_date'],
    ['an offset that moves it before 1900', { sungAt: '1900-01-01T00:00:00+09:00' }, 'invalid_row'],
    ['a rating of 6', { rating: 6 }, 'invalid_row'],
    ['an id that is not a UUID', { id: 'row-1' }, 'invalid_row']
  ])('with %s is refused and blocks no other row', async (_name, fields, code) => {
    const validRow = createPerformance()
    const invalidRow = createPerformance(fields)
    const { refused } = await client.pushChanges({ performances: [invalidRow, validRow] })
    expect(refused).toMatchObject([{ table: 'performances', index: 0, id: invalidRow.id, code }])
    expect(await pullPerformances()).toEqual([validRow])
  })

  test('without an id is identified by its index', async () => {
    const { refused } = await client.pushChanges({ performances: [createPerformance(), null] })
    expect(refused).toMatchObject([{ index: 1, id: null, code: 'invalid_row' }])
  })

  test('leaves the stored version unchanged', async () => {
    await client.pushChanges({ profile: createProfile() })
    const { refused } = await client.pushChanges({
      profile: createProfile({ rangeLow: 70, updatedAt: LATER })
    })
    expect(refused).toMatchObject([{ table: 'profile', id: null }])
    expect((await client.pullPage()).changes.profile).toEqual(createProfile())
  })

  test('nested 50,000 deep is refused', async () => {
    const response = await client.requestPush(createNestedPush(50_000))
    expect((await response.json()).refused).toMatchObject([{ code: 'invalid_row' }])
  })
})

describe('an unusual valid row', () => {
  test.each([
    ['an unknown custom song', { songRef: { kind: 'custom', id: randomUUID() } }],
    ['a catalogue id in mixed case', { songRef: { kind: 'catalog', id: 'Unknown-Song' } }],
    ['a memo of emoji at the limit', { memo: '🎤'.repeat(MAX_LENGTH.memo) }],
    [
      'quotes and escapes in its memo',
      { memo: `'); -- $1 "\\u0000\\" \n\u0001\uFFFF "__proto__":` }
    ]
  ])('with %s is stored unchanged', async (_name, fields) => {
    const row = createPerformance(fields)
    await client.pushChanges({ performances: [row] })
    expect(await pullPerformances()).toEqual([row])
  })

  test.each([
    ['no fraction', '2026-12-01T10:00:00Z'],
    ['an offset that PostgreSQL rejects', '2026-12-02T09:59:00+23:59'],
    ['a 300-digit fraction', `2026-12-01T10:00:00.${'0'.repeat(300)}Z`]
  ])('with %s in its timestamps gets the canonical form', async (_name, timestamp) => {
    await client.pushChanges({
      performances: [createPerformance({ sungAt: timestamp, updatedAt: timestamp })]
    })
    expect(await pullPerformances()).toMatchObject([{ sungAt: EARLIER, updatedAt: EARLIER }])
  })

  test('with upper-case UUIDs gets lower-case ids and references', async () => {
    const changes = createRowOfEachTable()
    const songRef = { kind: 'custom', id: randomUUID() }
    changes.performances[0].songRef = songRef
    changes.listEntries[0].songRef = songRef
    changes.customSongs[0].mergedInto = songRef
    changes.moodTags[0].mergedInto = randomUUID()
    changes.setlistItems[0].listEntryId = randomUUID()
    await client.requestPush(
      JSON.stringify({ changes }).replace(/[\da-f-]{36}/g, (id) => id.toUpperCase())
    )
    expect((await client.pullPage()).changes).toEqual(changes)
  })

  test('pushed several times in one request keeps its latest version', async () => {
    const earlier = createPerformance()
    const later = { ...earlier, rating: 5, updatedAt: LATER }
    await client.pushChanges({
      performances: [earlier, later, { ...earlier, id: earlier.id.toUpperCase() }]
    })
    expect(await pullPerformances()).toEqual([later])
  })
})

test('any value in any field is either refused or stored as a valid row', async () => {
  const fieldPaths = Object.entries(createRowOfEachTable()).flatMap(([table, [row]]) =>
    Object.keys(row).map((field) => [table, field])
  )
  const fieldValue = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit)) }),
    fc.integer({ min: -10, max: 110 }),
    fc.uuid(),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString())
  )
  let cursor = ''
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldPaths), fieldValue, async ([table, field], value) => {
      const { refused } = await client.pushChanges({
        [table]: createRowOfEachTable({ [field]: value })[table]
      })
      const { changes, lastPulledAt } = await client.pullPage(cursor)
      cursor = lastPulledAt
      expect(refused.length + changes[table].length).toBe(1)
    })
  )
})

describe('request limits', () => {
  test('MAX_PUSH_ROWS of the largest valid row are accepted', async () => {
    // JSON writes a control character as six bytes.
    const createText = (length) => '\u0001'.repeat(length)
    const largestFields = {
      songRef: { kind: 'catalog', id: createText(64) },
      memo: createText(MAX_LENGTH.memo),
      machine: createText(MAX_LENGTH.machine),
      tagIds: Array.from({ length: MAX_TAGS_PER_PERFORMANCE }, () => randomUUID())
    }
    const { refused } = await client.pushChanges({
      performances: createPerformances(MAX_PUSH_ROWS, largestFields)
    })
    expect(refused).toEqual([])
  })

  test('brackets and commas inside text do not count as JSON values', async () => {
    const memo = `\\"${'[{,'.repeat(150)}\\`
    const { refused } = await client.pushChanges({
      performances: createPerformances(300, { memo })
    })
    expect(refused).toEqual([])
  })

  test('more than MAX_PUSH_ROWS over all tables is too large', async () => {
    const changes = { performances: createPerformances(MAX_PUSH_ROWS), moodTags: [{}] }
    expect(await readError(await client.requestPush(JSON.stringify({ changes })))).toEqual([
      413,
      'payload_too_large'
    ])
  })

  test('a body over MAX_PUSH_BYTES is too large', async () => {
    const payload = { changes: { profile: 'a'.repeat(MAX_PUSH_BYTES) } }
    const response = await api.server.inject({
      method: 'POST',
      url: '/sync',
      headers: user.headers,
      payload
    })
    expect([response.statusCode, response.json().code]).toEqual([413, 'payload_too_large'])
  })

  test('a body nested 1,000,000 deep is too large', async () => {
    expect(await readError(await client.requestPush(createNestedPush(1_000_000)))).toEqual([
      413,
      'payload_too_large'
    ])
  })

  test.each([
    '',
    '{"changes":',
    'null',
    '{}',
    '{"changes":{"performances":{}}}',
    '{"changes":{"albums":[]}}'
  ])('the body %j is an invalid request', async (body) => {
    expect(await readError(await client.requestPush(body))).toEqual([400, 'invalid_request'])
  })

  test.each([
    'since=yesterday',
    'since=%00',
    'since=2026-02-30T00:00:00Z',
    'since=0000-01-01T00:00:00Z',
    'since=2026-01-01T00:00:00-23:59',
    'since=2026-01-01T00:00:00.1234567Z',
    `since=${EARLIER}&since=${LATER}`
  ])('the query %s is an invalid request', async (query) => {
    expect(await readError(await client.requestPull(query))).toEqual([400, 'invalid_request'])
  })
})
