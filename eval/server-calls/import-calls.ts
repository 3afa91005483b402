import { getSongIdentity, type CatalogSong } from '@keyhako/core'
import Papa from 'papaparse'
import type { Database } from '../../server/src/database/connection'
import { importSongs } from '../../server/src/operator/import-file'
import { createSyntheticCatalog } from '../support/catalog-fixtures'

const FIELDS = [
  'id',
  'title',
  'artist',
  'titleReading',
  'artistReading',
  'originalLow',
  'originalHigh',
  'genre'
] as const

/** Synthetic songs with distinct names, because the import rejects duplicates. */
export function createDistinctSongs(songCount: number): CatalogSong[] {
  const songs = createSyntheticCatalog(Math.ceil(songCount * 1.1))
  const songsByIdentity = new Map(songs.map((song) => [getSongIdentity(song), song]))
  return [...songsByIdentity.values()].slice(0, songCount)
}

export function formatSongsCsv(songs: CatalogSong[]): Uint8Array {
  return Buffer.from(Papa.unparse(songs, { columns: [...FIELDS] }))
}

export async function importSongsCsv(database: Database, bytes: Uint8Array): Promise<void> {
  const [problem] = (await importSongs(database, bytes, { isDryRun: false })).problems
  if (problem) throw new Error(`The import failed on line ${problem.line}: ${problem.message}`)
}

/** The reference: one INSERT a song in one transaction, with no parsing or validation. */
export async function insertSongsIndividually(
  database: Database,
  songs: CatalogSong[]
): Promise<void> {
  const client = await database.$client.connect()
  try {
    await client.query('begin')
    for (const song of songs) {
      await client.query(
        `insert into catalog_songs
          (id, title, artist, title_reading, artist_reading, original_low, original_high, genre)
        values ($1, $2, $3, $4, $5, $6, $7, $8)`,
        FIELDS.map((field) => song[field])
      )
    }
    await client.query('commit')
  } finally {
    client.release()
  }
}
