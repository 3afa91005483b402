import type { TextStyle } from 'react-native'

export const colors = {
  background: '#12100d',
  sunken: '#0f0d0a',
  panel: '#1b1814',
  raised: '#1e1a15',
  toast: '#2b251d',
  glow: '#3d2a10',
  card: 'rgba(255,255,255,0.045)',
  control: 'rgba(255,255,255,0.07)',
  scrim: 'rgba(0,0,0,0.6)',
  line: 'rgba(255,240,214,0.08)',
  lineStrong: 'rgba(255,240,214,0.2)',
  text: '#f4efe6',
  textSecondary: '#b3a894',
  /** For outlines and inactive marks. Too faint for text. */
  inactive: '#7d7465',
  neutral: '#4a4338',
  accent: '#ffa028',
  accentSoft: 'rgba(255,160,40,0.13)',
  onAccent: '#241705',
  voice: '#27e7bb',
  star: '#ffc53d',
  success: '#58d68a',
  danger: '#ff7a5c'
} as const
export type ColorName = keyof typeof colors

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const

export const radii = { segment: 11, control: 14, card: 17, sheet: 22, pill: 999 } as const

export const MIN_TOUCH_SIZE = 44

/** How far the system's text size enlarges text that has no room to wrap. */
export const CONFINED_TEXT_MAX_SCALE = 1.4

export const fontFamilies = { sans: 'Bricolage Grotesque', mono: 'Martian Mono' } as const

const { sans, mono } = fontFamilies

export const typography = {
  display: { fontFamily: sans, fontWeight: '700', fontSize: 38, lineHeight: 44 },
  title: { fontFamily: sans, fontWeight: '700', fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: sans, fontWeight: '700', fontSize: 21, lineHeight: 27 },
  strong: { fontFamily: sans, fontWeight: '600', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: sans, fontWeight: '400', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: sans, fontWeight: '600', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: sans, fontWeight: '400', fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: sans, fontWeight: '600', fontSize: 11, lineHeight: 14 },
  monoDisplay: { fontFamily: mono, fontWeight: '700', fontSize: 40, lineHeight: 50 },
  monoTitle: { fontFamily: mono, fontWeight: '700', fontSize: 20, lineHeight: 28 },
  mono: { fontFamily: mono, fontWeight: '700', fontSize: 15, lineHeight: 20 },
  monoCaption: { fontFamily: mono, fontWeight: '600', fontSize: 12, lineHeight: 18 },
  monoMicro: { fontFamily: mono, fontWeight: '600', fontSize: 10, lineHeight: 14 }
} as const satisfies Record<string, TextStyle>
export type TextVariant = keyof typeof typography

const HUES = ['#ff5c65', '#ffc53d', '#7c9cff', '#f98424', '#da81da', '#27e7bb'] as const

/** Consecutive indexes get different hues. */
export function getHue(index: number): string {
  return HUES[index % HUES.length]!
}

/** The hue of a song's tile. The same text always gets the same hue. */
export function pickHue(text: string): string {
  const codeSum = Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return getHue(codeSum)
}

/** `hexColor` has six digits, and `opacity` runs from 0 to 1. */
export function addOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  )
}
