import { describe, expect, it } from 'vitest'
import { searchTitles } from './songs'

describe('search folding', () => {
  // The misspelled title would match too if the query fell back to typo matching.
  it.each([
    ['accents in the title', 'Déjà Vu', 'deja vu', 'Deja Vo'],
    ['decomposed accents', 'Deja Vu', 'De\u0301ja\u0300 vu', 'Deja Vo'],
    ['letters with no decomposition', 'Straße Øl', 'strasse ol', 'Strasse Al'],
    ['a dotted capital I', 'İzmir', 'izmir', 'Izmer'],
    ['Cyrillic case', 'Катюша', 'КАТЮША', 'Катюши'],
    ['a final sigma', 'Ήλιος', 'ΗΛΙΟΣ', 'Ήλιου'],
    ['"and" for an ampersand', 'Salt & Sun', 'salt and sun', 'Salt and Son'],
    ['an ampersand for "and"', 'Salt and Sun', 'salt＆sun', 'Salt and Son'],
    ['half-width voiced kana', 'ガラスのパン', 'ｶﾞﾗｽのﾊﾟﾝ', 'カラスのパン'],
    ['decomposed voiced kana', 'ガラスのパン', 'ガラスのパン'.normalize('NFD'), 'カラスのパン'],
    ['added spaces', 'Daydream', ' day\u3000dream ', 'Daydreem'],
    ['punctuation inside a word', 'S.T.A.R.', 'star', 'Stir'],
    ['an emoji between words', 'Blue💙Moon', 'bluemoon', 'Blue Mood'],
    ['a zero-width space', 'Blue Moon', 'bl\u200bue moon', 'Blue Mood'],
    ['a tab or line break in the title', 'Blue\tMoon\nRise', 'blue moon rise', 'Blue Mood Rise'],
    ['mathematical letters', '𝐁𝐥𝐮𝐞', 'blue', 'Glue']
  ])('ignores %s', (_name, title, query, misspelledTitle) => {
    expect(searchTitles([misspelledTitle, title], query)).toEqual([title])
  })

  it('keeps voiced kana apart from unvoiced kana', () => {
    expect(searchTitles(['ガラス'], 'カラス')).toEqual([])
    expect(searchTitles(['ガラス', 'カラス'], 'か')).toEqual(['カラス'])
  })

  it.each(['!!!', '÷', '♡', '🍋', '.*', '(', '[', '\\', '$', '---', '𠮷'])(
    'finds the title %s',
    (title) => {
      expect(searchTitles(['Other', '?', title], title)).toEqual([title])
    }
  )

  it('finds a symbol with or without its emoji presentation', () => {
    expect(searchTitles(['\u2764'], '\u2764\ufe0f')).toEqual(['\u2764'])
  })

  it.each(['ㅅ', '사', '살', '사라', '사랑', '사랑ㅎ', '사랑해'.normalize('NFD')])(
    'finds a Korean title while composing %s',
    (query) => {
      expect(searchTitles(['봄날', '사랑해'], query)).toEqual(['사랑해'])
    }
  )

  it.each(['', ' \u3000\n'])('finds nothing for the blank query %j', (query) => {
    expect(searchTitles(['', 'Song'], query)).toEqual([])
  })

  it('finds nothing for a query of 10,000 characters', () => {
    expect(searchTitles(['a a a'], 'a '.repeat(5000))).toEqual([])
  })

  it('finds nothing in an empty catalogue', () => {
    expect(searchTitles([], 'song')).toEqual([])
  })
})
