import CloudOff from 'lucide-react-native/icons/cloud-off'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { CatalogBanner } from '../common/CatalogBanner'
import { RangeInvitation } from '../common/RangeInvitation'
import { useAppData } from '../data/hooks'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { LoadingState } from '../ui/LoadingState'
import { ScrollContent } from '../ui/ScrollContent'
import { CatalogSongRow } from './CatalogSongRow'
import { ListCaption } from './ListCaption'
import { ListControls } from './ListControls'
import { OfflineBanner } from './OfflineBanner'

export function PopularList({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { list, isRefreshing, hasRefreshFailed } = useStore(useAppData().popular.state)

  if (!list) {
    if (isRefreshing || !hasRefreshFailed)
      return <LoadingState message={t('discover.popular.loading')} />
    return (
      <ScrollContent>
        <EmptyState
          icon={CloudOff}
          title={t('discover.popular.offlineTitle')}
          message={t('discover.popular.offlineMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    )
  }

  const month = list.periodStart && formatDate(list.periodStart, 'monthYear')
  return (
    <>
      <ListControls>
        {hasRefreshFailed && <OfflineBanner updatedAt={list.fetchedAt} />}
        <CatalogBanner />
        <RangeInvitation />
      </ListControls>
      <List
        data={list.entries}
        keyExtractor={(entry) => entry.catalogSongId}
        renderItem={({ item }) => <CatalogSongRow songId={item.catalogSongId} rank={item.rank} />}
        ListHeaderComponent={
          month ? <ListCaption>{t('discover.popular.period', { month })}</ListCaption> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Trophy}
            title={t('discover.popular.emptyTitle')}
            message={t('discover.popular.emptyMessage')}
          />
        }
      />
    </>
  )
}
