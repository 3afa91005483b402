import type { MachineScores } from '@keyhako/core'
import ChartLine from 'lucide-react-native/icons/chart-line'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDateFormatter } from '../i18n/use-date-formatter'
import { Banner } from '../ui/Banner'
import { ScoreChart } from '../ui/chart/ScoreChart'
import { Chip } from '../ui/Chip'
import { ChipGroup } from '../ui/ChipGroup'
import { Text } from '../ui/Text'

/** One machine at a time, because makers' scores do not compare. */
export function MonthlyScoresCard({
  machineScores
}: {
  machineScores: readonly MachineScores[]
}): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const [chosenMachine, setChosenMachine] = useState<string | null>()
  const shownScores =
    machineScores.find(({ machine }) => machine === chosenMachine) ?? machineScores[0]
  if (!shownScores) return <Banner icon={ChartLine} message={t('progress.monthly.noScores')} />

  const points = shownScores.months.map(({ month, monthIndex, averageScore }) => ({
    x: monthIndex,
    y: averageScore,
    label: formatDate(month, 'monthYear')
  }))
  return (
    <ScoreChart title={t('progress.monthly.title')} points={points}>
      {machineScores.some(({ machine }) => machine !== null) && (
        <ChipGroup>
          {machineScores.map(({ machine }) => (
            <Chip
              key={machine ?? ''}
              label={machine ?? t('progress.monthly.noMachine')}
              isSelected={machine === shownScores.machine}
              onPress={() => setChosenMachine(machine)}
            />
          ))}
        </ChipGroup>
      )}
      {points.length === 1 && (
        <Text variant="caption" color="textSecondary">
          {t('progress.monthly.oneMonth')}
        </Text>
      )}
    </ScoreChart>
  )
}
