import { MAX_RATING, isSameKey, type KeyComparison } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { describeKey } from '../i18n/key-text'
import { Card } from '../ui/Card'
import { KeyBadge } from '../ui/KeyBadge'
import { Text } from '../ui/Text'
import { colors, radii, spacing } from '../ui/tokens'

export function KeyComparisonCard({
  comparison: { results, bestKey }
}: {
  comparison: KeyComparison
}): ReactElement {
  const { t } = useTranslation()
  return (
    <Card>
      <Text role="heading" variant="strong">
        {bestKey
          ? t('progress.song.bestKey', { key: describeKey(t, bestKey) })
          : t('progress.song.keys')}
      </Text>
      {results.map(({ key, averageRating, ratingCount }) => {
        const figures = {
          key: describeKey(t, key),
          rating: averageRating.toFixed(1),
          times: t('progress.song.times', { count: ratingCount })
        }
        return (
          <View
            accessible
            key={figures.key}
            role="img"
            aria-label={t('progress.song.keyResult', figures)}
            style={styles.row}
          >
            <KeyBadge songKey={key} />
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  isSameKey(key, bestKey) && styles.bestBar,
                  { width: `${(averageRating / MAX_RATING) * 100}%` }
                ]}
              />
            </View>
            <View style={styles.figures}>
              <Text variant="monoCaption" color="star">{`★${figures.rating}`}</Text>
              <Text variant="micro" color="textSecondary">
                {figures.times}
              </Text>
            </View>
          </View>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.control },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.inactive },
  bestBar: { backgroundColor: colors.star },
  figures: { minWidth: 48, alignItems: 'flex-end' }
})
