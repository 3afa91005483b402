import {
  findSessionKey,
  findSong,
  type CatalogSong,
  type Library,
  type SetlistItem
} from '@keyhako/core'
import type { TFunction } from 'i18next'
import { describeKey } from '../../i18n/key-text'

/** One numbered line for each row, such as "1. Lemon / 米津玄師 (key −3)". */
export function formatSetlistLines(
  t: TFunction,
  library: Library,
  catalogSongsById: ReadonlyMap<string, CatalogSong>,
  items: readonly SetlistItem[]
): string[] {
  return items.map((item, index) => {
    const song = findSong(library, catalogSongsById, item.songRef)
    const key = findSessionKey(library, item.songRef, song, item)
    const title = song?.title ?? t('common.missingSong')
    const name = song?.artist
      ? t('lists.share.songWithArtist', { title, artist: song.artist })
      : title
    const text = key ? t('lists.share.songWithKey', { song: name, key: describeKey(t, key) }) : name
    return `${index + 1}. ${text}`
  })
}
