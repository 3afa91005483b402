import { SINGING_RANGE } from '@keyhako/core'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useNoteFormatter } from '../common/use-note-formatter'
import { Banner } from '../ui/Banner'
import { Card } from '../ui/Card'
import { ErrorText } from '../ui/ErrorText'
import { KeyboardStrip } from '../ui/keyboard/KeyboardStrip'
import { ScrollContent } from '../ui/ScrollContent'
import { Text } from '../ui/Text'
import { PitchDisplay } from './PitchDisplay'
import type { RecordStep } from './record-steps'
import type { LiveStatus, LiveValues } from './use-note-recording'

interface ListeningViewProps {
  step: RecordStep
  status: LiveStatus
  values: LiveValues
  /** The note accepted in the first step, while the second is under way. */
  lowNote: number | null
  onRetryLow(): void
}

export function ListeningView({
  step,
  status,
  values,
  lowNote,
  onRetryLow
}: ListeningViewProps): ReactElement {
  const { t } = useTranslation()
  const formatNote = useNoteFormatter()
  const { phase, note, failure, outOfRangeSide } = status
  const instruction = t(`record.steps.${step}.instruction`)
  useEffect(() => AccessibilityInfo.announceForAccessibility(instruction), [instruction])

  function renderHint(): ReactElement {
    if (outOfRangeSide) {
      const limit = formatNote(outOfRangeSide === 'below' ? SINGING_RANGE.low : SINGING_RANGE.high)
      return <ErrorText>{t(`record.outOfRange.${outOfRangeSide}`, { limit })}</ErrorText>
    }
    if (failure)
      return (
        <ErrorText>{t('record.noSteadyNote', { hint: t(`record.hints.${failure}`) })}</ErrorText>
      )
    return <Text color="textSecondary">{t('record.hold')}</Text>
  }

  return (
    <ScrollContent>
      <Text role="heading" variant="title">
        {instruction}
      </Text>
      <View style={styles.hint}>{renderHint()}</View>
      {lowNote !== null && (
        <Banner
          icon={CircleCheck}
          message={t('record.lowAccepted', { note: formatNote(lowNote) })}
          action={{ label: t('record.retry'), onPress: onRetryLow }}
        />
      )}
      <PitchDisplay values={values}>
        <Text
          variant="monoDisplay"
          color={note === null ? 'textSecondary' : 'text'}
          allowFontScaling={false}
          style={styles.note}
        >
          {note === null ? '–' : formatNote(note)}
        </Text>
        <Text
          variant="label"
          color={phase === 'holding' ? 'success' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {t(`record.phases.${phase}`)}
        </Text>
      </PitchDisplay>
      <Card>
        {/* The keys are silent here, because the microphone would take their tone for the voice. */}
        <KeyboardStrip
          span={SINGING_RANGE}
          highlightedRange={note === null ? null : { low: note, high: note }}
          formatNote={formatNote}
        />
      </Card>
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  hint: { minHeight: 36 },
  note: { fontSize: 38 }
})
