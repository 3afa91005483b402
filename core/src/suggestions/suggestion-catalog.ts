import type { CatalogSong } from '../contract'
import { createSongMatcher } from '../search'

export type SuggestableSong = Omit<CatalogSong, 'falsettoHigh' | 'updatedAt'>
export type TitleAndArtist = Pick<CatalogSong, 'title' | 'artist'>

export interface SuggestionCatalog {
  activeSongs: SuggestableSong[]
  /** Includes deleted songs, which a singer's history may still name. */
  songsById: Map<string, SuggestableSong>
  matchSong(title: string, artist: string): SuggestableSong | null
}

export function createSuggestionCatalog(songs: readonly SuggestableSong[]): SuggestionCatalog {
  const activeSongs = songs.filter((song) => !song.deleted)
  return {
    activeSongs,
    songsById: new Map(songs.map((song) => [song.id, song])),
    matchSong: createSongMatcher(activeSongs)
  }
}
