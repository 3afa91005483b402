import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type LayoutRectangle } from 'react-native'
import { Card } from '../ui/Card'
import { spacing } from '../ui/tokens'
import { PitchCanvas, RING_SIZE } from './PitchCanvas'
import type { LiveValues } from './use-note-recording'

/** Lays out the hold ring, with `children` inside it, above the pitch trail. One canvas draws both. */
export function PitchDisplay({
  values,
  children
}: {
  values: LiveValues
  children: ReactNode
}): ReactElement {
  const [trailBounds, setTrailBounds] = useState<LayoutRectangle | null>(null)
  return (
    <View style={styles.display}>
      <View style={styles.ring}>{children}</View>
      <Card style={styles.trail} onLayout={(event) => setTrailBounds(event.nativeEvent.layout)} />
      {trailBounds && <PitchCanvas {...values} trailBounds={trailBounds} />}
    </View>
  )
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, marginTop: spacing.xs, gap: spacing.gutter },
  ring: { height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  trail: { flexGrow: 1, minHeight: 90 }
})
