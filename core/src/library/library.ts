import type { CustomSong, ListEntry, MoodTag, Performance, SetlistItem, SongRef } from '../contract'
import type { VocalRange } from '../notes'
import { PerformanceIndex } from './performance-index'
import { RowTable, compareByCreation, compareByPosition, compareBySession } from './row-table'
import type { SongHistory } from './song-history'
import type { RowOf, TableName, LibraryRow } from './tables'

/** Past this many rows in one batch, rebuilding the index is cheaper than updating it. */
const MAX_INCREMENTAL_ROW_COUNT = 1000

/** Two phones can merge two rows into each other, so `mergedInto` is followed only this far. */
const MAX_MERGE_DEPTH = 32

/**
 * A singer's rows in memory, with the indexes that screens read. Every getter returns the same
 * object until its data changes, so results can be compared by reference.
 */
export class Library {
  private readonly tables: { [Table in TableName]: RowTable<RowOf<Table>> } = {
    customSongs: new RowTable<CustomSong>(compareByCreation),
    moodTags: new RowTable<MoodTag>(compareByCreation),
    performances: new RowTable(),
    listEntries: new RowTable<ListEntry>(compareByPosition),
    setlistItems: new RowTable<SetlistItem>(compareBySession),
    profile: new RowTable()
  }
  private performanceIndex: PerformanceIndex | null = null
  private entriesBySongId: Map<string, ListEntry> | null = null
  private vocalRange: VocalRange | null = null

  /** Replaces rows unconditionally. Only the store calls this, after it has written them. */
  applyRows(libraryRows: readonly LibraryRow[]): void {
    if (libraryRows.length > MAX_INCREMENTAL_ROW_COUNT) this.performanceIndex = null
    for (const libraryRow of libraryRows) {
      this.updateIndexes(libraryRow)
      this.setRow(libraryRow.table, libraryRow.row)
    }
  }

  /** The result may be a tombstone. */
  getRow<Table extends TableName>(table: Table, id: string): RowOf<Table> | undefined {
    return this.tables[table].getRow(id)
  }

  getVocalRange(): VocalRange | null {
    return this.vocalRange
  }

  /** Newest first. */
  listPerformances(): readonly Performance[] {
    return this.getPerformanceIndex().performancesByDate.getSnapshot()
  }

  /** One for each song sung, the most recently sung first. */
  listSongHistories(): readonly SongHistory[] {
    return this.getPerformanceIndex().historiesByDate.getSnapshot()
  }

  findSongHistory(songRef: SongRef): SongHistory | undefined {
    return this.getPerformanceIndex().historiesBySongId.get(this.resolveSongRef(songRef).id)
  }

  /** My List, in order. */
  listEntries(): readonly ListEntry[] {
    return this.tables.listEntries.listLiveRows()
  }

  findListEntry(songRef: SongRef): ListEntry | undefined {
    this.entriesBySongId ??= new Map(
      this.listEntries().map((entry) => [this.resolveSongRef(entry.songRef).id, entry])
    )
    return this.entriesBySongId.get(this.resolveSongRef(songRef).id)
  }

  /** The items of every session, in order of session date and then position. */
  listSetlistItems(): readonly SetlistItem[] {
    return this.tables.setlistItems.listLiveRows()
  }

  listTags(): readonly MoodTag[] {
    return this.tables.moodTags.listLiveRows()
  }

  listCustomSongs(): readonly CustomSong[] {
    return this.tables.customSongs.listLiveRows()
  }

  /** Follows `mergedInto`. Resolve a row's `songRef` before comparing it with another. */
  resolveSongRef(songRef: SongRef): SongRef {
    let resolvedRef = songRef
    for (let depth = 0; resolvedRef.kind === 'custom' && depth < MAX_MERGE_DEPTH; depth += 1) {
      const song = this.getRow('customSongs', resolvedRef.id)
      if (!song?.deleted || !song.mergedInto) break
      resolvedRef = song.mergedInto
    }
    return resolvedRef
  }

  isSameSong(first: SongRef, second: SongRef): boolean {
    return this.resolveSongRef(first).id === this.resolveSongRef(second).id
  }

  /** Follows `mergedInto` to a live tag. A deleted tag resolves to undefined. */
  resolveTag(tagId: string): MoodTag | undefined {
    let tag = this.getRow('moodTags', tagId)
    for (let depth = 0; tag?.deleted && tag.mergedInto && depth < MAX_MERGE_DEPTH; depth += 1) {
      tag = this.getRow('moodTags', tag.mergedInto)
    }
    return tag?.deleted ? undefined : tag
  }

  /** The distinct live tags that `tagIds` resolve to. */
  resolveTags(tagIds: readonly string[]): MoodTag[] {
    return Array.from(new Set(tagIds.flatMap((tagId) => this.resolveTag(tagId) ?? [])))
  }

  private setRow<Table extends TableName>(table: Table, row: RowOf<Table>): void {
    this.tables[table].setRow(row)
  }

  /** Runs before the row is replaced, so that it can read the previous version. */
  private updateIndexes({ table, row }: LibraryRow): void {
    if (table === 'performances') {
      const previousRow = this.getRow(table, row.id)
      if (previousRow && !previousRow.deleted) this.performanceIndex?.removePerformance(previousRow)
      if (!row.deleted) this.performanceIndex?.insertPerformance(row)
    } else if (
      table === 'customSongs' &&
      (row.mergedInto || this.getRow(table, row.id)?.mergedInto)
    ) {
      this.performanceIndex = null
      this.entriesBySongId = null
    } else if (table === 'listEntries') {
      this.updateEntryIndex(row)
    } else if (table === 'profile') {
      const { rangeLow: low, rangeHigh: high, falsettoHigh } = row
      this.vocalRange = low === null || high === null ? null : { low, high, falsettoHigh }
    }
  }

  /** An edit or a move replaces the entry in place. Any other change discards the index. */
  private updateEntryIndex(entry: ListEntry): void {
    const songId = this.resolveSongRef(entry.songRef).id
    if (!entry.deleted && this.entriesBySongId?.get(songId)?.id === entry.id) {
      this.entriesBySongId.set(songId, entry)
    } else {
      this.entriesBySongId = null
    }
  }

  private getPerformanceIndex(): PerformanceIndex {
    this.performanceIndex ??= new PerformanceIndex(
      this.tables.performances.listLiveRows(),
      (songRef) => this.resolveSongRef(songRef)
    )
    return this.performanceIndex
  }
}
