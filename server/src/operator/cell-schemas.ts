import {
  MAX_LENGTH,
  MAX_STORED_NOTE,
  MIN_STORED_NOTE,
  POPULAR_LIST_SIZE,
  dateSchema,
  midiNoteSchema,
  normalizeName,
  parseNote,
  popularEntrySchema,
  sanitizeText
} from '@keyhako/core'
import { z } from 'zod'

// Each error message completes a sentence that starts with the column and its value.

const BOOLEAN_WORDS = {
  truthy: ['true', 't', 'yes', 'y', '1'],
  falsy: ['false', 'f', 'no', 'n', '0', '']
}
/** Year first, because 3/1/2027 could be March or January. Spreadsheets append midnight. */
const MONTH_PATTERN =
  /^(\d{4})[-/.年](\d{1,2})(?:月|[-/.月]0?1日?(?:t?0?0:00(?::00(?:\.0+)?)?z?)?)?$/

export const textCellSchema = z
  .string()
  .overwrite(normalizeText)
  .max(MAX_LENGTH.title, `is longer than ${MAX_LENGTH.title} characters`)

export const nullableTextCellSchema = textCellSchema.transform((text) => text || null)

export const idCellSchema = z
  .string()
  .overwrite(normalizeText)
  .regex(/^\S{0,64}$/u, 'must have at most 64 characters and no spaces')

export const booleanCellSchema = z
  .string()
  .overwrite(normalizeName)
  .pipe(z.stringbool({ ...BOOLEAN_WORDS, error: 'must be true or false' }))

export const noteCellSchema = z
  .string()
  .transform((text) => (text === '' ? null : (parseNote(removeZeroFraction(text)) ?? NaN)))
  .refine(
    (note) => note === null || midiNoteSchema.safeParse(note).success,
    `must be a note such as 61, C#4 or mid2C#, within MIDI ${MIN_STORED_NOTE} to ${MAX_STORED_NOTE}`
  )

export const rankCellSchema = z
  .string()
  .transform((text) => Number(/^#?(\d+)位?$/.exec(removeZeroFraction(normalizeName(text)))?.[1]))
  .refine(
    (rank) => popularEntrySchema.shape.rank.safeParse(rank).success,
    `must be a whole number from 1 to ${POPULAR_LIST_SIZE}`
  )

export const monthCellSchema = z
  .string()
  .transform((text) => {
    const [, year = '', month = ''] = MONTH_PATTERN.exec(normalizeName(text)) ?? []
    return `${year}-${month.padStart(2, '0')}-01`
  })
  .refine(
    (date) => dateSchema.safeParse(date).success,
    'must be a month or its first day, year first, such as 2027-03 or 2027-03-01'
  )

/** Removes what pasting leaves behind: line breaks, doubled and invisible spaces, split accents. */
function normalizeText(text: string): string {
  const visibleText = text.normalize('NFC').replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
  return sanitizeText(visibleText.replace(/[\p{Cc} \u00a0]+/gu, ' '))
}

/** Spreadsheets and data tools write the integer 60 as "60.0" or "60,00". */
function removeZeroFraction(text: string): string {
  return text.replace(/[.,]0{1,2}$/, '')
}
