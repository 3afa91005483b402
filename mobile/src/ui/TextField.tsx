import { countCodePoints } from '@keyhako/core'
import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { Section } from './Section'
import { inputStyles, SHARED_INPUT_PROPS } from './input-styles'
import { spacing, typography } from './tokens'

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
  // A changed `defaultValue` rewrites the native text, so only the first one is used.
  const [initialText] = useState(defaultValue)
  const [length, setLength] = useState(() => countCodePoints(initialText))
  const [isFocused, setIsFocused] = useState(false)

  function handleChangeText(text: string): void {
    setLength(countCodePoints(text))
    onChangeText(text)
  }

  const counter = lengthLimit && length > 0 ? `${length}/${lengthLimit}` : undefined
  return (
    <Section label={label} error={error} annotation={counter}>
      <View style={styles.row}>
        <TextInput
          {...SHARED_INPUT_PROPS}
          {...inputProps}
          aria-label={label}
          defaultValue={initialText}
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
