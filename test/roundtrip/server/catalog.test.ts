import { catalogResponseSchema } from '@keyhako/core'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { CATALOG_PAGE_SIZE } from '../../../server/src/catalog/queries'

let api
beforeAll(async () => {
  api = await startTemporaryServer()
})
afterAll(() => api.stopServer())

const runSql = (text, values?) => api.services.database.$client.query(text, values)

async function fetchPage(updatedAfter = '') {
  const response = await api.server.inject({ url: '/catalog', query: { updatedAfter } })
  return catalogResponseSchema.parse(response.json())
}

async function fetchAllPages(cursor = '') {
  const page = await fetchPage(cursor)
  if (!page.hasMore) return { songs: page.songs, cursor: page.updatedAt }
  const rest = await fetchAllPages(page.updatedAt)
  return { songs: [...page.songs, ...rest.songs], cursor: rest.cursor }
}

test('a new database serves the starter catalogue with its 280 probes', async () => {
  const { songs, hasMore } = (await api.server.inject('/catalog')).json()
  expect(songs).toHaveLength(1484)
  expect(songs.filter((song) => song.rangeProbe)).toHaveLength(280)
  expect(hasMore).toBe(false)
})

test('an unchanged catalogue returns no songs and the same cursor', async () => {
  const { cursor } = await fetchAllPages()
  expect(await fetchPage(cursor)).toEqual({ songs: [], updatedAt: cursor, hasMore: false })
})

test('an edited song is the only one after the cursor', async () => {
  const { songs, cursor } = await fetchAllPages()
  await runSql("update catalog_songs set title = 'Edited' where id = $1", [songs[0].id])
  expect((await fetchPage(cursor)).songs).toMatchObject([{ id: songs[0].id, title: 'Edited' }])
})

test('an update that changes no value sends nothing', async () => {
  const { cursor } = await fetchAllPages()
  await runSql('update catalog_songs set title = title')
  expect((await fetchPage(cursor)).songs).toEqual([])
})

test('a deleted song is sent as deleted, with its title', async () => {
  const { songs, cursor } = await fetchAllPages()
  const { id, title } = songs[0]
  const { rowCount } = await runSql('delete from catalog_songs where id = $1', [id])
  expect(rowCount).toBe(1)
  expect((await fetchPage(cursor)).songs).toMatchObject([{ id, title, deleted: true }])
})

test.each(['2001-01-01', 'infinity'])(
  'the trigger replaces a typed updated_at of %s',
  async (value) => {
    const { songs, cursor } = await fetchAllPages()
    await runSql('update catalog_songs set updated_at = $1 where id = $2', [value, songs[0].id])
    expect((await fetchPage(cursor)).songs).toMatchObject([{ id: songs[0].id }])
  }
)

test('pages deliver each song of one large statement exactly once', async () => {
  const { cursor } = await fetchAllPages()
  const songCount = CATALOG_PAGE_SIZE + 1
  await runSql(
    "insert into catalog_songs (title, artist) select 'Song ' || n, 'Paged' from generate_series(1, $1) n",
    [songCount]
  )
  const { songs } = await fetchAllPages(cursor)
  expect((await fetchPage(cursor)).hasMore).toBe(true)
  expect(songs).toHaveLength(songCount)
  expect(new Set(songs.map((song) => song.id)).size).toBe(songCount)
})

test('a reader misses no song of transactions that overlap', async () => {
  let { cursor } = await fetchAllPages()
  const writers = [0.03, 0.01, 0].map(async (delaySeconds) => {
    for (let index = 0; index < 10; index++) {
      await runSql(`begin;
        insert into catalog_songs (title, artist) values ('Song ${index}', 'Writer ${delaySeconds}');
        select pg_sleep(${delaySeconds});
        commit`)
    }
  })
  let isWriting = true
  const writing = Promise.all(writers).finally(() => (isWriting = false))

  const received = []
  while (isWriting) {
    const page = await fetchPage(cursor)
    received.push(...page.songs)
    cursor = page.updatedAt
  }
  await writing
  received.push(...(await fetchPage(cursor)).songs)
  expect(received).toHaveLength(30)
})

test.each(['/catalog', '/popular'])('GET %s answers 304 to its own ETag', async (url) => {
  const headers = { 'accept-encoding': 'gzip' }
  const first = await api.server.inject({ url, headers })
  const second = await api.server.inject({
    url,
    headers: { ...headers, 'if-none-match': first.headers.etag }
  })
  expect(first.headers['content-encoding']).toBe('gzip')
  expect([second.statusCode, second.body]).toEqual([304, ''])
})

test.each([
  'yesterday',
  '2026-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '2026-01-01T00:00:00+23:00',
  `2026-01-01T00:00:00.${'1'.repeat(200)}Z`
])('the malformed cursor %# answers 400', async (updatedAfter) => {
  const response = await api.server.inject({ url: '/catalog', query: { updatedAfter } })
  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request'])
})
