import { readFileSync } from 'node:fs'
import type { CatalogSong } from '@keyhako/core'
import Papa from 'papaparse'

const STARTER_CSV_URL = new URL('../../server/seed/starter.csv', import.meta.url)

const parseNote = (cell: string) => (cell ? Number(cell) : null)

/** The songs that the server seeds, in the file's order. */
export function readStarterCatalog(): CatalogSong[] {
  const csvText = readFileSync(STARTER_CSV_URL, 'utf8')
  const { data } = Papa.parse<Record<string, string>>(csvText, {
    header: true,
    skipEmptyLines: true
  })
  return data.map((row) => ({
    id: row.id,
    title: row.title,
    artist: row.artist,
    titleReading: row.title_reading || null,
    artistReading: row.artist_reading || null,
    originalLow: parseNote(row.original_low),
    originalHigh: parseNote(row.original_high),
    falsettoHigh: parseNote(row.falsetto_high),
    rangeProbe: row.range_probe === 'true',
    genre: row.genre || null,
    updatedAt: '2026-04-01T00:00:00.000Z',
    deleted: false
  }))
}
