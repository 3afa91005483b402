import { chooseDisplayedKey, isCatalogSong, type Performance, type SongKey } from '@keyhako/core'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ListCheck from 'lucide-react-native/icons/list-check'
import ListPlus from 'lucide-react-native/icons/list-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ScreenProps } from '../app/routes'
import { SongHeading } from '../common/SongHeading'
import { useListActions } from '../common/use-list-actions'
import { useSongKeys } from '../common/use-song-keys'
import { useLibrary, useSong } from '../data/hooks'
import { Button } from '../ui/Button'
import { Columns } from '../ui/Columns'
import { IconButton } from '../ui/IconButton'
import { List } from '../ui/List'
import { Screen } from '../ui/Screen'
import { SectionLabel } from '../ui/SectionLabel'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { KeyCard } from './KeyCard'
import { LinkOffer } from './LinkOffer'
import { PastPerformanceRow } from './PastPerformanceRow'
import { SongProgress } from './SongProgress'

export function SongDetailScreen({ navigation, route }: ScreenProps<'SongDetail'>): ReactElement {
  const { songRef } = route.params
  const { t } = useTranslation()
  const song = useSong(songRef)
  const history = useLibrary((library) => library.findSongHistory(songRef))
  const isInMyList = useLibrary((library) => library.findListEntry(songRef) !== undefined)
  const { addToMyList, addToSetlist } = useListActions()
  const knownKeys = useSongKeys(songRef)
  const [chosenKey, setChosenKey] = useState<SongKey | null>(null)
  const key = chosenKey ?? chooseDisplayedKey('browse', knownKeys) ?? knownKeys.planned
  const customSong = song && !isCatalogSong(song) ? song : null

  function openLogForm(): void {
    // A form underneath this screen is for the same song, and may hold unsaved input.
    if (navigation.getState().routes.at(-2)?.name !== 'LogForm')
      navigation.navigate('LogForm', { songRef, key })
    else if (chosenKey) navigation.popTo('LogForm', { songRef, key: chosenKey }, { merge: true })
    else navigation.goBack()
  }

  const renderPerformance = useCallback(
    ({ item }: { item: Performance }) => (
      <PastPerformanceRow
        performance={item}
        onPress={() => navigation.navigate('LogForm', { songRef, performanceId: item.id })}
      />
    ),
    [navigation, songRef]
  )

  return (
    <Screen
      header={
        <StackHeader>
          {customSong && (
            <IconButton
              icon={Pencil}
              label={t('song.custom.editTitle')}
              onPress={() => navigation.navigate('EditCustomSong', { songId: customSong.id })}
            />
          )}
        </StackHeader>
      }
      footer={
        <>
          <Columns>
            <Button
              variant="secondary"
              icon={isInMyList ? ListCheck : ListPlus}
              label={t('song.addToMyList')}
              accessibilityLabel={t('song.addToMyListLabel')}
              onPress={() => addToMyList(songRef, key)}
            />
            <Button
              variant="secondary"
              icon={CalendarPlus}
              label={t('song.addToSetlist')}
              accessibilityLabel={t('song.addToSetlistLabel')}
              onPress={() => addToSetlist([{ songRef, key: chosenKey }])}
            />
          </Columns>
          <Button label={t('song.logSong')} onPress={openLogForm} />
        </>
      }
    >
      <List
        data={history?.performances ?? []}
        keyExtractor={(performance) => performance.id}
        renderItem={renderPerformance}
        ListHeaderComponent={
          <View style={styles.header}>
            <SongHeading isLarge songRef={songRef} />
            {customSong && <LinkOffer customSong={customSong} />}
            {song && (
              <KeyCard song={song} knownKeys={knownKeys} songKey={key} onChooseKey={setChosenKey} />
            )}
            {history && <SongProgress history={history} />}
            <SectionLabel>{t('song.performances')}</SectionLabel>
          </View>
        }
        ListEmptyComponent={<Text color="textSecondary">{t('song.noPerformances')}</Text>}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm }
})
