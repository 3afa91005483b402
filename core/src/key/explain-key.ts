import { getTopNote, type VocalRange } from '../notes'
import { measureKeyFit, type KeyFit } from './key-fit'
import { KEY_SHIFTS, ORIGINAL_KEY, countSemitones, type SongKey } from './song-key'

export interface KeyExplanation {
  fit: KeyFit
  /** The end of the singer's range that the song touches. Null if it touches none and is off centre. */
  decidedBy: 'topNote' | 'lowNote' | 'centre' | null
  /** The keys, at the same octave, that fit as well as this one. Null if this one does not fit. */
  fittingKeys: { lowest: number; highest: number } | null
  /** The song's top note is above the chest range and within the singer's falsetto. */
  needsFalsetto: boolean
  originalKeyFit: KeyFit
  /** Semitones by which the song's own falsetto passes the singer's top note. */
  songFalsettoExcess: number
}

/** The facts behind a key, for the sentences on the song detail screen. */
export function explainKey(voice: VocalRange, song: VocalRange, key: SongKey): KeyExplanation {
  const shift = countSemitones(key)
  const fit = measureKeyFit(voice, song, key)
  return {
    fit,
    decidedBy: findDecidingEnd(voice, song, shift),
    fittingKeys: findFittingKeys(voice, song, key.octaveShift, fit.status),
    needsFalsetto: song.high + shift > voice.high && fit.semitonesAbove === 0,
    originalKeyFit: measureKeyFit(voice, song, ORIGINAL_KEY),
    songFalsettoExcess:
      song.falsettoHigh == null ? 0 : Math.max(0, song.falsettoHigh + shift - getTopNote(voice))
  }
}

function findDecidingEnd(
  voice: VocalRange,
  song: VocalRange,
  shift: number
): KeyExplanation['decidedBy'] {
  const songTop = song.high + shift
  if (songTop === voice.high || songTop === getTopNote(voice)) return 'topNote'
  const marginBelow = song.low + shift - voice.low
  if (marginBelow === 0) return 'lowNote'
  const marginAbove = voice.high - songTop
  return marginBelow > 0 && Math.abs(marginAbove - marginBelow) <= 1 ? 'centre' : null
}

function findFittingKeys(
  voice: VocalRange,
  song: VocalRange,
  octaveShift: number,
  status: KeyFit['status']
): KeyExplanation['fittingKeys'] {
  if (status === 'outOfRange') return null
  const keyShifts = KEY_SHIFTS.filter(
    (keyShift) => measureKeyFit(voice, song, { keyShift, octaveShift }).status === status
  )
  return { lowest: Math.min(...keyShifts), highest: Math.max(...keyShifts) }
}
