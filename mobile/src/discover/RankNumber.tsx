import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '../ui/Text'

const HIGHLIGHTED_RANK_COUNT = 3

export function RankNumber({ rank }: { rank: number }): ReactElement {
  const color = rank <= HIGHLIGHTED_RANK_COUNT ? 'accent' : 'textSecondary'
  return (
    <Text variant="heading" color={color} style={styles.rank}>
      {rank}
    </Text>
  )
}

const styles = StyleSheet.create({
  rank: { minWidth: 28, textAlign: 'center' }
})
