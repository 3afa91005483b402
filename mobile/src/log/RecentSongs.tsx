import type { SongHistory, SongKey, SongRef } from '@keyhako/core'
import type { TFunction } from 'i18next'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import { memo, useCallback, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyedSongRow } from '../common/KeyedSongRow'
import { RangeInvitation } from '../common/RangeInvitation'
import { useLibrary } from '../data/hooks'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { SectionLabel } from '../ui/SectionLabel'
import { spacing } from '../ui/tokens'
import { NextSetlistSong } from './NextSetlistSong'

interface RecentSongsProps {
  onSelectSong(songRef: SongRef, key: SongKey | null): void
}

/** What the Log tab offers before a search: the next song of the setlist, then "Sing it again". */
export const RecentSongs = memo(function RecentSongs({
  onSelectSong
}: RecentSongsProps): ReactElement {
  const { t } = useTranslation()
  const histories = useLibrary((library) => library.listSongHistories())

  const renderHistory = useCallback(
    ({ item: { songRef, performances } }: { item: SongHistory }) => (
      <KeyedSongRow
        songRef={songRef}
        rowKind="own"
        annotation={describeTimesSung(t, performances.length)}
        onPress={(key) => onSelectSong(songRef, key)}
      />
    ),
    [t, onSelectSong]
  )

  return (
    <List
      data={histories}
      keyExtractor={(history) => history.songRef.id}
      renderItem={renderHistory}
      ListHeaderComponent={
        <View style={styles.header}>
          <RangeInvitation />
          <NextSetlistSong onSelectSong={onSelectSong} />
          {histories.length > 0 && <SectionLabel>{t('log.singAgain')}</SectionLabel>}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon={MicVocal} title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
      }
    />
  )
})

function describeTimesSung(t: TFunction, times: number): string {
  if (times === 1) return t('log.sungOnce')
  return times === 2 ? t('log.sungTwice') : t('log.sungTimes', { times })
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm }
})
