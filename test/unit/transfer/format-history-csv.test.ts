import {
  MAX_LENGTH,
  createCsvRowFormatter,
  joinCsvRecords,
  normalizeName,
  readHistoryCsv,
  type HistoryCsvRow
} from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

const ROW: HistoryCsvRow = {
  title: '糸',
  artist: '中島みゆき',
  keyShift: -2,
  octaveShift: 0,
  score: 88.5,
  rating: null,
  memo: null,
  tags: [],
  machine: 'DAM',
  sungAt: '2026-03-14T15:30:00.000Z'
}

const formatHistoryCsv = (rows: HistoryCsvRow[], { timeZone }) =>
  joinCsvRecords(rows.map(createCsvRowFormatter(timeZone)))

const formatRow = (changes: Partial<HistoryCsvRow>) =>
  formatHistoryCsv([{ ...ROW, ...changes }], { timeZone: 'Asia/Tokyo' })

const syntaxFragment = fc.constantFrom(
  ...'",;|\t\n \'=+-@#、',
  'N/A',
  'Total',
  'title',
  '《本人映像》'
)

function createTextArbitrary(maxLength: number) {
  const character = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
  return fc
    .string({ unit: fc.oneof(syntaxFragment, character) })
    .map((text) => Array.from(text).slice(0, maxLength).join('').trim())
    .filter((text) => text !== '')
}

const rowArbitrary = fc.record({
  title: createTextArbitrary(MAX_LENGTH.title),
  artist: fc.option(createTextArbitrary(MAX_LENGTH.artist), { nil: '' }),
  keyShift: fc.option(fc.integer({ min: -7, max: 7 })),
  octaveShift: fc.integer({ min: -6, max: 6 }),
  score: fc.option(fc.integer({ min: 0, max: 100_000 }).map((thousandths) => thousandths / 1000)),
  rating: fc.option(fc.integer({ min: 1, max: 5 })),
  memo: fc.option(createTextArbitrary(MAX_LENGTH.memo)),
  tags: fc.uniqueArray(createTextArbitrary(MAX_LENGTH.tagName), {
    selector: normalizeName,
    maxLength: 4
  }),
  machine: fc.option(createTextArbitrary(MAX_LENGTH.machine)),
  sungAt: fc.option(
    fc
      .date({ min: new Date('1900-01-01'), max: new Date('2999-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString())
  )
})

const timeZoneArbitrary = fc.constantFrom(
  'Asia/Tokyo',
  'UTC',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Europe/Amsterdam'
)

describe('formatHistoryCsv', () => {
  it('writes a byte order mark, CRLF and local time', () => {
    expect(formatRow({})).toBe(
      '\uFEFFtitle,artist,key,octave,score,rating,date,time,machine,tags,memo\r\n' +
        '糸,中島みゆき,-2,0,88.5,,2026-03-15,00:30:00+09:00,DAM,,\r\n'
    )
  })

  it.each(['=LOVE', '+81', '-memo', '@x', '＝LOVE', '=1\n+2'])('keeps %j as text', (memo) => {
    expect(formatRow({ memo })).toContain(`,"'${memo}"\r\n`)
  })

  it('escapes a formula that follows control characters', () => {
    expect(formatRow({ memo: '\x01\t=1' })).toContain(`,"'=1"\r\n`)
  })

  it('is read back exactly, in any time zone', () => {
    fc.assert(
      fc.property(
        fc.array(rowArbitrary, { minLength: 1, maxLength: 4 }),
        timeZoneArbitrary,
        timeZoneArbitrary,
        (rows, exportZone, importZone) => {
          const bytes = Buffer.from(formatHistoryCsv(rows, { timeZone: exportZone }))
          expect(readHistoryCsv(bytes, { timeZone: importZone })).toMatchObject({
            rows,
            problems: []
          })
        }
      ),
      { numRuns: 300 }
    )
  })
})
