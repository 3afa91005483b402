import { getPerformanceKey, type Performance } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { PerformanceSummary } from '../common/PerformanceSummary'
import { Card } from '../ui/Card'
import { KeyBadge } from '../ui/KeyBadge'
import { Text } from '../ui/Text'
import { spacing } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'

interface PastPerformanceRowProps {
  performance: Performance
  isEditable: boolean
}

export function PastPerformanceRow({
  performance,
  isEditable
}: PastPerformanceRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const card = (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <PerformanceSummary performance={performance} />
      </View>
      {performance.machine !== null && (
        <Text variant="micro" color="textSecondary" numberOfLines={1} style={styles.machine}>
          {performance.machine}
        </Text>
      )}
      <KeyBadge songKey={getPerformanceKey(performance)} />
    </Card>
  )
  if (!isEditable) return card

  const formParams = { songRef: performance.songRef, performanceId: performance.id }
  return (
    <Touchable
      accessibilityHint={t('log.form.editTitle')}
      onPress={() => navigation.navigate('LogForm', formParams)}
    >
      {card}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md
  },
  summary: { flex: 1 },
  machine: { maxWidth: '25%' }
})
