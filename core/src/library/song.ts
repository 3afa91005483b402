import type { CatalogSong, CustomSong, SongRef } from '../contract'
import type { VocalRange } from '../notes'
import type { Library } from './library'

export type Song = CatalogSong | CustomSong

export function isCatalogSong(song: Song): song is CatalogSong {
  return 'rangeProbe' in song
}

export function getSongRef(song: Song): SongRef {
  return { kind: isCatalogSong(song) ? 'catalog' : 'custom', id: song.id }
}

export function getSongRange(song: Song): VocalRange | null {
  if (song.originalLow === null || song.originalHigh === null) return null
  const falsettoHigh = isCatalogSong(song) ? song.falsettoHigh : null
  return { low: song.originalLow, high: song.originalHigh, falsettoHigh }
}

/** Undefined while the song has not reached this phone. */
export function findSong(
  library: Library,
  catalogSongsById: ReadonlyMap<string, CatalogSong>,
  songRef: SongRef
): Song | undefined {
  const { kind, id } = library.resolveSongRef(songRef)
  if (kind === 'catalog') return catalogSongsById.get(id)
  const customSong = library.getRow('customSongs', id)
  return customSong?.deleted ? undefined : customSong
}

/** The songs still in the catalogue: the Popular 30 by rank, then the range probes, then the rest. */
export function listSongsByPopularity(
  catalogSongsById: ReadonlyMap<string, CatalogSong>,
  popularSongIds: readonly string[]
): CatalogSong[] {
  const popularIds = new Set(popularSongIds)
  const popularSongs = popularSongIds.flatMap((id) => catalogSongsById.get(id) ?? [])
  const probeSongs: CatalogSong[] = []
  const otherSongs: CatalogSong[] = []
  catalogSongsById.forEach((song) => {
    if (popularIds.has(song.id)) return
    if (song.rangeProbe) probeSongs.push(song)
    else otherSongs.push(song)
  })
  return popularSongs.concat(probeSongs, otherSongs).filter((song) => !song.deleted)
}
