import { subDays } from 'date-fns/subDays'
import type { CatalogSong } from '../contract'
import { countSemitones, getPerformanceKey } from '../key'
import { PROFILE_ROW_ID, findSong, getSongRange, type Library, type Song } from '../library'
import { transposeRange, type NoteRange } from '../notes'

/** A voice changes, so only this many of the latest performances count. It bounds the work too. */
const MAX_PERFORMANCE_COUNT = 200

/** A performance this long before the range was saved says nothing about that range. */
const MAX_DAYS_BEFORE_RANGE = 90

/** One rated performance, with the notes that its key and octave made the singer reach. */
export interface RangeEvidence {
  song: Song
  notes: NoteRange
  rating: number
}

export function listRangeEvidence(
  library: Library,
  catalogSongsById: ReadonlyMap<string, CatalogSong>
): RangeEvidence[] {
  const rangeSavedAt = library.getRow('profile', PROFILE_ROW_ID)?.updatedAt ?? 0
  const earliestTime = subDays(rangeSavedAt, MAX_DAYS_BEFORE_RANGE).toISOString()
  return library
    .listPerformances()
    .slice(0, MAX_PERFORMANCE_COUNT)
    .filter((performance) => performance.sungAt >= earliestTime)
    .flatMap((performance) => {
      const { songRef, rating } = performance
      const key = getPerformanceKey(performance)
      const song = findSong(library, catalogSongsById, songRef)
      const songRange = song && getSongRange(song)
      if (!songRange || !key || rating === null) return []
      return { song, rating, notes: transposeRange(songRange, countSemitones(key)) }
    })
}
