import { z } from 'zod'

export const MAX_KEY_SHIFT = 7
export const MAX_OCTAVE_SHIFT = 6
export const MAX_RATING = 5
export const MAX_SCORE = 100
export const MAX_TAGS_PER_PERFORMANCE = 50

/** Maximum lengths in code points, the unit that both zod and PostgreSQL count. */
export const MAX_LENGTH = {
  title: 200,
  artist: 200,
  memo: 500,
  note: 500,
  tagName: 20,
  machine: 40
} as const

/** Stored notes span C1 to C8, which holds every sung note. */
export const MIN_STORED_NOTE = 24
export const MAX_STORED_NOTE = 108

/** Text that PostgreSQL can store: no NUL and no unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[^\0\uD800-\uDFFF]*$/u, 'Text contains a NUL or an unpaired surrogate')
}

/** Checks an ISO date or datetime. PostgreSQL rejects some years that ISO 8601 allows. */
function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '3000'
}

const YEAR_MESSAGE = 'The year must be from 1900 to 2999'

export const rowIdSchema = z.guid()
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_MESSAGE)
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE)

/** A datetime that PostgreSQL reads exactly: at most microseconds, and an offset that exists. */
export const cursorSchema = timestampSchema.regex(
  /:\d\d(\.\d{1,6})?(Z|[+-](0\d|1[0-4]):\d\d)$/,
  'Expected the cursor of an earlier reply'
)
/** An empty or absent cursor asks for the first page. */
export const cursorParameterSchema = cursorSchema.or(z.literal('')).optional()

export const midiNoteSchema = z.int().min(MIN_STORED_NOTE).max(MAX_STORED_NOTE)
export const keyShiftSchema = z.int().min(-MAX_KEY_SHIFT).max(MAX_KEY_SHIFT)
export const octaveShiftSchema = z.int().min(-MAX_OCTAVE_SHIFT).max(MAX_OCTAVE_SHIFT)
export const ratingSchema = z.int().min(1).max(MAX_RATING)
export const scoreSchema = z
  .number()
  .min(0)
  .max(MAX_SCORE)
  .refine((score) => Math.round(score * 1000) / 1000 === score, 'A score has at most 3 decimals')

export const songIdSchema = createTextSchema(64).min(1)
export const songRefSchema = z.object({ kind: z.enum(['catalog', 'custom']), id: songIdSchema })
export type SongRef = z.infer<typeof songRefSchema>

export const languageSchema = z.enum(['en', 'ja'])
export type Language = z.infer<typeof languageSchema>
