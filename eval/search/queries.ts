import type { CatalogSong } from '@keyhako/core'
import { toRomaji } from 'wanakana'

export interface QueryKind {
  name: string
  /** What a singer types to find `song`, or null if this kind does not apply to it. */
  createQuery(song: CatalogSong, random: () => number): string | null
}

const MIN_TYPO_QUERY_LENGTH = 6

const getTypedTitle = (song: CatalogSong): string => song.titleReading ?? song.title.toLowerCase()
const getTypedArtist = (song: CatalogSong): string =>
  song.artistReading ?? song.artist.toLowerCase()
const getRomajiTitle = (song: CatalogSong): string | null =>
  song.titleReading && toRomaji(song.titleReading, { customRomajiMapping: { ふぁ: 'fa' } })

/** Deletes, doubles or replaces one character, or swaps it with the next. */
function addTypo(text: string | null, random: () => number): string | null {
  if (text === null || text.length < MIN_TYPO_QUERY_LENGTH) return null
  const offset = Math.floor(random() * (text.length - 1))
  const first = text.charAt(offset)
  const second = text.charAt(offset + 1)
  const replacement = String.fromCharCode(first.charCodeAt(0) + 1)
  const edits = [second, first + first + second, replacement + second, second + first]
  return text.slice(0, offset) + edits[Math.floor(random() * edits.length)] + text.slice(offset + 2)
}

export const QUERY_KINDS: QueryKind[] = [
  { name: 'Title', createQuery: getTypedTitle },
  { name: 'Romaji', createQuery: getRomajiTitle },
  {
    name: 'Artist, title',
    createQuery: (song) => `${getTypedArtist(song)} ${getTypedTitle(song)}`
  },
  {
    name: 'Title, artist',
    createQuery: (song) => `${getTypedTitle(song)} ${getTypedArtist(song)}`
  },
  { name: 'Typo', createQuery: (song, random) => addTypo(getTypedTitle(song), random) },
  { name: 'Romaji typo', createQuery: (song, random) => addTypo(getRomajiTitle(song), random) }
]
