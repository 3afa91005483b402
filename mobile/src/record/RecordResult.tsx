import { findRangeProblem, type VocalRange } from '@keyhako/core'
import Mic from 'lucide-react-native/icons/mic'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RangeCard } from '../common/RangeCard'
import { useDiscardGuard } from '../common/use-discard-guard'
import { useNoteFormatter } from '../common/use-note-formatter'
import { useSaveRange } from '../common/use-save-range'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { ErrorText } from '../ui/ErrorText'
import { IconButton } from '../ui/IconButton'
import { RowGroup, groupedRowStyles } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { RECORD_STEPS, type RecordStep } from './record-steps'

interface RecordResultProps {
  range: Required<VocalRange>
  onRecordStep(step: RecordStep): void
  onRemoveFalsetto(): void
}

export function RecordResult({
  range,
  onRecordStep,
  onRemoveFalsetto
}: RecordResultProps): ReactElement {
  const { t } = useTranslation()
  const formatNote = useNoteFormatter()
  const { discardSheet, allowLeaving } = useDiscardGuard(true)
  const saveRange = useSaveRange(allowLeaving)
  const problem = findRangeProblem(range)

  function renderStep(step: RecordStep): ReactElement {
    const note = range[step]
    const name = t(`record.steps.${step}.name`)
    const action = t(note === null ? 'range.setup.record' : 'record.retry')
    return (
      <View key={step} style={groupedRowStyles.row}>
        <View style={groupedRowStyles.label}>
          <Text variant="caption" color="textSecondary">
            {name}
          </Text>
          <Text variant={note === null ? 'body' : 'mono'}>
            {note === null ? t('record.steps.falsettoHigh.position') : formatNote(note)}
          </Text>
        </View>
        {step === 'falsettoHigh' && note !== null && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('record.removeFalsetto')}
            onPress={onRemoveFalsetto}
          />
        )}
        <Chip
          icon={Mic}
          label={action}
          accessibilityLabel={`${action}: ${name}`}
          onPress={() => onRecordStep(step)}
        />
      </View>
    )
  }

  return (
    <Screen
      header={<StackHeader title={t('record.title')} />}
      footer={
        <Button
          label={t('range.saveRange')}
          disabled={problem !== null}
          onPress={() => saveRange(range, 'recorded')}
        />
      }
    >
      <ScrollContent>
        {problem ? (
          <ErrorText>{t(`range.problem.${problem}`)}</ErrorText>
        ) : (
          <RangeCard title={t('range.yourRange')} range={range} />
        )}
        <RowGroup>{RECORD_STEPS.map(renderStep)}</RowGroup>
        <Text variant="caption" color="textSecondary">
          {t('record.privacy')}
        </Text>
      </ScrollContent>
      {discardSheet}
    </Screen>
  )
}
