import { Library, changesSchema } from '@keyhako/core'
import { DEFAULT_PERFORMANCE_FIELDS } from '../../shared/performances'

const SONG_REF = { kind: 'catalog', id: 'synthetic-song' }
const PLANNED_SONG = { songRef: SONG_REF, plannedKey: null, plannedOctave: null, position: 1 }

export const createId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`
export const createTimestamp = (offsetMs) => new Date(Date.UTC(2026, 0, 1) + offsetMs).toISOString()
export const createCustomRef = (number) => ({ kind: 'custom', id: createId(number) })

const createdAt = createTimestamp(0)
const DEFAULT_FIELDS = {
  performances: {
    songRef: SONG_REF,
    ...DEFAULT_PERFORMANCE_FIELDS,
    tagIds: [],
    sungAt: createdAt
  },
  customSongs: {
    title: 'Title',
    artist: 'Artist',
    originalLow: null,
    originalHigh: null,
    mergedInto: null,
    createdAt
  },
  moodTags: { name: 'upbeat', mergedInto: null, createdAt },
  listEntries: { ...PLANNED_SONG, note: null, practice: false, createdAt },
  setlistItems: { ...PLANNED_SONG, listEntryId: null, sessionDate: '2026-01-01', sung: false },
  profile: { id: 'profile', rangeLow: 48, rangeHigh: 67, falsettoHigh: null, rangeSource: 'manual' }
}

/** A synced record, unless `syncStatus` says otherwise. `time` is its updatedAt, in ms. */
export function createRecord(table, number, { time = 0, syncStatus = 'synced', ...fields } = {}) {
  const rowFields = { id: createId(number), updatedAt: createTimestamp(time), deleted: false }
  return { table, row: { ...rowFields, ...DEFAULT_FIELDS[table], ...fields }, syncStatus }
}

/** Of two records with one id, the later replaces the earlier. */
export function createContext(...records) {
  const recordsById = new Map(records.map((record) => [record.row.id, record]))
  const listRecords = () => Array.from(recordsById.values())
  const library = new Library()
  library.applyRows(listRecords())
  return {
    library,
    listRecords,
    getRecord: (_table, id) => recordsById.get(id),
    listUnsyncedRecords: () => listRecords().filter((record) => record.syncStatus !== 'synced')
  }
}

export function createChanges(...records) {
  const changes = changesSchema.parse({})
  for (const { table, row } of records) changes[table].push(row)
  return changes
}
