import type { SetlistItem, SongRef } from '../contract'
import { getSessionDate, type Library, type RowDraft, type WriteContext } from '../library'
import { POSITION_GAP, getNextPosition } from './positions'

export function listSessionItems(library: Library, sessionDate: string): SetlistItem[] {
  return library.listSetlistItems().filter((item) => item.sessionDate === sessionDate)
}

/** Appends songs to today's setlist, each with its My List key. A song already in it is skipped. */
export function planAddSetlistItems(
  { library, now, createId }: WriteContext,
  songRefs: readonly SongRef[]
): RowDraft[] {
  const sessionDate = getSessionDate(now)
  const items = listSessionItems(library, sessionDate)
  const songIds = new Set(items.map((item) => library.resolveSongRef(item.songRef).id))
  const drafts: RowDraft[] = []
  for (const storedRef of songRefs) {
    const songRef = library.resolveSongRef(storedRef)
    if (songIds.has(songRef.id)) continue
    songIds.add(songRef.id)
    const entry = library.findListEntry(songRef)
    const row = {
      id: createId(),
      songRef,
      listEntryId: entry?.id ?? null,
      plannedKey: entry?.plannedKey ?? null,
      plannedOctave: entry?.plannedOctave ?? null,
      sessionDate,
      position: getNextPosition(items) + drafts.length * POSITION_GAP,
      sung: false,
      deleted: false
    }
    drafts.push({ table: 'setlistItems', row })
  }
  return drafts
}
