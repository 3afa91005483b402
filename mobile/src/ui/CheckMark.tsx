import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii } from './tokens'

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inactive
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent }
})
