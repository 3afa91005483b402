import { MAX_LENGTH, type MoodTag } from '../contract'
import { countCodePoints, normalizeName, sanitizeText } from '../text'
import type { Library } from './library'

export type TagNameProblem = 'empty' | 'tooLong'

export function findTagNameProblem(typedName: string): TagNameProblem | null {
  const length = countCodePoints(sanitizeText(typedName))
  if (length === 0) return 'empty'
  return length > MAX_LENGTH.tagName ? 'tooLong' : null
}

export function findTagByName(library: Library, name: string): MoodTag | undefined {
  const normalizedName = normalizeName(name)
  return library.listTags().find((tag) => normalizeName(tag.name) === normalizedName)
}

/** Keeps the first spelling of each name. */
export function deduplicateNames(names: readonly string[]): string[] {
  const spellings = new Map<string, string>()
  for (const name of names) {
    const normalizedName = normalizeName(name)
    if (!spellings.has(normalizedName)) spellings.set(normalizedName, name)
  }
  return Array.from(spellings.values())
}
