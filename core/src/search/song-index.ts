import { createNameTable, type Name, type NameTable } from './name-table'

export interface SearchableSong {
  id: string
  title: string
  artist: string
  titleReading?: string | null
  artistReading?: string | null
}

export interface SongIndex<Song extends SearchableSong = SearchableSong> {
  songs: readonly Song[]
  /** One row a song, in the order of `songs`. */
  titles: NameTable
  /** One row an artist, in the order of their first songs. */
  artists: NameTable
  artistRowBySongRow: number[]
  songRowsByArtistRow: number[][]
}

/** Indexes songs for `searchSongs`. Among equal matches, earlier songs come first. */
export function createSongIndex<Song extends SearchableSong>(
  songs: readonly Song[]
): SongIndex<Song> {
  const artistRowByKey = new Map<string, number>()
  const artistNames: Name[] = []
  const songRowsByArtistRow: number[][] = []

  const artistRowBySongRow = songs.map(({ artist, artistReading }, songRow) => {
    const artistKey = artistReading ? `${artist}\0${artistReading}` : artist
    let artistRow = artistRowByKey.get(artistKey)
    if (artistRow === undefined) {
      artistRow = artistNames.length
      artistRowByKey.set(artistKey, artistRow)
      artistNames.push({ text: artist, reading: artistReading })
      songRowsByArtistRow.push([])
    }
    songRowsByArtistRow[artistRow]?.push(songRow)
    return artistRow
  })

  return {
    songs,
    titles: createNameTable(
      songs.map((song) => ({ text: song.title, reading: song.titleReading }))
    ),
    artists: createNameTable(artistNames),
    artistRowBySongRow,
    songRowsByArtistRow
  }
}
