import type { CatalogResponse, CatalogSong } from '@keyhako/core'
import { z } from 'zod'
import type { LocalStorage } from '../storage/local-storage'

const CATALOG_PREFIX = 'catalog/'
const PAGE_PREFIX = `${CATALOG_PREFIX}pages/`
const SUMMARY_KEY = `${CATALOG_PREFIX}summary`

/** Keeps each stored value far below Android's 2 MB row limit. */
const SONGS_PER_PAGE = 400

const summarySchema = z.object({ cursor: z.string(), songCount: z.int() })

// Songs were validated when downloaded. Repeating that for each one would slow every launch.
const pageSchema = z.object({
  index: z.int(),
  songs: z.custom<CatalogSong[]>(
    (songs) =>
      Array.isArray(songs) &&
      songs.every((song) => typeof song?.title === 'string' && typeof song.artist === 'string')
  )
})

export interface CachedCatalog {
  /** In order of first arrival, so that a song stays on its page. */
  songsById: ReadonlyMap<string, CatalogSong>
  cursor: string | null
}

/** If a page is missing the cursor is dropped, so the next refresh downloads every song again. */
export async function readCachedCatalog(storage: LocalStorage): Promise<CachedCatalog> {
  const summary = await storage.readValue(SUMMARY_KEY, summarySchema)
  const pages = await storage.readValuesAtLaunch(PAGE_PREFIX, pageSchema)
  const songsById = new Map<string, CatalogSong>()
  for (const page of pages.sort((first, second) => first.index - second.index)) {
    for (const song of page.songs) songsById.set(song.id, song)
  }
  return { songsById, cursor: summary?.songCount === songsById.size ? summary.cursor : null }
}

/** Writes the pages that `response` changes, and its cursor, in one write. */
export async function updateCachedCatalog(
  storage: LocalStorage,
  catalog: CachedCatalog,
  response: CatalogResponse
): Promise<CachedCatalog> {
  const songsById = new Map(catalog.songsById)
  for (const song of response.songs) songsById.set(song.id, song)

  const allSongs = Array.from(songsById.values())
  const changedSongs = new Set(response.songs)
  const values: Record<string, unknown> = {
    [SUMMARY_KEY]: { cursor: response.updatedAt, songCount: allSongs.length }
  }
  for (let index = 0; index * SONGS_PER_PAGE < allSongs.length; index += 1) {
    const songs = allSongs.slice(index * SONGS_PER_PAGE, (index + 1) * SONGS_PER_PAGE)
    // Without a cursor a page may be missing, which moves the songs of every later page.
    if (catalog.cursor === null || songs.some((song) => changedSongs.has(song))) {
      values[`${PAGE_PREFIX}${index}`] = { index, songs }
    }
  }
  if (catalog.cursor === null) await storage.removeValues(CATALOG_PREFIX)
  await storage.writeValues(values)
  return { songsById, cursor: response.updatedAt }
}
