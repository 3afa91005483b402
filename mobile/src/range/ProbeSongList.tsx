import { createSongSearch, groupSongsByArtist, sortProbeSongs, type ProbeSong } from '@keyhako/core'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '../i18n/use-language'
import { CheckRow } from '../ui/CheckRow'
import { EmptyState } from '../ui/EmptyState'
import { Section } from '../ui/Section'
import { List } from '../ui/List'
import { RowGroup } from '../ui/RowGroup'

interface ProbeSongListProps {
  songs: readonly ProbeSong[]
  query: string
  tickedIds: readonly string[]
  onToggleSong(songId: string): void
}

export function ProbeSongList({
  songs,
  query,
  tickedIds,
  onToggleSong
}: ProbeSongListProps): ReactElement {
  const { t } = useTranslation()
  const language = useLanguage()
  const searchSongs = useMemo(() => createSongSearch(songs), [songs])
  const groups = useMemo(
    () =>
      groupSongsByArtist(
        query.trim() === '' ? sortProbeSongs(songs, language) : searchSongs(query, songs.length)
      ),
    [songs, searchSongs, query, language]
  )

  return (
    <List
      data={groups}
      scrollResetKey={query}
      keyExtractor={(group) => group.artist}
      renderItem={({ item: group }) => (
        <Section label={group.artist}>
          <RowGroup>
            {group.songs.map((song) => (
              <CheckRow
                key={song.id}
                label={song.title}
                isChecked={tickedIds.includes(song.id)}
                onPress={() => onToggleSong(song.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('common.search.noResults')}
          message={t('range.quick.noResultsHint')}
        />
      }
    />
  )
}
