import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useAppData } from '../data/hooks'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import { FailureMessage } from './FailureMessage'

interface ScreenErrorBoundaryProps {
  hasBackButton: boolean
  children: ReactNode
}

/** Confines a render error to one screen, so that Export and Diagnostics stay reachable. */
export function ScreenErrorBoundary({
  hasBackButton,
  children
}: ScreenErrorBoundaryProps): ReactElement {
  const { diagnostics } = useAppData()
  return (
    <ErrorBoundary
      onError={(error) => diagnostics.logError('app.render', error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen header={hasBackButton && <StackHeader />}>
          <FailureMessage cause="crash" onRetry={resetErrorBoundary} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  )
}
