import type { CustomSong, MoodTag, SetlistItem, SongRef } from '../contract'
import {
  draftDeletion,
  planMergeListEntries,
  planMergeSetlistItems,
  type LibraryRow,
  type RowDraft,
  type TableName
} from '../library'
import { compareStrings, getSongIdentity, normalizeName } from '../text'
import { createSuccessor, type RowRecord, type SyncContext } from './row-record'

/** Two or more rows for the same thing, in order of id. */
type DuplicateGroup<Row> = [Row, ...Row[]]

/**
 * The next step in merging the synced rows that two phones made for the same thing, into the lowest
 * id. Push the result and call again, until it is empty.
 */
export function planMergeDuplicates(context: SyncContext): RowRecord[] {
  const { library } = context
  const getSongId = (row: { songRef: SongRef }): string => library.resolveSongRef(row.songRef).id
  const getTagIdentity = (tag: MoodTag): string => normalizeName(tag.name)
  const getItemIdentity = (item: SetlistItem): string => `${item.sessionDate}/${getSongId(item)}`

  const tags = findDuplicates(context, 'moodTags', library.listTags(), getTagIdentity)
  const songs = findDuplicates(context, 'customSongs', library.listCustomSongs(), getSongIdentity)
  const entries = findDuplicates(context, 'listEntries', library.listEntries(), getSongId)
  const items = findDuplicates(context, 'setlistItems', library.listSetlistItems(), getItemIdentity)
  return [
    ...tags.map(draftTagMerge),
    ...songs.map(draftSongMerge),
    ...entries.map(planMergeListEntries),
    ...items.map(planMergeSetlistItems)
  ].flatMap((drafts) => planMergeStep(context, drafts))
}

function findDuplicates<Row extends { id: string }>(
  context: SyncContext,
  table: TableName,
  rows: readonly Row[],
  getIdentity: (row: Row) => string
): DuplicateGroup<Row>[] {
  const groups = new Map<string, DuplicateGroup<Row>>()
  for (const row of rows) {
    if (context.getRecord(table, row.id)?.syncStatus !== 'synced') continue
    const identity = getIdentity(row)
    groups.set(identity, [row, ...(groups.get(identity) ?? [])])
  }
  return Array.from(groups.values())
    .filter((group) => group.length > 1)
    .map((group) => group.sort((first, second) => compareStrings(first.id, second.id)))
}

/**
 * Deletes duplicates only once the server's kept row holds their contents. In a single step, a
 * concurrent merge on another phone could win the kept row, and a deleted note would be lost.
 */
function planMergeStep({ library }: SyncContext, drafts: RowDraft[]): RowRecord[] {
  const records = drafts.flatMap((draft) => {
    const currentRow = library.getRow(draft.table, draft.row.id)!
    const isUnchanged =
      JSON.stringify({ ...currentRow, ...draft.row }) === JSON.stringify(currentRow)
    return isUnchanged ? [] : createSuccessor(draft as LibraryRow, currentRow.updatedAt)
  })
  const updates = records.filter((record) => !record.row.deleted)
  return updates.length > 0 ? updates : records
}

function draftTagMerge([keptTag, ...duplicates]: DuplicateGroup<MoodTag>): RowDraft[] {
  return duplicates.map((tag) => draftDeletion('moodTags', { ...tag, mergedInto: keptTag.id }))
}

function draftSongMerge(songs: DuplicateGroup<CustomSong>): RowDraft[] {
  const [keptSong, ...duplicates] = songs
  const { originalLow, originalHigh } = songs.find((song) => song.originalLow !== null) ?? keptSong
  const mergedInto: SongRef = { kind: 'custom', id: keptSong.id }
  return [
    { table: 'customSongs', row: { ...keptSong, originalLow, originalHigh } },
    ...duplicates.map((song) => draftDeletion('customSongs', { ...song, mergedInto }))
  ]
}
