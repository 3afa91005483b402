import {
  chooseDisplayedKey,
  getSuggestedSongRef,
  planListSuggestedSong,
  planSaveSuggestedSong,
  type AiSuggestion
} from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import ListCheck from 'lucide-react-native/icons/list-check'
import ListPlus from 'lucide-react-native/icons/list-plus'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useListActions } from '../common/use-list-actions'
import { useSave } from '../common/use-save'
import { useSongKeys } from '../common/use-song-keys'
import { useLibrary, useSong } from '../data/hooks'
import { Chip } from '../ui/Chip'
import { ChipGroup } from '../ui/ChipGroup'
import { KeyButton } from '../ui/KeyButton'
import { SongRow } from '../ui/SongRow'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { FitLabel } from './FitLabel'

export const SuggestionCard = memo(function SuggestionCard({
  suggestion
}: {
  suggestion: AiSuggestion
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { saveRows } = useSave()
  const { addToMyList } = useListActions()
  const songRef = useLibrary(useShallow((library) => getSuggestedSongRef(library, suggestion)))
  const song = useSong(songRef)
  const songKey = chooseDisplayedKey('browse', useSongKeys(songRef))
  const isListed = useLibrary((library) => library.findListEntry(songRef) !== undefined)
  const { title, artist } = song ?? suggestion

  async function listSong(): Promise<void> {
    if (song || isListed) await addToMyList(songRef, songKey)
    else
      await saveRows(
        (context) => planListSuggestedSong(context, suggestion),
        t('common.lists.addedToMyList')
      )
  }

  async function openSong(): Promise<void> {
    const changes = await saveRows((context) => planSaveSuggestedSong(context, suggestion))
    if (changes) navigation.navigate('SongDetail', { songRef })
  }

  return (
    <SongRow
      title={title}
      subtitle={artist}
      details={
        <>
          {songRef.kind === 'custom' && (
            <Text variant="caption" color="star">
              {t('discover.ai.unknownSong')}
            </Text>
          )}
          <FitLabel song={song} songKey={songKey} />
        </>
      }
      onPress={openSong}
      trailing={<KeyButton songKey={songKey} songTitle={title} onPress={openSong} />}
      footer={
        <View style={styles.footer}>
          <Text style={styles.reason}>{suggestion.reason}</Text>
          <ChipGroup>
            <Chip
              icon={isListed ? ListCheck : ListPlus}
              color={isListed ? 'success' : 'text'}
              label={t(isListed ? 'discover.inMyList' : 'discover.addToMyList')}
              accessibilityLabel={t(
                isListed ? 'discover.inMyListLabel' : 'discover.addToMyListLabel',
                { title }
              )}
              onPress={listSong}
            />
            <Chip
              label={t('discover.ai.open')}
              accessibilityLabel={t('discover.ai.openLabel', { title })}
              onPress={openSong}
            />
          </ChipGroup>
        </View>
      }
    />
  )
})

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingBottom: spacing.sm },
  reason: { fontSize: 14, lineHeight: 20 }
})
