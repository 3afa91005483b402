import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { colors } from './tokens'

export function ErrorText({ children }: { children: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children])
  return (
    <View role="alert" style={styles.row}>
      <CircleAlert size={16} color={colors.danger} />
      <Text variant="caption" color="danger" style={styles.message}>
        {children}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 }
})
