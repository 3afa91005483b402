import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useStore } from 'zustand'
import { startBackgroundTasks } from '../data/app-data'
import { AppContext, type AppContextValue } from '../data/hooks'
import { ToastHost } from '../ui/toast/ToastHost'
import { colors } from '../ui/tokens'
import { FailureScreen } from './FailureScreen'
import { LanguageProvider } from './LanguageProvider'
import { RootStack } from './RootStack'

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background }
}

export function OpenedApp({ data }: { data: AppContextValue }): ReactElement {
  const chosenLanguage = useStore(data.preferences.state, (state) => state.language)
  useEffect(() => startBackgroundTasks(data), [data])

  return (
    <AppContext value={data}>
      <LanguageProvider device={data.services.device} chosenLanguage={chosenLanguage}>
        <ErrorBoundary
          onError={(error) => data.diagnostics.logError('app.render', error)}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen cause="crash" onRetry={resetErrorBoundary} />
          )}
        >
          <NavigationContainer theme={NAVIGATION_THEME}>
            <RootStack />
          </NavigationContainer>
          <ToastHost position="bottom" />
        </ErrorBoundary>
      </LanguageProvider>
    </AppContext>
  )
}
