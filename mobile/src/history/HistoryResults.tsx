import SearchX from 'lucide-react-native/icons/search-x'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { HistorySnapshot } from '../common/use-history-snapshot'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { PerformanceList } from './PerformanceList'
import { SignatureList } from './SignatureList'
import type { ChangeView, HistoryView } from './use-history-view'
import { usePerformanceFilter } from './use-performance-filter'

interface HistoryResultsProps {
  snapshot: HistorySnapshot
  view: HistoryView
  onChangeView: ChangeView
}

/** Memoized, so that a deferred `view` keeps sorting and filtering out of the tap's own render. */
export const HistoryResults = memo(function HistoryResults({
  snapshot,
  view,
  onChangeView
}: HistoryResultsProps): ReactElement {
  const { t } = useTranslation()
  const listProps = {
    order: view.order,
    filter: usePerformanceFilter(snapshot, view),
    scrollResetKey: JSON.stringify(view),
    noMatchesState: (
      <EmptyState
        icon={SearchX}
        title={t('history.noMatches.title')}
        message={t('history.noMatches.message')}
      >
        <Button
          variant="secondary"
          label={t('history.noMatches.action')}
          onPress={() => onChangeView({ tagId: null, query: null })}
        />
      </EmptyState>
    )
  }
  return view.segment === 'all' ? (
    <PerformanceList
      {...listProps}
      performances={snapshot.performances}
      targetRow={view.targetId ? snapshot.library.getRow('performances', view.targetId) : undefined}
    />
  ) : (
    <SignatureList {...listProps} histories={snapshot.histories} />
  )
})
