import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii } from './tokens'

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction
}: {
  label: string
  fraction: number
}): ReactElement {
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    overflow: 'hidden'
  },
  fill: { height: '100%', backgroundColor: colors.accent }
})
