import type { Song } from '@keyhako/core'
import { useAppData, useLibrary } from '../data/hooks'
import { useCatalogSongs } from './use-catalog-songs'

const MAX_RESULT_COUNT = 100

/** The best custom and catalogue songs for `query`. */
export function useSongSearch(query: string): Song[] {
  // These subscriptions repeat the search when the songs change.
  useCatalogSongs()
  useLibrary((library) => library.listCustomSongs())
  return useAppData().songFinder.searchSongs(query, MAX_RESULT_COUNT)
}
