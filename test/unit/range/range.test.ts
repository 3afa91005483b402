import {
  findRangeProblem,
  groupSongsByArtist,
  listProbeSongs,
  rangeFromSongs,
  sortProbeSongs
} from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { songRangeArbitrary } from '../../shared/arbitraries'
import rangeCases from '../../shared/cases/quick-range.json'
import { readStarterCatalog } from '../../shared/starter-catalog'

const probeSongs = listProbeSongs(readStarterCatalog())

test.each(rangeCases)('$name', ({ songs, expected }) => {
  expect(rangeFromSongs(songs)).toMatchObject(expected)
})

test('names the songs left out at each end', () => {
  const [lowSong, middleSong, highSong] = [
    { low: 40, high: 67 },
    { low: 48, high: 68 },
    { low: 50, high: 80 }
  ]
  expect(rangeFromSongs([lowSong, middleSong, highSong])).toMatchObject({
    lowOutliers: [lowSong],
    highOutliers: [highSong]
  })
})

test('rejects fewer than three songs', () => {
  expect(() => rangeFromSongs(probeSongs.slice(0, 2))).toThrow(RangeError)
})

test('the order of the songs does not change the range', () => {
  fc.assert(
    fc.property(fc.array(songRangeArbitrary, { minLength: 3 }), (songs) => {
      const { low, high } = rangeFromSongs(songs)
      expect(rangeFromSongs(songs.toReversed())).toMatchObject({ low, high })
    })
  )
})

test('any starter probes give a range that can be saved', () => {
  fc.assert(
    fc.property(fc.subarray(probeSongs, { minLength: 3, maxLength: 6 }), (songs) => {
      const { low, high } = rangeFromSongs(songs)
      expect(findRangeProblem({ low, high })).toBeNull()
    })
  )
})

test('the 280 starter probes each appear once in the artist groups', () => {
  expect(groupSongsByArtist(probeSongs).flatMap((group) => group.songs)).toHaveLength(280)
})

test.each([
  ['en', 'western'],
  ['ja', 'japanese']
])('quick setup in %s starts with %s songs', (language, expectedGenre) => {
  expect(sortProbeSongs(probeSongs, language)[0].genre).toBe(expectedGenre)
})

test.each([
  [{ low: 48, high: 53 }, null],
  [{ low: 48, high: 52 }, 'tooNarrow'],
  [{ low: 60, high: 48 }, 'reversed'],
  [{ low: 48, high: 67, falsettoHigh: 67 }, 'falsettoNotHigher']
])('the problem with %j is %s', (range, expectedProblem) => {
  expect(findRangeProblem(range)).toBe(expectedProblem)
})
