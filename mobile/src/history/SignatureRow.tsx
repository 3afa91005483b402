import {
  MAX_RATING,
  chooseDisplayedKey,
  formatScore,
  getPerformanceKey,
  type SongHistory
} from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import ListCheck from 'lucide-react-native/icons/list-check'
import ListPlus from 'lucide-react-native/icons/list-plus'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useListActions } from '../common/use-list-actions'
import { useSongKeys } from '../common/use-song-keys'
import { useSongName } from '../common/use-song-name'
import { useLibrary } from '../data/hooks'
import { IconButton } from '../ui/IconButton'
import { KeyButton } from '../ui/KeyButton'
import { SongRow } from '../ui/SongRow'
import { Stars } from '../ui/Stars'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

/** A song with its best score. The key of its best performance goes on to Log and to My List. */
export const SignatureRow = memo(function SignatureRow({
  history: { songRef, bestPerformance, bestScore }
}: {
  history: SongHistory
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { title, artist } = useSongName(songRef)
  const { addToMyList } = useListActions()
  const isInMyList = useLibrary((library) => library.findListEntry(songRef) !== undefined)
  const bestKey = getPerformanceKey(bestPerformance)
  const knownKeys = useSongKeys(songRef)
  const key = bestKey ?? chooseDisplayedKey('own', knownKeys)

  return (
    <SongRow
      title={title}
      subtitle={artist}
      details={
        <View style={styles.figures}>
          <Stars rating={MAX_RATING} />
          {bestScore !== null && (
            <Text variant="caption" color="textSecondary">
              {t('history.signature.best')}{' '}
              <Text variant="monoCaption">{formatScore(bestScore)}</Text>
            </Text>
          )}
        </View>
      }
      onPress={() => navigation.navigate('LogForm', { songRef, key })}
      trailing={
        <>
          <KeyButton
            songKey={bestKey}
            songTitle={title}
            onPress={() => navigation.navigate('SongDetail', { songRef })}
          />
          <IconButton
            icon={isInMyList ? ListCheck : ListPlus}
            color={isInMyList ? 'success' : 'text'}
            label={t('history.addToMyListLabel', { title })}
            onPress={() => addToMyList(songRef, key)}
            style={styles.addButton}
          />
        </>
      }
    />
  )
})

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  addButton: { marginLeft: -spacing.xs, marginRight: -spacing.sm }
})
