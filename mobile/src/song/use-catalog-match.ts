import {
  createSongMatcher,
  isCatalogSong,
  stripMachineSuffix,
  type CatalogSong
} from '@keyhako/core'
import { useSongSearch } from '../common/use-song-search'

/** The catalogue song with this title and artist, if there is exactly one. */
export function useCatalogMatch({
  title,
  artist
}: {
  title: string
  artist: string
}): CatalogSong | null {
  // For one song, narrowing by search is far cheaper than indexing the catalogue a second time.
  const candidates = useSongSearch(stripMachineSuffix(title)).filter(isCatalogSong)
  return createSongMatcher(candidates)(title, artist)
}
