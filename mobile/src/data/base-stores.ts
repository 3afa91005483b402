import type { DataServices } from '../app/services'
import { createApiClient, type ApiClient } from './api-client'
import { openCatalogStore, type CatalogStore } from './catalog/catalog-store'
import { openPopularStore, type PopularStore } from './catalog/popular-store'
import { openDiagnosticLog, type DiagnosticLog } from './diagnostic-log'
import { openLibraryStore, type LibraryStore } from './library-store'
import { openPreferences, type Preferences } from './preferences'
import { createSongFinder, type SongFinder } from './song-finder'
import { openLocalStorage, type LocalStorage } from './storage/local-storage'
import {
  createPersonalValues,
  type PersistedValue,
  type PersonalValues
} from './storage/persisted-value'

/** The stores that the features' own stores are built on. */
export interface BaseStores {
  services: DataServices
  storage: LocalStorage
  personalValues: PersonalValues
  diagnostics: DiagnosticLog
  api: ApiClient
  preferences: PersistedValue<Preferences>
  libraryStore: LibraryStore
  catalog: CatalogStore
  popular: PopularStore
  songFinder: SongFinder
}

export async function openBaseStores(services: DataServices): Promise<BaseStores> {
  const storage = await openLocalStorage(services)
  const personalValues = createPersonalValues(storage)
  const diagnostics = await openDiagnosticLog(storage, services.clock)
  const api = createApiClient(services.apiBaseUrl)
  const [preferences, libraryStore, catalog, popular] = await Promise.all([
    openPreferences(personalValues),
    openLibraryStore(services, storage),
    openCatalogStore(storage, api, diagnostics),
    openPopularStore(storage, api, diagnostics, services.clock)
  ])
  const songFinder = createSongFinder(libraryStore, catalog, popular, services.clock)
  return {
    services,
    storage,
    personalValues,
    diagnostics,
    api,
    preferences,
    libraryStore,
    catalog,
    popular,
    songFinder
  }
}
