import { formatNote } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  booleanCellSchema,
  monthCellSchema,
  noteCellSchema,
  rankCellSchema,
  textCellSchema
} from '../../../server/src/operator/cell-schemas'
import { SONG_FILE_FORMAT } from '../../../server/src/operator/file-formats'
import { readRows } from '../../../server/src/operator/read-rows'

const CELL_SCHEMAS = {
  note: noteCellSchema,
  boolean: booleanCellSchema,
  rank: rankCellSchema,
  month: monthCellSchema,
  text: textCellSchema
}

const readSongLines = (...lines) => readRows(Buffer.from(lines.join('\n')), SONG_FILE_FORMAT)

test.each([
  ['note', '60.0', 60],
  ['note', 'ｈｉＡ', 69],
  ['note', '', null],
  ['boolean', 'TRUE', true],
  ['boolean', 't', true],
  ['boolean', '', false],
  ['rank', '３位', 3],
  ['rank', '#30', 30],
  ['month', '2027-03', '2027-03-01'],
  ['month', '2027/3/1', '2027-03-01'],
  ['month', '2027年3月', '2027-03-01'],
  ['month', '2027-03-01 00:00:00', '2027-03-01'],
  ['text', 'Beyonce\u0301', 'Beyoncé'],
  ['text', 'Let\u00a0It \n Be\u200b', 'Let It Be']
])('the %s cell %j is read as %j', (kind, cell, expected) => {
  expect(CELL_SCHEMAS[kind].parse(cell)).toBe(expected)
})

test.each([
  ['note', '60.5'],
  ['note', '440'],
  ['note', 'C'],
  ['boolean', 'maybe'],
  ['rank', '0'],
  ['rank', '31'],
  ['rank', ''],
  ['month', '3/1/2027'],
  ['month', '2027-03-15'],
  ['month', '2027-13']
])('the %s cell %j is rejected', (kind, cell) => {
  expect(CELL_SCHEMAS[kind].safeParse(cell).success).toBe(false)
})

test('every stored note is read back from its name', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 24, max: 108 }),
      fc.constantFrom('scientific', 'karaoke'),
      (note, naming) => {
        expect(noteCellSchema.parse(formatNote(note, naming))).toBe(note)
      }
    )
  )
})

test('a title row, semicolons and Japanese headers give the same values', () => {
  const { rows } = readSongLines('新曲;;;', '曲名;歌手名;最低音;最高音', '曲;歌い手;mid1C;hiA')
  expect(rows).toEqual([
    { line: 3, values: { title: '曲', artist: '歌い手', original_low: 48, original_high: 69 } }
  ])
})

test('an invalid cell is reported with its line, column and value', () => {
  expect(readSongLines('id,range_probe', 'a,maybe').problems).toEqual([
    { line: 2, message: 'range_probe "maybe" must be true or false' }
  ])
})

test('an unquoted comma is reported, not shifted into the next column', () => {
  const { problems } = readSongLines(
    'title,artist,genre',
    'Help,The Beatles,',
    'Hello, Goodbye,The Beatles,'
  )
  expect(problems).toEqual([
    { line: 3, message: expect.stringContaining('more cells than the header') }
  ])
})

test('a misspelled column is listed as ignored', () => {
  expect(readSongLines('id,orignal_low', 'a,48').ignoredColumns).toEqual(['orignal_low'])
})

test('a file without a header names the required columns', () => {
  expect(() => readSongLines('Help,The Beatles')).toThrow('"id" or "title,artist"')
})

test('a file with only a header is rejected', () => {
  expect(() => readSongLines('title,artist')).toThrow('a header and no rows')
})
