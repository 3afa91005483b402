import { romanizeKana } from './romanize-kana'

/** Kunrei, keyboard and traditional Hepburn spellings, in the order of replacement. */
const HEPBURN_REPLACEMENTS: [RegExp, string][] = [
  [/sy|s(?=i)/g, 'sh'],
  [/[tc]y|th(?=i)|t(?=i)/g, 'ch'],
  [/[zj]y|z(?=i)/g, 'j'],
  [/tu/g, 'tsu'],
  [/dz?u/g, 'zu'],
  [/dhi/g, 'di'],
  [/(?<![sc])hu/g, 'fu'],
  [/tc/g, 'cc'],
  [/m(?=[bmp])/g, 'n']
]

/** What the last letter of half-typed romaji can also turn into. */
const COMPLETIONS: [RegExp, string][] = [
  [/tt$/, 'cc'],
  [/t$/, 'c'],
  [/z$/, 'j'],
  [/(?<![sc])h$/, 'fu'],
  [/(.)m$/, '$1nb'],
  [/(.)m$/, '$1np']
]

/** Where the particles は, を and へ can stand, as they are typed. */
const PARTICLE_PATTERN = /(?!^)w[ao]|(?<=[aiueo])e/g
const PARTICLE_SPELLINGS: Record<string, string> = { wa: 'ha', wo: 'o', e: 'he' }
/** Each possible particle doubles the spellings to search for. */
const MAX_PARTICLE_COUNT = 3

const SYLLABLE_PATTERN =
  /(?:sh|ch|ts|[^aiueo]y?)?[aiueo]|([a-z])(?=\1)|t(?=c)|m(?=[bp])|n|[^a-z]|.$/g
const MAX_LETTERS_BROKEN_BY_TYPO = 3

function expandParticles(romaji: string): string[] {
  const particles = [...romaji.matchAll(PARTICLE_PATTERN)].slice(0, MAX_PARTICLE_COUNT)
  // From the right, so that a replacement does not move the offsets that remain.
  return particles.reduceRight(
    (spellings, { 0: particle, index }) =>
      spellings.flatMap((spelling) => [
        spelling,
        spelling.slice(0, index) +
          PARTICLE_SPELLINGS[particle] +
          spelling.slice(index + particle.length)
      ]),
    [romaji]
  )
}

/** Rewrites "toukyou" as "to kyo " and "konna" as "kon a", as `romanizeKana` spells them. */
export function markLongSounds(romaji: string): string {
  return romaji.replace(/(o)[ou ]+|([aiuen])(?:\2| )+/g, '$1$2 ')
}

/** The spellings of `romanizeKana` that typed romaji or kana can mean, the most literal first. */
export function getRomajiSpellings(term: string): string[] {
  const hepburn = HEPBURN_REPLACEMENTS.reduce(
    (romaji, [pattern, replacement]) => romaji.replace(pattern, replacement),
    term.replace(/っ([a-z])/g, '$1$1').replace(/[ぁ-ゖー]+/g, romanizeKana)
  )
  const completions = COMPLETIONS.map(([pattern, ending]) => hepburn.replace(pattern, ending))
  return [...new Set([hepburn, ...completions])].flatMap(expandParticles).map(markLongSounds)
}

/** False if more of `term` is outside any syllable than one typo explains, as in most English. */
export function resemblesRomaji(term: string): boolean {
  return term.replace(SYLLABLE_PATTERN, '').length <= MAX_LETTERS_BROKEN_BY_TYPO
}
