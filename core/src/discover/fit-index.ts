import { MAX_STORED_NOTE, type CatalogSong } from '../contract'

/**
 * Groups songs by genre and range. The songs of a group all fit or all don't, and the number of
 * groups stays in the hundreds however large the catalogue grows.
 */
export interface FitIndex {
  /** The songs with a known range, best known first. A row is an index into this array. */
  songs: readonly CatalogSong[]
  /** The first row of each group. */
  firstRows: readonly number[]
  /** For each row, the next row of its group, or 0 after the last. */
  nextRows: Uint32Array
  /** In the order of their best known songs. */
  genres: readonly string[]
  /** In the order of their best known songs. */
  songsByArtist: ReadonlyMap<string, readonly CatalogSong[]>
}

/** `catalogSongs` is best known first. */
export function createFitIndex(catalogSongs: readonly CatalogSong[]): FitIndex {
  const songs: CatalogSong[] = []
  const firstRows: number[] = []
  const nextRows = new Uint32Array(catalogSongs.length)
  const songsByArtist = new Map<string, CatalogSong[]>()
  const lastRowsByGenre = new Map<string | null, Map<number, number>>()

  for (const song of catalogSongs) {
    const { originalLow, originalHigh, genre, artist } = song
    if (originalLow === null || originalHigh === null) continue
    const row = songs.length
    songs.push(song)

    let lastRowByRange = lastRowsByGenre.get(genre)
    if (!lastRowByRange) {
      lastRowByRange = new Map()
      lastRowsByGenre.set(genre, lastRowByRange)
    }
    const rangeKey = originalLow * (MAX_STORED_NOTE + 1) + originalHigh
    const previousRow = lastRowByRange.get(rangeKey)
    if (previousRow === undefined) firstRows.push(row)
    else nextRows[previousRow] = row
    lastRowByRange.set(rangeKey, row)

    const artistSongs = songsByArtist.get(artist)
    if (artistSongs) artistSongs.push(song)
    else songsByArtist.set(artist, [song])
  }

  const genres = Array.from(lastRowsByGenre.keys()).filter((genre) => genre !== null)
  return { songs, firstRows, nextRows, genres, songsByArtist }
}
