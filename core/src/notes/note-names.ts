import { SEMITONES_PER_OCTAVE } from './note-range'

export const NOTE_NAMINGS = ['scientific', 'karaoke'] as const
export type NoteNaming = (typeof NOTE_NAMINGS)[number]

const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B']

/** Karaoke bands change at A, not at C. The first band starts at A0. */
const KARAOKE_BANDS = ['lowlow', 'low', 'mid1', 'mid2', 'hi', 'hihi', 'hihihi', 'hihihihi']
const FIRST_BAND_NOTE = 21

const ACCIDENTAL_OFFSETS: Record<string, number> = { '#': 1, '♯': 1, b: -1, '♭': -1 }
const SCIENTIFIC_PATTERN = /^([a-g])([#♯b♭]?)(\d)$/
const KARAOKE_PATTERN = new RegExp(`^(${KARAOKE_BANDS.join('|')})([a-g])([#♯b♭]?)$`)

/** 0 for C, up to 11 for B. */
export function getPitchClass(note: number): number {
  return note - Math.floor(note / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE
}

export function isBlackKey(note: number): boolean {
  return PITCH_CLASSES[getPitchClass(note)]!.endsWith('#')
}

/** Formats 61 as "C#4" or "mid2C#". A note outside every karaoke band gets its scientific name. */
export function formatNote(note: number, naming: NoteNaming): string {
  const pitchName = PITCH_CLASSES[getPitchClass(note)]
  const band = KARAOKE_BANDS[Math.floor((note - FIRST_BAND_NOTE) / SEMITONES_PER_OCTAVE)]
  if (naming === 'karaoke' && band) return `${band}${pitchName}`
  return `${pitchName}${Math.floor(note / SEMITONES_PER_OCTAVE) - 1}`
}

/** Parses "61", "C#4", "Db4" or "mid2C#", in any case or width. Returns null for other text. */
export function parseNote(text: string): number | null {
  const name = text.normalize('NFKC').replace(/\s/g, '').toLowerCase()
  if (/^\d{1,3}$/.test(name)) return Number(name)

  const scientificMatch = SCIENTIFIC_PATTERN.exec(name)
  if (scientificMatch) {
    const [, letter = '', accidental = '', octave] = scientificMatch
    const octaveStart = (Number(octave) + 1) * SEMITONES_PER_OCTAVE
    return findNoteFrom(octaveStart, letter, accidental)
  }

  const karaokeMatch = KARAOKE_PATTERN.exec(name)
  if (karaokeMatch) {
    const [, band = '', letter = '', accidental = ''] = karaokeMatch
    const bandStart = FIRST_BAND_NOTE + KARAOKE_BANDS.indexOf(band) * SEMITONES_PER_OCTAVE
    return findNoteFrom(bandStart, letter, accidental)
  }
  return null
}

/** The first note named `letter` at or above `startNote`, moved by `accidental`. */
function findNoteFrom(startNote: number, letter: string, accidental: string): number {
  const distance = getPitchClass(PITCH_CLASSES.indexOf(letter.toUpperCase()) - startNote)
  return startNote + distance + (ACCIDENTAL_OFFSETS[accidental] ?? 0)
}
