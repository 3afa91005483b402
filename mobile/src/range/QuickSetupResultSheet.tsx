import type { DerivedRange, ProbeSong } from '@keyhako/core'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RangeCard } from '../common/RangeCard'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Columns } from '../ui/Columns'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

interface QuickSetupResultSheetProps {
  range: DerivedRange<ProbeSong>
  tickedCount: number
  onSave(): unknown
  onClose(): void
}

const OUTLIER_ENDS = ['lowOutliers', 'highOutliers'] as const

export function QuickSetupResultSheet({
  range,
  tickedCount,
  onSave,
  onClose
}: QuickSetupResultSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet
      title={t('range.setup.quick')}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" label={t('range.quick.goBack')} onPress={onClose} />
          <Button label={t('range.saveRange')} onPress={onSave} />
        </Columns>
      }
    >
      <RangeCard title={t('range.yourRange')} range={range} />
      <Text color="textSecondary">{t('range.quick.basedOn', { ticked: tickedCount })}</Text>
      {OUTLIER_ENDS.filter((end) => range[end].length > 0).map((end) => (
        <Banner
          key={end}
          icon={Info}
          message={t(`range.quick.${end}`, {
            titles: range[end].map((song) => song.title).join(' · ')
          })}
        />
      ))}
    </Sheet>
  )
}
