const KATAKANA_TO_HIRAGANA_OFFSET = 0x60
const VOICED_MARK = '\u3099'
const SEMI_VOICED_MARK = '\u309a'

// Most names and readings match one of these, and need no work for each character.
const FOLDED_JAPANESE_PATTERN = /^[ぁ-ゖー一-鿿]+$/
const PLAIN_WORDS_PATTERN = /^[A-Za-z\d]+(?: [A-Za-z\d]+){0,20}$/

/** Accents, apostrophes and invisible characters: removed without splitting the word. */
const IGNORED_PATTERN = /[\u0300-\u036f]|[\ufe00-\ufe0f]|['`‘’ʼ\u00ad\u200b-\u200f]/g
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/gu

const FIRST_HANGUL_FINAL = 0x11a8
/** The keys that type each final consonant. While composing, 살 is also the start of 사랑. */
const HANGUL_FINAL_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
    .normalize('NFKD')
    .split(' ')

/** Characters that Unicode normalization does not reduce to what people type. */
const REPLACEMENTS: Record<string, string> = {
  '&': ' and ',
  '＆': ' and ',
  '´': '',
  '゛': VOICED_MARK,
  '゜': SEMI_VOICED_MARK,
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ'
}

/** On Hermes, `normalize` and `toLowerCase` are platform calls, so each runs once a character. */
const foldedCharacterCache = new Map<number, string>()

function foldCharacter(character: string): string {
  if (character >= '\u4e00' && character <= '\u9fff') return character
  return (
    REPLACEMENTS[character.toLowerCase()] ??
    character
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_PATTERN, '')
      .replace(SEPARATOR_PATTERN, ' ')
      .replace(/[ァ-ヶ]/g, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
      )
      .replace(/.[\u3099\u309a]/g, (voicedKana) => voicedKana.normalize('NFC'))
      .replace(
        /[\u11a8-\u11c2]/g,
        (final) => HANGUL_FINAL_KEYS[final.charCodeAt(0) - FIRST_HANGUL_FINAL] ?? final
      )
  )
}

/**
 * Reduces text to lower-case words with one space between them, without accents, in hiragana and
 * Hangul letters. Text with no letter or digit keeps its symbols, so that "!!!" can be found.
 */
export function foldText(text: string): string {
  if (FOLDED_JAPANESE_PATTERN.test(text)) return text
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase()

  let foldedText = ''
  let previous = ' '
  let needsCleanup = false
  // Without a JIT, an index loop is faster than a string iterator.
  for (let offset = 0; offset < text.length; offset++) {
    const codePoint = text.codePointAt(offset) as number
    if (codePoint > 0xffff) offset++
    let folded = foldedCharacterCache.get(codePoint)
    if (folded === undefined) {
      folded = foldCharacter(String.fromCodePoint(codePoint))
      foldedCharacterCache.set(codePoint, folded)
    }
    if (folded === ' ' && previous === ' ') continue
    if (folded.length !== 1 || folded === VOICED_MARK || folded === SEMI_VOICED_MARK) {
      needsCleanup = true
    }
    foldedText += folded
    previous = folded
  }
  if (needsCleanup) {
    foldedText = foldedText
      .replace(/ +/g, ' ')
      .replace(/.[\u3099\u309a]/g, (voicedKana) => voicedKana.normalize('NFC'))
  }
  return foldedText.trim() || text.normalize('NFKC').replace(/\s|\ufe0f/g, '')
}

export function removeLeadingArticle(foldedText: string): string {
  return foldedText.startsWith('the ') ? foldedText.slice('the '.length) : foldedText
}
