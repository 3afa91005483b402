import { readFileSync } from 'node:fs'
import {
  IMPORT_FIELDS,
  performanceSchema,
  readHistoryCsv,
  type ImportOverrides
} from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import cases from '../../shared/cases/import/expected.json'

const readText = (text: string, overrides: ImportOverrides = {}) =>
  readHistoryCsv(Buffer.from(text), { timeZone: 'UTC', ...overrides })
const readDates = (dates: string[], overrides?: ImportOverrides) =>
  readText(['title,date', ...dates.map((date) => `Lemon,${date}`)].join('\n'), overrides)

function toTokyoInstant(localTime: string | null) {
  if (localTime === null) return null
  const [date, time = '12:00'] = localTime.split(' ')
  return new Date(`${date}T${time}+09:00`).toISOString()
}

describe('sample files', () => {
  it.each(cases)('reads $file', ({ file, timeZone, rows, problemLines }) => {
    const bytes = readFileSync(new URL(`../../shared/cases/import/${file}`, import.meta.url))
    expect(readHistoryCsv(bytes, { timeZone })).toMatchObject({
      rows: rows.map((row) => ({ ...row, sungAt: toTokyoInstant(row.sungAt) })),
      problems: problemLines.map((line) => ({ line }))
    })
  })
})

describe('columns', () => {
  it('knows the headers of machine-history tools', () => {
    const { layout } = readText('contentsName,artistName,totalPoint,lastPerformKey,scoringDateTime')
    expect(layout.mapping).toEqual({ title: 0, artist: 1, score: 2, key: 3, date: 4 })
  })

  it('lists every column with distinct samples', () => {
    expect(readText('title,venue\nA,Shibuya\nB,Shibuya').layout.columns).toEqual([
      { index: 0, name: 'title', samples: ['A', 'B'] },
      { index: 1, name: 'venue', samples: ['Shibuya'] }
    ])
  })

  it('follows a corrected mapping under an unknown header', () => {
    const overrides = { hasHeader: true, mapping: { artist: 0, title: 1 } }
    expect(readText('Interpret,Lied\nNena,Leuchtturm', overrides).rows).toMatchObject([
      { title: 'Leuchtturm', artist: 'Nena' }
    ])
  })

  it('infers the columns of pasted rows', () => {
    const { layout } = readText(
      '1\t2026/3/2\t糸\t中島みゆき\t-2\t88.5\t★★★\n2\t2026/3/9\t炎\tLiSA\t3\t90\t★'
    )
    expect(layout.mapping).toEqual({ date: 1, title: 2, artist: 3, key: 4, score: 5, rating: 6 })
  })

  it('does not guess whether unnamed small numbers are keys or ratings', () => {
    expect(readText('糸,中島みゆき,3\n炎,LiSA,4').layout.mapping).toEqual({ title: 0, artist: 1 })
  })

  it('does not take a song called "Name" for a header', () => {
    expect(readText('Iris,Goo Goo Dolls\nName,Goo Goo Dolls').rows).toHaveLength(2)
  })

  it('joins a time column to the date', () => {
    const { rows } = readText('日付,時刻,曲名\n2026/3/15,21:30,糸')
    expect(rows).toMatchObject([{ sungAt: '2026-03-15T21:30:00.000Z', hasTime: true }])
  })

  it.each(['3:45', '0:03:45', '2', '1.5時間'])(
    'does not take the duration %j for a time',
    (cell) => {
      expect(readText(`title,date,time\nA,2026-03-15,${cell}`).rows).toMatchObject([
        { hasTime: false }
      ])
    }
  )

  it.each(['10:00-12:00', '10:00〜22:00'])('reads the start of the time span %j', (cell) => {
    const { rows } = readText(`title,date,time\nA,2026-03-15,${cell}`)
    expect(rows).toMatchObject([{ sungAt: '2026-03-15T10:00:00.000Z' }])
  })

  it("reads a column of DAM's scores in thousandths", () => {
    const { rows } = readText('contentsName,totalPoints\nA,90577\nB,100000.0\nC,-\n合計,190577')
    expect(rows.map((row) => row.score)).toEqual([90.577, 100, null])
  })

  it('reports a five-digit score among ordinary ones', () => {
    expect(readText('title,score\nA,88\nB,90577').problems).toMatchObject([{ code: 'outOfRange' }])
  })

  it('keeps the octave of a key beside an octave column of zeros', () => {
    expect(readText('title,key,octave\nA,+4オク下,0').rows).toMatchObject([{ octaveShift: -1 }])
  })

  it('reads hollow stars as unrated in a column with filled stars', () => {
    const { rows } = readText('title,rating\nA,★★☆☆☆\nB,☆☆☆☆☆')
    expect(rows.map((row) => row.rating)).toEqual([2, null])
  })
})

describe('date columns', () => {
  it.each([
    ['13/02/2026', '2026-02-01T12:00:00.000Z'],
    ['02/13/2026', '2026-01-02T12:00:00.000Z']
  ])('lets %s decide the order of 01/02/2026', (decidingDate, expected) => {
    expect(readDates(['01/02/2026', decidingDate]).rows[0]?.sungAt).toBe(expected)
  })

  it('asks when no date decides the order', () => {
    expect(readDates(['01/02/2026'])).toMatchObject({
      rows: [],
      problems: [{ line: 2, code: 'ambiguousDate' }],
      layout: { dateQuestion: { dateText: '01/02/2026' }, dateOrders: ['dayFirst', 'monthFirst'] }
    })
  })

  it('asks when the column mixes orders', () => {
    const { problems } = readDates(['13/02/2026', '02/13/2026', '01/02/2026'])
    expect(problems).toMatchObject([{ line: 4, code: 'ambiguousDate' }])
  })

  it('offers year first for two-digit years', () => {
    expect(readDates(['26/03/15']).layout.dateOrders).toEqual(['dayFirst', 'yearFirst'])
  })

  it('follows the dateOrder option', () => {
    const { rows } = readDates(['26/03/15'], { dateOrder: 'yearFirst' })
    expect(rows[0]?.sungAt).toBe('2026-03-15T12:00:00.000Z')
  })

  it.each([' 00:00:00', 'T00:00:00.000Z'])(
    'reads dates that all end in %j as plain dates',
    (time) => {
      const { rows } = readDates([`2026-03-15${time}`, `2026-03-15${time}`])
      expect(rows[0]).toMatchObject({ sungAt: '2026-03-15T12:00:00.000Z', hasTime: false })
    }
  )
})

describe('rows', () => {
  it('skips captions, repeated headers, unfilled rows and totals', () => {
    const text =
      'My log\nNo,title,score\n1,A,90\nNo,title,score\n2,B,80\n3,,\n合計,2曲,170\n,Average,85'
    expect(readText(text)).toMatchObject({
      rows: [{ title: 'A' }, { title: 'B' }],
      problems: [],
      skippedLineCount: 5
    })
  })

  it.each([
    ',%',
    '曲名,点数',
    '最高点,90',
    '【バラード】,',
    '■アニソン',
    '2026/3/15(日)',
    'Table 2'
  ])('skips %j', (line) => {
    expect(readText(`title,score\n${line}\nA,90`)).toMatchObject({
      rows: [{ title: 'A', score: 90 }],
      problems: []
    })
  })

  it('reads each table of a sheet by its own header', () => {
    const { rows } = readText('曲名,歌手\n糸,中島みゆき\n\n歌手,曲名,キー\nLiSA,炎,-5')
    expect(rows).toMatchObject([
      { title: '糸', artist: '中島みゆき' },
      { title: '炎', artist: 'LiSA', keyShift: -5 }
    ])
  })

  it.each(['〃', '同上'])('reads %j as the cell above', (mark) => {
    const { rows } = readText(`title,artist\nA,Queen\nB,${mark}\nC,${mark}`)
    expect(rows.map((row) => row.artist)).toEqual(['Queen', 'Queen', 'Queen'])
  })

  it.each(['Total,Some Band', 'unknown,', 'Mean,', 'Count,', '3月9日,', '【本人映像】糸,'])(
    'keeps the song in %j',
    (line) => {
      expect(readText(`title,artist\n${line}`).rows).toHaveLength(1)
    }
  )

  it('reports every bad cell with its column and value', () => {
    expect(readText('title,score\n,105').problems).toEqual([
      { line: 2, code: 'missingTitle', field: 'title', column: 0, value: '' },
      { line: 2, code: 'outOfRange', field: 'score', column: 1, value: '105' }
    ])
  })

  it.each([
    ['extraCells', 2, 'title,artist\nHello, Goodbye,The Beatles'],
    ['spreadsheetError', 2, 'title,artist\nとくべチュ、して,#NAME?'],
    ['malformedQuotes', 2, 'title,artist\n"Hello,Adele'],
    ['missingTitleColumn', 1, 'artist,score\nQueen,90'],
    ['noRows', 1, 'title,artist\n'],
    ['pdf', 1, '%PDF-1.7']
  ])('reports %s', (code, line, text) => {
    expect(readText(text)).toMatchObject({ rows: [], problems: [{ code, line }] })
  })

  it('accepts only values that the contract allows', () => {
    const valueSchema = performanceSchema
      .pick({
        keyShift: true,
        octaveShift: true,
        score: true,
        rating: true,
        memo: true,
        machine: true
      })
      .extend({ sungAt: performanceSchema.shape.sungAt.nullable() })
    const fragment = fc.constantFrom(
      ...'0123456789+-./: ★☆♭点',
      'オク下',
      'oct',
      '2026-03-',
      '9999/1/'
    )
    const cell = fc.string({ unit: fragment, maxLength: 5 })
    fc.assert(
      fc.property(
        fc.constantFrom(...IMPORT_FIELDS),
        fc.array(cell, { minLength: 30 }),
        (field, cells) => {
          const { rows } = readText(
            [`title,${field}`, ...cells.map((text) => `A,${text}`)].join('\n')
          )
          expect(rows.filter((row) => !valueSchema.safeParse(row).success)).toEqual([])
        }
      )
    )
  })
})
