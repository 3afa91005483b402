import { z } from 'zod'
import {
  MAX_LENGTH,
  MAX_TAGS_PER_PERFORMANCE,
  createTextSchema,
  dateSchema,
  keyShiftSchema,
  midiNoteSchema,
  octaveShiftSchema,
  rangeSourceSchema,
  ratingSchema,
  rowIdSchema,
  scoreSchema,
  songIdSchema,
  timestampSchema
} from '../../contract'

export const EXPORT_FORMAT = 'keyhako-export'
/** Raise it when an older release would misread the file, and keep reading every earlier version. */
export const EXPORT_VERSION = 1

const idSchema = rowIdSchema.toLowerCase()
/** Gives the stored form of an instant. RFC 3339 allows a space in place of the T. */
const instantSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(timestampSchema)
  .transform((text) => new Date(text).toISOString())
  .pipe(timestampSchema)

function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/\S/)
}

const tagNameSchema = createNameSchema(MAX_LENGTH.tagName)
const songNameFields = {
  title: createNameSchema(MAX_LENGTH.title),
  artist: createTextSchema(MAX_LENGTH.artist)
}
/** `catalogId` is null for a custom song, which its title and artist identify. */
const songSchema = z.object({ ...songNameFields, catalogId: songIdSchema.nullable() })
export type ExportedSong = z.infer<typeof songSchema>

const plannedSongSchema = songSchema.extend({
  id: idSchema,
  plannedKey: keyShiftSchema.nullable(),
  plannedOctave: octaveShiftSchema.nullable()
})

export const exportedRangeSchema = z
  .object({
    low: midiNoteSchema,
    high: midiNoteSchema,
    falsettoHigh: midiNoteSchema.nullable(),
    source: rangeSourceSchema
  })
  .refine(({ low, high, falsettoHigh }) => low < high && high < (falsettoHigh ?? Infinity))
export type ExportedRange = z.infer<typeof exportedRangeSchema>

/** No field has a default, so a missing one is reported instead of being read as blank. */
export const EXPORT_ITEM_SCHEMAS = {
  tags: z.object({ id: idSchema, name: tagNameSchema, createdAt: instantSchema }),
  customSongs: z
    .object({
      id: idSchema,
      ...songNameFields,
      originalLow: midiNoteSchema.nullable(),
      originalHigh: midiNoteSchema.nullable(),
      createdAt: instantSchema
    })
    .refine(
      ({ originalLow: low, originalHigh: high }) =>
        low === null || high === null ? low === high : low < high,
      { path: ['originalLow'] }
    ),
  performances: songSchema.extend({
    id: idSchema,
    sungAt: instantSchema,
    keyShift: keyShiftSchema.nullable(),
    octaveShift: octaveShiftSchema,
    score: scoreSchema.nullable(),
    rating: ratingSchema.nullable(),
    machine: createTextSchema(MAX_LENGTH.machine).nullable(),
    tags: z.array(tagNameSchema).max(MAX_TAGS_PER_PERFORMANCE),
    memo: createTextSchema(MAX_LENGTH.memo).nullable()
  }),
  myList: plannedSongSchema.extend({
    note: createTextSchema(MAX_LENGTH.note).nullable(),
    practice: z.boolean(),
    createdAt: instantSchema
  }),
  setlists: plannedSongSchema.extend({
    sessionDate: dateSchema,
    sung: z.boolean(),
    listEntryId: idSchema.nullable()
  })
}

export type ExportSection = keyof typeof EXPORT_ITEM_SCHEMAS
export type ExportItem<Section extends ExportSection> = z.infer<
  (typeof EXPORT_ITEM_SCHEMAS)[Section]
>

/** Referenced sections come before the sections that reference them. */
export const EXPORT_SECTIONS = Object.keys(EXPORT_ITEM_SCHEMAS) as ExportSection[]

export type ExportData = { range: ExportedRange | null } & {
  [Section in ExportSection]: ExportItem<Section>[]
}
