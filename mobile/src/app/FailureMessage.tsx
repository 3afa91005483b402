import TriangleAlert from 'lucide-react-native/icons/triangle-exclamation-point'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ScrollContent } from '../ui/ScrollContent'

export interface FailureMessageProps {
  cause: 'crash' | 'storage' | 'newerFormat'
  onRetry(): void
}

export function FailureMessage({ cause, onRetry }: FailureMessageProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ScrollContent>
      <EmptyState
        icon={TriangleAlert}
        title={t(`common.failure.${cause}Title`)}
        message={t(`common.failure.${cause}Message`)}
      >
        {cause !== 'newerFormat' && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      </EmptyState>
    </ScrollContent>
  )
}
