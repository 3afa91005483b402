import { Picker } from '@react-native-picker/picker'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Section } from './Section'
import { inputStyles } from './input-styles'
import type { Option } from './option'
import { colors, fontFamilies, spacing } from './tokens'

interface PickerFieldProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
  error?: string
}

/** The platform's picker: a wheel on iOS, a dialog on Android. */
export function PickerField<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  error
}: PickerFieldProps<Value>): ReactElement {
  return (
    <Section label={label} error={error}>
      <View style={[inputStyles.frame, styles.frame, error !== undefined && inputStyles.invalid]}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={String(value)}
          onValueChange={(_text, index) => onChange(options[index]!.value)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item
              key={String(option.value)}
              value={String(option.value)}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.sm, overflow: 'hidden' },
  picker: {
    minHeight: 50,
    borderWidth: 0,
    backgroundColor: colors.sunken,
    color: colors.text,
    fontFamily: fontFamilies.sans,
    fontWeight: '600',
    fontSize: 17
  },
  wheel: {
    height: 132,
    color: colors.text,
    fontFamily: fontFamilies.sans,
    fontWeight: '600',
    fontSize: 19
  }
})
