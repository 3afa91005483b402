import type { BaseStores } from '../../mobile/src/data/base-stores'
import { planDemoRows } from './demo-rows'

/** Adds the demo rows through the app's own stores. It needs the catalogue, or the API to fetch it. */
export async function loadDemoData({
  catalog,
  songFinder,
  libraryStore,
  preferences
}: BaseStores): Promise<void> {
  await catalog.refreshCatalog()
  const songs = songFinder.listCatalogSongs()
  if (songs.length === 0) throw new Error('The demo data needs the catalogue. Start the API first.')
  await libraryStore.saveRows((context) => planDemoRows(context, songs))
  await preferences.updateValue({ hasCompletedOnboarding: true, lastMachine: 'DAM' })
}
