import { containsNote, getPitchClass, getTopNote, isBlackKey, type VocalRange } from '@keyhako/core'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View, type TextStyle } from 'react-native'
import { Text } from '../Text'
import { colors } from '../tokens'
import { getBoundsStyle, type KeyBounds, type KeyboardLayout } from './keyboard-layout'

interface PianoKeysProps {
  layout: KeyboardLayout
  highlightedRange: VocalRange | null
  formatNote(note: number): string
  onPressNote?(note: number): void
}

export function PianoKeys({
  layout,
  highlightedRange,
  formatNote,
  onPressNote
}: PianoKeysProps): ReactElement {
  const keys = Array.from(layout)
  return (
    <View>
      <View style={styles.keys}>
        {keys.map(([note, bounds]) => {
          const keyStyle = [
            isBlackKey(note) ? styles.blackKey : styles.whiteKey,
            getBoundsStyle(bounds),
            { backgroundColor: getKeyColor(note, highlightedRange) }
          ]
          if (!onPressNote) return <View key={note} style={keyStyle} />
          return (
            <Pressable
              key={note}
              accessible={false}
              tabIndex={-1}
              onPress={() => onPressNote(note)}
              style={({ pressed }) => [keyStyle, pressed && styles.pressed]}
            />
          )
        })}
      </View>
      <View style={styles.labels}>
        {keys
          .filter(([note]) => getPitchClass(note) === 0)
          .map(([note, bounds]) => (
            <Text
              key={note}
              variant="monoMicro"
              color="textSecondary"
              allowFontScaling={false}
              style={[styles.label, getLabelPosition(bounds)]}
            >
              {formatNote(note)}
            </Text>
          ))}
      </View>
    </View>
  )
}

/** A label is centred under its key, except at an end of the strip, which it would overhang. */
function getLabelPosition({ left, right }: KeyBounds): TextStyle {
  const centre = (left + right) / 2
  if (centre < EDGE_PERCENT) return { left: 0, textAlign: 'left' }
  if (centre > 100 - EDGE_PERCENT) return { right: 0, textAlign: 'right' }
  return { left: `${centre}%`, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' }
}

function getKeyColor(note: number, range: VocalRange | null): string {
  const isOnlyNote = range?.low === note && range.high === note
  if (isBlackKey(note)) return isOnlyNote ? colors.text : colors.sunken
  if (range === null) return colors.neutral
  if (containsNote(range, note)) return colors.text
  const isFalsetto = note > range.high && note <= getTopNote(range)
  return isFalsetto ? colors.textSecondary : colors.neutral
}

const LABEL_WIDTH = 64
const EDGE_PERCENT = 3

const styles = StyleSheet.create({
  keys: { height: 60 },
  whiteKey: {
    position: 'absolute',
    height: '100%',
    borderRightWidth: 1,
    borderRightColor: colors.panel,
    borderRadius: 3
  },
  blackKey: {
    position: 'absolute',
    height: '60%',
    zIndex: 1,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2
  },
  pressed: { backgroundColor: colors.accent },
  labels: { height: 18 },
  label: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH
  }
})
