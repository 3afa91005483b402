import { getPlainDateInstant, type ImportOverrides, type ImportSource } from '@keyhako/core'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppData } from '../data/hooks'
import type { ImportRequest } from '../data/transfer/plan-import'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { Segments } from '../ui/Segments'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { ColumnList } from './ColumnList'
import { DateOrderQuestion } from './DateOrderQuestion'
import { ImportProgressState } from './ImportProgressState'
import { ImportSummary } from './ImportSummary'
import { MatchedSongList } from './MatchedSongList'
import { ProblemList } from './ProblemList'
import { RangeQuestion } from './RangeQuestion'
import { UndatedQuestion } from './UndatedQuestion'
import { useImportPreview } from './use-import-preview'

interface ImportPreviewProps {
  name: string
  source: ImportSource
  onConfirm(request: ImportRequest): Promise<void>
  onStartOver(): void
}

type Segment = 'overview' | 'songs' | 'problems'

export function ImportPreview({
  name,
  source,
  onConfirm,
  onStartOver
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation()
  const { clock } = useAppData().services
  const [segment, setSegment] = useState<Segment>('overview')
  const [overrides, setOverrides] = useState<ImportOverrides>({})
  const [undatedDay, setUndatedDay] = useState<Date | null>(null)
  const [shouldReplaceRange, setShouldReplaceRange] = useState(false)
  // Today stands in for the day until it is chosen, so that the undated rows can be counted.
  const choices = useMemo(
    () => ({
      undatedSungAt: getPlainDateInstant(undatedDay ?? clock.getNow()),
      shouldReplaceRange
    }),
    [undatedDay, shouldReplaceRange, clock]
  )
  const { preview, progress, hasFailed } = useImportPreview(source, overrides, choices)

  const titleBar = (
    <StackHeader title={name}>
      <Button variant="link" label={t('transfer.preview.startOver')} onPress={onStartOver} />
    </StackHeader>
  )
  if (hasFailed) {
    return (
      <Screen header={titleBar}>
        <EmptyState icon={TriangleAlert} title={t('transfer.preview.failed')} />
      </Screen>
    )
  }
  if (!preview) {
    return (
      <Screen header={titleBar}>{progress && <ImportProgressState progress={progress} />}</Screen>
    )
  }

  const { reading, plan } = preview
  const needsDateOrder = reading.dateQuestion !== null && overrides.dateOrder === undefined
  const needsTitleColumn = reading.layout !== null && reading.layout.mapping.title === undefined
  const needsAnswer = needsDateOrder || (plan.undatedCount > 0 && undatedDay === null)
  const confirmation = (
    <>
      {needsAnswer && (
        <Text variant="caption" color="accent">
          {t(
            needsDateOrder ? 'transfer.preview.dateOrderRequired' : 'transfer.preview.dateRequired'
          )}
        </Text>
      )}
      <Button
        label={t('transfer.preview.confirm')}
        disabled={needsAnswer || plan.drafts.length === 0}
        onPress={() => onConfirm({ contents: reading, choices })}
      />
    </>
  )

  return (
    <Screen
      header={
        <>
          {titleBar}
          <Segments<Segment>
            options={[
              { value: 'overview', label: t('transfer.preview.segments.overview') },
              {
                value: 'songs',
                label: t('transfer.preview.segments.songs', { value: plan.songs.length })
              },
              {
                value: 'problems',
                label: t('transfer.preview.segments.problems', { value: reading.problems.length })
              }
            ]}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
      footer={progress ? <ImportProgressState progress={progress} /> : confirmation}
    >
      {segment === 'songs' && <MatchedSongList songs={plan.songs} />}
      {segment === 'problems' && <ProblemList problems={reading.problems} />}
      {segment === 'overview' && (
        <ScrollContent>
          {reading.dateQuestion && (
            <DateOrderQuestion
              question={reading.dateQuestion}
              value={overrides.dateOrder}
              onChange={(dateOrder) => setOverrides({ ...overrides, dateOrder })}
            />
          )}
          {plan.undatedCount > 0 && (
            <UndatedQuestion
              rowCount={plan.undatedCount}
              day={undatedDay}
              onChange={setUndatedDay}
            />
          )}
          {plan.rangeConflict && (
            <RangeQuestion
              {...plan.rangeConflict}
              shouldReplace={shouldReplaceRange}
              onChange={setShouldReplaceRange}
            />
          )}
          {!needsDateOrder && !needsTitleColumn && (
            <ImportSummary {...preview} onShowProblems={() => setSegment('problems')} />
          )}
          {reading.layout && (
            <ColumnList layout={reading.layout} onChangeOverrides={setOverrides} />
          )}
        </ScrollContent>
      )}
    </Screen>
  )
}
