import { expect, test } from 'vitest'
import { chooseLanguage } from '../../../mobile/src/data/preferences'
import { en } from '../../../mobile/src/i18n/en'
import { createI18n } from '../../../mobile/src/i18n/i18n'
import { ja } from '../../../mobile/src/i18n/ja'
import { describeKey } from '../../../mobile/src/i18n/key-text'

/** Maps each string's path to its placeholders. Japanese has no `_one` forms. */
function collectPlaceholders(strings, prefix = '') {
  return Object.entries(strings)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, new Set(value.match(/{{\w+/g))]]
        : collectPlaceholders(value, `${prefix}${key}.`)
    )
}

test('Japanese has every English string, with the same placeholders', () => {
  expect(Object.fromEntries(collectPlaceholders(ja))).toEqual(
    Object.fromEntries(collectPlaceholders(en))
  )
})

test("a singer's text is inserted into a string as it is", () => {
  const title = '<b>$t(common.save)</b> & {{title}} $&'
  expect(createI18n('en').t('song.link.linked', { title })).toBe(`Linked to ${title}`)
})

test.each([
  ['en', -1, '+4, an octave lower'],
  ['en', 2, '+4, 2 octaves higher'],
  ['ja', -1, '+4のオク下'],
  ['ja', 2, '+4の2オク上']
])('in %s, +4 with octave %i is "%s"', (language, octaveShift, expectedText) => {
  expect(describeKey(createI18n(language).t, { keyShift: 4, octaveShift })).toBe(expectedText)
})

test.each([
  [['ja-JP'], 'ja'],
  [['fr-FR', 'ja-JP', 'en-US'], 'ja'],
  [['ko-KR'], 'en']
])('a phone set to %j gets %s', (tags, expectedLanguage) => {
  expect(chooseLanguage(tags)).toBe(expectedLanguage)
})
