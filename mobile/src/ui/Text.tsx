import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { colors, typography, type ColorName, type TextVariant } from './tokens'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
}

/** Type that is already large grows less with the system's text size, so that it still fits. */
const LARGE_TEXT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  monoDisplay: 1.4,
  title: 1.4,
  heading: 1.7,
  monoTitle: 1.7
}
const DEFAULT_MAX_SCALE = 2

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = LARGE_TEXT_MAX_SCALES[variant] ?? DEFAULT_MAX_SCALE,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create(typography)
