import { formatNote } from '@keyhako/core'
import type { SongRecord } from './records'

/** Explains the first constraint of `catalog_songs` that a record of valid cells violates. */
export function findSongProblem(song: SongRecord): string | null {
  const { original_low: low, original_high: high, falsetto_high: falsettoHigh } = song
  if (!song.title) return 'title is empty'
  if (!song.artist) return 'artist is empty'

  if (low === null || high === null) {
    if (low !== high) return 'give both original_low and original_high, or neither'
    if (falsettoHigh !== null) return 'falsetto_high needs original_low and original_high'
    return song.range_probe ? 'a range_probe song needs original_low and original_high' : null
  }
  if (low >= high) {
    return `original_low ${describeNote(low)} must be below original_high ${describeNote(high)}`
  }
  if (falsettoHigh !== null && falsettoHigh <= high) {
    return `falsetto_high ${describeNote(falsettoHigh)} must be above original_high ${describeNote(high)}, or empty`
  }
  return null
}

function describeNote(note: number): string {
  return `${note} (${formatNote(note, 'scientific')}, ${formatNote(note, 'karaoke')})`
}
