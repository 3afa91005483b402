import { createNameColumn, createRow, type NameColumn } from './name-column'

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
  titles: NameColumn
  /** One row an artist, in the order of their first songs. */
  artists: NameColumn
  artistRowBySongRow: number[]
  songRowsByArtistRow: number[][]
}

/** Indexes songs for `searchSongs`. Among equal matches, earlier songs come first. */
export function createSongIndex<Song extends SearchableSong>(
  songs: readonly Song[]
): SongIndex<Song> {
  const artistRowByKey = new Map<string, number>()
  const artistRows: string[] = []
  const songRowsByArtistRow: number[][] = []

  const artistRowBySongRow = songs.map(({ artist, artistReading }, songRow) => {
    const artistKey = artistReading ? `${artist}\0${artistReading}` : artist
    let artistRow = artistRowByKey.get(artistKey)
    if (artistRow === undefined) {
      artistRow = artistRows.length
      artistRowByKey.set(artistKey, artistRow)
      artistRows.push(createRow(artist, artistReading))
      songRowsByArtistRow.push([])
    }
    songRowsByArtistRow[artistRow]?.push(songRow)
    return artistRow
  })

  return {
    songs,
    titles: createNameColumn(songs.map((song) => createRow(song.title, song.titleReading))),
    artists: createNameColumn(artistRows),
    artistRowBySongRow,
    songRowsByArtistRow
  }
}
