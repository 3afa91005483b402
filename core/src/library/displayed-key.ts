import { suggestKey, type KeySuggestion, type SongKey } from '../key'
import type { VocalRange } from '../notes'
import { getSongRange, type Song } from './song'

export type KeySource = 'planned' | 'last' | 'suggested'

export interface DisplayedKey extends SongKey {
  source: KeySource
}

/** Search and Discover rows are 'browse' rows. The singer's lists and history are 'own' rows. */
export type RowKind = 'browse' | 'own'

const KEY_PRECEDENCE: Record<RowKind, KeySource[]> = {
  browse: ['suggested', 'last'],
  own: ['planned', 'last', 'suggested']
}

export function chooseDisplayedKey(
  rowKind: RowKind,
  keys: Record<KeySource, SongKey | null>
): DisplayedKey | null {
  for (const source of KEY_PRECEDENCE[rowKind]) {
    const key = keys[source]
    if (key) return { keyShift: key.keyShift, octaveShift: key.octaveShift, source }
  }
  return null
}

/** Null unless both the singer's range and the song's are known. */
export function suggestKeyForSong(
  voice: VocalRange | null,
  song: Song | undefined
): KeySuggestion | null {
  const songRange = song && getSongRange(song)
  return voice && songRange ? suggestKey(voice, songRange) : null
}
