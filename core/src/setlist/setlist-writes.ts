import type { SetlistItem, SongRef } from '../contract'
import { createPlannedKeyFields, getPlannedKey, type SongKey } from '../key'
import { getSessionDate, type Library, type RowDraft, type WriteContext } from '../library'
import { POSITION_GAP, getNextPosition } from './positions'

export function listSessionItems(library: Library, sessionDate: string): SetlistItem[] {
  return library.listSetlistItems().filter((item) => item.sessionDate === sessionDate)
}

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
