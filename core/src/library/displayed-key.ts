import {
  ORIGINAL_KEY,
  copyKey,
  measureKeyFit,
  suggestKey,
  type KeySuggestion,
  type SongKey
} from '../key'
import type { VocalRange } from '../notes'
import { getSongRange, type Song } from './song'

export interface KnownKeys {
  planned: SongKey | null
  last: SongKey | null
  suggested: KeySuggestion | null
}

export type KeySource = keyof KnownKeys

export interface DisplayedKey extends SongKey {
  source: KeySource
}

/** Search and Discover rows are 'browse' rows. The singer's lists and history are 'own' rows. */
export type RowKind = 'browse' | 'own'

const KEY_PRECEDENCE: Record<RowKind, KeySource[]> = {
  browse: ['suggested', 'last'],
  own: ['planned', 'last', 'suggested']
}

export function chooseDisplayedKey(rowKind: RowKind, keys: KnownKeys): DisplayedKey | null {
  for (const source of KEY_PRECEDENCE[rowKind]) {
    const key = keys[source]
    if (key) return { ...copyKey(key), source }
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

export interface KeyChoice {
  name: KeySource | 'alternative' | 'original'
  key: SongKey
}

/** The keys offered as one-tap chips. The original key is among them whenever it fits. */
export function listKeyChoices(
  { suggested, last, planned }: KnownKeys,
  voice: VocalRange | null,
  song: Song | undefined
): KeyChoice[] {
  const songRange = song && getSongRange(song)
  const isOriginalSingable =
    voice && songRange && measureKeyFit(voice, songRange, ORIGINAL_KEY).status !== 'outOfRange'
  const candidates: [KeyChoice['name'], SongKey | null][] = [
    ['suggested', suggested],
    ['alternative', suggested?.alternative ?? null],
    ['last', last],
    ['planned', planned],
    ['original', isOriginalSingable ? ORIGINAL_KEY : null]
  ]
  return candidates.flatMap(([name, key]) => (key ? { name, key: copyKey(key) } : []))
}
