import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Glow } from './Glow'
import { setToastOffsets } from './toast/toast'
import { colors, spacing } from './tokens'

interface ScreenProps {
  /** Fixed above the content: a TabHeader or StackHeader, and any search field or segments. */
  header?: ReactNode
  /** Fixed at the bottom and above the keyboard: the screen's main action. */
  footer?: ReactNode
  /** Usually one ScrollContent or List. */
  children: ReactNode
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const tabBarHeight = useContext(BottomTabBarHeightContext)
  const bottomInset = tabBarHeight === undefined ? Math.max(insets.bottom, spacing.sm) : 0
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0)

  const barHeight = tabBarHeight ?? bottomInset
  const footerHeight = footer ? measuredFooterHeight : spacing.md
  useFocusEffect(
    useCallback(() => setToastOffsets({ barHeight, footerHeight }), [barHeight, footerHeight])
  )

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <Glow />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.md) }]}>
          {header}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View
            style={styles.footer}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md }
})
