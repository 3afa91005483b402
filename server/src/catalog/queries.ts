import { POPULAR_LIST_SIZE, type CatalogResponse, type PopularResponse } from '@keyhako/core'
import { and, count, desc, eq, getTableColumns, gt, lte, not } from 'drizzle-orm'
import type { Database } from '../database/connection'
import { INITIAL_CURSOR, formatCursor } from '../database/cursor'
import { catalogSongs, popularEntries } from './tables'

export const CATALOG_PAGE_SIZE = 2_000

const { source, ...publicColumns } = getTableColumns(catalogSongs)

/** The songs changed after `cursor`, oldest change first. Deleted songs are included. */
export async function readCatalogPage(
  database: Database,
  cursor = INITIAL_CURSOR
): Promise<CatalogResponse> {
  const rows = await database
    .select({ ...publicColumns, updatedAt: formatCursor(catalogSongs.updatedAt) })
    .from(catalogSongs)
    .where(gt(catalogSongs.updatedAt, cursor))
    .orderBy(catalogSongs.updatedAt)
    .limit(CATALOG_PAGE_SIZE + 1)
  const songs = rows.slice(0, CATALOG_PAGE_SIZE)
  return {
    songs,
    updatedAt: songs.at(-1)?.updatedAt ?? cursor,
    hasMore: rows.length > songs.length
  }
}

/** The latest complete ranking whose month has begun in UTC. A deleted song leaves a gap. */
export async function readPopularList(database: Database, now: Date): Promise<PopularResponse> {
  const { periodStart, rank, songId } = popularEntries
  const currentPeriod = database
    .select({ periodStart })
    .from(popularEntries)
    .where(lte(periodStart, now.toISOString().slice(0, 10)))
    .groupBy(periodStart)
    .having(eq(count(), POPULAR_LIST_SIZE))
    .orderBy(desc(periodStart))
    .limit(1)
  const entries = await database
    .select({ rank, catalogSongId: songId, periodStart })
    .from(popularEntries)
    .innerJoin(catalogSongs, eq(catalogSongs.id, songId))
    .where(and(eq(periodStart, currentPeriod), not(catalogSongs.deleted)))
    .orderBy(rank)
  return { periodStart: entries[0]?.periodStart ?? null, entries }
}
