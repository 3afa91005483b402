/** Notes are MIDI numbers: C4 is 60. Both ends are inclusive. */
export interface NoteRange {
  low: number
  high: number
}

/** A chest range, with the top falsetto note where one is known. */
export interface VocalRange extends NoteRange {
  falsettoHigh?: number | null
}

export const SEMITONES_PER_OCTAVE = 12

/** C2 to C6: the notes that a singer can record or pick. */
export const SINGING_RANGE: NoteRange = { low: 36, high: 84 }

export function listNotes({ low, high }: NoteRange): number[] {
  return Array.from({ length: high - low + 1 }, (_, index) => low + index)
}

export function containsNote({ low, high }: NoteRange, note: number): boolean {
  return note >= low && note <= high
}

export function transposeRange(range: VocalRange, semitones: number): VocalRange {
  return {
    low: range.low + semitones,
    high: range.high + semitones,
    falsettoHigh: range.falsettoHigh == null ? null : range.falsettoHigh + semitones
  }
}

/** The highest reachable note: the falsetto top if there is one, else the chest top. */
export function getTopNote(range: VocalRange): number {
  return Math.max(range.high, range.falsettoHigh ?? range.high)
}

export function isSameRange(first: VocalRange, second: VocalRange): boolean {
  return (
    first.low === second.low &&
    first.high === second.high &&
    (first.falsettoHigh ?? null) === (second.falsettoHigh ?? null)
  )
}
