import { countCodePoints } from '@keyhako/core'
import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { Section } from './Section'
import { inputStyles, SHARED_INPUT_PROPS } from './input-styles'
import { spacing, typography } from './tokens'
import { FieldScrollerContext } from './use-field-scroller'

// A controlled value or a `maxLength` breaks Japanese input on iOS, so neither is accepted.
interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string
  onChangeText(text: string): void
  error?: string
  /** Shows a count of code points against this limit. The form enforces the limit on save. */
  lengthLimit?: number
  isMonospaced?: boolean
  /** A control beside the input. */
  accessory?: ReactNode
}

export function TextField({
  label,
  onChangeText,
  error,
  lengthLimit,
  isMonospaced,
  accessory,
  defaultValue = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation()
  // A changed `defaultValue` rewrites the native text, so only the first one is used.
  const [initialText] = useState(defaultValue)
  const [length, setLength] = useState(() => countCodePoints(initialText))
  const [isFocused, setIsFocused] = useState(false)

  const fieldRef = useRef<View>(null)
  const keepFieldVisible = useContext(FieldScrollerContext)
  const [inputHeight, setInputHeight] = useState(0)
  useEffect(
    () => (isFocused ? keepFieldVisible?.(fieldRef.current!) : undefined),
    [keepFieldVisible, isFocused, inputHeight]
  )

  function handleChangeText(text: string): void {
    setLength(countCodePoints(text))
    onChangeText(text)
  }

  const counter = lengthLimit && length > 0 ? `${length}/${lengthLimit}` : undefined
  return (
    <View ref={fieldRef}>
      <Section label={label} error={error} annotation={counter}>
        <View style={styles.row}>
          <TextInput
            {...SHARED_INPUT_PROPS}
            {...inputProps}
            aria-label={label}
            defaultValue={initialText}
            // iOS's number pads have no return key, and show a button with this label instead.
            inputAccessoryViewButtonLabel={t('common.done')}
            onLayout={(event) => setInputHeight(event.nativeEvent.layout.height)}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              inputStyles.frame,
              inputStyles.text,
              isMonospaced && styles.monospaced,
              inputProps.multiline && styles.multiline,
              isFocused && inputStyles.focused,
              error !== undefined && inputStyles.invalid,
              inputProps.style
            ]}
          />
          {accessory}
        </View>
      </Section>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  monospaced: { fontFamily: typography.mono.fontFamily, fontWeight: '600' },
  multiline: {
    minHeight: 72,
    maxHeight: 160,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top'
  }
})
