import type { ListEntry, SongRef } from '../contract'
import { createPlannedKeyFields, getPlannedKey, isSameKey, type SongKey } from '../key'
import {
  draftDeletion,
  formatTimestamp,
  getSessionDate,
  type RowDraft,
  type WriteContext
} from '../library'
import { getNextPosition, repositionRows } from './positions'
import { findSessionItem } from './session'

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

/** Writes nothing if the entry is deleted. */
export function planEditListEntry(
  context: WriteContext,
  entryId: string,
  edit: ListEntryEdit
): RowDraft[] {
  const entry = context.library.getRow('listEntries', entryId)
  return entry && !entry.deleted ? draftEntryEdit(context, entry, edit) : []
}

/**
 * Saves a form that was opened on `openedEntry`. If a sync has merged or deleted that entry since,
 * the edit goes to the song's current entry or restores it, so that a typed note is not lost. An
 * untouched note does not replace one that a sync has brought.
 */
export function planSaveListEntry(
  context: WriteContext,
  openedEntry: ListEntry,
  edit: ListEntryEdit
): RowDraft[] {
  const { library } = context
  const storedEntry = library.getRow('listEntries', openedEntry.id)
  const liveEntry = storedEntry?.deleted ? library.findListEntry(openedEntry.songRef) : storedEntry
  const entry = liveEntry ?? openedEntry
  const { note, ...otherFields } = edit
  return draftEntryEdit(context, entry, note === openedEntry.note ? otherFields : edit)
}

/** A changed key also becomes the key of the song's unsung row in today's setlist. */
function draftEntryEdit(
  { library, now }: WriteContext,
  entry: ListEntry,
  edit: ListEntryEdit
): RowDraft[] {
  const editedEntry = { ...entry, ...edit }
  const drafts: RowDraft[] = [{ table: 'listEntries', row: editedEntry }]

  const key = getPlannedKey(editedEntry)
  const item = findSessionItem(library, getSessionDate(now), entry.songRef)
  if (item && !item.sung && !isSameKey(key, getPlannedKey(entry))) {
    drafts.push({ table: 'setlistItems', row: { ...item, ...createPlannedKeyFields(key) } })
  }
  return drafts
}

export function planMoveListEntry(
  { library }: WriteContext,
  entryId: string,
  targetIndex: number
): RowDraft[] {
  const rows = repositionRows(library.listEntries(), entryId, targetIndex)
  return rows.map((row) => ({ table: 'listEntries', row }))
}

/** The song's row in today's setlist stays, unlinked from the entry and with the key that it showed. */
export function planDeleteListEntry({ library, now }: WriteContext, entryId: string): RowDraft[] {
  const entry = library.getRow('listEntries', entryId)
  if (!entry || entry.deleted) return []
  const drafts = [draftDeletion('listEntries', entry)]

  const item = findSessionItem(library, getSessionDate(now), entry.songRef)
  if (item) {
    const keyFields = createPlannedKeyFields(getPlannedKey(item) ?? getPlannedKey(entry))
    drafts.push({ table: 'setlistItems', row: { ...item, ...keyFields, listEntryId: null } })
  }
  return drafts
}
