import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { ScreenProps } from '../app/routes'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'
import { CONFINED_TEXT_MAX_SCALE } from '../ui/tokens'
import { ListeningView } from './ListeningView'
import { MicrophoneProblemView } from './MicrophoneProblemView'
import { NO_RECORDED_NOTES, findNextStep, type RecordStep } from './record-steps'
import { RecordResult } from './RecordResult'
import { useNoteRecording } from './use-note-recording'

export function RecordRangeScreen({ navigation }: ScreenProps<'RecordRange'>): ReactElement {
  const { t } = useTranslation()
  const [notes, setNotes] = useState(NO_RECORDED_NOTES)
  /** A step that the singer asked for: a retry, or the optional falsetto. */
  const [chosenStep, setChosenStep] = useState<RecordStep | null>(null)
  const step = chosenStep ?? findNextStep(notes)

  function setNote(noteStep: RecordStep, note: number | null): void {
    setNotes((current) => ({ ...current, [noteStep]: note }))
    setChosenStep(null)
  }

  const { status, values, microphone } = useNoteRecording(step, setNote)

  if (step === null) {
    const range = { low: notes.low!, high: notes.high!, falsettoHigh: notes.falsettoHigh }
    return (
      <RecordResult
        range={range}
        onRecordStep={setChosenStep}
        onRemoveFalsetto={() => setNote('falsettoHigh', null)}
      />
    )
  }

  return (
    <Screen
      header={
        <StackHeader title={t('record.title')}>
          {microphone.problem === null && (
            <Text
              maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
              variant="caption"
              color="textSecondary"
              style={styles.position}
            >
              {t(`record.steps.${step}.position`)}
            </Text>
          )}
        </StackHeader>
      }
      footer={
        findNextStep(notes) === null ? (
          <Button
            variant="quiet"
            label={t('record.backToResult')}
            onPress={() => setChosenStep(null)}
          />
        ) : (
          <Button
            variant={microphone.problem ? 'secondary' : 'quiet'}
            label={t('range.setup.manual')}
            onPress={() => navigation.replace('ManualRange')}
          />
        )
      }
    >
      {microphone.problem ? (
        <MicrophoneProblemView problem={microphone.problem} microphone={microphone} />
      ) : (
        <ListeningView
          step={step}
          status={status}
          values={values}
          lowNote={step === 'high' ? notes.low : null}
          onRetryLow={() => setChosenStep('low')}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: 10 }
})
