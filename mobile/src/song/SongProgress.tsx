import { compareKeys, findScoreTrend, type SongHistory } from '@keyhako/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { ScoreChart } from '../ui/chart/ScoreChart'
import { KeyComparisonCard } from './KeyComparisonCard'

/** How each key went and the score trend, each only when there is enough to compare. */
export const SongProgress = memo(function SongProgress({
  history: { performances }
}: {
  history: SongHistory
}): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const comparison = compareKeys(performances)
  const trend = findScoreTrend(performances)
  return (
    <>
      {comparison && <KeyComparisonCard comparison={comparison} />}
      {trend && (
        <ScoreChart
          title={
            trend.machine === null
              ? t('progress.song.scores')
              : t('progress.song.scoresOnMachine', { machine: trend.machine })
          }
          points={trend.scores.map(({ score, sungAt }, index) => ({
            x: index,
            y: score,
            label: formatDate(sungAt, 'dayMonthYear')
          }))}
        />
      )}
    </>
  )
})
