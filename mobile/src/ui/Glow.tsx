import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'
import { colors } from './tokens'

/** The amber light at the top of every screen. */
export function Glow(): ReactElement {
  const gradientId = useId()
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 80" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={0} r={80} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.glow} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={80} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 340, pointerEvents: 'none' }
})
