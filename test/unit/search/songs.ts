import { createSongSearch, type SearchableSong } from '@keyhako/core'

export function createSong(title: string, fields: Partial<SearchableSong> = {}): SearchableSong {
  return { id: `${title}/${fields.artist ?? ''}`, title, artist: '', ...fields }
}

export function searchTitles(songs: (string | SearchableSong)[], query: string, limit = 20) {
  const search = createSongSearch(
    songs.map((song) => (typeof song === 'string' ? createSong(song) : song))
  )
  return search(query, limit).map((song) => song.title)
}
