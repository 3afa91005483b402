import {
  MAX_TABLE_BYTES,
  MAX_TABLE_COLUMNS,
  MAX_TABLE_LINES,
  findHeaderRow,
  readTable,
  readTableText
} from '@keyhako/core'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

const readCells = (text: string) => readTableText(text).rows.map((row) => row.cells)
const readLines = (text: string) => readTableText(text).rows.map((row) => row.line)

describe('readTableText', () => {
  it.each([',', ';', '\t', '|'])('finds the delimiter %j under title rows', (delimiter) => {
    const rows = [
      ['title', 'artist', 'key'],
      ['Lemon', '米津玄師', '-2']
    ]
    const text = `My log, 2026\n\n${rows.map((row) => row.join(delimiter)).join('\n')}`
    expect(readCells(text).slice(1)).toEqual(rows)
  })

  it.each([
    ['decimal commas', 'title;score\nA;88,5\nB;90,25', ['B', '90,25']],
    ['semicolons in a cell', 'title,tags\nA,x;y;z\nB,x;y;z', ['B', 'x;y;z']],
    ['a comma in one pasted row', 'Hello, Goodbye\tThe Beatles', ['Hello, Goodbye', 'The Beatles']],
    ['a space before a quoted cell', 'a, b\nA, "x, ""y"""', ['A', 'x, "y"']],
    ['unescaped quotes between tabs', 'a\tb\n"Heroes" (Live)\tBowie', ['"Heroes" (Live)', 'Bowie']],
    ['text formulas', 'a,b,c\n="007","=""1/3""",\'=LOVE', ['007', '1/3', '=LOVE']],
    ['a leading apostrophe', "a,b\n'39,Queen", ["'39", 'Queen']],
    ['lines from a notes app', 'Hello - Adele\n\nCreep - Radiohead', ['Creep', 'Radiohead']],
    ['full-width spaces', '糸\u3000中島みゆき\n炎\u3000LiSA\u3000-5', ['炎', 'LiSA', '-5']],
    ['a dash in one of several titles', 'Hello\nCreep - Live', ['Creep - Live']],
    ['an aligned Markdown rule', 'a|b\n:--|:-:', ['a', 'b']],
    ['a code fence', '```csv\na,b\nA,B\n```', ['A', 'B']]
  ])('reads %s', (_, text, expected) => {
    expect(readCells(text).at(-1)).toEqual(expected)
  })

  it('obeys a sep= line and counts it', () => {
    expect(readTableText('sep=;\na,b;c').rows).toEqual([{ line: 2, cells: ['a,b', 'c'] }])
  })

  it.each(['\n', '\r\n', '\r'])('counts blank lines and quoted newlines with %j', (newline) => {
    expect(readLines(['a,b', '', 'A,"x', 'y"', ',', 'B,z'].join(newline))).toEqual([1, 3, 6])
  })

  it('reports an unclosed quote and keeps the rows after it', () => {
    const table = readTableText('a,b\nA,"open\nB,plain\nC,"x, y"\nD,last')
    expect(table.problems).toEqual([{ line: 2, code: 'malformedQuotes', value: 'A,"open' }])
    expect(table.rows.slice(1)).toEqual([
      { line: 3, cells: ['B', 'plain'] },
      { line: 4, cells: ['C', 'x, y'] },
      { line: 5, cells: ['D', 'last'] }
    ])
  })

  it('does not take a bracketed artist for JSON', () => {
    expect(readCells('[Alexandros],ワタリドリ')).toEqual([['[Alexandros]', 'ワタリドリ']])
  })
})

describe('readTable', () => {
  it.each([
    ['UTF-8', Buffer.from('糸,𠮷🎤\n'), ['糸', '𠮷🎤']],
    ['UTF-16LE', Buffer.from('\uFEFF糸,𠮷🎤\n', 'utf16le'), ['糸', '𠮷🎤']],
    ['UTF-16BE', Buffer.from('\uFEFF糸,𠮷🎤\n', 'utf16le').swap16(), ['糸', '𠮷🎤']],
    ['Shift_JIS without kana', Buffer.from('8bc896bc2c89cc8ee8', 'hex'), ['曲名', '歌手']],
    ['Latin-1', Buffer.from('Beyoncé,Halo', 'latin1'), ['Beyoncé', 'Halo']]
  ])('decodes %s', (_, bytes, expected) => {
    expect(readTable(bytes).rows[0]?.cells).toEqual(expected)
  })

  it.each([
    ['empty', ''],
    ['empty', '\xef\xbb\xbf \r\n,,\r\n'],
    ['zip', 'PK\x03\x04\x14\x00'],
    ['xls', '\xd0\xcf\x11\xe0\xa1\xb1'],
    ['pdf', '%PDF-1.7'],
    ['image', '\x89PNG\r\n'],
    ['image', '\xff\xd8\xff\xe0'],
    ['json', '{\n "performances": [] }'],
    ['json', '[{"title":"A"}]'],
    ['html', '<!DOCTYPE html><table>'],
    ['unknownEncoding', '\x7fELF\x02\x01\x01\0\0\0\0\0\0\0\0\0']
  ])('fails with %s for %j', (failure, content) => {
    expect(readTable(Buffer.from(content, 'latin1'))).toEqual({ rows: [], problems: [], failure })
  })

  it.each([
    ['bytes', 'a', MAX_TABLE_BYTES],
    ['lines', 'a\n', MAX_TABLE_LINES],
    ['columns', 'a,', MAX_TABLE_COLUMNS]
  ])('refuses too many %s', (_, unit, limit) => {
    expect(readTable(Buffer.from(unit.repeat(limit + 1))).failure).toBe('tooLarge')
  })

  it('gives either content or a failure for any bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        const { rows, problems, failure } = readTable(bytes)
        expect(failure === null).toBe(rows.length + problems.length > 0)
      })
    )
  })
})

describe('findHeaderRow', () => {
  const aliases = { title: ['song title', 'title', 'name'], score: ['score'] }
  const findHeader = (text: string) => findHeaderRow(readTableText(text).rows, aliases, ['title'])

  it('ignores case, width, punctuation and units', () => {
    expect(findHeader('ＳＣＯＲＥ（点）,Song_Title')?.mapping).toEqual({ score: 0, title: 1 })
  })

  it('skips a metadata row that names fewer fields', () => {
    expect(findHeader('Title:,My log\ntitle,score')?.rowIndex).toBe(1)
  })

  it('prefers the earlier alias', () => {
    expect(findHeader('name,title')?.mapping).toEqual({ title: 1 })
  })

  it('returns null without a required field', () => {
    expect(findHeader('artist,score')).toBeNull()
  })
})
