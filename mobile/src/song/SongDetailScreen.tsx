import {
  ORIGINAL_KEY,
  chooseDisplayedKey,
  isCatalogSong,
  isSameKey,
  type Performance
} from '@keyhako/core'
import Link from 'lucide-react-native/icons/link'
import Pencil from 'lucide-react-native/icons/pencil'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { ScreenProps } from '../app/routes'
import { SongHeading } from '../common/SongHeading'
import { useSongKeys } from '../common/use-song-keys'
import { useLibrary, useSong } from '../data/hooks'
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
import { SongActions } from './SongActions'
import { SongProgress } from './SongProgress'

export function SongDetailScreen({ navigation, route }: ScreenProps<'SongDetail'>): ReactElement {
  const { songRef, key: initialKey, isOverLogForm = false } = route.params
  const { t } = useTranslation()
  const song = useSong(songRef)
  const { kind, id: songId } = useLibrary((library) => library.resolveSongRef(songRef))
  const history = useLibrary((library) => library.findSongHistory(songRef))
  const songKeys = useSongKeys(songRef)
  const isInitialKeyPlanned = initialKey && !isSameKey(initialKey, ORIGINAL_KEY)
  const knownKeys = isInitialKeyPlanned ? { ...songKeys, planned: initialKey } : songKeys
  const [chosenKey, setChosenKey] = useState(initialKey)
  const key = chosenKey ?? chooseDisplayedKey('browse', knownKeys) ?? knownKeys.planned

  const renderPerformance = useCallback(
    ({ item }: { item: Performance }) => (
      <PastPerformanceRow performance={item} isEditable={!isOverLogForm} />
    ),
    [isOverLogForm]
  )

  return (
    <Screen
      header={
        <StackHeader>
          {kind === 'custom' && song && (
            <IconButton
              icon={Link}
              label={t('song.link.title')}
              onPress={() => navigation.navigate('LinkCustomSong', { songId })}
            />
          )}
          {kind === 'custom' && (
            <IconButton
              icon={Pencil}
              label={t('song.custom.editTitle')}
              onPress={() => navigation.navigate('EditCustomSong', { songId })}
            />
          )}
        </StackHeader>
      }
      footer={
        (song || history) && (
          <SongActions songRef={songRef} songKey={key} isOverLogForm={isOverLogForm} />
        )
      }
    >
      <List
        data={history?.performances ?? []}
        keyExtractor={(performance) => performance.id}
        renderItem={renderPerformance}
        ListHeaderComponent={
          <View style={styles.header}>
            <SongHeading isLarge songRef={songRef} />
            {song && !isCatalogSong(song) && <LinkOffer customSong={song} />}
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
