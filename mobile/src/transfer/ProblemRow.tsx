import type { ExportProblem, ImportProblem } from '@keyhako/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { describeProblem } from './problem-text'
import { shortenText } from './shorten-text'

interface ProblemRowProps {
  problem: ImportProblem | ExportProblem
}

export const ProblemRow = memo(function ProblemRow({ problem }: ProblemRowProps): ReactElement {
  const { t } = useTranslation()
  const { location, value, message } = describeProblem(t, problem)
  return (
    <Card accessible style={styles.card}>
      <Text variant="label" color="danger">
        {location}
      </Text>
      {value !== '' && (
        <Text variant="strong" numberOfLines={2}>
          {shortenText(value)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: 2 }
})
