export const HIRAGANA_PATTERN = /[ぁ-ゖ]/

const FIRST_HIRAGANA = 0x3041

/** Each hiragana in code point order. As on a keyboard, x marks a small kana. */
const SYLLABLES = `
  xa a xi i xu u xe e xo o ka ga ki gi ku gu ke ge ko go sa za shi ji su zu se ze so zo
  ta da chi ji xtsu tsu zu te de to do na ni nu ne no ha ba pa hi bi pi fu bu pu he be pe ho bo po
  ma mi mu me mo xya ya xyu yu xyo yo ra ri ru re ro xwa wa i e o n vu ka ke`
  .trim()
  .split(/\s+/)
  .map((keys) => ({
    romaji: keys.replace('x', ''),
    lastLetter: keys.slice(-1),
    isSmall: keys.startsWith('x')
  }))

/** Typed "ti" is てぃ in Hepburn and ち in kunrei, so both are spelled "chi". Likewise "tu", "du". */
const KUNREI_CONSONANTS: Record<string, string> = { てi: 'ch', とu: 'ts', どu: 'z' }

/** Replaces the last vowel of `romaji` with a small kana: "ki" and "ya" give "kya". */
function appendSmallKana(romaji: string, previousKana: string, small: string): string {
  const stem = romaji.slice(0, -1)
  if (previousKana === 'う') return `${stem}w${small}`
  if ('しじちぢ'.includes(previousKana)) return stem + small.slice(-1)
  const consonant = KUNREI_CONSONANTS[previousKana + small]
  if (consonant)
    return (
      stem.replace(/[td]+$/, (old) => (old.length > 1 ? consonant[0] + consonant : consonant)) +
      small
    )
  return 'あいえおをん'.includes(previousKana) ? romaji + small : stem + small
}

/**
 * Romanizes the hiragana of folded text in Hepburn, and keeps its other characters. A long vowel
 * is written once and followed by a space, and ん is a long n: とうきょう gives "to kyo " and
 * こんな gives "kon a". The text's own spaces are dropped.
 */
export function romanizeKana(text: string): string {
  let romaji = ''
  let lastLetter = ''
  for (let offset = 0; offset < text.length; offset++) {
    const syllable = SYLLABLES[text.charCodeAt(offset) - FIRST_HIRAGANA]
    if (syllable === undefined) {
      const character = text.charAt(offset)
      if (character === 'ー') romaji += ' '
      else if (character !== ' ') {
        romaji += character
        lastLetter = ''
      }
      continue
    }

    const letters = syllable.romaji
    if (letters === lastLetter || (letters === 'u' && lastLetter === 'o' && !syllable.isSmall)) {
      romaji += ' '
      continue
    }
    if (syllable.isSmall && letters === 'tsu') {
      lastLetter = 'っ'
      continue
    }

    if (letters === 'n') romaji += 'n '
    else if (lastLetter === 'っ') romaji += letters.length > 1 ? letters[0] + letters : letters
    else if (lastLetter === 'n' && letters[0] === 'n') romaji += letters.slice(1)
    else if (syllable.isSmall && lastLetter)
      romaji = appendSmallKana(romaji, text.charAt(offset - 1), letters)
    else romaji += letters
    lastLetter = syllable.lastLetter
  }
  return romaji
}
