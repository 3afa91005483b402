import { readHistoryCsv } from '@keyhako/core'
import { describe, expect, it } from 'vitest'

function readCell(header: string, cell: string, timeZone = 'Asia/Tokyo') {
  const bytes = Buffer.from(`title,${header}\nLemon,"${cell.replaceAll('"', '""')}"`)
  const { rows, problems } = readHistoryCsv(bytes, { timeZone })
  return { ...rows[0], problem: problems[0]?.code }
}

/** Expands [expected, ...cells] groups into [cell, expected] cases. */
function expandCases<Expected>(groups: [Expected, ...string[]][]) {
  return groups.flatMap(([expected, ...cells]) => cells.map((cell) => [cell, expected] as const))
}

describe('keys', () => {
  it.each(
    expandCases<number | null>([
      [
        0,
        '0',
        '-0',
        '±0',
        '+/-0',
        '原曲',
        '原キー',
        '原曲キー',
        '原曲(±0)',
        '0(原曲)',
        'Original key'
      ],
      [-2, '-2', '−2', 'ー２', '♭2', 'b2', '2♭', 'Down 2', '2 down', '↓2', '2つ下げ', '2-'],
      [-2, '原曲-2', '原曲キー（-2）', 'キー-2', '-2.0', '-2 semitones', "'-2", 'マイナス2'],
      [6, '6', '＋６', '#6', '♯6', 'Up 6', '6上げ', '+ 6', '="+6"'],
      [-1, '半音下げ', '1つ下げる'],
      [null, '', '-', '—', 'ー', 'N/A', '#N/A', '?', '不明']
    ])
  )('reads %j as %j', (cell, keyShift) => {
    expect(readCell('key', cell)).toMatchObject({ keyShift, octaveShift: 0 })
  })

  it.each(
    expandCases([
      [[4, -1], '+4のオク下', '+4オク下', 'オク下+4', '+4（1オクターブ下）', '+4 -1oct', '+4 8vb'],
      [[4, -1], '+4, an octave lower', 'up 4, down an octave', 'オク下で+4'],
      [[1, -1], '+1オク下', '+1オクターブ下', '+1 octave down'],
      [[-2, 1], '-2オク上', '♭2 octave up'],
      [[0, -1], 'オク下', '原曲オク下', '1オク下げ'],
      [[0, -2], '2オクターブ下', 'down 2 octaves']
    ])
  )('reads %j as key and octave %j', (cell, [keyShift, octaveShift]) => {
    expect(readCell('key', cell)).toMatchObject({ keyShift, octaveShift })
  })

  it.each(['-1', '下', 'オク下', 'an octave lower'])('reads %j in an octave column', (cell) => {
    expect(readCell('octave', cell)).toMatchObject({ keyShift: null, octaveShift: -1 })
  })
})

describe('scores', () => {
  it.each(
    expandCases<number | null>([
      [88.5, '88.5', '88,5', '８８．５点', '88.5 %', '88.5 pts', '88.5/100', '8.85E+01'],
      [88.052, '88,052', '88.05199999999999'],
      [0, '0'],
      [null, '', '--', 'n/a', '未採点']
    ])
  )('reads %j as %j', (cell, score) => {
    expect(readCell('score', cell).score).toBe(score)
  })
})

describe('ratings', () => {
  it.each(
    expandCases<number | null>([
      [4, '4', '４', '4.0', '4/5', '4 out of 5', '4 stars', '★4', '星4つ'],
      [3, '★★★', '★★★☆☆', '☆☆★★★', '☆☆☆', '⭐️⭐️⭐️', '***'],
      [null, '', '0', '-']
    ])
  )('reads %j as %j', (cell, rating) => {
    expect(readCell('rating', cell).rating).toBe(rating)
  })
})

describe('tags', () => {
  it.each(['a, b', 'a;b', 'a、b', 'a|b|', '#a #b', 'a,b,Ａ'])('splits %j', (cell) => {
    expect(readCell('tags', cell).tags).toEqual(['a', 'b'])
  })
})

describe('dates', () => {
  it.each([
    ...['2026-03-15', '2026/3/15', '2026.3.15', '２０２６年３月１５日', '20260315', '46096'],
    ...['2026/3/15(日)', '2026年3月15日 日曜日', '2026/3/15㈰', '2026-03-15 (Sun)'],
    ...['令和8年3月15日', 'R8.3.15', 'R08/03/15', '15.03.2026', '3/15/2026', '3/15/26'],
    ...['15 Mar 2026', '15-Mar-26', 'Sunday, March 15th, 2026', 'Mar. 15, 2026', '2026-Mar-15']
  ])('puts %j at local noon', (cell) => {
    expect(readCell('date', cell)).toMatchObject({
      sungAt: '2026-03-15T03:00:00.000Z',
      hasTime: false
    })
  })

  it.each([
    ...['2026/03/15 21:30', '2026-03-15T21:30:00', '20260315213000', '202603152130'],
    ...['3/15/2026 9:30 PM', 'March 15, 2026 at 9:30 p.m.', '2026/03/15 午後9:30:00 GMT+9'],
    ...['2026年3月15日(日) 午後9時30分', '2026年3月15日21時半', '46096.8958333333'],
    ...['2026-03-15T12:30:00.000Z', '2026-03-15 18:00+05:30', '2026-03-15 08:30:00 -0400'],
    ...['20260315T123000Z', '2026-03-15 21:30 JST', '1773577800', '1773577800000'],
    ...['2026-03-15T08:30-04:00', '2026/3/15 21:30-05:00'],
    'Sun Mar 15 2026 21:30:00 GMT+0900 (Japan Standard Time)'
  ])('reads the instant of %j', (cell) => {
    expect(readCell('date', cell)).toMatchObject({
      sungAt: '2026-03-15T12:30:00.000Z',
      hasTime: true
    })
  })

  it.each(['2026/3/15 12:30 AM', '2026/3/15 午前0時30分', '2026/3/14 24:30', '20260315003000'])(
    'reads %j as half past midnight',
    (cell) => {
      expect(readCell('date', cell).sungAt).toBe('2026-03-14T15:30:00.000Z')
    }
  )

  it('reads the first year of an era', () => {
    expect(readCell('date', '令和元年5月1日', 'UTC').sungAt).toBe('2019-05-01T12:00:00.000Z')
  })

  it.each([
    ['2026-03-08 01:30', '2026-03-08T06:30:00.000Z'],
    ['2026-03-08 03:30', '2026-03-08T07:30:00.000Z']
  ])('follows the clock change around %j in New York', (cell, expected) => {
    expect(readCell('date', cell, 'America/New_York').sungAt).toBe(expected)
  })
})

describe('bad values', () => {
  it.each([
    ['key', '+8', 'outOfRange'],
    ['key', 'C#', 'unreadable'],
    ['key', '0,5', 'unreadable'],
    ['key', '-2~-3', 'unreadable'],
    ['key', '(2)', 'unreadable'],
    ['octave', '7', 'outOfRange'],
    ['score', '100.5', 'outOfRange'],
    ['score', '88.1234', 'tooManyDecimals'],
    ['score', '#DIV/0!', 'unreadable'],
    ['rating', '6', 'outOfRange'],
    ['rating', '3.5', 'tooManyDecimals'],
    ['rating', '4/10', 'unreadable'],
    ['date', '2026-02-30', 'nonexistentDate'],
    ['date', '3月15日', 'missingYear'],
    ['date', '15-Oct', 'missingYear'],
    ['date', '1850-01-01', 'outOfRange'],
    ['date', '2026', 'unreadable'],
    ['date', '2026-03-15 21:75', 'unreadable'],
    ['date', '2026-03-15 21:30 CST', 'unreadable'],
    ['machine', 'x'.repeat(41), 'tooLong'],
    ['tags', 'x'.repeat(21), 'tooLong'],
    ['tags', Array.from({ length: 51 }, (_, index) => index).join(), 'tooManyTags']
  ])('reports the %s %j as %s', (header, cell, problem) => {
    expect(readCell(header, cell)).toEqual({ problem })
  })
})
