/** In order of preference on a tie. */
const DELIMITERS = ['\t', ',', ';', '|']
/** What people type between a title and an artist. Titles contain these too, so every line must. */
const TYPED_DELIMITERS = [' / ', '／', ' - ', ' – ', '\u3000']
const QUOTED_CELL = /(^|[\n\t,;|]) *"[^"]*(?:""[^"]*)*"/g
const SAMPLE_LENGTH = 32_000
const SAMPLE_LINE_COUNT = 100
const MAX_WIDTH_BONUS = 3

/**
 * Picks the delimiter that splits the most lines, most evenly. Papa Parse's own guess compares
 * neighbouring rows, which title rows and decimal commas mislead.
 */
export function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH)
  const lines = sample.replace(QUOTED_CELL, '$1').split('\n', SAMPLE_LINE_COUNT)
  let best = { delimiter: findTypedDelimiter(lines.filter(Boolean)) ?? ',', score: 0 }
  for (const delimiter of DELIMITERS) {
    const score = scoreDelimiter(lines, delimiter)
    if (score > best.score) best = { delimiter, score }
  }
  return best.delimiter
}

function findTypedDelimiter(lines: readonly string[]): string | undefined {
  return TYPED_DELIMITERS.find(
    (delimiter) => lines.length > 1 && lines.every((line) => line.includes(delimiter))
  )
}

function scoreDelimiter(lines: readonly string[], delimiter: string): number {
  const widths = lines.map((line) => line.split(delimiter).length).filter((width) => width > 1)
  const scores = [...new Set(widths)].map((width) => {
    const sameWidthCount = widths.filter((other) => other === width).length
    return widths.length + sameWidthCount + Math.min(width / 2, MAX_WIDTH_BONUS)
  })
  return Math.max(0, ...scores)
}
