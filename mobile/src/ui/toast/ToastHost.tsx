import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { spacing } from '../tokens'
import { presentToast, useToastOffset } from './toast'
import { ToastCard } from './ToastCard'

/** The app has a host at the bottom. A sheet covers it, so each sheet has its own at the top. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets()
  const bottomOffset = useToastOffset()
  // A toast that is showing when its sheet closes moves to the host underneath.
  useEffect(() => presentToast, [])

  const offsetStyle =
    position === 'top' ? { paddingTop: insets.top + spacing.md } : { paddingBottom: bottomOffset }
  const config: ToastConfig = {
    card: ({ props, isVisible, hide }) =>
      isVisible && (
        <View style={[styles.container, offsetStyle]}>
          <ToastCard content={props} onHide={hide} />
        </View>
      )
  }
  return <Toast config={config} type="card" position={position} topOffset={0} bottomOffset={0} />
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' }
})
