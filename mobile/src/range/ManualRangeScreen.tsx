import { findRangeProblem, type VocalRange } from '@keyhako/core'
import { useFormik, type FormikErrors } from 'formik'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { NotePicker } from '../common/NotePicker'
import { RangeCard } from '../common/RangeCard'
import { useSaveRange } from '../common/use-save-range'
import { useVocalRange } from '../data/hooks'
import { Button } from '../ui/Button'
import { Columns } from '../ui/Columns'
import { ErrorText } from '../ui/ErrorText'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { StackHeader } from '../ui/StackHeader'
import { Text } from '../ui/Text'

/** C3 to G4: where the pickers start for a singer with no range. */
const INITIAL_RANGE: VocalRange = { low: 48, high: 67, falsettoHigh: null }

export function ManualRangeScreen(): ReactElement {
  const { t } = useTranslation()
  const saveRange = useSaveRange()

  function validateRange(range: VocalRange): FormikErrors<VocalRange> {
    const problem = findRangeProblem(range)
    if (problem === null) return {}
    const message = t(`range.problem.${problem}`)
    return problem === 'falsettoNotHigher' ? { falsettoHigh: message } : { high: message }
  }

  const { values, errors, setFieldValue, submitForm } = useFormik({
    initialValues: useVocalRange() ?? INITIAL_RANGE,
    validate: validateRange,
    onSubmit: (range) => saveRange(range, 'manual')
  })

  return (
    <Screen
      header={<StackHeader title={t('range.manual.title')} />}
      footer={<Button label={t('range.saveRange')} onPress={submitForm} />}
    >
      <ScrollContent>
        <Text color="textSecondary">{t('range.manual.instruction')}</Text>
        <Columns>
          <NotePicker
            label={t('range.lowestNote')}
            note={values.low}
            onChange={(note) => setFieldValue('low', note)}
          />
          <NotePicker
            label={t('range.highestNote')}
            note={values.high}
            onChange={(note) => setFieldValue('high', note)}
          />
        </Columns>
        {errors.high && <ErrorText>{errors.high}</ErrorText>}
        <NotePicker
          isOptional
          label={t('range.manual.falsetto')}
          note={values.falsettoHigh ?? null}
          onChange={(note) => setFieldValue('falsettoHigh', note)}
          error={errors.falsettoHigh}
        />
        {findRangeProblem(values) === null && (
          <RangeCard title={t('range.yourRange')} range={values} />
        )}
      </ScrollContent>
    </Screen>
  )
}
