import { SEMITONES_PER_OCTAVE } from './note-range'

const A4_NOTE = 69
const A4_HZ = 440

export function convertNoteToHz(note: number): number {
  return A4_HZ * 2 ** ((note - A4_NOTE) / SEMITONES_PER_OCTAVE)
}

/** Returns a fractional MIDI number. */
export function convertHzToNote(hz: number): number {
  return A4_NOTE + SEMITONES_PER_OCTAVE * Math.log2(hz / A4_HZ)
}
