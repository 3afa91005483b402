import {
  countCodePoints,
  createTextSchema,
  formatScore,
  isSameName,
  parseScore,
  sanitizeText,
  scoreSchema
} from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test.each([
  ['88.5', 88.5],
  ['88,5', 88.5],
  ['８８．５', 88.5],
  ['８８。５', 88.5],
  [' 64.002 ', 64.002],
  ['0', 0],
  ['100.000', 100],
  ['90.', 90],
  ['88.5000', 88.5],
  ['', null]
])('score "%s" is %s', (text, score) => {
  expect(parseScore(text)).toEqual({ score })
})

test.each([
  ['abc', 'notANumber'],
  ['1e1', 'notANumber'],
  ['8 8', 'notANumber'],
  ['1,2,3', 'notANumber'],
  ['100.001', 'outOfRange'],
  ['-1', 'outOfRange'],
  ['88.1234', 'tooManyDecimals']
])('score "%s" is refused as %s', (text, problem) => {
  expect(parseScore(text)).toEqual({ problem })
})

test('every three-decimal score survives formatting, parsing and the contract', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), (thousandths) => {
      const { score } = parseScore(formatScore(thousandths / 1000))
      expect(scoreSchema.parse(score)).toBe(thousandths / 1000)
    }),
    { numRuns: 2000 }
  )
})

test('an emoji counts as one code point', () => {
  expect(countCodePoints('🎤歌a')).toBe(3)
})

test('sanitizing keeps whole emoji and drops half of one', () => {
  expect(sanitizeText(' 🎤a\0\uD83C ')).toBe('🎤a')
})

test('sanitized text always satisfies the contract', () => {
  const codeUnit = fc.oneof(fc.constantFrom(0, 0xd83c, 0xdfa4), fc.integer({ min: 0, max: 0xffff }))
  fc.assert(
    fc.property(fc.array(codeUnit), (codeUnits) => {
      expect(
        createTextSchema(100).safeParse(sanitizeText(String.fromCharCode(...codeUnits))).success
      ).toBe(true)
    })
  )
})

test.each([
  ['Up Beat', 'ｕｐｂｅａｔ', true],
  ['ﾊﾞﾗｰﾄﾞ', 'バラード', true],
  ['ばらーど', 'バラード', false],
  ['rock!', 'rock', false]
])('"%s" and "%s" are the same name: %s', (first, second, expected) => {
  expect(isSameName(first, second)).toBe(expected)
})
