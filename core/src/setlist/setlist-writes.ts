import type { SetlistItem, SongRef } from '../contract'
import { createPlannedKeyFields, getPlannedKey, type SongKey } from '../key'
import {
  draftDeletion,
  getSessionDate,
  listSessionItems,
  type RowDraft,
  type WriteContext
} from '../library'
import { POSITION_GAP, getNextPosition, repositionRows } from './positions'

type SetlistItemEdit = Partial<Pick<SetlistItem, 'plannedKey' | 'plannedOctave' | 'sung'>>

export interface SetlistAddition {
  songRef: SongRef
  /** Defaults to the key planned in My List. */
  key?: SongKey | null
}

/** Appends songs to today's setlist. A song already in it is skipped. */
export function planAddSetlistItems(
  { library, now, createId }: WriteContext,
  additions: readonly SetlistAddition[]
): RowDraft[] {
  const sessionDate = getSessionDate(now)
  const items = listSessionItems(library, sessionDate)
  const songIds = new Set(items.map((item) => library.resolveSongRef(item.songRef).id))
  const drafts: RowDraft[] = []
  for (const addition of additions) {
    const songRef = library.resolveSongRef(addition.songRef)
    if (songIds.has(songRef.id)) continue
    songIds.add(songRef.id)
    const entry = library.findListEntry(songRef)
    const row = {
      id: createId(),
      songRef,
      listEntryId: entry?.id ?? null,
      ...createPlannedKeyFields(addition.key ?? (entry ? getPlannedKey(entry) : null)),
      sessionDate,
      position: getNextPosition(items) + drafts.length * POSITION_GAP,
      sung: false,
      deleted: false
    }
    drafts.push({ table: 'setlistItems', row })
  }
  return drafts
}

export function planEditSetlistItem(
  { library }: WriteContext,
  itemId: string,
  edit: SetlistItemEdit
): RowDraft[] {
  const item = library.getRow('setlistItems', itemId)
  return item && !item.deleted ? [{ table: 'setlistItems', row: { ...item, ...edit } }] : []
}

export function planMoveSetlistItem(
  { library, now }: WriteContext,
  itemId: string,
  targetIndex: number
): RowDraft[] {
  const rows = repositionRows(listSessionItems(library, getSessionDate(now)), itemId, targetIndex)
  return rows.map((row) => ({ table: 'setlistItems', row }))
}

export function planClearSetlist({ library, now }: WriteContext): RowDraft[] {
  const items = listSessionItems(library, getSessionDate(now))
  return items.map((item) => draftDeletion('setlistItems', item))
}
