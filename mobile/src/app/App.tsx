import type { ReactElement } from 'react'
import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { colors } from '../ui/tokens'
import { FailureScreen } from './FailureScreen'
import { LanguageProvider } from './LanguageProvider'
import { OpenedApp } from './OpenedApp'
import type { Services } from './services'
import { useOpenedData } from './use-opened-data'

export function App({ services }: { services: Services }): ReactElement {
  const openState = useOpenedData(services)
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        {openState.status === 'open' && <OpenedApp data={openState.data} />}
        {openState.status === 'failed' && (
          <LanguageProvider device={services.device} chosenLanguage={null}>
            <FailureScreen cause={openState.cause} onRetry={openState.retryOpen} />
          </LanguageProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background }
})
