import type { SetlistItem } from '../contract'
import { createPlannedKeyFields, getPlannedKey } from '../key'
import {
  draftDeletion,
  findPreviousSessionDate,
  getSessionDate,
  listSessionItems,
  type Library,
  type RowDraft,
  type WriteContext
} from '../library'
import { POSITION_GAP, getNextPosition } from './positions'

/** The unsung rows of the latest session before `sessionDate`, without the songs listed again since. */
export function listCarryOverItems(library: Library, sessionDate: string): SetlistItem[] {
  const previousDate = findPreviousSessionDate(library, sessionDate)
  if (previousDate === undefined) return []

  const getSongId = (item: SetlistItem): string => library.resolveSongRef(item.songRef).id
  const listedSongIds = new Set(listSessionItems(library, sessionDate).map(getSongId))
  const items: SetlistItem[] = []
  for (const item of listSessionItems(library, previousDate)) {
    if (item.sung || listedSongIds.has(getSongId(item))) continue
    listedSongIds.add(getSongId(item))
    items.push(item)
  }
  return items
}

/** Moves the offered rows to the end of today's setlist. They keep their ids, so two phones agree. */
export function planCarryOver(context: WriteContext): RowDraft[] {
  const { library, now } = context
  const sessionDate = getSessionDate(now)
  const firstPosition = getNextPosition(listSessionItems(library, sessionDate))
  const moves = listCarryOverItems(library, sessionDate).map((item, index): RowDraft => {
    // The row's own key was for that day, and My List may have changed since.
    const entry = library.findListEntry(item.songRef)
    const keyFields = createPlannedKeyFields((entry && getPlannedKey(entry)) ?? getPlannedKey(item))
    const position = firstPosition + index * POSITION_GAP
    return { table: 'setlistItems', row: { ...item, ...keyFields, sessionDate, position } }
  })
  const movedIds = new Set(moves.map(({ row }) => row.id))
  return [...moves, ...planDeclineCarryOver(context).filter(({ row }) => !movedIds.has(row.id))]
}

/** Deletes the unsung rows of every earlier session, so that an older one is not offered next. */
export function planDeclineCarryOver({ library, now }: WriteContext): RowDraft[] {
  const sessionDate = getSessionDate(now)
  return library
    .listSetlistItems()
    .filter((item) => item.sessionDate < sessionDate && !item.sung)
    .map((item) => draftDeletion('setlistItems', item))
}
