/** The length that PostgreSQL's char_length gives. */
export function countCodePoints(text: string): number {
  return Array.from(text).length
}

/** Trims text and removes what PostgreSQL cannot store: NUL and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, '').trim()
}

/** Sanitizes an optional field. Blank text becomes null. */
export function sanitizeOptionalText(text: string): string | null {
  return sanitizeText(text) || null
}

/** Names that differ only in case, width or spacing normalize to the same string. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '')
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second)
}

/** Two songs are the same song when this string is equal. */
export function getSongIdentity(song: { title: string; artist: string }): string {
  return `${normalizeName(song.title)}\n${normalizeName(song.artist)}`
}

/** Orders strings by code unit, which is the same on every device. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
