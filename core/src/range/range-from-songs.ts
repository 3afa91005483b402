import type { NoteRange } from '../notes'

export const MIN_QUICK_SETUP_SONGS = 3

const MAX_OUTLIER_GAP = 4
const MIN_RETAINED_SONGS = 2

export interface DerivedRange<Song> extends NoteRange {
  /** Songs whose low note was left out. */
  lowOutliers: Song[]
  /** Songs whose top note was left out. */
  highOutliers: Song[]
}

/** Derives a range from songs sung in the original key. Each end drops its own outliers. */
export function rangeFromSongs<Song extends NoteRange>(songs: readonly Song[]): DerivedRange<Song> {
  if (songs.length < MIN_QUICK_SETUP_SONGS) {
    throw new RangeError(`songs.length is ${songs.length}; the minimum is ${MIN_QUICK_SETUP_SONGS}`)
  }
  const lowestFirst = [...songs].sort((first, second) => first.low - second.low)
  const highestFirst = [...songs].sort((first, second) => second.high - first.high)
  const lowOutlierCount = countOutliers(lowestFirst.map((song) => song.low))
  const highOutlierCount = countOutliers(highestFirst.map((song) => song.high))
  return {
    low: lowestFirst[lowOutlierCount]!.low,
    high: highestFirst[highOutlierCount]!.high,
    lowOutliers: lowestFirst.slice(0, lowOutlierCount),
    highOutliers: highestFirst.slice(0, highOutlierCount)
  }
}

/** `notes` is sorted with the most extreme note first. */
function countOutliers(notes: number[]): number {
  let outlierCount = 0
  while (
    notes.length - outlierCount > MIN_RETAINED_SONGS &&
    Math.abs(notes[outlierCount]! - notes[outlierCount + 1]!) > MAX_OUTLIER_GAP
  ) {
    outlierCount += 1
  }
  return outlierCount
}
