import { createSongSearch } from '@keyhako/core'
import fc from 'fast-check'
import { toRomaji } from 'wanakana'
import { describe, expect, it } from 'vitest'
import { readStarterCatalog } from '../../shared/starter-catalog'
import { searchTitles } from './songs'

const songs = readStarterCatalog()
const search = createSongSearch(songs)
const anySong = fc.constantFrom(...songs)
const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' })
)
const anyPartialQuery = fc
  .tuple(anySong, fc.nat(3), fc.integer({ min: 1, max: 12 }))
  .map(([song, start, length]) => `${song.title} ${song.artist}`.slice(start, start + length))

describe('search properties', () => {
  it('finds any title that is not blank by its own text', () => {
    fc.assert(
      fc.property(fc.array(anyText, { maxLength: 5 }), anyText, (otherTitles, title) => {
        fc.pre(title.trim() !== '')
        expect(searchTitles([...otherTitles, title], title)).toContain(title)
      }),
      { numRuns: 500 }
    )
  })

  it('gives the same first results whatever the limit', () => {
    fc.assert(
      fc.property(
        fc.oneof(anyPartialQuery, fc.stringMatching(/^[a-z ]{1,5}$/)),
        fc.nat(30),
        (query, limit) => {
          expect(search(query, limit)).toEqual(search(query, Infinity).slice(0, limit))
        }
      ),
      { numRuns: 300 }
    )
  })

  it('finds a starter song by its artist and title', () => {
    fc.assert(
      fc.property(anySong, (song) => {
        expect(search(`${song.artist} ${song.title}`, 3)).toContain(song)
      })
    )
  })

  it('finds every starter song by the romaji that another library gives for its reading', () => {
    // wanakana writes てぃ as "tei" and ふぁ as "fua", which nobody types.
    const missedSongs = songs
      .filter(({ titleReading }) => titleReading && !/[ぁぃぅぇぉ]/.test(titleReading))
      .filter((song) => !search(toRomaji(song.titleReading), 5).includes(song))
    expect(missedSongs).toEqual([])
  })

  it('forgives any one deleted, inserted, replaced or swapped letter', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{5,12}$/), fc.nat(), (title, position) => {
        const offset = position % (title.length - 1)
        const [first, second] = title.slice(offset)
        for (const edit of [second, `q${first}${second}`, `q${second}`, second + first]) {
          expect(
            searchTitles([title], title.slice(0, offset) + edit + title.slice(offset + 2))
          ).toEqual([title])
        }
      })
    )
  })
})
