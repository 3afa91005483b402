import { MAX_RATING } from '../contract'
import type { SongHistory } from '../library'
import { sortByScore, type HistoryOrder } from './sort-performances'

/** Every signature song has the top rating, so there is no order by rating. */
export const SIGNATURE_ORDERS = ['date', 'score'] as const satisfies readonly HistoryOrder[]

function isSignatureSong(history: SongHistory): boolean {
  return history.bestPerformance.rating === MAX_RATING
}

/** `histories` has the most recently sung first. The order by score uses each song's best score. */
export function listSignatureSongs(
  histories: readonly SongHistory[],
  order: HistoryOrder
): SongHistory[] {
  const songs = histories.filter(isSignatureSong)
  return order === 'score' ? sortByScore(songs, (history) => history.bestScore) : songs
}
