import { MAX_LENGTH } from '@keyhako/core'
import type { FormikProps } from 'formik'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { NotePicker } from '../common/NotePicker'
import { Columns } from '../ui/Columns'
import { ErrorText } from '../ui/ErrorText'
import { ScrollContent } from '../ui/ScrollContent'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { spacing } from '../ui/tokens'
import { useScrollToError } from '../ui/use-scroll-to-error'
import type { CustomSongValues } from './custom-song-values'

interface CustomSongFieldsProps {
  form: FormikProps<CustomSongValues>
  /** Shown under the title and artist. */
  children?: ReactNode
}

export function CustomSongFields({ form, children }: CustomSongFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { values, setFieldValue } = form
  const errors = form.submitCount > 0 ? form.errors : {}
  const { scrollRef, trackField } = useScrollToError(form)

  return (
    <ScrollContent ref={scrollRef}>
      {(['title', 'artist'] as const).map((field) => (
        <View key={field} onLayout={trackField(field)}>
          <TextField
            label={t(`song.custom.${field}`)}
            autoFocus={field === 'title' && form.initialValues.title === ''}
            autoCapitalize="words"
            lengthLimit={MAX_LENGTH[field]}
            defaultValue={values[field]}
            error={errors[field]}
            onChangeText={(text) => setFieldValue(field, text)}
          />
        </View>
      ))}
      {children}
      <View onLayout={trackField('originalHigh')} style={styles.range}>
        <Text color="textSecondary">{t('song.custom.rangeHint')}</Text>
        <Columns>
          <NotePicker
            isOptional
            label={t('range.lowestNote')}
            note={values.originalLow}
            onChange={(note) => setFieldValue('originalLow', note)}
          />
          <NotePicker
            isOptional
            label={t('range.highestNote')}
            note={values.originalHigh}
            onChange={(note) => setFieldValue('originalHigh', note)}
          />
        </Columns>
        {errors.originalHigh && <ErrorText>{errors.originalHigh}</ErrorText>}
      </View>
    </ScrollContent>
  )
}

const styles = StyleSheet.create({
  range: { gap: spacing.sm, paddingTop: spacing.md }
})
