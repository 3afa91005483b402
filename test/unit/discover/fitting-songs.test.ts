import {
  EMPTY_FIT_FILTER,
  createArtistSearch,
  createFitIndex,
  getSongRef,
  listFittingSongs
} from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { launchPhone, savePerformance, saveRange } from '../../shared/phone'
import { readStarterCatalog } from '../../shared/starter-catalog'

const starterSongs = readStarterCatalog()
const starterIndex = createFitIndex(starterSongs)
const VOICE = { low: 48, high: 67, falsettoHigh: 70 }

function createSong(id, originalLow, originalHigh) {
  return { ...starterSongs[0], id, originalLow, originalHigh }
}

const SYNTHETIC_SONGS = [
  createSong('shifted', 53, 72),
  createSong('too-wide', 45, 70),
  createSong('original', 50, 65),
  createSong('unknown-range', null, null),
  createSong('octave-lower', 60, 79),
  createSong('falsetto', 48, 70),
  createSong('also-shifted', 53, 72)
]

async function launchWithRange(voice) {
  const phone = await launchPhone()
  await saveRange(phone, voice)
  return phone
}

function listIds(phone, filter = {}) {
  const index = createFitIndex(SYNTHETIC_SONGS)
  const songs = listFittingSongs(index, phone.getLibrary(), { ...EMPTY_FIT_FILTER, ...filter }, 10)
  return songs.map((song) => song.id)
}

test('songs that fit in some key are listed in catalogue order', async () => {
  expect(listIds(await launchWithRange(VOICE))).toEqual([
    'shifted',
    'original',
    'octave-lower',
    'falsetto',
    'also-shifted'
  ])
})

test('the original key filter leaves out key shifts and octave shifts', async () => {
  const phone = await launchWithRange(VOICE)
  expect(listIds(phone, { isOriginalKeyOnly: true })).toEqual(['original', 'falsetto'])
})

test('a sung song is left out, and another with the same range is not', async () => {
  const phone = await launchWithRange(VOICE)
  await savePerformance(phone, { songRef: getSongRef(SYNTHETIC_SONGS[0]) })
  expect(listIds(phone)).toEqual(['original', 'octave-lower', 'falsetto', 'also-shifted'])
})

test('nothing fits a singer without a range', async () => {
  expect(listIds(await launchPhone())).toEqual([])
})

/** An independent definition: a song fits in some key exactly when it is no wider than the voice. */
function isReachable({ originalLow, originalHigh }, { low, falsettoHigh }, isOriginalKeyOnly) {
  if (originalLow === null) return false
  return isOriginalKeyOnly
    ? originalLow >= low && originalHigh <= falsettoHigh
    : originalHigh - originalLow <= falsettoHigh - low
}

test('every voice, filter and limit gives the same songs as a full scan', async () => {
  const voiceArbitrary = fc
    .tuple(
      fc.integer({ min: 36, max: 55 }),
      fc.integer({ min: 5, max: 24 }),
      fc.integer({ min: 1, max: 5 })
    )
    .map(([low, span, falsettoSpan]) => ({
      low,
      high: low + span,
      falsettoHigh: low + span + falsettoSpan
    }))
  const filterArbitrary = fc.record({
    isOriginalKeyOnly: fc.boolean(),
    genre: fc.constantFrom(null, 'japanese', 'western', 'k-pop'),
    artist: fc.option(fc.constantFrom('スピッツ', 'The Beatles', 'Unknown artist'), { freq: 2 })
  })

  await fc.assert(
    fc.asyncProperty(
      voiceArbitrary,
      filterArbitrary,
      fc.nat(1000),
      async (voice, filter, limit) => {
        const library = (await launchWithRange(voice)).getLibrary()
        const expectedSongs = starterSongs
          .filter((song) => filter.genre === null || song.genre === filter.genre)
          .filter((song) => filter.artist === null || song.artist === filter.artist)
          .filter((song) => isReachable(song, voice, filter.isOriginalKeyOnly))
        expect(listFittingSongs(starterIndex, library, filter, limit)).toEqual(
          expectedSongs.slice(0, limit)
        )
      }
    )
  )
})

test.each([
  ['すぴっつ', 'スピッツ'],
  ['yonezu', '米津玄師'],
  ['beatles', 'The Beatles']
])('the artist query "%s" finds %s', (query, expectedArtist) => {
  expect(createArtistSearch(starterIndex)(query, 1)).toEqual([expectedArtist])
})

test('a blank artist query starts with the artist of the best known song', () => {
  expect(createArtistSearch(starterIndex)(' ', 1)).toEqual([starterIndex.songs[0].artist])
})
