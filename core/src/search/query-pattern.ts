import { convertRomajiToUnits } from './romaji'

// A unit is the regex source for one character or one romaji syllable of the query.

/** One edit turns a shorter term into too many unrelated words. */
const MIN_TYPO_UNIT_COUNT = 4
/** A typo pattern grows with the square of its units, so it covers only the start of a term. */
const MAX_TYPO_UNIT_COUNT = 16

function convertCharactersToUnits(text: string): string[] {
  return Array.from(text, (character) => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'))
}

/** The units of `term` as written and, if it has Latin letters, as romaji. */
function getSpellings(term: string): string[][] {
  const writtenUnits = convertCharactersToUnits(term)
  if (!/[a-z]/.test(term)) return [writtenUnits]
  const romajiUnits = (term.match(/[a-z]+|[^a-z]+/g) ?? []).flatMap((run) =>
    /[a-z]/.test(run) ? convertRomajiToUnits(run) : convertCharactersToUnits(run)
  )
  return [writtenUnits, romajiUnits]
}

function joinUnits(units: string[]): string {
  return units.map((unit) => ` ?${unit}`).join('')
}

/** Matches `units` with at most one of them missing, extra, wrong or swapped with the next. */
function joinUnitsWithTypo([first, second, ...rest]: string[]): string {
  if (first === undefined || second === undefined) return '[^ \\n]?'
  const edits = `(?: ?.)?(?: ?${first})? ?${second}|${joinUnits([second, first])}`
  return `(?: ?${first}${joinUnitsWithTypo([second, ...rest])}|(?:${edits})${joinUnits(rest)})`
}

/** The regex source that finds the folded `term` in folded text, whatever the spacing. */
export function createExactPattern(term: string): string {
  return getSpellings(term)
    .map((units) => units.join(' ?'))
    .join('|')
}

/** Like `createExactPattern`, but allows one typo. */
export function createTypoPattern(term: string): string {
  return getSpellings(term)
    .map((units) => {
      if (units.length < MIN_TYPO_UNIT_COUNT) return units.join(' ?')
      const [first = '', second = '', ...rest] = units.slice(0, MAX_TYPO_UNIT_COUNT)
      // Neither alternative starts with a wildcard, which would slow the scan at every offset.
      const laterTypo = first + joinUnitsWithTypo([second, ...rest])
      const initialTypo = `${second}(?:${first})?${joinUnits(rest)}`
      return `${laterTypo}|${initialTypo}`
    })
    .join('|')
}
