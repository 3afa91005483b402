import type { SuggestionRequest } from '../contract'
import { createSongMatcher } from '../search'
import { getSongIdentity } from '../text'
import type { SuggestionCatalog } from './suggestion-catalog'

/** The songs that the singer already has, which are never suggested. */
export interface KnownSongs {
  catalogIds: ReadonlySet<string>
  /** Also finds custom songs, and songs that the operator has deleted. */
  hasSong(title: string, artist: string): boolean
}

export function collectKnownSongs(
  catalog: SuggestionCatalog,
  { performances, excludedCatalogIds = [], excludedCustomSongs = [] }: SuggestionRequest
): KnownSongs {
  const namedSongs = [...performances, ...excludedCustomSongs]
  const matchedIds = namedSongs.flatMap(
    ({ title, artist }) => catalog.matchSong(title, artist)?.id ?? []
  )
  const excludedSongs = excludedCatalogIds.flatMap((id) => catalog.songsById.get(id) ?? [])
  const identities = new Set([...namedSongs, ...excludedSongs].map(getSongIdentity))
  const matchNamedSong = createSongMatcher(
    namedSongs.map(({ title, artist }, index) => ({ id: String(index), title, artist }))
  )
  return {
    catalogIds: new Set([...excludedCatalogIds, ...matchedIds]),
    hasSong: (title, artist) =>
      identities.has(getSongIdentity({ title, artist })) ||
      identities.has(getSongIdentity({ title, artist: '' })) ||
      matchNamedSong(title, artist) !== null
  }
}
