import { getSongRef, type SongRef } from '@keyhako/core'
import SearchX from 'lucide-react-native/icons/search-x'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { useSongSearch } from './use-song-search'

interface SongSearchResultsProps {
  query: string
  renderSong(songRef: SongRef): ReactElement
}

/** Memoized, so that a deferred `query` keeps the search out of the keystroke's own render. */
export const SongSearchResults = memo(function SongSearchResults({
  query,
  renderSong
}: SongSearchResultsProps): ReactElement {
  const { t } = useTranslation()
  const songRefs = useSongSearch(query).map(getSongRef)
  return (
    <List
      data={songRefs}
      scrollResetKey={query}
      keyExtractor={(songRef) => songRef.id}
      renderItem={({ item }) => renderSong(item)}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('common.search.noResults')}
          message={t('common.search.noResultsHint')}
        />
      }
    />
  )
})
