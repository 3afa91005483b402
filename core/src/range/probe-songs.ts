import type { CatalogSong, Language } from '../contract'
import type { NoteRange } from '../notes'
import { compareStrings } from '../text'

/** A catalogue song offered in quick setup. */
export type ProbeSong = CatalogSong & NoteRange

export interface ArtistGroup {
  artist: string
  songs: ProbeSong[]
}

/** The genre that singers of each language are most likely to know. */
const FAMILIAR_GENRES: Record<Language, string> = { en: 'western', ja: 'japanese' }

export function listProbeSongs(songs: readonly CatalogSong[]): ProbeSong[] {
  return songs
    .filter((song) => song.rangeProbe)
    .flatMap((song) => {
      const { originalLow: low, originalHigh: high } = song
      return low === null || high === null ? [] : { ...song, low, high }
    })
}

/** The familiar genre first, then by the artist's reading or name, then by title. */
export function sortProbeSongs(songs: readonly ProbeSong[], language: Language): ProbeSong[] {
  const getGenreRank = (song: ProbeSong): number =>
    song.genre === FAMILIAR_GENRES[language] ? 0 : 1
  return [...songs].sort(
    (first, second) =>
      getGenreRank(first) - getGenreRank(second) ||
      compareStrings(getArtistSortKey(first), getArtistSortKey(second)) ||
      compareStrings(first.titleReading ?? first.title, second.titleReading ?? second.title)
  )
}

/** Groups keep the order in which their artists first appear. */
export function groupSongsByArtist(songs: readonly ProbeSong[]): ArtistGroup[] {
  const groups = new Map<string, ArtistGroup>()
  for (const song of songs) {
    const group = groups.get(song.artist)
    if (group) group.songs.push(song)
    else groups.set(song.artist, { artist: song.artist, songs: [song] })
  }
  return Array.from(groups.values())
}

function getArtistSortKey(song: ProbeSong): string {
  return song.artistReading ?? song.artist.toLowerCase().replace(/^the /, '')
}
