import type { CatalogSong } from '../contract'
import { ORIGINAL_KEY, measureKeyFit, suggestKey } from '../key'
import { getSongRange, getSongRef, type Library } from '../library'
import type { VocalRange } from '../notes'
import type { FitIndex } from './fit-index'

/** A null genre or artist accepts all. */
export interface FitFilter {
  isOriginalKeyOnly: boolean
  genre: string | null
  artist: string | null
}

export const EMPTY_FIT_FILTER: FitFilter = { isOriginalKeyOnly: false, genre: null, artist: null }

/**
 * The `limit` best known songs that the singer has not sung and can reach, in the suggested key or,
 * by the filter, in the original. That includes songs that need falsetto or an octave shift.
 */
export function listFittingSongs(
  index: FitIndex,
  library: Library,
  filter: FitFilter,
  limit: number
): CatalogSong[] {
  const voice = library.getVocalRange()
  if (!voice) return []
  const isMatch = (song: CatalogSong): boolean => matchesGenreAndRange(song, voice, filter)
  const matchingSongs =
    filter.artist === null
      ? iterateMatchingGroups(index, isMatch)
      : (index.songsByArtist.get(filter.artist) ?? []).filter(isMatch)

  const unsungSongs: CatalogSong[] = []
  for (const song of matchingSongs) {
    if (unsungSongs.length === limit) break
    if (!library.findSongHistory(getSongRef(song))) unsungSongs.push(song)
  }
  return unsungSongs
}

function matchesGenreAndRange(song: CatalogSong, voice: VocalRange, filter: FitFilter): boolean {
  const songRange = getSongRange(song)
  if (!songRange || (filter.genre !== null && song.genre !== filter.genre)) return false
  const key = filter.isOriginalKeyOnly ? ORIGINAL_KEY : suggestKey(voice, songRange)
  return measureKeyFit(voice, songRange, key).status !== 'outOfRange'
}

/**
 * Yields the songs of the groups whose first song matches, in row order. Each yielded row flags the
 * next of its group, and the native `indexOf` skips the rows between flags.
 */
function* iterateMatchingGroups(
  { songs, firstRows, nextRows }: FitIndex,
  isMatch: (song: CatalogSong) => boolean
): Generator<CatalogSong> {
  const rowFlags = new Uint8Array(songs.length)
  for (const row of firstRows) if (isMatch(songs[row]!)) rowFlags[row] = 1
  for (let row = rowFlags.indexOf(1); row !== -1; row = rowFlags.indexOf(1, row + 1)) {
    // A group's last row flags row 0, which the scan has passed.
    rowFlags[nextRows[row]!] = 1
    yield songs[row]!
  }
}
