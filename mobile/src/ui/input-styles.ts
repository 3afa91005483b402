import { StyleSheet, type TextInputProps } from 'react-native'
import { colors, radii, typography } from './tokens'

export const SHARED_INPUT_PROPS = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accent,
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
  // The frame's border shows focus, so the input draws no outline of its own.
  text: {
    flex: 1,
    minWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger }
})
