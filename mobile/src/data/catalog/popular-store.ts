import { formatTimestamp, popularResponseSchema, timestampSchema } from '@keyhako/core'
import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Clock } from '../../app/services'
import type { ApiClient } from '../api-client'
import type { DiagnosticLog } from '../diagnostic-log'
import { shareInFlight } from '../share-in-flight'
import type { LocalStorage } from '../storage/local-storage'

const POPULAR_KEY = 'popular-list'

const cachedListSchema = popularResponseSchema.extend({ fetchedAt: timestampSchema })

export interface PopularState {
  /** The last list downloaded, or null if there has been none. */
  list: z.infer<typeof cachedListSchema> | null
  isRefreshing: boolean
  hasRefreshFailed: boolean
}

export interface PopularStore {
  state: StoreApi<PopularState>
  /** A failure is recorded in the state, not thrown. */
  refreshPopular(): Promise<void>
}

export async function openPopularStore(
  storage: LocalStorage,
  api: ApiClient,
  diagnostics: DiagnosticLog,
  clock: Clock
): Promise<PopularStore> {
  const cachedList = await storage.readValue(POPULAR_KEY, cachedListSchema)
  const state = createStore<PopularState>(() => ({
    list: cachedList ?? null,
    isRefreshing: false,
    hasRefreshFailed: false
  }))

  async function refreshPopular(): Promise<void> {
    state.setState({ isRefreshing: true })
    try {
      const response = await api.fetchJson(
        { method: 'GET', path: '/popular' },
        popularResponseSchema
      )
      const list = { ...response, fetchedAt: formatTimestamp(clock.getNow()) }
      // A list that cannot be cached is still current.
      await storage
        .writeValues({ [POPULAR_KEY]: list })
        .catch((error) => diagnostics.logError('popular.write', error))
      state.setState({ list, isRefreshing: false, hasRefreshFailed: false })
    } catch (error) {
      diagnostics.logError('popular.refresh', error)
      state.setState({ isRefreshing: false, hasRefreshFailed: true })
    }
  }

  return { state, refreshPopular: shareInFlight(refreshPopular) }
}
