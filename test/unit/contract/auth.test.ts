import { emailAddressSchema, phoneNumberSchema, signInCodeSchema } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test.each([
  ' Aki@Example.com\n',
  'ａｋｉ＠ｅｘａｍｐｌｅ．ｃｏｍ\u3000',
  'aki@example。com',
  '\u200Baki@example.com\u202C'
])('the e-mail address %j is normalized', (text) => {
  expect(emailAddressSchema.parse(text)).toBe('aki@example.com')
})

test.each([
  '',
  'aki@example',
  'a ki@example.com',
  'a@example.com，b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'Aki <a@example.com>',
  `${'a'.repeat(250)}@example.com`
])('the e-mail address %j is rejected', (text) => {
  expect(emailAddressSchema.safeParse(text).success).toBe(false)
})

test('an accepted e-mail address is one mailbox, and normalizing it again changes nothing', () => {
  const insertedText = fc.oneof(
    fc.string({ maxLength: 2 }),
    fc.string({ unit: 'binary', maxLength: 2 })
  )
  fc.assert(
    fc.property(insertedText, fc.nat(15), (text, index) => {
      const address = 'aki@example.com'
      const { data } = emailAddressSchema.safeParse(
        address.slice(0, index) + text + address.slice(index)
      )
      fc.pre(data !== undefined)
      expect(data).toMatch(/^[a-z\d_'+.-]+@[a-z\d.-]+$/)
      expect(emailAddressSchema.parse(data)).toBe(data)
    })
  )
})

test.each([
  '+1 (202) 555-0143',
  '＋１\u3000２０２ー５５５ー０１４３',
  '\u202A+1 202\u2011555\u20110143\u202C'
])('the phone number %j is normalized', (text) => {
  expect(phoneNumberSchema.parse(text)).toBe('+12025550143')
})

test('a phone number without a country code is rejected with the cause', () => {
  expect(() => phoneNumberSchema.parse('202-555-0143')).toThrow('country code')
})

test.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])(
  'the code %j is normalized',
  (text) => {
    expect(signInCodeSchema.parse(text)).toBe('012345')
  }
)

test.each(['12345', '1234567', '12345a'])('the code %j is rejected', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false)
})
