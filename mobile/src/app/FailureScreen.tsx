import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Glow } from '../ui/Glow'
import { ScrollContent } from '../ui/ScrollContent'

interface FailureScreenProps {
  cause: 'crash' | 'storage' | 'newerFormat'
  onRetry(): void
}

/** Replaces the whole app when it cannot open its data, or after a render error. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Glow />
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          title={t(`common.failure.${cause}Title`)}
          message={t(`common.failure.${cause}Message`)}
        >
          {cause !== 'newerFormat' && <Button label={t('common.tryAgain')} onPress={onRetry} />}
        </EmptyState>
      </ScrollContent>
    </>
  )
}
