import { planSavePerformance, planSaveRange } from '@keyhako/core'
import { createMemoryServices } from '../../dev/memory-services'
import { openAppData } from '../../mobile/src/data/app-data'
import { DEFAULT_PERFORMANCE_FIELDS } from './performances'
import { readStarterCatalog } from './starter-catalog'

const starterSongs = readStarterCatalog()

/** The app's real stores over in-memory services. Pass `phone.services` to relaunch a phone. */
export async function launchPhone(serviceOverrides = {}) {
  const data = await openAppData(createMemoryServices(serviceOverrides))
  return { ...data, getLibrary: () => data.libraryStore.state.getState().library }
}

/** The reference of the first starter-catalogue song with this title. */
export function findSongRef(title) {
  const song = starterSongs.find((candidate) => candidate.title === title)
  if (!song) throw new Error(`The starter catalogue has no song titled "${title}"`)
  return { kind: 'catalog', id: song.id }
}

export function saveRange(phone, range) {
  return phone.libraryStore.saveRows(() => planSaveRange(range, 'manual'))
}

/** Logs a performance of `fields.songRef` with default values, and returns its id. */
export async function savePerformance(phone, fields) {
  const input = {
    id: phone.services.createId(),
    ...DEFAULT_PERFORMANCE_FIELDS,
    tagNames: [],
    sungAt: new Date(phone.services.clock.getNow().getTime()).toISOString(),
    ...fields
  }
  await phone.libraryStore.saveRows((context) => planSavePerformance(context, input))
  return input.id
}
