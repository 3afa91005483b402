import { MAX_SCORE } from '../contract'

export type ScoreProblem = 'notANumber' | 'outOfRange' | 'tooManyDecimals'
export type ParsedScore =
  { score: number | null; problem?: undefined } | { score?: undefined; problem: ScoreProblem }

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/

/** Parses "88.5", "88,5" or "８８．５". Blank text gives a null score; "0" is a score. */
export function parseScore(text: string): ParsedScore {
  const decimal = text
    .normalize('NFKC')
    .trim()
    .replace(/[,、。]/, '.')
  if (decimal === '') return { score: null }
  if (!DECIMAL_PATTERN.test(decimal)) return { problem: 'notANumber' }

  const score = Number(decimal)
  if (decimal.startsWith('-') || score > MAX_SCORE) return { problem: 'outOfRange' }
  if (Number(formatScore(score)) !== score) return { problem: 'tooManyDecimals' }
  return { score }
}

export function formatScore(score: number): string {
  return score.toFixed(3)
}
