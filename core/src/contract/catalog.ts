import { z } from 'zod'
import { cursorParameterSchema, dateSchema, midiNoteSchema, timestampSchema } from './fields'

export const POPULAR_LIST_SIZE = 30

export const catalogSongSchema = z.object({
  id: z.string(),
  title: z.string(),
  artist: z.string(),
  titleReading: z.string().nullable(),
  artistReading: z.string().nullable(),
  originalLow: midiNoteSchema.nullable(),
  originalHigh: midiNoteSchema.nullable(),
  falsettoHigh: midiNoteSchema.nullable(),
  rangeProbe: z.boolean(),
  genre: z.string().nullable(),
  updatedAt: timestampSchema,
  /** A removed song leaves search but keeps its title for the rows that reference it. */
  deleted: z.boolean()
})
export type CatalogSong = z.infer<typeof catalogSongSchema>

export const catalogQuerySchema = z.object({ updatedAfter: cursorParameterSchema })

export const catalogResponseSchema = z.object({
  songs: z.array(catalogSongSchema),
  /** The cursor to send, unchanged, as the next `updatedAfter`. */
  updatedAt: timestampSchema,
  hasMore: z.boolean()
})
export type CatalogResponse = z.infer<typeof catalogResponseSchema>

export const popularEntrySchema = z.object({
  rank: z.int().min(1).max(POPULAR_LIST_SIZE),
  catalogSongId: z.string(),
  periodStart: dateSchema
})
export type PopularEntry = z.infer<typeof popularEntrySchema>

export const popularResponseSchema = z.object({
  /** Null while no complete list has been published. */
  periodStart: dateSchema.nullable(),
  entries: z.array(popularEntrySchema)
})
export type PopularResponse = z.infer<typeof popularResponseSchema>
