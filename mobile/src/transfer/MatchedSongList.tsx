import type { ResolvedSong } from '@keyhako/core'
import Music from 'lucide-react-native/icons/music'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { MatchedSongRow } from './MatchedSongRow'

/** New custom songs come first, because a misspelt title shows up among them. */
export function MatchedSongList({ songs }: { songs: readonly ResolvedSong[] }): ReactElement {
  const { t } = useTranslation()
  const orderedSongs = useMemo(
    () => songs.filter((song) => song.draft).concat(songs.filter((song) => !song.draft)),
    [songs]
  )
  return (
    <List
      data={orderedSongs}
      keyExtractor={(song) => song.songRef.id}
      renderItem={({ item }) => <MatchedSongRow song={item} />}
      ListEmptyComponent={<EmptyState icon={Music} title={t('transfer.songs.empty')} />}
    />
  )
}
