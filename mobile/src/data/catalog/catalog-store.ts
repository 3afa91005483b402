import { catalogResponseSchema } from '@keyhako/core'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { ApiClient } from '../api-client'
import type { DiagnosticLog } from '../diagnostic-log'
import { shareInFlight } from '../share-in-flight'
import type { LocalStorage } from '../storage/local-storage'
import { readCachedCatalog, updateCachedCatalog, type CachedCatalog } from './catalog-cache'

const compiledResponseSchema = z.compile(catalogResponseSchema)

export interface CatalogState extends CachedCatalog {
  isRefreshing: boolean
  hasRefreshFailed: boolean
}

export interface CatalogStore {
  state: StoreApi<CatalogState>
  /** Downloads what changed since the cursor. A failure is recorded in the state, not thrown. */
  refreshCatalog(): Promise<void>
}

export async function openCatalogStore(
  storage: LocalStorage,
  api: ApiClient,
  diagnostics: DiagnosticLog
): Promise<CatalogStore> {
  const cachedCatalog = await readCachedCatalog(storage)
  const state = createStore<CatalogState>(() => ({
    ...cachedCatalog,
    isRefreshing: false,
    hasRefreshFailed: false
  }))

  async function downloadChanges(): Promise<void> {
    let hasMore = true
    while (hasMore) {
      const query = { updatedAfter: state.getState().cursor }
      const response = await api.fetchJson(
        { method: 'GET', path: '/catalog', query },
        compiledResponseSchema
      )
      if (response.songs.length === 0) return
      state.setState(await updateCachedCatalog(storage, state.getState(), response))
      hasMore = response.hasMore
    }
  }

  async function refreshCatalog(): Promise<void> {
    state.setState({ isRefreshing: true })
    try {
      await downloadChanges()
      state.setState({ isRefreshing: false, hasRefreshFailed: false })
    } catch (error) {
      diagnostics.logError('catalog.refresh', error)
      state.setState({ isRefreshing: false, hasRefreshFailed: true })
    }
  }

  return { state, refreshCatalog: shareInFlight(refreshCatalog) }
}
