import { createSongIndex, searchSongs } from '@keyhako/core'
import { describe, expect, it } from 'vitest'
import { createSong, searchTitles } from './songs'

describe('search ranking', () => {
  it('ranks by where the query matches', () => {
    const expectedSongs = [
      createSong('Rain'),
      createSong('Rainbow'),
      createSong('Whole artist', { artist: 'Rain' }),
      createSong('Artist prefix', { artist: 'Rainmakers' }),
      createSong('Summer Rain'),
      createSong('Artist word', { artist: 'Acid Rain' }),
      createSong('Train'),
      createSong('Artist substring', { artist: 'Brains' })
    ]
    expect(searchTitles([...expectedSongs].reverse(), 'rain')).toEqual(
      expectedSongs.map((song) => song.title)
    )
  })

  it('ranks a phrase before its scattered words', () => {
    expect(searchTitles(['Moon So Blue', 'Old Blue Moon'], 'blue moon')).toEqual([
      'Old Blue Moon',
      'Moon So Blue'
    ])
  })

  it('ranks a whole title and artist before partial ones', () => {
    const songs = ['Moonlight', 'Moon'].map((title) => createSong(title, { artist: 'Owls' }))
    expect(searchTitles(songs, 'owls moon')).toEqual(['Moon', 'Moonlight'])
  })

  it('counts a title without its leading "The" as whole', () => {
    expect(searchTitles(['Rose Garden', 'The Rose'], 'rose')).toEqual(['The Rose', 'Rose Garden'])
  })

  it('allows a "the" that the artist does not have', () => {
    expect(searchTitles([createSong('Song', { artist: 'Owls' })], 'the owls')).toEqual(['Song'])
  })

  it('ranks a song that has an optional word first', () => {
    const songs = ['Moon', 'Theatre'].map((title) => createSong(title, { artist: 'Owls' }))
    expect(searchTitles(songs, 'owls the')).toEqual(['Theatre', 'Moon'])
  })

  it('requires every other word', () => {
    expect(searchTitles(['Blue Moon'], 'blue train')).toEqual([])
  })

  it('does not match from inside one word into the next', () => {
    expect(searchTitles(['Little Monster'], 'lemon')).toEqual([])
  })

  it('keeps the input order among equal matches', () => {
    expect(searchTitles(['Love Zone', 'Love Again'], 'love')).toEqual(['Love Zone', 'Love Again'])
  })

  it('finds a whole title after more prefix matches than the limit', () => {
    expect(searchTitles(['Love 1', 'Love 2', 'Love 3', 'Love'], 'love', 2)).toEqual([
      'Love',
      'Love 1'
    ])
  })
})

describe('typo matching', () => {
  it.each([
    'midnihgt',
    'mdnight',
    'middnight',
    'midnoght',
    'nidnight',
    'imdnight',
    'midinght',
    'xmidnight'
  ])('forgives %s', (query) => {
    expect(searchTitles(['Morning', 'After Midnight'], query)).toEqual(['After Midnight'])
  })

  it('forgives a typo in each word', () => {
    expect(
      searchTitles([createSong('Midnight', { artist: 'Strangers' })], 'strangres midnigt')
    ).toEqual(['Midnight'])
  })

  it.each(['arigtaou', 'asigatou', 'ありかとう'])('forgives %s for ありがとう', (query) => {
    expect(searchTitles(['ありがとう'], query)).toEqual(['ありがとう'])
  })

  it('still finds a correct word inside a name beside a word with a typo', () => {
    const song = createSong('Midnight', { artist: 'Strangers' })
    expect(searchTitles([song], 'rangers mindig')).toEqual(['Midnight'])
  })

  it('applies only when nothing else matches', () => {
    expect(searchTitles(['Live', 'Love'], 'love')).toEqual(['Love'])
  })

  it('does not apply to three letters', () => {
    expect(searchTitles(['Sun'], 'sxn')).toEqual([])
  })
})

describe('search over several indexes', () => {
  const [love, loveAgain, loveZone] = ['Love', 'Love Again', 'Love Zone'].map((title) =>
    createSong(title)
  )
  const catalogIndex = createSongIndex([love, loveAgain, loveZone])

  it('puts the earlier index first only among equal matches', () => {
    const custom = createSong('Love Letter')
    expect(searchSongs([createSongIndex([custom]), catalogIndex], 'love', 3)).toEqual([
      love,
      custom,
      loveAgain
    ])
  })

  it('returns a song that is in both indexes once', () => {
    expect(searchSongs([createSongIndex([loveZone]), catalogIndex], 'love', 10)).toEqual([
      love,
      loveZone,
      loveAgain
    ])
  })
})
