import { popularResponseSchema } from '@keyhako/core'
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'

const STARTER_PERIOD = '2026-03-01'
const ALL_RANKS = Array.from({ length: 30 }, (_, index) => index + 1)

let api
beforeAll(async () => {
  api = await startTemporaryServer({ getNow: () => new Date('2027-01-01T00:00:00Z') })
})
afterEach(async () => {
  await runSql('delete from popular_entries where period_start <> $1', [STARTER_PERIOD])
  await runSql('update catalog_songs set deleted = false where deleted')
})
afterAll(() => api.stopServer())

const runSql = (text, values?) => api.services.database.$client.query(text, values)
const fetchPopular = async () =>
  popularResponseSchema.parse((await api.server.inject('/popular')).json())

function insertRanking(periodStart, rankCount) {
  return runSql(
    'insert into popular_entries select $1, row_number() over (), id from catalog_songs limit $2',
    [periodStart, rankCount]
  )
}

test('a new database serves the starter ranking in rank order', async () => {
  const { periodStart, entries } = await fetchPopular()
  expect(periodStart).toBe(STARTER_PERIOD)
  expect(entries.map(({ rank }) => rank)).toEqual(ALL_RANKS)
})

test('a complete month is live on its first day', async () => {
  await insertRanking('2027-01-01', 30)
  expect((await fetchPopular()).periodStart).toBe('2027-01-01')
})

test('a month with 29 ranks is not live', async () => {
  await insertRanking('2026-12-01', 29)
  expect((await fetchPopular()).periodStart).toBe(STARTER_PERIOD)
})

test('a future month is not live', async () => {
  await insertRanking('2027-02-01', 30)
  expect((await fetchPopular()).periodStart).toBe(STARTER_PERIOD)
})

test('deleting a ranked song keeps the list live and the other ranks unchanged', async () => {
  const { entries } = await fetchPopular()
  await runSql('delete from catalog_songs where id = $1', [entries[0].catalogSongId])
  expect(await fetchPopular()).toEqual({ periodStart: STARTER_PERIOD, entries: entries.slice(1) })
})
