import { SINGING_RANGE, type NoteRange, type VocalRange } from '@keyhako/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { fitKeyboardSpan, layOutKeyboard } from './keyboard-layout'
import { PianoKeys } from './PianoKeys'
import { RangeBand, type Band } from './RangeBand'

export interface KeyboardStripProps {
  /** The keys drawn in white. */
  highlightedRange: VocalRange | null
  /** Drawn above the keys, top first. */
  bands?: readonly Band[]
  /** The notes to draw, which must hold every band. By default the span fits the ranges. */
  span?: NoteRange
  formatNote(note: number): string
  onPressNote?(note: number): void
}

/** The strip's width on a typical phone, used until it has been measured. */
const ESTIMATED_WIDTH = 320

/** The app's one picture of range. */
export function KeyboardStrip({
  highlightedRange,
  bands = [],
  span,
  formatNote,
  onPressNote
}: KeyboardStripProps): ReactElement {
  const { t } = useTranslation()
  const [width, setWidth] = useState(ESTIMATED_WIDTH)
  const ranges = bands.map((band) => band.range).concat(highlightedRange ?? [])
  const layout = layOutKeyboard(
    span ?? (ranges.length > 0 ? fitKeyboardSpan(ranges) : SINGING_RANGE)
  )

  function describeRange(label: string, { low, high, falsettoHigh }: VocalRange): string {
    const names = { label, low: formatNote(low), high: formatNote(high) }
    return falsettoHigh == null
      ? t('strip.range', names)
      : t('strip.rangeWithFalsetto', { ...names, falsetto: formatNote(falsettoHigh) })
  }

  function describeStrip(): string {
    if (bands.length > 0)
      return bands.map((band) => describeRange(band.label, band.range)).join(' ')
    return highlightedRange
      ? describeRange(t('strip.keyboard'), highlightedRange)
      : t('strip.keyboard')
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeStrip()}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      style={styles.strip}
    >
      {bands.map((band) => (
        <RangeBand
          key={band.label}
          band={band}
          layout={layout}
          stripWidth={width}
          formatNote={formatNote}
        />
      ))}
      <PianoKeys
        layout={layout}
        highlightedRange={highlightedRange}
        formatNote={formatNote}
        onPressNote={onPressNote}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { gap: 5 }
})
