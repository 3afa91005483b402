import { startTemporaryServer, type TemporaryServer } from '../../dev/server/temporary-server'
import { createSession } from '../../server/src/auth/sessions'
import { users } from '../../server/src/auth/tables'
import { seedCatalog } from '../../server/src/catalog/seed'
import { catalogSongs } from '../../server/src/catalog/tables'
import type { Database } from '../../server/src/database/connection'
import { getMedian, measureAsyncMs } from '../support/measure'
import { downloadCatalog, fetchText, requestSuggestions } from './http-calls'
import {
  createDistinctSongs,
  formatSongsCsv,
  importSongsCsv,
  insertSongsIndividually
} from './import-calls'

const USUAL_SONG_COUNT = 3_000
const LARGE_SONG_COUNT = 30_000
const RUN_COUNT = 5

/** Milliseconds by the name of the call. */
type Timings = Record<string, number>

async function measureMedianMs(task: () => Promise<unknown>): Promise<number> {
  const durations: number[] = []
  for (let run = 0; run < RUN_COUNT; run++) durations.push(await measureAsyncMs(task))
  return getMedian(durations)
}

async function createPremiumToken(database: Database): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({
      address: 'benchmark@example.com',
      premium: true,
      premiumUntil: new Date('2999-01-01')
    })
    .returning()
  return createSession(database, user!.id, new Date())
}

async function measureCalls(
  { url, services: { database } }: TemporaryServer,
  songCount: number
): Promise<Timings> {
  const songs = createDistinctSongs(songCount - (await database.$count(catalogSongs)))
  const csvBytes = formatSongsCsv(songs)
  const token = await createPremiumToken(database)
  const knownSongs = songs.slice(0, songCount / 3)
  const refreshSuggestions = (): Promise<string> => requestSuggestions(url, token, knownSongs)

  return {
    'Import new songs': await measureAsyncMs(() => importSongsCsv(database, csvBytes)),
    'Import the same file again': await measureAsyncMs(() => importSongsCsv(database, csvBytes)),
    'Seed check at start': await measureMedianMs(() => seedCatalog(database)),
    'GET /catalog, every page': await measureMedianMs(() => downloadCatalog(url)),
    'GET /catalog, nothing new': await downloadCatalog(url).then((cursor) =>
      measureMedianMs(() => downloadCatalog(url, cursor))
    ),
    'GET /popular': await measureMedianMs(() => fetchText(`${url}/popular`)),
    'POST /ai/suggestions, first after an edit': await measureAsyncMs(refreshSuggestions),
    'POST /ai/suggestions': await measureMedianMs(refreshSuggestions),
    'Reference: GET /health': await measureMedianMs(() => fetchText(`${url}/health`))
  }
}

async function measureReference(
  { services: { database } }: TemporaryServer,
  songCount: number
): Promise<Timings> {
  const songs = createDistinctSongs(songCount - (await database.$count(catalogSongs)))
  return {
    'Reference: one INSERT a song': await measureAsyncMs(() =>
      insertSongsIndividually(database, songs)
    )
  }
}

async function measureCatalogSize(songCount: number): Promise<Timings> {
  const timings: Timings = {}
  for (const measure of [measureCalls, measureReference]) {
    const server = await startTemporaryServer()
    try {
      Object.assign(timings, await measure(server, songCount))
    } finally {
      await server.stopServer()
    }
  }
  return timings
}

const usualTimings = await measureCatalogSize(USUAL_SONG_COUNT)
const largeTimings = await measureCatalogSize(LARGE_SONG_COUNT)

console.log(`| Call | ${USUAL_SONG_COUNT} songs (ms) | ${LARGE_SONG_COUNT} songs (ms) | Growth |`)
console.log('| --- | --: | --: | --: |')
for (const [name, usualMs] of Object.entries(usualTimings)) {
  const largeMs = largeTimings[name] ?? NaN
  console.log(
    `| ${name} | ${usualMs.toFixed(1)} | ${largeMs.toFixed(1)} | ${(largeMs / usualMs).toFixed(1)}× |`
  )
}
