import { z } from 'zod'
import {
  MAX_LENGTH,
  MAX_TAGS_PER_PERFORMANCE,
  createTextSchema,
  dateSchema,
  keyShiftSchema,
  midiNoteSchema,
  octaveShiftSchema,
  ratingSchema,
  rowIdSchema,
  scoreSchema,
  songRefSchema,
  timestampSchema
} from './fields'

/** A row with `deleted` set is a tombstone: it keeps its ids and numbers, and no text. */
const rowFields = {
  id: rowIdSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false)
}

export const performanceSchema = z.object({
  ...rowFields,
  songRef: songRefSchema,
  /** Null only in an imported row. An unknown key is not ±0. */
  keyShift: keyShiftSchema.nullable(),
  octaveShift: octaveShiftSchema.default(0),
  score: scoreSchema.nullable().default(null),
  /** Null only in an imported row. */
  rating: ratingSchema.nullable(),
  memo: createTextSchema(MAX_LENGTH.memo).nullable().default(null),
  machine: createTextSchema(MAX_LENGTH.machine).nullable().default(null),
  tagIds: z.array(rowIdSchema).max(MAX_TAGS_PER_PERFORMANCE).default([]),
  sungAt: timestampSchema
})
export type Performance = z.infer<typeof performanceSchema>

export const customSongSchema = z
  .object({
    ...rowFields,
    title: createTextSchema(MAX_LENGTH.title),
    artist: createTextSchema(MAX_LENGTH.artist),
    originalLow: midiNoteSchema.nullable().default(null),
    originalHigh: midiNoteSchema.nullable().default(null),
    /** On a tombstone: the custom or catalogue song that replaces this one. */
    mergedInto: songRefSchema.nullable().default(null),
    createdAt: timestampSchema
  })
  .refine((song) => song.deleted || song.title.trim() !== '', 'title is empty')
  .refine(
    (song) => isAscendingOrAbsent(song.originalLow, song.originalHigh),
    'originalLow must be below originalHigh, or both must be null'
  )
export type CustomSong = z.infer<typeof customSongSchema>

export const moodTagSchema = z
  .object({
    ...rowFields,
    name: createTextSchema(MAX_LENGTH.tagName),
    /** On a tombstone: the id of the tag that replaces this one. */
    mergedInto: rowIdSchema.nullable().default(null),
    createdAt: timestampSchema
  })
  .refine((tag) => tag.deleted || tag.name.trim() !== '', 'name is empty')
export type MoodTag = z.infer<typeof moodTagSchema>

const plannedSongFields = {
  songRef: songRefSchema,
  plannedKey: keyShiftSchema.nullable().default(null),
  plannedOctave: octaveShiftSchema.nullable().default(null),
  /** Sparse, so that a move writes one row. */
  position: z.int()
}

export const listEntrySchema = z.object({
  ...rowFields,
  ...plannedSongFields,
  note: createTextSchema(MAX_LENGTH.note).nullable().default(null),
  practice: z.boolean(),
  createdAt: timestampSchema
})
export type ListEntry = z.infer<typeof listEntrySchema>

export const setlistItemSchema = z.object({
  ...rowFields,
  ...plannedSongFields,
  listEntryId: rowIdSchema.nullable().default(null),
  sessionDate: dateSchema,
  sung: z.boolean()
})
export type SetlistItem = z.infer<typeof setlistItemSchema>

export const rangeSourceSchema = z.enum(['quick', 'recorded', 'manual'])
export type RangeSource = z.infer<typeof rangeSourceSchema>

/** The profile fields that a phone may write. */
export const profileSchema = z
  .object({
    rangeLow: midiNoteSchema.nullable().default(null),
    rangeHigh: midiNoteSchema.nullable().default(null),
    falsettoHigh: midiNoteSchema.nullable().default(null),
    rangeSource: rangeSourceSchema.nullable().default(null),
    updatedAt: timestampSchema
  })
  .refine(
    (profile) => isAscendingOrAbsent(profile.rangeLow, profile.rangeHigh),
    'rangeLow must be below rangeHigh, or both must be null'
  )
  .refine(
    ({ rangeHigh, falsettoHigh }) =>
      falsettoHigh === null || isAscendingOrAbsent(rangeHigh, falsettoHigh),
    'falsettoHigh must be above rangeHigh'
  )
export type Profile = z.infer<typeof profileSchema>

/** The profile fields that only the server writes. */
export const accountFieldsSchema = z.object({
  id: rowIdSchema,
  premium: z.boolean(),
  premiumUntil: timestampSchema.nullable(),
  aiUsedToday: z.int().min(0),
  aiDay: dateSchema.nullable(),
  createdAt: timestampSchema
})
export type AccountFields = z.infer<typeof accountFieldsSchema>

export const accountProfileSchema = profileSchema.safeExtend(accountFieldsSchema.shape)
export type AccountProfile = z.infer<typeof accountProfileSchema>

function isAscendingOrAbsent(low: number | null, high: number | null): boolean {
  return low === null || high === null ? low === high : low < high
}
