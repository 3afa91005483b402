import {
  ROW_SCHEMAS,
  profileSchema,
  removeDeletedText,
  rowIdSchema,
  timestampSchema,
  type Profile,
  type SongRef,
  type TableName,
  type LibraryRow
} from '@keyhako/core'
import { z } from 'zod'

export interface CanonicalRow {
  tableName: TableName
  id: string
  updatedAt: string
  content: Profile | LibraryRow['row']
}

/** A user has one profile, so its row has a fixed id. */
const PROFILE_UUID = '00000000-0000-0000-0000-000000000000'
const CANONICAL_TIMESTAMP_SUFFIX = /:\d\d\.\d{3}Z$/

/** Compiled schemas validate a large push several times faster. */
const COMPILED_SCHEMAS = Object.fromEntries(
  Object.entries(ROW_SCHEMAS).map(([tableName, schema]) => [tableName, z.compile(schema)])
) as typeof ROW_SCHEMAS

/**
 * Validates a pushed row, or throws a `ZodError`. The result has lower-case UUIDs, `toISOString()`
 * timestamps and, in a tombstone, no text.
 */
export function parseCanonicalRow(tableName: TableName, input: unknown): CanonicalRow {
  if (tableName === 'profile') {
    const profile = profileSchema.parse(input)
    const updatedAt = normalizeTimestamp(profile.updatedAt)
    return { tableName, id: PROFILE_UUID, updatedAt, content: { ...profile, updatedAt } }
  }

  const libraryRow = {
    table: tableName,
    row: COMPILED_SCHEMAS[tableName].parse(input)
  } as LibraryRow
  normalizeInPlace(libraryRow)
  const { row } = removeDeletedText(libraryRow)
  return { tableName, id: row.id, updatedAt: row.updatedAt, content: row }
}

export function getRowKey({ tableName, id }: Pick<CanonicalRow, 'tableName' | 'id'>): string {
  return `${tableName}/${id}`
}

function normalizeInPlace({ table, row }: LibraryRow): void {
  row.id = row.id.toLowerCase()
  row.updatedAt = normalizeTimestamp(row.updatedAt)
  if ('createdAt' in row) row.createdAt = normalizeTimestamp(row.createdAt)
  if ('songRef' in row) row.songRef = normalizeSongRef(row.songRef)

  switch (table) {
    case 'performances':
      row.sungAt = normalizeTimestamp(row.sungAt)
      row.tagIds = row.tagIds.map((id) => id.toLowerCase())
      break
    case 'customSongs':
      row.mergedInto &&= normalizeSongRef(row.mergedInto)
      break
    case 'moodTags':
      row.mergedInto &&= row.mergedInto.toLowerCase()
      break
    case 'setlistItems':
      row.listEntryId &&= row.listEntryId.toLowerCase()
      break
  }
}

/** Only a custom song's UUID is case-insensitive. */
function normalizeSongRef({ kind, id }: SongRef): SongRef {
  return { kind, id: kind === 'custom' && rowIdSchema.validate(id) ? id.toLowerCase() : id }
}

function normalizeTimestamp(timestamp: string): string {
  if (CANONICAL_TIMESTAMP_SUFFIX.test(timestamp)) return timestamp
  // Validated again, because applying an offset can move the year out of range.
  return timestampSchema.parse(new Date(timestamp).toISOString())
}
