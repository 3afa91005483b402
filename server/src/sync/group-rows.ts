import type { Changes, Profile, TableName } from '@keyhako/core'

export interface StoredRow {
  tableName: TableName
  content: unknown
}

/** The casts hold because each row was validated for its table before it was stored. */
export function groupRowsByTable(rows: StoredRow[]): Changes {
  const changes: Changes = {
    performances: [],
    customSongs: [],
    moodTags: [],
    listEntries: [],
    setlistItems: []
  }
  for (const { tableName, content } of rows) {
    if (tableName === 'profile') changes.profile = content as Profile
    else (changes[tableName] as unknown[]).push(content)
  }
  return changes
}
