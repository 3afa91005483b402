import { getSongRange, isCatalogSong, type CatalogSong } from '@keyhako/core'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScreenProps } from '../app/routes'
import { CatalogBanner } from '../common/CatalogBanner'
import { useSongSearch } from '../common/use-song-search'
import { useLibrary } from '../data/hooks'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { Screen } from '../ui/Screen'
import { SearchField } from '../ui/SearchField'
import { SongRow } from '../ui/SongRow'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { useSongLinker } from './use-song-linker'

export function LinkCustomSongScreen({
  navigation,
  route
}: ScreenProps<'LinkCustomSong'>): ReactElement {
  const { songId } = route.params
  const { t } = useTranslation()
  const linkSong = useSongLinker()
  // Linking blanks the custom song's title while this screen is still closing.
  const [title] = useState(
    useLibrary((library) => library.getRow('customSongs', songId)?.title ?? '')
  )
  const [query, setQuery] = useState('')
  const catalogSongs = useSongSearch(query.trim() || title).filter(isCatalogSong)

  async function selectSong(catalogSong: CatalogSong): Promise<void> {
    if ((await linkSong(songId, catalogSong)) && navigation.isFocused()) navigation.goBack()
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title={t('song.link.title')} />
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('song.link.instruction')}
          </Text>
          <SearchField placeholder={t('common.search.placeholder')} onChangeQuery={setQuery} />
          <CatalogBanner />
        </>
      }
    >
      <List
        data={catalogSongs}
        scrollResetKey={query}
        keyExtractor={(song) => song.id}
        renderItem={({ item: song }) => (
          <SongRow
            title={song.title}
            subtitle={
              getSongRange(song) ? song.artist : `${song.artist} · ${t('song.link.noRange')}`
            }
            onPress={() => selectSong(song)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.search.noResults')}
            message={t('song.link.noResultsHint')}
          />
        }
      />
    </Screen>
  )
}
