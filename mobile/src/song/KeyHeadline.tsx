import type { SongKey } from '@keyhako/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { LargeKey } from '../ui/LargeKey'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'

interface KeyHeadlineProps {
  songKey: SongKey
  headline: string
  detail?: string
}

export function KeyHeadline({ songKey, headline, detail }: KeyHeadlineProps): ReactElement {
  return (
    <View style={styles.row}>
      <LargeKey songKey={songKey} />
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
  text: { flex: 1, gap: 2 }
})
