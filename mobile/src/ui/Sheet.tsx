import X from 'lucide-react-native/icons/x'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { IconButton } from './IconButton'
import { ScrollContent } from './ScrollContent'
import { Text } from './Text'
import { ToastHost } from './toast/ToastHost'
import { colors, radii, spacing } from './tokens'

interface SheetProps {
  title: string
  onClose(): void
  /** Fixed under the scrolling content: the main action of a tall sheet. */
  footer?: ReactNode
  children: ReactNode
}

const ENTRANCE_OFFSET = 48
const DISMISS_OFFSET = 80
const SLIDE_TIMING = { duration: 160 }

/** A bottom sheet. Render it only while it is open, so that its contents start fresh each time. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(ENTRANCE_OFFSET)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset])

  const dragGesture = usePanGesture({
    onUpdate: (event) => offset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (!event.canceled && event.translationY > DISMISS_OFFSET) scheduleOnRN(onClose)
      offset.set(withTiming(0, SLIDE_TIMING))
    }
  })

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the sheet's bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={styles.grabBar} />
                <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <IconButton
              icon={X}
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
              style={styles.closeButton}
            />
            <ScrollContent>{children}</ScrollContent>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md
  },
  grabBar: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.lineStrong
  },
  title: { paddingRight: 36 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  closeButton: { position: 'absolute', top: spacing.lg, right: spacing.sm }
})
