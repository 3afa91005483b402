import {
  SINGING_RANGE,
  containsNote,
  declineRangeOffer,
  findRangeOffer,
  findRangeProblem,
  planSaveCustomSong,
  planSaveRange
} from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { voiceArbitrary } from '../../shared/arbitraries'
import { createLibrary, ratingArbitrary } from '../../shared/performances'
import { launchPhone, savePerformance, saveRange } from '../../shared/phone'

const RANGE = { low: 43, high: 68, falsettoHigh: null }
const EASY_SONG = { high: 62, rating: 5 }

/** Each item of `songs` is a song's `low` and `high` with the fields of one performance of it. */
function findOffer(
  songs,
  { range = RANGE, declinedKeys = [], savedAt = '2025-01-01T00:00:00.000Z' } = {}
) {
  const fieldsList = songs.map((song, index) => ({ songId: `song-${index}`, ...song }))
  const library = createLibrary(fieldsList)
  const [{ table, row }] = planSaveRange(range, 'manual')
  library.applyRows([{ table, row: { ...row, updatedAt: savedAt } }])
  const catalog = new Map(
    fieldsList.map(({ songId: id, low = 50, high = 62 }) => [
      id,
      { id, originalLow: low, originalHigh: high, rangeProbe: false }
    ])
  )
  return findRangeOffer(library, catalog, declinedKeys)
}

const createSongs = (topNotes, fields) => topNotes.map((high) => ({ high, ...fields }))

describe('a wider range', () => {
  test('goes to the highest note that three well-rated songs reached', () => {
    expect(findOffer(createSongs([69, 70, 71, 71], { rating: 4 }))).toMatchObject({
      change: 'widen',
      offeredRange: { ...RANGE, high: 70 },
      songs: [{ id: 'song-2' }, { id: 'song-3' }, { id: 'song-1' }]
    })
  })

  test('is offered at the low end too', () => {
    const songs = [41, 41, 42].map((low) => ({ low, rating: 5 }))
    expect(findOffer(songs).offeredRange).toEqual({ ...RANGE, low: 42 })
  })

  test('counts the key and the octave that were sung', () => {
    const songs = createSongs([77, 77, 77], { rating: 5, keyShift: 4, octaveShift: -1 })
    expect(findOffer(songs).offeredNote).toBe(69)
  })

  test.each([
    ['two songs', createSongs([69, 69], { rating: 5 })],
    ['one song sung three times', createSongs([69, 69, 69], { rating: 5, songId: 'same' })],
    ['three-star songs', createSongs([69, 69, 69], { rating: 3 })],
    ['unrated songs', createSongs([69, 69, 69], { rating: null })],
    ['songs in an unknown key', createSongs([69, 69, 69], { rating: 5, keyShift: null })],
    ['songs probably sung in another octave', createSongs([74, 75, 76], { rating: 5 })]
  ])('is not offered for %s', (_, songs) => {
    expect(findOffer(songs)).toBeNull()
  })

  test('counts what was sung shortly before the range was saved', () => {
    const songs = createSongs([69, 69, 69], { rating: 5 })
    expect(findOffer(songs, { savedAt: '2026-02-01T00:00:00.000Z' })).toMatchObject({
      offeredNote: 69
    })
  })

  test('ignores what was sung long before the range was saved', () => {
    const songs = createSongs([69, 69, 69], { rating: 5 })
    expect(findOffer(songs, { savedAt: '2026-06-01T00:00:00.000Z' })).toBeNull()
  })
})

describe('with a falsetto', () => {
  const range = { ...RANGE, falsettoHigh: 72 }

  test('notes that it covers do not raise the chest top', () => {
    expect(findOffer(createSongs([70, 71, 72], { rating: 5 }), { range })).toBeNull()
  })

  test('notes above it raise only the falsetto top', () => {
    const offer = findOffer(createSongs([73, 73, 74], { rating: 5 }), { range })
    expect(offer.offeredRange).toEqual({ ...range, falsettoHigh: 73 })
  })
})

describe('a narrower range', () => {
  const strainedSongs = createSongs([68, 68, 67], { rating: 2 })

  test('ends just short of the note that three poorly rated songs reached', () => {
    expect(findOffer([...strainedSongs, EASY_SONG])).toMatchObject({
      change: 'narrow',
      reachedNote: 67,
      offeredRange: { ...RANGE, high: 66 }
    })
  })

  test('is offered at the low end too', () => {
    const songs = [43, 43, 43].map((low) => ({ low, rating: 1 }))
    expect(findOffer([...songs, EASY_SONG]).offeredRange).toEqual({ ...RANGE, low: 44 })
  })

  test.each([
    ['a well-rated song reached as far', [...strainedSongs, { high: 67, rating: 4 }]],
    ['no song was rated well', strainedSongs],
    ['the songs lie outside the range', [...createSongs([69, 70, 71], { rating: 1 }), EASY_SONG]],
    ['the songs are far from the edge', [...createSongs([65, 65, 65], { rating: 1 }), EASY_SONG]]
  ])('is not offered when %s', (_, songs) => {
    expect(findOffer(songs)).toBeNull()
  })

  test.each([
    ['span under five semitones', { low: 63, high: 68, falsettoHigh: null }],
    ['have its falsetto under its chest top', { low: 43, high: 67, falsettoHigh: 68 }]
  ])('is not offered if it would %s', (_, range) => {
    expect(findOffer([...strainedSongs, EASY_SONG], { range })).toBeNull()
  })
})

test('any offer is a valid range that moves one note by at most three semitones', () => {
  const offsetArbitrary = fc.integer({ min: -4, max: 4 })
  const rowsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary, ratingArbitrary), {
    maxLength: 30,
    size: 'max'
  })
  fc.assert(
    fc.property(voiceArbitrary, rowsArbitrary, (range, rows) => {
      const songs = rows.map(([lowOffset, highOffset, rating]) => ({
        low: range.low + lowOffset,
        high: (range.falsettoHigh ?? range.high) + highOffset,
        rating
      }))
      const offer = findOffer(songs, { range })
      fc.pre(offer !== null)
      expect(findRangeProblem(offer.offeredRange)).toBeNull()
      expect(containsNote(SINGING_RANGE, offer.offeredNote)).toBe(true)
      expect(offer.offeredRange).toEqual({ ...range, [offer.edge]: offer.offeredNote })
      expect([1, 2, 3]).toContain(Math.abs(offer.offeredNote - range[offer.edge]))
    })
  )
})

describe('a declined offer', () => {
  const songs = createSongs([69, 69, 69], { rating: 5 })
  const declinedKeys = declineRangeOffer([], findOffer(songs))

  test('does not return when one of its songs is sung again', () => {
    expect(findOffer([...songs, { ...songs[0], songId: 'song-0' }], { declinedKeys })).toBeNull()
  })

  test('returns when another song supports it', () => {
    expect(findOffer([...songs, { high: 69, rating: 4 }], { declinedKeys }).songs).toHaveLength(4)
  })

  test('does not hide an offer for the other end', () => {
    const wideSongs = songs.map((song) => ({ ...song, low: 42 }))
    expect(findOffer(wideSongs, { declinedKeys }).edge).toBe('low')
  })

  test('stays declined after a restart, with the range unchanged', async () => {
    const phone = await launchPhone()
    await saveRange(phone, RANGE)
    for (const title of ['First', 'Second', 'Third']) {
      const song = {
        id: phone.services.createId(),
        title,
        artist: '',
        originalLow: 50,
        originalHigh: 69
      }
      await phone.libraryStore.saveRows((context) => planSaveCustomSong(context, song))
      await savePerformance(phone, { songRef: { kind: 'custom', id: song.id }, rating: 5 })
    }
    await phone.rangeOffers.declineOffer(phone.rangeOffers.getOffer())

    const restartedPhone = await launchPhone(phone.services)

    expect(restartedPhone.rangeOffers.getOffer()).toBeNull()
    expect(restartedPhone.getLibrary().getVocalRange()).toEqual(RANGE)
  })
})
