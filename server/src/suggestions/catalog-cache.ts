import { createSuggestionCatalog, type SuggestionCatalog } from '@keyhako/core'
import { max } from 'drizzle-orm'
import { catalogSongs } from '../catalog/tables'
import type { Database } from '../database/connection'

/** Returns a loader that reads and indexes the catalogue again only after it has changed. */
export function createCatalogLoader(database: Database): () => Promise<SuggestionCatalog> {
  let cache: { version: unknown; catalog: Promise<SuggestionCatalog> } | null = null

  async function readCatalog(): Promise<SuggestionCatalog> {
    try {
      return createSuggestionCatalog(await database.select().from(catalogSongs))
    } catch (error) {
      cache = null
      throw error
    }
  }

  return async () => {
    const [latest] = await database
      .select({ updatedAt: max(catalogSongs.updatedAt) })
      .from(catalogSongs)
    const version = latest?.updatedAt
    if (!cache || cache.version !== version) cache = { version, catalog: readCatalog() }
    return cache.catalog
  }
}
