import type { ReactElement, ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '../tokens'
import { useIsKeyboardVisible } from '../use-is-keyboard-visible'
import { useToastOffsets } from './toast'

interface ToastInsetsProps {
  position: 'top' | 'bottom'
  children: ReactNode
}

/** Keeps a toast clear of the bars, the footer and the keyboard, which the library avoids only on iOS. */
export function ToastInsets({ position, children }: ToastInsetsProps): ReactElement {
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const { barHeight, footerHeight } = useToastOffsets()
  const keyboardHeight = useIsKeyboardVisible() ? frame.height - Keyboard.metrics()!.screenY : 0

  const insetStyle =
    position === 'top'
      ? { paddingTop: insets.top + spacing.md }
      : { paddingBottom: Math.max(barHeight, keyboardHeight) + footerHeight }
  return <View style={[styles.container, insetStyle]}>{children}</View>
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' }
})
