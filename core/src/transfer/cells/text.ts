import { countCodePoints, sanitizeText } from '../../text'
import type { ParsedCell } from './cell'

/** Blank text gives a null value. `maxLength` is in code points. */
export function parseText(cell: string, maxLength: number): ParsedCell<string | null> {
  const text = sanitizeText(cell)
  if (text.length > maxLength && countCodePoints(text) > maxLength) return { problem: 'tooLong' }
  return { value: text || null }
}
