import { z } from 'zod'
import {
  customSongSchema,
  listEntrySchema,
  moodTagSchema,
  performanceSchema,
  profileSchema,
  setlistItemSchema
} from '../contract'

/** The phone stores the profile as a table with one row. */
export const PROFILE_ROW_ID = 'profile'

export const ROW_SCHEMAS = {
  customSongs: customSongSchema,
  moodTags: moodTagSchema,
  performances: performanceSchema,
  listEntries: listEntrySchema,
  setlistItems: setlistItemSchema,
  profile: profileSchema.safeExtend({ id: z.literal(PROFILE_ROW_ID), deleted: z.literal(false) })
}

export type TableName = keyof typeof ROW_SCHEMAS
export type RowOf<Table extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Table]>

/** Referenced tables come before the tables that reference them. */
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[]

export type LibraryRow = { [Table in TableName]: { table: Table; row: RowOf<Table> } }[TableName]

/** A row to write. Saving gives it its `updatedAt`. */
export type RowDraft = {
  [Table in TableName]: { table: Table; row: Omit<RowOf<Table>, 'updatedAt'> }
}[TableName]
