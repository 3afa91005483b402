import { appendNames, createNameTable, type Name, type NameTable } from './name-table'

export interface SearchableSong {
  id: string
  title: string
  artist: string
  titleReading?: string | null
  artistReading?: string | null
}

export interface SongIndex<Song extends SearchableSong = SearchableSong> {
  songs: Song[]
  /** One row a song, in the order of `songs`. */
  titles: NameTable
  /** One row an artist, in the order of their first songs. */
  artists: NameTable
  artistRowByKey: Map<string, number>
  artistRowBySongRow: number[]
  songRowsByArtistRow: number[][]
}

/** Indexes songs for `searchSongs`. Among equal matches, earlier songs come first. */
export function createSongIndex<Song extends SearchableSong>(
  songs: readonly Song[]
): SongIndex<Song> {
  const index: SongIndex<Song> = {
    songs: [],
    titles: createNameTable(),
    artists: createNameTable(),
    artistRowByKey: new Map(),
    artistRowBySongRow: [],
    songRowsByArtistRow: []
  }
  appendSongs(index, songs)
  return index
}

/** Adds `songs` after those already in `index`, so that a large index can be built in slices. */
export function appendSongs<Song extends SearchableSong>(
  index: SongIndex<Song>,
  songs: readonly Song[]
): void {
  const { artistRowByKey, artistRowBySongRow, songRowsByArtistRow } = index
  const newArtistNames: Name[] = []

  songs.forEach((song) => {
    const { artist, artistReading } = song
    const artistKey = artistReading ? `${artist}\0${artistReading}` : artist
    let artistRow = artistRowByKey.get(artistKey)
    if (artistRow === undefined) {
      artistRow = artistRowByKey.size
      artistRowByKey.set(artistKey, artistRow)
      newArtistNames.push({ text: artist, reading: artistReading })
      songRowsByArtistRow.push([])
    }
    songRowsByArtistRow[artistRow]?.push(index.songs.length)
    artistRowBySongRow.push(artistRow)
    index.songs.push(song)
  })

  appendNames(index.artists, newArtistNames)
  appendNames(
    index.titles,
    songs.map((song) => ({ text: song.title, reading: song.titleReading }))
  )
}
