import type { CatalogSong } from '@keyhako/core'
import Papa from 'papaparse'
import { createSeededRandom } from '../../dev/seeded-random'

const HEADER = ['演奏日付', '曲名', '歌手名', 'キー', '点数', '評価', 'タグ', 'メモ']
const KEYS = ['原曲', '-2', '♭3', '＋１', '+4のオク下', '']
const TAGS = ['', '', 'しっとり', '盛り上がる、定番']
const ROWS_PER_SONG = 5
const ROWS_PER_DAY = 12
/** One song in this many is not in the catalogue. */
const UNKNOWN_SONG_INTERVAL = 10

/** A synthetic spreadsheet as a singer would keep it. */
export function createSyntheticTable(
  songs: readonly CatalogSong[],
  rowCount: number,
  seed: number
): string {
  const getRandomNumber = createSeededRandom(seed)
  const pickIndex = (count: number): number => Math.floor(getRandomNumber() * count)
  const songCount = rowCount / ROWS_PER_SONG

  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const songIndex = pickIndex(songCount)
    const song = songs[Math.floor((songIndex * songs.length) / songCount)]!
    const day = new Date(Date.UTC(2020, 0, 1 + Math.floor(rowIndex / ROWS_PER_DAY)))
    return [
      day.toISOString().slice(0, 10).replaceAll('-', '/'),
      songIndex % UNKNOWN_SONG_INTERVAL === 0 ? `Synthetic song ${songIndex}` : song.title,
      song.artist,
      KEYS[pickIndex(KEYS.length)],
      (70_000 + pickIndex(30_000)) / 1000,
      1 + pickIndex(5),
      TAGS[pickIndex(TAGS.length)],
      pickIndex(3) === 0 ? `合成メモ ${rowIndex}` : ''
    ]
  })
  return Papa.unparse([HEADER, ...rows])
}
