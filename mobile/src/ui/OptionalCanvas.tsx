import { Canvas } from '@shopify/react-native-skia'
import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet, View } from 'react-native'

/** A Skia drawing that fills its parent. Without a GPU surface it draws nothing, so show the figures as text too. */
export function OptionalCanvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ErrorBoundary fallback={null}>
        <Canvas style={CANVAS_STYLE}>{children}</Canvas>
      </ErrorBoundary>
    </View>
  )
}

const CANVAS_STYLE = { flex: 1 }

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' }
})
