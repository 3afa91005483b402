import type { DisplayedKey, SongRef } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SongHeading } from '../../common/SongHeading'
import { KeyBadge } from '../../ui/KeyBadge'
import { LargeKey } from '../../ui/LargeKey'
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
        <LargeKey songKey={songKey} caption={t(`key.source.${songKey.source}`)} />
      ) : (
        <KeyBadge songKey={null} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 }
})
