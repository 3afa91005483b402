import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { colors, typography, type ColorName, type TextVariant } from './tokens'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
}

/** Type that is already large grows less with the system's text size, so that it still fits. */
const LARGE_FONT_SIZE = 20
const LARGE_TEXT_MAX_SCALE = 1.4
const SMALL_TEXT_MAX_SCALE = 2

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : SMALL_TEXT_MAX_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create(typography)
