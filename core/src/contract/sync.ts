import { z } from 'zod'
import { cursorParameterSchema, cursorSchema } from './fields'
import {
  accountFieldsSchema,
  customSongSchema,
  listEntrySchema,
  moodTagSchema,
  performanceSchema,
  profileSchema,
  setlistItemSchema
} from './rows'

/** The most rows in one push, over all tables. The profile is not counted. */
export const MAX_PUSH_ROWS = 1000
/** Holds `MAX_PUSH_ROWS` of the largest valid row, so a client only has to count rows. */
export const MAX_PUSH_BYTES = 6 * 1024 * 1024
/** A typical page is 160 KB compressed, which a 128 kbit/s connection loads before the timeout. */
export const MAX_PULL_ROWS = 2000

export const changesSchema = z.object({
  performances: z.array(performanceSchema).default([]),
  customSongs: z.array(customSongSchema).default([]),
  moodTags: z.array(moodTagSchema).default([]),
  listEntries: z.array(listEntrySchema).default([]),
  setlistItems: z.array(setlistItemSchema).default([]),
  profile: profileSchema.optional()
})
export type Changes = z.infer<typeof changesSchema>

export const pullQuerySchema = z.object({ since: cursorParameterSchema })

export const pullResponseSchema = z.object({
  changes: changesSchema,
  /** The cursor to send, unchanged, as the next `since`. It is finer than a `Date`. */
  lastPulledAt: cursorSchema,
  /** True for a full page, so the next page may be empty. */
  hasMore: z.boolean(),
  /** Changes when the database is restored. The client then pushes and pulls everything again. */
  epoch: z.string(),
  account: accountFieldsSchema
})
export type PullResponse = z.infer<typeof pullResponseSchema>

const unvalidatedRowsSchema = z.array(z.unknown()).optional()

export const pushRequestSchema = z.object({
  // Strict, because ignoring an unknown table would acknowledge rows that were not stored.
  changes: z
    .strictObject({
      performances: unvalidatedRowsSchema,
      customSongs: unvalidatedRowsSchema,
      moodTags: unvalidatedRowsSchema,
      listEntries: unvalidatedRowsSchema,
      setlistItems: unvalidatedRowsSchema,
      profile: z.unknown().optional()
    })
    .describe('Rows as GET /sync returns them. Each row is validated on its own.')
})
export type PushRequest = z.infer<typeof pushRequestSchema>

export type RefusalCode = 'text_too_long' | 'invalid_text' | 'invalid_date' | 'invalid_row'

export const refusedRowSchema = z.object({
  table: changesSchema.keyof(),
  /** The row's index in the array that was pushed; 0 for the profile. */
  index: z.int(),
  /** The id as it was pushed. Null for the profile, and for a row without one. */
  id: z.string().nullable(),
  /** A `RefusalCode`. It is an open string, so that an older app can read a newer server's. */
  code: z.string(),
  message: z.string()
})
export type RefusedRow = z.infer<typeof refusedRowSchema>

/** A pushed row that is in neither field was stored. */
export const pushResponseSchema = z.object({
  /** The server's rows that won: newer, tied, or a range against a profile without one. */
  newer: changesSchema,
  refused: z.array(refusedRowSchema)
})
export type PushResponse = z.infer<typeof pushResponseSchema>
