import type { ListEntry, SongRef } from '../contract'
import { createPlannedKeyFields, type SongKey } from '../key'
import { formatTimestamp, type RowDraft, type WriteContext } from '../library'
import { getNextPosition } from './positions'

export type ListEntryEdit = Partial<
  Pick<ListEntry, 'plannedKey' | 'plannedOctave' | 'note' | 'practice'>
>

/** Appends a song to My List, unless it is already there. */
export function planAddListEntry(
  { library, now, createId }: WriteContext,
  songRef: SongRef,
  key: SongKey | null
): RowDraft[] {
  if (library.findListEntry(songRef)) return []
  const row = {
    id: createId(),
    songRef: library.resolveSongRef(songRef),
    ...createPlannedKeyFields(key),
    note: null,
    practice: false,
    position: getNextPosition(library.listEntries()),
    createdAt: formatTimestamp(now),
    deleted: false
  }
  return [{ table: 'listEntries', row }]
}

export function planEditListEntry(
  { library }: WriteContext,
  entryId: string,
  edit: ListEntryEdit
): RowDraft[] {
  const entry = library.getRow('listEntries', entryId)
  return entry && !entry.deleted ? [{ table: 'listEntries', row: { ...entry, ...edit } }] : []
}
