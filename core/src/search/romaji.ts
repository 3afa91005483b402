import { toKana } from 'wanakana'

const VOWELS = ['a', 'i', 'u', 'e', 'o']

/** In order: ん, the first of a doubled consonant, a syllable, and an unfinished syllable. */
const TOKEN_PATTERN =
  /nn(?![aiueoy])|n(?![aiueoy]|$)|m(?=[bmp])|([^aiueo])(?=\1)|t(?=c)|(?:[^aiueo][hswy]?)?[aiueo]|[^aiueo][hswy]$|./g

/** Kana that a syllable also spells, besides the kana that a Japanese keyboard gives for it. */
const ALTERNATIVE_KANA: Record<string, string[]> = {
  di: ['でぃ'],
  du: ['どぅ', 'でゅ'],
  ji: ['ぢ'],
  ti: ['てぃ'],
  tu: ['とぅ'],
  wo: ['うぉ'],
  zi: ['ぢ'],
  zu: ['づ']
}

/** The particles は, を and へ, by their sound. */
const PARTICLE_KANA: Record<string, string> = { wa: 'は', o: 'を', e: 'へ' }

/** The kana that lengthen each vowel. */
const LONG_VOWEL_KANA: Record<string, string> = {
  a: 'あぁー',
  i: 'いぃー',
  u: 'うぅー',
  e: 'えぇいー',
  o: 'おぉうー'
}

function getSyllableKana(syllable: string): string[] {
  const kana = [toKana(syllable.replace('l', 'r')), ...(ALTERNATIVE_KANA[syllable] ?? [])]
  return kana.filter((spelling) => !/[a-z]/.test(spelling))
}

/** The kana that `syllable` spells only when it follows the token `previous`. */
function getContextualKana(syllable: string, previous: string): string[] {
  const kana = Array.from(PARTICLE_KANA[syllable] ?? '')
  const longVowelKana = LONG_VOWEL_KANA[previous.slice(-1)] ?? ''
  if (longVowelKana.includes(toKana(syllable))) kana.push(...longVowelKana)
  // "renai" and "rennai" both spell れんあい.
  if (syllable.startsWith('n')) {
    kana.push((previous === 'n' ? '' : 'ん') + toKana(syllable.slice(1)))
  }
  return kana
}

function getTokenKana(token: string, previous?: string, next?: string): string[] {
  if (/[aiueo]$/.test(token)) {
    return [...getSyllableKana(token), ...(previous ? getContextualKana(token, previous) : [])]
  }
  if (token === 'nn') return ['ん']
  const moraicKana = token === 'n' || token === 'm' ? 'ん' : 'っ'
  if (next) return token === 'n' || /^(.)\1|^tc|^m[bp]/.test(token + next) ? [moraicKana] : []

  const completions = VOWELS.flatMap((vowel) =>
    getSyllableKana((token === 'c' ? 'ch' : token) + vowel)
  )
  if (!previous) return completions
  if (token === 'n') return [...completions, 'ん']
  if (token === 'm') return [...completions, 'ん[ば-も]']
  return [...completions, ...completions.map((kana) => moraicKana + kana)]
}

/**
 * Converts lower-case Hepburn or kunrei romaji to one regex source a syllable, each matching all
 * the hiragana that the syllable can spell. A letter that spells nothing stays as it is.
 */
export function convertRomajiToUnits(romaji: string): string[] {
  const tokens = romaji.match(TOKEN_PATTERN) ?? []
  return tokens.map((token, index) => {
    const kana = getTokenKana(token, tokens[index - 1], tokens[index + 1])
    if (kana.length === 0) return token
    const longVowelKana = LONG_VOWEL_KANA[token.slice(-1)]
    // A written long vowel is its own unit. Two ways to match it would backtrack exponentially.
    const isLengthWritten = longVowelKana?.includes(toKana(tokens[index + 1] ?? '.'))
    const optionalLength = longVowelKana && !isLengthWritten ? `[${longVowelKana}]?` : ''
    return `(?:${[...new Set(kana)].join('|')})${optionalLength}`
  })
}
