import { describe, expect, it } from 'vitest'
import { createSong, searchTitles } from './songs'

/** The song titled `query` always matches exactly, which rules out a match by typo. */
function matchesWithoutTypo(titleReading: string, query: string) {
  return searchTitles([query, createSong('曲', { titleReading })], query).includes('曲')
}

describe('romaji search', () => {
  it.each([
    ['とうきょう', ['tokyo', 'toukyou', 'tōkyō', 'tookyoo', 'toukyo', 'とーきょー']],
    ['まりーごーるど', ['mari-go-rudo', 'marigorudo', 'mariigoorudo']],
    ['しちじのふつう', ['shichiji no futsuu', 'sitizi no hutuu']],
    ['しゃちょうじゅく', ['shachoujuku', 'syatyouzyuku', 'syacyoujyuku']],
    ['かんぱい', ['kanpai', 'kampai', 'kannpai']],
    ['れんあい', ['renai', "ren'ai", 'rennai']],
    ['こんにちは', ['konnichiwa', 'konnnitiha', 'konichiwa']],
    ['まっちゃ', ['matcha', 'maccha', 'mattya']],
    ['きみはうたをきく', ['kimi wa uta o kiku', 'kimihautawokiku']],
    ['ことをおもう', ['koto wo omou', 'koto o omou']],
    ['みらいへ', ['mirai e', 'miraihe']],
    ['みかづき', ['mikazuki', 'mikaduki', 'mikadzuki']],
    ['ふぁんたじー', ['fantaji']],
    ['ぱーてぃー', ['pati', 'pa-thi-']],
    ['めろでぃー', ['merodi', 'merodhi-']],
    ['とぅるー', ['turu']],
    ['すぱげってぃ', ['supagetti']],
    ['はろうぃん', ['harowin']],
    ['すいへいせん', ['すいへいs', 'すいへいｓ', 'すいへいせn']],
    ['きっと', ['きt', 'きっt']]
  ])('finds %s', (reading, queries) => {
    expect(queries.filter((query) => !matchesWithoutTypo(reading, query))).toEqual([])
  })

  it.each([
    ['しゅっぱつちてん', 'shuppatsuchiten'],
    ['しゅっぱつちてん', 'syuppatutitenn'],
    ['まっちのふじさん', 'matchi no fujisan'],
    ['まっちのふじさん', 'mattinohuzisan'],
    ['さんぽみち', 'sampomichi']
  ])('finds %s at each keystroke of %s', (reading, query) => {
    const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1))
    expect(prefixes.filter((prefix) => !matchesWithoutTypo(reading, prefix))).toEqual([])
  })

  it('requires a long vowel that the query spells out', () => {
    expect(matchesWithoutTypo('よる', 'you')).toBe(false)
  })

  it('does not match from the middle of a syllable', () => {
    expect(matchesWithoutTypo('まど', 'ado')).toBe(false)
  })

  it('finds a word whose first vowel lengthens the word before it', () => {
    expect(matchesWithoutTypo('こいのうた', 'uta')).toBe(true)
  })

  it('does not take a different long vowel for the first vowel of a word', () => {
    expect(matchesWithoutTypo('すぴーど', 'ado')).toBe(false)
  })

  it('finds a katakana title that has no reading', () => {
    expect(searchTitles(['ハロー・ワールド'], 'haro warudo')).toEqual(['ハロー・ワールド'])
  })

  it('finds a family name and a given name in either order', () => {
    const song = createSong('Song', { artist: '山田花子', artistReading: 'やまだはなこ' })
    expect(searchTitles([song], 'hanako yamada')).toEqual(['Song'])
  })
})

describe('kana search', () => {
  it.each(['水平せん', '水平s', 'すいへい線'])('finds the half-converted %s', (query) => {
    expect(searchTitles([createSong('水平線', { titleReading: 'すいへいせん' })], query)).toEqual([
      '水平線'
    ])
  })

  it('finds a whole title written in Latin letters', () => {
    expect(searchTitles(['Sakurai', 'SAKURA'], 'さくら')).toEqual(['SAKURA'])
  })

  it('keeps a short vowel apart from a long one when it matches', () => {
    expect(searchTitles(['ゆうき', 'ゆき'], 'ゆき')).toEqual(['ゆき'])
  })

  it('forgives dropped long vowels when nothing else matches', () => {
    expect(searchTitles(['マリーゴールド'], 'まりごるど')).toEqual(['マリーゴールド'])
  })
})
