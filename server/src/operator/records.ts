import { sql } from 'drizzle-orm'
import type { Transaction } from '../database/connection'

// Records use PostgreSQL's column names, which are also the columns of an imported file. They are
// written as one JSON parameter, because a statement takes at most 65,535 parameters.

export type SongRecord = {
  id: string
  title: string
  artist: string
  title_reading: string | null
  artist_reading: string | null
  original_low: number | null
  original_high: number | null
  falsetto_high: number | null
  genre: string | null
  range_probe: boolean
  source: string | null
  deleted: boolean
}

export type RankingRecord = { period_start: string; rank: number; song_id: string }

export const EMPTY_SONG: SongRecord = {
  id: '',
  title: '',
  artist: '',
  title_reading: null,
  artist_reading: null,
  original_low: null,
  original_high: null,
  falsetto_high: null,
  genre: null,
  range_probe: false,
  source: null,
  deleted: false
}

export const SONG_COLUMNS = Object.keys(EMPTY_SONG) as (keyof SongRecord)[]

const songColumnList = sql.raw(SONG_COLUMNS.join(', '))
const excludedColumnList = sql.raw(SONG_COLUMNS.map((column) => `excluded.${column}`).join(', '))

export async function readSongRecords(transaction: Transaction): Promise<SongRecord[]> {
  const { rows } = await transaction.execute<SongRecord>(
    sql`select ${songColumnList} from catalog_songs`
  )
  return rows
}

export async function upsertSongRecords(
  transaction: Transaction,
  records: SongRecord[]
): Promise<void> {
  await transaction.execute(sql`
    insert into catalog_songs (${songColumnList})
    select ${songColumnList}
    from json_populate_recordset(null::catalog_songs, ${JSON.stringify(records)})
    on conflict (id) do update set (${songColumnList}) = (${excludedColumnList})`)
}

export async function readRankingRecords(transaction: Transaction): Promise<RankingRecord[]> {
  const { rows } = await transaction.execute<RankingRecord>(
    sql`select period_start, rank, song_id from popular_entries`
  )
  return rows
}

export async function upsertRankingRecords(
  transaction: Transaction,
  records: RankingRecord[]
): Promise<void> {
  await transaction.execute(sql`
    insert into popular_entries (period_start, rank, song_id)
    select period_start, rank, song_id
    from json_populate_recordset(null::popular_entries, ${JSON.stringify(records)})
    on conflict (period_start, rank) do update set song_id = excluded.song_id`)
}
