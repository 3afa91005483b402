import { formatKeyShift, type DisplayedKey, type SongRef } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SongHeading } from '../../common/SongHeading'
import { describeOctaveBriefly } from '../../i18n/key-text'
import { KeyBadge } from '../../ui/KeyBadge'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/tokens'
import { Touchable } from '../../ui/Touchable'

interface PickedSongProps {
  songRef: SongRef
  songKey: DisplayedKey | null
  onPress(): void
}

/** The picked song with its key in large type, as one button. */
export function PickedSong({ songRef, songKey, onPress }: PickedSongProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Touchable aria-live="polite" onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <SongHeading songRef={songRef} />
      </View>
      {songKey ? (
        <View style={styles.key}>
          <Text variant="monoDisplay" color="accent">
            {formatKeyShift(songKey.keyShift)}
          </Text>
          {songKey.octaveShift !== 0 && (
            <Text variant="label" color="accent">
              {describeOctaveBriefly(t, songKey.octaveShift)}
            </Text>
          )}
          <Text variant="micro" color="textSecondary">
            {t(`key.source.${songKey.source}`)}
          </Text>
        </View>
      ) : (
        <KeyBadge songKey={null} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
  key: { alignItems: 'center' }
})
