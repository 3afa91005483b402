import {
  customSongSchema,
  listEntrySchema,
  moodTagSchema,
  performanceSchema,
  profileSchema,
  rowIdSchema,
  setlistItemSchema,
  timestampSchema,
  type SongRef
} from '@keyhako/core'
import type { SyncedTable } from './tables'

export interface RowContent {
  /** The profile has no id. */
  id?: string
  updatedAt: string
  [field: string]: unknown
}

const CANONICAL_TIMESTAMP_SUFFIX = /:\d\d\.\d{3}Z$/

/**
 * Each function validates a pushed row, or throws a `ZodError`, and returns its canonical form:
 * lower-case UUIDs, `toISOString()` timestamps, and no text in a tombstone.
 */
export const ROW_PARSERS: Record<SyncedTable, (input: unknown) => RowContent> = {
  performances(input) {
    const row = normalizeRowFields(performanceSchema.parse(input))
    return {
      ...row,
      ...(row.deleted && { memo: null, machine: null }),
      songRef: normalizeSongRef(row.songRef),
      tagIds: row.tagIds.map((id) => id.toLowerCase()),
      sungAt: normalizeTimestamp(row.sungAt)
    }
  },
  customSongs(input) {
    const row = normalizeRowFields(customSongSchema.parse(input))
    return {
      ...row,
      ...(row.deleted && { title: '', artist: '' }),
      mergedInto: row.mergedInto && normalizeSongRef(row.mergedInto),
      createdAt: normalizeTimestamp(row.createdAt)
    }
  },
  moodTags(input) {
    const row = normalizeRowFields(moodTagSchema.parse(input))
    return {
      ...row,
      ...(row.deleted && { name: '' }),
      mergedInto: row.mergedInto?.toLowerCase() ?? null,
      createdAt: normalizeTimestamp(row.createdAt)
    }
  },
  listEntries(input) {
    const row = normalizeRowFields(listEntrySchema.parse(input))
    return {
      ...row,
      ...(row.deleted && { note: null }),
      songRef: normalizeSongRef(row.songRef),
      createdAt: normalizeTimestamp(row.createdAt)
    }
  },
  setlistItems(input) {
    const row = normalizeRowFields(setlistItemSchema.parse(input))
    return {
      ...row,
      songRef: normalizeSongRef(row.songRef),
      listEntryId: row.listEntryId?.toLowerCase() ?? null
    }
  },
  profile(input) {
    const profile = profileSchema.parse(input)
    return { ...profile, updatedAt: normalizeTimestamp(profile.updatedAt) }
  }
}

function normalizeRowFields<Row extends { id: string; updatedAt: string }>(row: Row): Row {
  return { ...row, id: row.id.toLowerCase(), updatedAt: normalizeTimestamp(row.updatedAt) }
}

/** A catalogue id is not a UUID, and keeps its case. */
function normalizeSongRef({ kind, id }: SongRef): SongRef {
  return { kind, id: kind === 'custom' && rowIdSchema.validate(id) ? id.toLowerCase() : id }
}

function normalizeTimestamp(timestamp: string): string {
  if (CANONICAL_TIMESTAMP_SUFFIX.test(timestamp)) return timestamp
  // Validated again, because applying an offset can move the year out of range.
  return timestampSchema.parse(new Date(timestamp).toISOString())
}
