import { MAX_LENGTH, type SongRef } from '@keyhako/core'
import { useNavigation } from '@react-navigation/native'
import type { FormikProps } from 'formik'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyInput } from '../common/KeyInput'
import { SongHeading } from '../common/SongHeading'
import { ScrollContent } from '../ui/ScrollContent'
import { TextField } from '../ui/TextField'
import { spacing } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'
import { useScrollToError } from '../ui/use-scroll-to-error'
import { DateChip } from './DateChip'
import type { LogFormValues } from './log-form-values'
import { MachineChip } from './MachineChip'
import { MoodInput } from './MoodInput'
import { RatingInput } from './RatingInput'

interface LogFormFieldsProps {
  songRef: SongRef
  form: FormikProps<LogFormValues>
}

export function LogFormFields({ songRef, form }: LogFormFieldsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { values, setFieldValue, setValues } = form
  const errors = form.submitCount > 0 ? form.errors : {}
  const { scrollRef, trackField } = useScrollToError(form)

  return (
    <ScrollContent ref={scrollRef}>
      <View style={styles.songRow}>
        <Touchable
          style={styles.song}
          onPress={() => navigation.navigate('SongDetail', { songRef, isOverLogForm: true })}
        >
          <SongHeading songRef={songRef} />
        </Touchable>
        <DateChip sungAt={values.sungAt} onChange={(sungAt) => setFieldValue('sungAt', sungAt)} />
      </View>
      <KeyInput
        label={t('key.label')}
        songRef={songRef}
        songKey={values.key}
        onChange={(key) => setFieldValue('key', key)}
      />
      <View onLayout={trackField('rating')}>
        <RatingInput
          rating={values.rating}
          error={errors.rating}
          onChange={(rating) => setFieldValue('rating', rating)}
        />
      </View>
      <View onLayout={trackField('scoreText')}>
        <TextField
          isMonospaced
          label={t('log.form.score')}
          placeholder={t('log.form.optional')}
          inputMode="decimal"
          defaultValue={values.scoreText}
          error={errors.scoreText}
          onChangeText={(text) => setFieldValue('scoreText', text)}
          accessory={
            <MachineChip
              machine={values.machine}
              onChange={(machine) => setFieldValue('machine', machine)}
            />
          }
        />
      </View>
      <View onLayout={trackField('newTagText')}>
        <MoodInput
          selection={values}
          error={form.errors.newTagText}
          onChange={(selection) => setValues((current) => ({ ...current, ...selection }))}
        />
      </View>
      <View onLayout={trackField('memo')}>
        <TextField
          multiline
          label={t('log.form.memo')}
          placeholder={t('log.form.memoPlaceholder')}
          lengthLimit={MAX_LENGTH.memo}
          defaultValue={values.memo}
          error={errors.memo}
          onChangeText={(text) => setFieldValue('memo', text)}
        />
      </View>
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  songRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  song: { flexGrow: 1, flexBasis: 190 }
})
