import { addDays } from 'date-fns/addDays'
import type { Performance, SetlistItem, SongRef } from '../contract'
import {
  formatTimestamp,
  getSessionDate,
  getSessionStart,
  listSessionItems,
  type Library
} from '../library'

export function findSessionItem(
  library: Library,
  sessionDate: string,
  songRef: SongRef
): SetlistItem | undefined {
  return listSessionItems(library, sessionDate).find((item) =>
    library.isSameSong(item.songRef, songRef)
  )
}

/** The song's newest performance in the session that contains `now`. */
export function findSessionPerformance(
  library: Library,
  now: Date,
  songRef: SongRef
): Performance | undefined {
  return library.findSongHistory(songRef)?.performances.find(createSessionFilter(now))
}

/** The ids of the songs logged or marked sung in the session that contains `now`. */
export function collectSungSongIds(library: Library, now: Date): Set<string> {
  const sungRows = [
    ...library.listPerformances().filter(createSessionFilter(now)),
    ...listSessionItems(library, getSessionDate(now)).filter((item) => item.sung)
  ]
  return new Set(sungRows.map((row) => library.resolveSongRef(row.songRef).id))
}

function createSessionFilter(now: Date): (performance: Performance) => boolean {
  const sessionStart = getSessionStart(now)
  const startTimestamp = formatTimestamp(sessionStart)
  const endTimestamp = formatTimestamp(addDays(sessionStart, 1))
  return ({ sungAt }) => sungAt >= startTimestamp && sungAt < endTimestamp
}
