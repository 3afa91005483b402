import { createHistorySearch, createMoodFilter, type PerformanceFilter } from '@keyhako/core'
import { useMemo } from 'react'
import type { HistorySnapshot } from '../common/use-history-snapshot'
import type { HistoryView } from './use-history-view'

/** The view's mood and search as one filter, or null if it has neither. */
export function usePerformanceFilter(
  snapshot: HistorySnapshot,
  { tagId, query }: HistoryView
): PerformanceFilter | null {
  // The index is built when the search field opens, so that no keystroke has to.
  const isSearching = query !== null
  const searchHistory = useMemo(
    () => (isSearching ? createHistorySearch(snapshot.library, snapshot.catalogSongsById) : null),
    [snapshot, isSearching]
  )

  return useMemo(() => {
    const tag = snapshot.tags.find(({ id }) => id === tagId)
    const hasMood = tag ? createMoodFilter(snapshot.library, tag.id) : null
    const matchesQuery = searchHistory && query?.trim() ? searchHistory(query) : null
    if (!hasMood || !matchesQuery) return hasMood ?? matchesQuery
    return (performance) => matchesQuery(performance) && hasMood(performance)
  }, [snapshot, tagId, searchHistory, query])
}
