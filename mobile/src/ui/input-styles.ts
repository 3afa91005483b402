import { Platform, StyleSheet, type TextInputProps } from 'react-native'
import { colors, radii, typography } from './tokens'

export const SHARED_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textSecondary,
  // Android would draw an opaque highlight under the text, so it takes the colour from its theme.
  selectionColor: Platform.select({ ios: colors.accent }),
  maxFontSizeMultiplier: 2
} as const satisfies TextInputProps

export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.sunken
  },
  text: {
    flex: 1,
    minWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger }
})
