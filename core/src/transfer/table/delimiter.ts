import Papa from 'papaparse'

/** In order of preference on a tie. */
const DELIMITERS = ['\t', ',', ';', '|']
const SAMPLE_LENGTH = 32_000
const SAMPLE_ROW_COUNT = 100

/**
 * Picks the delimiter that splits the most rows, most evenly. Papa Parse's own guess compares
 * neighbouring rows, which title rows and decimal commas mislead.
 */
export function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH)
  let best = { delimiter: ',', score: 0 }
  for (const delimiter of DELIMITERS) {
    const score = scoreDelimiter(sample, delimiter)
    if (score > best.score) best = { delimiter, score }
  }
  return best.delimiter
}

function scoreDelimiter(sample: string, delimiter: string): number {
  if (!sample.includes(delimiter)) return 0

  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT
  })
  const widths = data.map((cells) => cells.length).filter((width) => width > 1)
  const scores = [...new Set(widths)].map(
    (width) => widths.length + widths.filter((other) => other === width).length + width / 2
  )
  return Math.max(0, ...scores)
}
