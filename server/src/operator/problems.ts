export interface LineProblem {
  line: number
  message: string
}

const MAX_QUOTED_LENGTH = 60

/** Quotes a value for the terminal, with its control characters escaped. */
export function quoteValue(value: string): string {
  return JSON.stringify(
    value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value
  )
}

export function describeSong({ title, artist }: { title: string; artist: string }): string {
  return artist ? `${quoteValue(title)} by ${quoteValue(artist)}` : quoteValue(title)
}
