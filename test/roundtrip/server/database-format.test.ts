import { readFileSync } from 'node:fs'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { formatLocalReceipt } from '../../../dev/local-receipt'
import { buildDevelopmentServer } from '../../../dev/server/development-server'
import { createDevelopmentServices } from '../../../dev/server/development-services'
import { createDatabaseIfMissing, dropDatabase, runStatement } from '../../../dev/server/postgres'
import { createTemporaryDatabaseUrl } from '../../../dev/server/temporary-server'
import { getBearerHeaders } from './auth-support'
import { createSyncClient } from './sync-support'

const SAMPLE_URL = new URL('../../shared/formats/database-v1.sql', import.meta.url)

/** The values behind the sample's hashes and expiry times. */
const SAMPLE_SERVICES = {
  authSecret: 'development-only-secret',
  getNow: () => new Date('2027-01-01T12:01:00Z')
}
const SAMPLE_CREDENTIALS = { email: 'singer@example.com', code: '480973' }
const headers = getBearerHeaders('sample-session-token')

let databaseUrl, server, client
beforeAll(async () => {
  databaseUrl = await createTemporaryDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  await runStatement(databaseUrl, readFileSync(SAMPLE_URL, 'utf8'))
  const services = await createDevelopmentServices(databaseUrl)
  server = await buildDevelopmentServer({ ...services, ...SAMPLE_SERVICES })
  client = createSyncClient(await server.listen({ host: '127.0.0.1', port: 0 }), { headers })
})
afterAll(async () => {
  await server.close()
  await dropDatabase(databaseUrl)
})

const getJson = async (url) => (await server.inject(url)).json()
const postJson = async (url, payload) =>
  (await server.inject({ method: 'POST', url, headers, payload })).json()

test("a stored session pulls its account's rows", async () => {
  expect((await client.pullPage()).changes).toMatchObject({
    performances: expect.arrayContaining([
      expect.objectContaining({ keyShift: -2, score: 88.052, rating: 5, memo: 'サビで息継ぎ 🎤' }),
      expect.objectContaining({ deleted: true })
    ]),
    customSongs: [{ title: 'Custom Song', originalLow: 50, originalHigh: 70 }],
    moodTags: [{ name: 'upbeat' }],
    listEntries: [{ plannedKey: 1, plannedOctave: -1, note: 'Practise the bridge' }],
    setlistItems: [{ sessionDate: '2026-12-31', sung: false }],
    profile: { rangeLow: 48, rangeHigh: 67, falsettoHigh: 72 }
  })
})

test('a stored code signs in to the stored account', async () => {
  expect((await postJson('/auth/sign-in', SAMPLE_CREDENTIALS)).profile).toMatchObject({
    premium: true,
    premiumUntil: '2027-02-01T00:00:00.000Z'
  })
})

test("the day's AI refreshes are still counted", async () => {
  const request = { performances: [], range: null, timeZone: 'UTC' }
  expect(await postJson('/ai/suggestions', request)).toMatchObject({
    aiUsedToday: 3,
    remaining: 27
  })
})

test('a stored subscription keeps its owner', async () => {
  const receipt = formatLocalReceipt({
    subscriptionId: 'sample-purchase-token',
    expiresAt: new Date('2027-02-01')
  })
  expect((await postJson('/billing/receipt', { store: 'google', receipt })).code).toBe(
    'receipt_in_use'
  )
})

test('the catalogue keeps its songs, deleted ones included', async () => {
  const { songs } = await getJson('/catalog')
  expect(songs.filter(({ id }) => ['sample-1', 'sample-2'].includes(id))).toMatchObject([
    { title: '見本の歌', titleReading: 'みほんのうた', originalLow: 48, originalHigh: 67 },
    { title: 'Sample 2', deleted: true }
  ])
})

test('the stored ranking is served', async () => {
  const { entries } = await getJson('/popular')
  expect(entries[0]).toEqual({ periodStart: '2027-01-01', rank: 1, catalogSongId: 'sample-1' })
})
