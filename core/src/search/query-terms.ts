import { HIRAGANA_PATTERN, romanizeKana } from './romanize-kana'
import { MatchQuality, type Spelling } from './spelling'
import { getRomajiSpellings, markLongSounds, resemblesRomaji } from './typed-romaji'
import { createTypoAnchors } from './typos'

/** A word or a phrase of the query, as all the spellings that count as a match for it. */
export type Term = Spelling[]

/** The words of a query, which a song can have in any order. */
export interface WordTerms {
  /** The longest word first. */
  required: [Term, ...Term[]]
  /** These only raise a song's score. */
  optional: Term[]
}

/** `bySound` also lets kana match other kana that sound alike, such as こんにちわ and こんにちは. */
export type Tolerance = 'exact' | 'bySound' | 'typo'

/** One edit turns a shorter spelling into too many unrelated words. */
const MIN_TYPO_LENGTH = { written: 4, romaji: 5 }

/** Words that people add or spell freely. A name need not have them. */
const OPTIONAL_WORDS = ['the', 'and', 'feat', 'ft', 'by', 'wa', 'wo', 'o', 'e']
/** The longest words of a query are enough to tell songs apart. */
const MAX_WORD_COUNT = 12

function createWrittenSpelling(text: string): Spelling {
  return {
    columnName: 'written',
    text,
    longSoundOffsets: [],
    minQuality: MatchQuality.substring,
    typoAnchors: []
  }
}

function createRomajiSpelling(romaji: string): Spelling {
  const longSoundOffsets = Array.from(
    romaji.matchAll(/ /g),
    (space, spaceCount) => space.index - spaceCount
  )
  return {
    ...createWrittenSpelling(romaji.replaceAll(' ', '')),
    columnName: 'romaji',
    longSoundOffsets
  }
}

function allowTypo(spelling: Spelling): Spelling {
  if (spelling.text.length < MIN_TYPO_LENGTH[spelling.columnName]) return spelling
  return { ...spelling, typoAnchors: createTypoAnchors(spelling.text) }
}

function createSoundSpellings(text: string, allowsTypo: boolean): Spelling[] {
  const romajiTexts = getRomajiSpellings(text)
  const [literalRomaji = ''] = romajiTexts
  // The text as typed counts too, since Hepburn makes two typos of the one in "asigato".
  const spellings = allowsTypo
    ? [...new Set([...romajiTexts, markLongSounds(text)])].map(createRomajiSpelling).map(allowTypo)
    : romajiTexts.map(createRomajiSpelling)
  // Inside こいのうた, the u of "uta" reads as the length of the vowel before it.
  if (/^u[a-z]{2}/.test(literalRomaji))
    spellings.push(createRomajiSpelling(` ${literalRomaji.slice(1)}`))
  return spellings
}

/** A name in Latin letters has no reading, yet さくら finds "SAKURA" and れもん finds "Lemon". */
function createLatinNameSpellings(kana: string): Spelling[] {
  const name = romanizeKana(kana).replaceAll(' ', '')
  return [...new Set([name, name.replaceAll('r', 'l')])].map((text) => ({
    ...createWrittenSpelling(text),
    minQuality: MatchQuality.whole
  }))
}

/** Creates the term for folded `text` that has no spaces. */
export function createTerm(text: string, tolerance: Tolerance): Term {
  const hasKana = HIRAGANA_PATTERN.test(text)
  const writtenSpelling = createWrittenSpelling(text)
  const spellings = [tolerance === 'typo' ? allowTypo(writtenSpelling) : writtenSpelling]

  if (/[a-z]/.test(text)) {
    spellings.push(...createSoundSpellings(text, tolerance === 'typo' && resemblesRomaji(text)))
  } else if (hasKana && (tolerance === 'bySound' || text.includes('ー'))) {
    spellings.push(...createSoundSpellings(text, false))
  }
  if (hasKana) spellings.push(...createLatinNameSpellings(text))
  return spellings.filter((spelling) => spelling.text !== '')
}

/** Estimates how rare a word is. A kana or a kanji says more than a Latin letter. */
function getWordWeight(word: string): number {
  return word.length * (/^[a-z]+$/.test(word) ? 1 : 3)
}

/** One or two letters occur inside most names, so they select only what starts with them. */
function createLongestWordTerm(word: string, tolerance: Tolerance): Term {
  const term = createTerm(word, tolerance)
  if (getWordWeight(word) > 2) return term
  const minQuality = word.length === 1 ? MatchQuality.prefix : MatchQuality.wordStart
  return term.map((spelling) => ({ ...spelling, minQuality }))
}

export function createWordTerms(words: string[], tolerance: Tolerance): WordTerms {
  const [longestWord = '', ...otherWords] = [...new Set(words)]
    .filter((word) => !OPTIONAL_WORDS.includes(word))
    .sort((first, second) => getWordWeight(second) - getWordWeight(first))
    .slice(0, MAX_WORD_COUNT)
  const optionalWords = OPTIONAL_WORDS.filter((word) => words.includes(word))
  return {
    required: [
      createLongestWordTerm(longestWord, tolerance),
      ...otherWords.map((word) => createTerm(word, tolerance))
    ],
    optional: optionalWords.map((word) => createTerm(word, 'exact'))
  }
}
