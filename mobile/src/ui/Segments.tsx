import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Option } from './option'
import { Text } from './Text'
import { CONFINED_TEXT_MAX_SCALE, MIN_TOUCH_SIZE, colors, radii, spacing } from './tokens'
import { Touchable } from './Touchable'

interface SegmentsProps<Value> {
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

export function Segments<Value extends string>({
  options,
  value,
  onChange
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              maxFontSizeMultiplier={CONFINED_TEXT_MAX_SCALE}
              variant="label"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.segment
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 14, textAlign: 'center' }
})
