import { getTopNote, isBlackKey, listNotes, type NoteRange, type VocalRange } from '@keyhako/core'

/** A key's edges, as percentages of the keyboard's width. */
export interface KeyBounds {
  left: number
  right: number
}

export type KeyboardLayout = ReadonlyMap<number, KeyBounds>

const MIN_SPAN_SEMITONES = 30
const MIN_MARGIN_SEMITONES = 2
const BLACK_KEY_WIDTH_RATIO = 0.6

/** The notes to draw so that every range shows with a margin. */
export function fitKeyboardSpan(ranges: readonly VocalRange[]): NoteRange {
  const low = Math.min(...ranges.map((range) => range.low))
  const high = Math.max(...ranges.map(getTopNote))
  const margin = Math.max(MIN_MARGIN_SEMITONES, Math.ceil((MIN_SPAN_SEMITONES - (high - low)) / 2))
  return { low: low - margin, high: high + margin }
}

/** Lays out `span`, widened to start and end on a white key. */
export function layOutKeyboard(span: NoteRange): KeyboardLayout {
  const notes = listNotes({
    low: isBlackKey(span.low) ? span.low - 1 : span.low,
    high: isBlackKey(span.high) ? span.high + 1 : span.high
  })
  const whiteKeyWidth = 100 / notes.filter((note) => !isBlackKey(note)).length
  const blackKeyHalfWidth = (whiteKeyWidth * BLACK_KEY_WIDTH_RATIO) / 2

  const layout = new Map<number, KeyBounds>()
  let edge = 0
  for (const note of notes) {
    if (isBlackKey(note)) {
      layout.set(note, { left: edge - blackKeyHalfWidth, right: edge + blackKeyHalfWidth })
    } else {
      layout.set(note, { left: edge, right: edge + whiteKeyWidth })
      edge += whiteKeyWidth
    }
  }
  return layout
}

/** Both notes must be in the layout. */
export function getRangeBounds(
  layout: KeyboardLayout,
  lowNote: number,
  highNote: number
): KeyBounds {
  return { left: layout.get(lowNote)!.left, right: layout.get(highNote)!.right }
}

export function getBoundsStyle({ left, right }: KeyBounds): {
  left: `${number}%`
  width: `${number}%`
} {
  return { left: `${left}%`, width: `${right - left}%` }
}
