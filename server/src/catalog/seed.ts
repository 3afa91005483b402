import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { inArray } from 'drizzle-orm'
import type { Database } from '../database/connection'
import { runTransaction } from '../database/transaction'
import { RANKING_FILE_FORMAT, SONG_FILE_FORMAT } from '../operator/file-formats'
import { readRows, type FileFormat } from '../operator/read-rows'
import {
  EMPTY_SONG,
  readSongRecords,
  upsertRankingRecords,
  upsertSongRecords,
  type RankingRecord,
  type SongRecord
} from '../operator/records'
import { SEED_DIRECTORY } from '../paths'
import { lockCatalog } from './lock'
import { catalogSongs, popularEntries, seededRankings } from './tables'

/** Adds the starter songs and rankings that the database has never held. It changes no row. */
export async function seedCatalog(database: Database): Promise<void> {
  const songValues = await readSeedFile('starter.csv', SONG_FILE_FORMAT)
  const songs = songValues.map((values) => ({ ...EMPTY_SONG, ...values }))
  const entries = await readSeedFile('popular.csv', RANKING_FILE_FORMAT)

  // Checked without the lock, so that an operator's open transaction cannot block a restart.
  if (await isSeeded(database, songs, entries)) return

  await runTransaction(database, async (transaction) => {
    await lockCatalog(transaction)
    const storedSongs = new Map((await readSongRecords(transaction)).map((song) => [song.id, song]))
    const periodRows = await transaction
      .select({ periodStart: popularEntries.periodStart })
      .from(popularEntries)
      .union(transaction.select().from(seededRankings))
    const knownPeriods = new Set(periodRows.map((row) => row.periodStart))

    const newSongs = songs.filter((song) => !storedSongs.has(song.id))
    const newEntries = entries.filter(
      (entry) => !knownPeriods.has(entry.period_start) && !storedSongs.get(entry.song_id)?.deleted
    )
    await upsertSongRecords(transaction, newSongs)
    await upsertRankingRecords(transaction, newEntries)
    await transaction
      .insert(seededRankings)
      .values(listPeriods(entries).map((periodStart) => ({ periodStart })))
      .onConflictDoNothing()
  })
}

async function isSeeded(
  database: Database,
  songs: SongRecord[],
  entries: RankingRecord[]
): Promise<boolean> {
  const songIds = songs.map((song) => song.id)
  const periods = listPeriods(entries)
  const songCount = await database.$count(catalogSongs, inArray(catalogSongs.id, songIds))
  const periodCount = await database.$count(
    seededRankings,
    inArray(seededRankings.periodStart, periods)
  )
  return songCount === songIds.length && periodCount === periods.length
}

function listPeriods(entries: RankingRecord[]): string[] {
  return [...new Set(entries.map((entry) => entry.period_start))]
}

async function readSeedFile<Values>(
  fileName: string,
  format: FileFormat<Values>
): Promise<Values[]> {
  const { rows, problems } = readRows(await readFile(join(SEED_DIRECTORY, fileName)), format)
  const [problem] = problems
  if (problem) throw new Error(`seed/${fileName}, line ${problem.line}: ${problem.message}`)
  return rows.map(({ values }) => values)
}
