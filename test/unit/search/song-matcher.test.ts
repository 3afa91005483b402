import { createSongMatcher, stripMachineSuffix } from '@keyhako/core'
import { describe, expect, it } from 'vitest'
import { readStarterCatalog } from '../../shared/starter-catalog'
import { createSong } from './songs'

const matchSong = createSongMatcher([
  createSong('Café & Rain', { id: 'cafe', artist: 'The Owls' }),
  createSong('The One', { id: 'the-one', artist: 'Ann feat. Bob' }),
  createSong('Home', { id: 'home-ann', artist: 'Ann' }),
  createSong('HOME', { id: 'home-bob', artist: 'Bob' }),
  createSong('ココロ feat.KEN(Owls)', { id: 'kokoro', artist: 'Ann' }),
  createSong('花', { id: 'flower', titleReading: 'はな', artist: '山田', artistReading: 'やまだ' }),
  createSong('華', {
    id: 'splendour',
    titleReading: 'はな',
    artist: '山田',
    artistReading: 'やまだ'
  }),
  createSong('硝子', {
    id: 'glass',
    titleReading: 'がらす',
    artist: '山田',
    artistReading: 'やまだ'
  }),
  createSong('!!!', { id: 'symbols', artist: 'Ann' })
])

describe('createSongMatcher', () => {
  it.each([
    ['case, width, accents and spacing', 'ＣＡＦＥ and rain!', 'theowls', 'cafe'],
    ['an artist without "The"', 'Café & Rain', 'Owls', 'cafe'],
    ['a title without "The"', 'One', 'Ann', 'the-one'],
    ['an added credit in the artist', 'Home', 'Ann ft. Cy', 'home-ann'],
    ['an added credit in the title', 'Home (feat. Cy)', 'Bob', 'home-bob'],
    ['a title without its credit', 'こころ', 'Ann', 'kokoro'],
    ['readings', 'ガラス', 'ﾔﾏﾀﾞ', 'glass'],
    ['a machine suffix', '花《本人映像》', '山田', 'flower'],
    ['a unique title with no artist', '硝子', ' ', 'glass'],
    ['a title of symbols', '！！！', 'Ann', 'symbols']
  ])('matches %s', (_name, title, artist, expectedId) => {
    expect(matchSong(title, artist)?.id).toBe(expectedId)
  })

  it.each([
    ['the same title by another artist', 'Home', 'Cy'],
    ['the guest as the artist', 'The One', 'Bob'],
    ['a shared title with no artist', 'Home', ''],
    ['a title without "The" and no artist', 'One', ''],
    ['a reading that two songs share', 'はな', '山田'],
    ['an unvoiced kana for a voiced one', 'からす', '山田'],
    ['a part of a title', 'Café', 'The Owls'],
    ['a typo', 'Hoem', 'Ann'],
    ['another version', 'Home (Acoustic)', 'Ann'],
    ['another version after a credit', 'Home feat. Cy (Remix)', 'Ann'],
    ['another version after a credit and a dash', 'Home feat. Cy - Live', 'Ann'],
    ['other symbols', '???', 'Ann'],
    ['a blank title', '', 'Ann']
  ])('does not match %s', (_name, title, artist) => {
    expect(matchSong(title, artist)).toBeNull()
  })

  it('prefers the exact title among titles that fold alike', () => {
    const songs = ['Go', 'Go!'].map((title) => createSong(title, { artist: 'The Owls' }))
    expect(createSongMatcher(songs)('go!', 'Owls')).toBe(songs[1])
  })

  it('matches every starter song to itself', () => {
    const songs = readStarterCatalog()
    const matchStarterSong = createSongMatcher(songs)
    expect(songs.filter((song) => matchStarterSong(song.title, song.artist) !== song)).toEqual([])
  })
})

describe('stripMachineSuffix', () => {
  it.each([
    '花《本人映像》',
    '花 [生音]',
    '花(プロオケ)',
    '花（生音）【アニメ映像】 ',
    '[生音]花',
    '花 (Karaoke Version)'
  ])('strips %s', (title) => {
    expect(stripMachineSuffix(title)).toBe('花')
  })

  it.each(['花 (独唱)', '(Every) Flower', '花 [English ver.]', '本人映像', '[生音]'])(
    'keeps %s',
    (title) => {
      expect(stripMachineSuffix(title)).toBe(title)
    }
  )
})
