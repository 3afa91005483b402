import { createSongSearch } from '../search'
import type { FitIndex } from './fit-index'

/** Searches artists' names and readings. A blank query gives the best known artists. */
export function createArtistSearch({
  songsByArtist
}: FitIndex): (query: string, limit: number) => string[] {
  const names = Array.from(songsByArtist, ([artist, songs]) => ({
    id: artist,
    title: artist,
    titleReading: songs.find((song) => song.artistReading !== null)?.artistReading,
    artist: ''
  }))
  const searchNames = createSongSearch(names)
  return (query, limit) =>
    (query.trim() === '' ? names.slice(0, limit) : searchNames(query, limit)).map(({ id }) => id)
}
