import type { SetlistItem } from '../contract'
import type { Library } from './library'

// The items are in order of session, and both searches start at the newest.

/** One session's setlist, in order of position. */
export function listSessionItems(library: Library, sessionDate: string): SetlistItem[] {
  const items = library.listSetlistItems()
  return items.slice(
    countLeadingItems(items, (date) => date < sessionDate),
    countLeadingItems(items, (date) => date <= sessionDate)
  )
}

/** The date of the latest session before `sessionDate` that has a setlist. */
export function findPreviousSessionDate(library: Library, sessionDate: string): string | undefined {
  const items = library.listSetlistItems()
  return items[countLeadingItems(items, (date) => date < sessionDate) - 1]?.sessionDate
}

function countLeadingItems(
  items: readonly SetlistItem[],
  isLeadingDate: (sessionDate: string) => boolean
): number {
  let count = items.length
  while (count > 0 && !isLeadingDate(items[count - 1]!.sessionDate)) count -= 1
  return count
}
