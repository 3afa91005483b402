import { createHistorySearch } from '@keyhako/core'
import { expect, test } from 'vitest'
import { createLibrary } from '../../shared/performances'

const SONGS = [
  { id: 'cherry', title: 'チェリー', artist: 'スピッツ' },
  { id: 'lemon', title: 'Lemon', artist: '米津玄師', artistReading: 'よねづけんし' },
  { id: 'removed', title: 'Imagine', artist: 'John Lennon', deleted: true }
]

function findSongIds(songs, fieldsList, query) {
  const library = createLibrary(fieldsList)
  const filter = createHistorySearch(library, new Map(songs.map((song) => [song.id, song])))(query)
  return library
    .listPerformances()
    .filter(filter)
    .map(({ songRef }) => songRef.id)
}

test.each([
  ['every performance of a title', 'LEMON', ['lemon', 'lemon']],
  ['a title in another kana script and width', 'ﾁｪﾘｰ', ['cherry']],
  ['an artist by romaji', 'kenshi', ['lemon', 'lemon']],
  ['a song that left the catalogue', 'imagine', ['removed']],
  ['memo words in any order and case', 'CHORUS breathe', ['cherry']],
  ['the memo of a song that is not on the phone', 'さび', ['missing']],
  ['nothing when one word is in no memo', 'chorus zzzz', []]
])('search finds %s', (_, query, expectedIds) => {
  const performances = [
    { songId: 'lemon' },
    { songId: 'cherry', memo: 'Breathe early.\nThe chorus is long' },
    { songId: 'lemon' },
    { songId: 'removed' },
    { songId: 'missing', memo: 'サビが高い' }
  ]
  expect(findSongIds(SONGS, performances, query)).toEqual(expectedIds)
})

test('search returns every matching song, with no limit', () => {
  const songs = Array.from({ length: 300 }, (_, index) => ({
    id: `${index}`,
    title: `Synthetic ${index}`,
    artist: ''
  }))
  const performances = songs.map(({ id }) => ({ songId: id }))
  expect(findSongIds(songs, performances, 'synthetic')).toHaveLength(300)
})
