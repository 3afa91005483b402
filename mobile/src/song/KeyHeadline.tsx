import { formatKeyShift, type SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { describeOctaveBriefly } from '../i18n/key-text'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

interface KeyHeadlineProps {
  songKey: SongKey
  headline: string
  detail?: string
}

export function KeyHeadline({ songKey, headline, detail }: KeyHeadlineProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <View style={styles.key}>
        <Text variant="monoDisplay" color="accent">
          {formatKeyShift(songKey.keyShift)}
        </Text>
        {songKey.octaveShift !== 0 && (
          <Text variant="label" color="accent">
            {describeOctaveBriefly(t, songKey.octaveShift)}
          </Text>
        )}
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="strong">
          {headline}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  key: { alignItems: 'center' },
  text: { flex: 1, gap: 2 }
})
