import Encoding from 'encoding-japanese'

const KANA = /[ぁ-ヶ]/
const JAPANESE_WORD = /[ぁ-ヶ]|[一-鿿]{2}|[ｦ-ﾟ]{3}/
const LATIN_1_AS_SHIFT_JIS = /[a-z][一-鿿?]|[一-鿿?][a-z]|[｡-ﾟ]/i
const IMPLAUSIBLE_LATIN_1 = /[\x80-\x9f]|[\xa1-\xff]{4}/
// One invalid byte or escape character makes the decoder reject UTF-8 for the whole file.
const UTF_8_AS_SHIFT_JIS = /[縺繧繝].?[縺繧繝]|[a-z]ﾃ[｡-ｿ](?![｡-ﾟ])|^\?ｿ/
const UTF_8_AS_LATIN_1 = /[\xc2\xc3][\xa0-\xbf]|[\xe2-\xef][\xa0-\xbf]{2}/

/** Each candidate costs a pass over the whole file, so the list is shorter than the default. */
const CANDIDATE_ENCODINGS: Encoding.Encoding[] = ['UTF16', 'UTF8', 'JIS', 'EUCJP', 'SJIS']

/**
 * Decodes UTF-8, UTF-16, Shift_JIS, EUC-JP or Latin-1, and drops the byte order mark. Returns null
 * for any other encoding.
 */
export function decodeText(bytes: Uint8Array): string | null {
  const encoding = Encoding.detect(bytes, CANDIDATE_ENCODINGS) || 'UNICODE'
  const text = Encoding.convert(bytes, { from: encoding, to: 'UNICODE', type: 'string' })
  const content = text.replace(/^\uFEFF/, '')
  return content !== '' && isGarbled(content, encoding) ? null : content
}

/**
 * The decoder never fails: it reads an unsupported encoding as the nearest supported one, so that
 * "Céline" in Windows-1252 becomes "C駘ine".
 */
function isGarbled(text: string, encoding: Encoding.Encoding): boolean {
  if (text.includes('\0')) return true
  switch (encoding) {
    case 'UTF8':
      return false
    case 'UTF16':
      return !/[\r\n]/.test(text)
    case 'EUCJP':
      // Without kana, these bytes are almost always Korean or Chinese.
      return !KANA.test(text)
    case 'SJIS':
      if (UTF_8_AS_SHIFT_JIS.test(text)) return true
      return !JAPANESE_WORD.test(text) && LATIN_1_AS_SHIFT_JIS.test(text)
    default:
      return UTF_8_AS_LATIN_1.test(text) || IMPLAUSIBLE_LATIN_1.test(text)
  }
}
