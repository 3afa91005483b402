import { summarizeProgress } from '@keyhako/core'
import ChartLine from 'lucide-react-native/icons/chart-line'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LogInvitation } from '../common/LogInvitation'
import { useHistorySnapshot } from '../common/use-history-snapshot'
import { useRangeOffer } from '../common/use-range-offer'
import { useAppData } from '../data/hooks'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { StackHeader } from '../ui/StackHeader'
import { MonthlyScoresCard } from './MonthlyScoresCard'
import { RangeOfferCard } from './RangeOfferCard'
import { StaleSignatureSongs } from './StaleSignatureSongs'
import { Totals } from './Totals'

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation()
  const { clock } = useAppData().services
  const snapshot = useHistorySnapshot()
  const summary = useMemo(
    () => summarizeProgress(snapshot.library, clock.getNow()),
    [snapshot, clock]
  )
  const offer = useRangeOffer()

  return (
    <Screen header={<StackHeader title={t('progress.title')} />}>
      <ScrollContent>
        {summary.performanceCount > 0 ? (
          <>
            <Totals summary={summary} />
            <MonthlyScoresCard machineScores={summary.machineScores} />
            {offer && <RangeOfferCard offer={offer} />}
            {summary.staleSignatureSongs.length > 0 && (
              <StaleSignatureSongs songs={summary.staleSignatureSongs} />
            )}
          </>
        ) : (
          <LogInvitation
            icon={ChartLine}
            title={t('progress.emptyTitle')}
            message={t('progress.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  )
}
