import { getTopNote, type VocalRange } from '@keyhako/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../Text'
import { addOpacity, colors, type ColorName, type TextVariant } from '../tokens'
import { getBoundsStyle, getRangeBounds, type KeyboardLayout } from './keyboard-layout'

export interface Band {
  label: string
  range: VocalRange
  color: 'neutral' | 'accent' | 'voice'
}

interface RangeBandProps {
  band: Band
  layout: KeyboardLayout
  stripWidth: number
  formatNote(note: number): string
}

/** Generous widths in points, for deciding whether the text fits inside the band. */
const LATIN_CHARACTER_WIDTH = 7
const JAPANESE_CHARACTER_WIDTH = 11
const TEXT_PADDING = 20

/** A range as a bar above the keys, with its falsetto as a dashed extension. */
export function RangeBand({
  band: { label, range, color },
  layout,
  stripWidth,
  formatNote
}: RangeBandProps): ReactElement {
  const chestBounds = getRangeBounds(layout, range.low, range.high)
  const fullBounds = getRangeBounds(layout, range.low, getTopNote(range))
  const lowName = formatNote(range.low)
  const highName = formatNote(range.high)
  const bandWidth = ((chestBounds.right - chestBounds.left) / 100) * stripWidth
  const hasRoomForNotes = bandWidth >= estimateTextWidth(lowName + label + highName)
  const hasRoomForLabel = bandWidth >= estimateTextWidth(label)
  const textColor = color === 'neutral' ? 'text' : 'onAccent'

  const isRoomierOnLeft = chestBounds.left > 100 - chestBounds.right
  const outsideBounds = isRoomierOnLeft
    ? { left: 0, right: chestBounds.left }
    : { left: chestBounds.right, right: 100 }
  const outsideWidth = ((outsideBounds.right - outsideBounds.left) / 100) * stripWidth
  const outsideText = `${hasRoomForLabel ? '' : `${label} `}${lowName}–${highName}`
  const adjacentNoteName = isRoomierOnLeft ? lowName : highName
  const hasRoomOutside = !hasRoomForLabel || outsideWidth >= estimateTextWidth(outsideText)
  const falsettoColors = {
    borderColor: color === 'neutral' ? colors.inactive : colors[color],
    backgroundColor: addOpacity(colors[color], 0.16)
  }

  return (
    <View style={styles.lane}>
      {getTopNote(range) > range.high && (
        <View style={[styles.band, styles.falsetto, getBoundsStyle(fullBounds), falsettoColors]} />
      )}
      <View
        style={[
          styles.band,
          !hasRoomForNotes && styles.centred,
          getBoundsStyle(chestBounds),
          { backgroundColor: colors[color] }
        ]}
      >
        {hasRoomForNotes && renderText(lowName, 'monoMicro', textColor)}
        {hasRoomForLabel && renderText(label, 'micro', textColor)}
        {hasRoomForNotes && renderText(highName, 'monoMicro', textColor)}
      </View>
      {!hasRoomForNotes && (
        <View
          style={[styles.band, getBoundsStyle(outsideBounds), isRoomierOnLeft && styles.endAligned]}
        >
          {renderText(hasRoomOutside ? outsideText : adjacentNoteName, 'micro', 'textSecondary')}
        </View>
      )}
    </View>
  )
}

function renderText(text: string, variant: TextVariant, color: ColorName): ReactElement {
  return (
    <Text variant={variant} color={color} allowFontScaling={false} numberOfLines={1}>
      {text}
    </Text>
  )
}

function estimateTextWidth(text: string): number {
  return Array.from(text).reduce(
    (width, character) =>
      width + (character >= '\u3000' ? JAPANESE_CHARACTER_WIDTH : LATIN_CHARACTER_WIDTH),
    TEXT_PADDING
  )
}

const styles = StyleSheet.create({
  lane: { height: 22 },
  band: {
    position: 'absolute',
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    borderRadius: 7
  },
  falsetto: { borderWidth: 1, borderStyle: 'dashed' },
  centred: { justifyContent: 'center' },
  endAligned: { justifyContent: 'flex-end' }
})
