import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { LoadingState } from '../ui/LoadingState'
import { ScrollContent } from '../ui/ScrollContent'

export function ProbeSongsUnavailable({
  onEnterManually
}: {
  onEnterManually(): void
}): ReactElement {
  const { t } = useTranslation()
  const { catalog } = useAppData()
  const isFirstAttempt = useStore(
    catalog.state,
    (state) => state.isRefreshing && !state.hasRefreshFailed
  )
  if (isFirstAttempt) return <LoadingState message={t('common.catalog.loading')} />
  return (
    <ScrollContent>
      <EmptyState
        icon={CloudOff}
        title={t('range.quick.offlineTitle')}
        message={t('common.catalog.missing')}
      >
        <Button label={t('common.tryAgain')} onPress={catalog.refreshCatalog} />
        <Button variant="secondary" label={t('range.setup.manual')} onPress={onEnterManually} />
      </EmptyState>
    </ScrollContent>
  )
}
