import { getSongRef, type SongKey, type SongRef } from '@keyhako/core'
import SearchX from 'lucide-react-native/icons/search-x'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { KeyedSongRow } from './KeyedSongRow'
import { useSongSearch } from './use-song-search'

interface SongSearchResultsProps {
  query: string
  onSelectSong(songRef: SongRef, key: SongKey | null): void
}

/** Memoized, so that a deferred `query` keeps the search out of the keystroke's own render. */
export const SongSearchResults = memo(function SongSearchResults({
  query,
  onSelectSong
}: SongSearchResultsProps): ReactElement {
  const { t } = useTranslation()
  const songRefs = useSongSearch(query).map(getSongRef)
  return (
    <List
      data={songRefs}
      scrollResetKey={query}
      keyExtractor={(songRef) => songRef.id}
      renderItem={({ item: songRef }) => (
        <KeyedSongRow
          songRef={songRef}
          rowKind="browse"
          onPress={(key) => onSelectSong(songRef, key)}
        />
      )}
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
