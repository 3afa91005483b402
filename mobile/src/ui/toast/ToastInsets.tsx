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
  return (
    <View style={[styles.container, insetStyle]}>
      <View style={styles.clip}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none'
  },
  // Unclipped, a toast would slide in across the footer and take a tap that was meant for it.
  clip: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' }
})
