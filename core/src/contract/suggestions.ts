import { z } from 'zod'
import {
  MAX_LENGTH,
  MAX_TAGS_PER_PERFORMANCE,
  dateSchema,
  languageSchema,
  midiNoteSchema,
  ratingSchema,
  rowIdSchema,
  songIdSchema,
  timestampSchema
} from './fields'

export const SUGGESTION_COUNT = 10
export const MAX_SUGGESTION_PERFORMANCES = 30
export const MAX_EXCLUDED_SONGS = 10_000
export const MAX_REASON_LENGTH = 200

const songNameSchema = z.object({
  title: z.string().max(MAX_LENGTH.title),
  artist: z.string().max(MAX_LENGTH.artist)
})

/** A memo is not a field here, so parsing drops it before anything reaches the model. */
const performanceSummarySchema = songNameSchema.extend({
  rating: ratingSchema.nullable(),
  tags: createBoundedArraySchema(z.string().max(MAX_LENGTH.tagName), MAX_TAGS_PER_PERFORMANCE)
})

const vocalRangeSchema = z
  .object({ low: midiNoteSchema, high: midiNoteSchema, falsettoHigh: midiNoteSchema.nullish() })
  .refine(({ low, high }) => low < high, 'low must be below high')

export const suggestionRequestSchema = z.object({
  /** Best first, one a song. */
  performances: createBoundedArraySchema(performanceSummarySchema, MAX_SUGGESTION_PERFORMANCES),
  range: vocalRangeSchema.nullable(),
  /** The daily quota resets at midnight in this zone. */
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone, such as Asia/Tokyo'),
  /** The catalogue songs in History or My List. */
  excludedCatalogIds: createBoundedArraySchema(songIdSchema, MAX_EXCLUDED_SONGS).optional(),
  /** The custom songs in History or My List. */
  excludedCustomSongs: createBoundedArraySchema(songNameSchema, MAX_EXCLUDED_SONGS).optional(),
  /** The language of the reasons. English when absent. */
  language: languageSchema.optional()
})
export type SuggestionRequest = z.infer<typeof suggestionRequestSchema>

export const aiSuggestionSchema = songNameSchema.extend({
  id: rowIdSchema,
  reason: z.string().max(MAX_REASON_LENGTH),
  /** Null for a song that is not in the catalogue. */
  catalogSongId: songIdSchema.nullable(),
  batchId: rowIdSchema,
  createdAt: timestampSchema
})
export type AiSuggestion = z.infer<typeof aiSuggestionSchema>

export const suggestionResponseSchema = z.object({
  suggestions: z.array(aiSuggestionSchema).min(1).max(SUGGESTION_COUNT),
  /** The refreshes left on `aiDay`. */
  remaining: z.int().min(0),
  aiUsedToday: z.int().min(0),
  aiDay: dateSchema
})
export type SuggestionResponse = z.infer<typeof suggestionResponseSchema>

/** zod validates every element before the length, so an oversized array is truncated first. */
function createBoundedArraySchema<Element>(
  elementSchema: z.ZodType<Element>,
  maxLength: number
): z.ZodType<Element[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z.array(elementSchema).max(maxLength)
  )
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}
