import { createReadStream } from 'node:fs'
import { resolve } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { parseArgs } from 'node:util'
import { MAX_TABLE_BYTES } from '@keyhako/core'
import { closeDatabase, openDatabase } from '../database/connection'
import { describeError } from '../describe-error'
import { runCommand } from '../run-command'
import { databaseSettingsSchema, parseSettings, readEnvironment } from '../settings'
import { formatImportResult } from './format-result'
import { importRanking, importSongs } from './import-file'

const IMPORTERS = new Map([
  ['songs', importSongs],
  ['ranking', importRanking]
])
const UNDEFINED_TABLE_CODE = '42P01'

const USAGE = 'Usage: npm run catalog:import -- songs|ranking <file> [--dry-run] [--help]'

const HELP = `${USAGE}

Imports a CSV file into the database at DATABASE_URL. If any line has an error,
nothing is imported. --dry-run lists the changes and writes nothing.

songs
  Required columns: id, or title and artist. A row updates the song that it names,
  or adds it. A column that is left out is not touched; an empty cell clears a value.
  Other columns: title_reading, artist_reading, original_low, original_high,
  falsetto_high, genre, range_probe, source, deleted.
  Write a note as 61, C#4 or mid2C#.

    title,artist,original_low,original_high
    Example Song,Example Artist,C3,mid2G

ranking
  Required columns: period_start, rank, and either song_id or title and artist.
  A month goes live once it has all 30 ranks and its first day has come, in UTC.

    period_start,rank,title,artist
    2027-03,1,Example Song,Example Artist`

async function runCatalogImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } }
  })
  if (values.help) return console.log(HELP)

  const [kind = '', path, extraArgument] = positionals
  const importFile = IMPORTERS.get(kind)
  if (!importFile || !path || extraArgument) throw new Error(USAGE)

  // Typed without the "--" separator, --dry-run goes to npm, which passes it on as this variable.
  const options = { isDryRun: values['dry-run'] ?? process.env.npm_config_dry_run === 'true' }
  const bytes = await readInputFile(path)
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, readEnvironment())
  const database = await openDatabase(DATABASE_URL)
  try {
    const result = await importFile(database, bytes, options)
    const output = formatImportResult(result, options)
    if (result.problems.length > 0) throw new Error(output)
    console.log(output)
  } catch (error) {
    if (describeError(error).code !== UNDEFINED_TABLE_CODE) throw error
    throw new Error('The database at DATABASE_URL has no catalogue. Start the server on it once.')
  } finally {
    await closeDatabase(database)
  }
}

async function readInputFile(path: string): Promise<Uint8Array> {
  // npm runs a script in its package's directory, and sets INIT_CWD to the user's.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path)
  try {
    // `end` is inclusive: one byte past the limit is enough to reject the file.
    return await buffer(createReadStream(absolutePath, { end: MAX_TABLE_BYTES }))
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${describeError(error).message}`)
  }
}

await runCommand(runCatalogImport)
