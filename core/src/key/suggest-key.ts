import { MAX_KEY_SHIFT } from '../contract'
import { SEMITONES_PER_OCTAVE, getTopNote, type NoteRange, type VocalRange } from '../notes'
import { measureKeyFit, type KeyFit } from './key-fit'
import { clampKeyShift, type SongKey } from './song-key'

export interface KeySuggestion extends SongKey {
  /** The other candidate, when the required shift is beyond ±7. */
  alternative: SongKey | null
}

export function suggestKey(voice: VocalRange, song: NoteRange): KeySuggestion {
  const requiredShift = computeRequiredShift(voice, song)
  if (Math.abs(requiredShift) <= MAX_KEY_SHIFT) {
    return { keyShift: requiredShift, octaveShift: 0, alternative: null }
  }

  const clampedKey = { keyShift: clampKeyShift(requiredShift), octaveShift: 0 }
  const octaveKey = splitOctaves(requiredShift)
  const clampedFit = measureKeyFit(voice, song, clampedKey)
  return isFitAsGood(clampedFit, measureKeyFit(voice, song, octaveKey))
    ? { ...clampedKey, alternative: octaveKey }
    : { ...octaveKey, alternative: clampedKey }
}

/** Centres the song on the chest range, then fits the low note, then the top note, which wins. */
function computeRequiredShift(voice: VocalRange, song: NoteRange): number {
  const centredShift = Math.round((voice.low + voice.high - song.low - song.high) / 2)
  const raisedShift = Math.max(centredShift, voice.low - song.low)
  const shift = Math.min(raisedShift, getTopNote(voice) - song.high)
  // Math.round(-0.5) is negative zero.
  return shift === 0 ? 0 : shift
}

/** Removes the fewest octaves from `shift` that bring it within ±7. */
function splitOctaves(shift: number): SongKey {
  const octaveCount = Math.ceil((Math.abs(shift) - MAX_KEY_SHIFT) / SEMITONES_PER_OCTAVE)
  const octaveShift = Math.sign(shift) * octaveCount
  return { keyShift: shift - octaveShift * SEMITONES_PER_OCTAVE, octaveShift }
}

function isFitAsGood(candidate: KeyFit, reference: KeyFit): boolean {
  if (reference.status === 'fits') return candidate.status === 'fits'
  return (
    candidate.semitonesAbove <= reference.semitonesAbove &&
    candidate.semitonesBelow <= reference.semitonesBelow
  )
}
