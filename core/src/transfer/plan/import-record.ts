import type { CatalogSong } from '../../contract'
import type { WriteContext } from '../../library'
import type { ExportItem } from '../json/export-schema'

export interface PerformanceItem extends Omit<ExportItem<'performances'>, 'sungAt'> {
  /** Null for an undated table row. */
  sungAt: string | null
  /** Set for a table row with no time of day. */
  isTimeUnknown?: boolean
}

export interface ListEntryItem extends Omit<ExportItem<'myList'>, 'createdAt'> {
  /** Null for a table row. */
  createdAt: string | null
}

/** One valid item of a JSON export, or one valid row of a table in the same shape. */
export type ImportRecord =
  | { section: 'tags'; item: ExportItem<'tags'> }
  | { section: 'customSongs'; item: ExportItem<'customSongs'> }
  | { section: 'performances'; item: PerformanceItem }
  | { section: 'myList'; item: ListEntryItem }
  | { section: 'setlists'; item: ExportItem<'setlists'> }

/** Returns a UUID that depends on `name` alone, on every phone and in every release. */
export type DeriveId = (name: string) => string

export interface ImportContext extends WriteContext {
  catalogSongsById: ReadonlyMap<string, CatalogSong>
  matchCatalogSong(title: string, artist: string): CatalogSong | null
  deriveId: DeriveId
}
