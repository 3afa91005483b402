import { getTopNote, type NoteRange, type VocalRange } from '../notes'
import { countSemitones, type SongKey } from './song-key'

export interface KeyFit {
  status: 'fits' | 'fitsWithFalsetto' | 'outOfRange'
  /** Semitones by which the song's low note is under the singer's. */
  semitonesBelow: number
  /** Semitones by which the song's top note is over the singer's, falsetto included. */
  semitonesAbove: number
}

export function measureKeyFit(voice: VocalRange, song: NoteRange, key: SongKey): KeyFit {
  const shift = countSemitones(key)
  const semitonesBelow = Math.max(0, voice.low - (song.low + shift))
  const semitonesAbove = Math.max(0, song.high + shift - getTopNote(voice))
  if (semitonesBelow > 0 || semitonesAbove > 0) {
    return { status: 'outOfRange', semitonesBelow, semitonesAbove }
  }
  const status = song.high + shift > voice.high ? 'fitsWithFalsetto' : 'fits'
  return { status, semitonesBelow, semitonesAbove }
}
