import {
  POSITION_GAP,
  formatTimestamp,
  getSessionDate,
  getSongRef,
  planSaveRange,
  type CatalogSong,
  type RowDraft,
  type SongRef,
  type WriteContext
} from '@keyhako/core'
import { subHours } from 'date-fns'
import { createSeededRandom } from '../../dev/seeded-random'
import type { BaseStores } from '../../mobile/src/data/base-stores'
import { updateCachedCatalog } from '../../mobile/src/data/catalog/catalog-cache'
import { createSyntheticCatalog } from './catalog-fixtures'

export interface DataSize {
  performanceCount: number
  /** The size of the catalogue. */
  songCount: number
}

export const USUAL_SIZE: DataSize = { performanceCount: 1_000, songCount: 3_000 }
export const TENFOLD_SIZE: DataSize = { performanceCount: 10_000, songCount: 30_000 }

const PERFORMANCES_PER_SONG = 5
const PERFORMANCES_PER_LIST_ENTRY = 25
const PERFORMANCES_PER_OLD_SETLIST_ITEM = 4
const TODAYS_SETLIST_LENGTH = 8
const HOURS_BETWEEN_PERFORMANCES = 7
const TAG_NAMES = ['upbeat', 'melancholy', 'closer', 'duet', 'warm-up']

/** Later than any server's cursor, so that a refresh adds nothing to the synthetic catalogue. */
const FUTURE_CURSOR = '2999-01-01T00:00:00.000Z'

/** Fills the real stores with a seeded synthetic catalogue, and a history and lists in proportion. */
export async function loadSyntheticData(
  { storage, catalog, libraryStore, preferences }: BaseStores,
  { performanceCount, songCount }: DataSize,
  seed = 1
): Promise<void> {
  const songs = createSyntheticCatalog(songCount, seed)
  const response = { songs, updatedAt: FUTURE_CURSOR, hasMore: false }
  catalog.state.setState(await updateCachedCatalog(storage, catalog.state.getState(), response))
  await libraryStore.saveRows((context) =>
    planSyntheticRows(context, songs, performanceCount, seed)
  )
  await preferences.updateValue({ hasCompletedOnboarding: true })
}

function planSyntheticRows(
  { now, createId }: WriteContext,
  songs: readonly CatalogSong[],
  performanceCount: number,
  seed: number
): RowDraft[] {
  const getRandomNumber = createSeededRandom(seed)
  const pickIndex = (count: number): number => Math.floor(getRandomNumber() * count)
  const getRefAt = (index: number): SongRef => getSongRef(songs[index % songs.length]!)
  const getPastTime = (index: number): Date =>
    subHours(now, 24 + index * HOURS_BETWEEN_PERFORMANCES)
  const sungSongCount = Math.ceil(performanceCount / PERFORMANCES_PER_SONG)
  const createdAt = formatTimestamp(now)

  const tags = TAG_NAMES.map((name) => ({
    id: createId(),
    name,
    createdAt,
    mergedInto: null,
    deleted: false
  }))

  const performances = Array.from({ length: performanceCount }, (_, index) => ({
    id: createId(),
    songRef: getRefAt(pickIndex(sungSongCount)),
    keyShift: pickIndex(9) - 5,
    octaveShift: 0,
    score: pickIndex(10) === 0 ? null : (70_000 + pickIndex(30_000)) / 1000,
    rating: 1 + pickIndex(5),
    memo: pickIndex(3) === 0 ? `Synthetic memo ${index}` : null,
    machine: pickIndex(3) === 0 ? 'JOYSOUND' : 'DAM',
    tagIds: pickIndex(2) === 0 ? [tags[pickIndex(tags.length)]!.id] : [],
    sungAt: formatTimestamp(getPastTime(index)),
    deleted: false
  }))

  const plannedFields = { plannedKey: -2, plannedOctave: 0, deleted: false }
  const entries = Array.from(
    { length: performanceCount / PERFORMANCES_PER_LIST_ENTRY },
    (_, index) => ({
      ...plannedFields,
      id: createId(),
      songRef: getRefAt(sungSongCount + index),
      position: (index + 1) * POSITION_GAP,
      note: null,
      practice: index % 3 === 0,
      createdAt
    })
  )

  const itemCount = TODAYS_SETLIST_LENGTH + performanceCount / PERFORMANCES_PER_OLD_SETLIST_ITEM
  const items = Array.from({ length: itemCount }, (_, index) => {
    const isOld = index >= TODAYS_SETLIST_LENGTH
    return {
      ...plannedFields,
      id: createId(),
      songRef: getRefAt(index),
      position: ((index % TODAYS_SETLIST_LENGTH) + 1) * POSITION_GAP,
      listEntryId: null,
      sessionDate: getSessionDate(
        isOld ? getPastTime(index * PERFORMANCES_PER_OLD_SETLIST_ITEM) : now
      ),
      sung: isOld
    }
  })

  return [
    ...planSaveRange({ low: 45, high: 68, falsettoHigh: 72 }, 'manual'),
    ...tags.map((row) => ({ table: 'moodTags' as const, row })),
    ...performances.map((row) => ({ table: 'performances' as const, row })),
    ...entries.map((row) => ({ table: 'listEntries' as const, row })),
    ...items.map((row) => ({ table: 'setlistItems' as const, row }))
  ]
}
