import { spawnSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import fc from 'fast-check'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { startTemporaryServer } from '../../../dev/server/temporary-server'
import { importRanking, importSongs } from '../../../server/src/operator/import-file'
import { EMPTY_SONG, upsertSongRecords } from '../../../server/src/operator/records'
import { findSongProblem } from '../../../server/src/operator/song-rules'
import { SEED_DIRECTORY } from '../../../server/src/paths'
import { readStarterCatalog } from '../../shared/starter-catalog'

let api
beforeAll(async () => {
  api = await startTemporaryServer()
})
afterAll(() => api.stopServer())

const runSql = (text, values?) => api.services.database.$client.query(text, values)
const readSong = async (id) =>
  (await runSql('select * from catalog_songs where id = $1', [id])).rows[0]
const importLines = (importFile, ...lines) =>
  importFile(api.services.database, Buffer.from(lines.join('\n')), { isDryRun: false })

describe('songs', () => {
  test('notes may be MIDI numbers, scientific names or karaoke names', async () => {
    await importLines(
      importSongs,
      'id,title,artist,original_low,original_high,falsetto_high',
      'notes,Notes,Test,48,C4,mid2C#'
    )
    expect(await readSong('notes')).toMatchObject({
      original_low: 48,
      original_high: 60,
      falsetto_high: 61
    })
  })

  test('one invalid line prevents every write', async () => {
    const { problems } = await importLines(
      importSongs,
      'id,title,artist',
      'valid,Valid,Test',
      '',
      'invalid,Invalid,'
    )
    expect(problems).toEqual([{ line: 4, message: 'artist is empty' }])
    expect(await readSong('valid')).toBeUndefined()
  })

  test('importing a file without ids twice adds its songs once', async () => {
    const lines = ['title,artist', 'Twice,Test']
    await importLines(importSongs, ...lines)
    expect(await importLines(importSongs, ...lines)).toMatchObject({
      changes: [],
      problems: [],
      unchangedCount: 1
    })
  })

  test('the starter file changes nothing', async () => {
    const result = await importLines(
      importSongs,
      readFileSync(join(SEED_DIRECTORY, 'starter.csv'), 'utf8')
    )
    expect(result).toEqual({ changes: [], problems: [], warnings: [], unchangedCount: 1484 })
  })

  test('an absent column keeps its value, and an empty cell clears it', async () => {
    await importLines(
      importSongs,
      'id,title,artist,genre,source',
      'partial,Partial,Test,rock,by ear'
    )
    await importLines(importSongs, 'id,genre', 'partial,')
    expect(await readSong('partial')).toMatchObject({
      title: 'Partial',
      genre: null,
      source: 'by ear'
    })
  })

  test('the import’s rules accept exactly the songs that the table accepts', async () => {
    const note = fc.constantFrom(null, 48, 60, 72)
    const fields = fc.record({
      original_low: note,
      original_high: note,
      falsetto_high: note,
      range_probe: fc.boolean()
    })
    await fc.assert(
      fc.asyncProperty(fields, async (values) => {
        const song = { ...EMPTY_SONG, id: 'rules', title: 'Rules', artist: 'Test', ...values }
        const [write] = await Promise.allSettled([upsertSongRecords(api.services.database, [song])])
        expect(write.status === 'fulfilled').toBe(findSongProblem(song) === null)
      })
    )
  })
})

describe('ranking', () => {
  const songIds = readStarterCatalog()
    .slice(0, 30)
    .map(({ id }) => id)
  const importMonth = (month, ids) =>
    importLines(
      importRanking,
      'month,rank,song_id',
      ...ids.map((id, index) => `${month},${index + 1},${id}`)
    )
  const fetchRankedIds = async () =>
    (await api.server.inject('/popular')).json().entries.map((entry) => entry.catalogSongId)

  test('a complete month is served', async () => {
    await importMonth('2026-04', songIds)
    expect(await fetchRankedIds()).toEqual(songIds)
  })

  test('a corrected file can reorder a month', async () => {
    await importMonth('2026-04', songIds)
    await importMonth('2026-04', songIds.toReversed())
    expect(await fetchRankedIds()).toEqual(songIds.toReversed())
  })

  test('a second import changes nothing', async () => {
    await importMonth('2026-04', songIds)
    expect(await importMonth('2026-04', songIds)).toMatchObject({ changes: [], unchangedCount: 30 })
  })
})

describe('the npm script', () => {
  let userDirectory
  beforeAll(() => {
    userDirectory = mkdtempSync(join(tmpdir(), 'keyhako-import-'))
  })
  afterAll(() => rmSync(userDirectory, { recursive: true }))

  function runCommand(csvText, ...npmArguments) {
    writeFileSync(join(userDirectory, 'my songs.csv'), csvText)
    const projectDirectory = join(import.meta.dirname, '../../..')
    return spawnSync(
      'npm',
      ['--prefix', projectDirectory, '--silent', 'run', 'catalog:import', ...npmArguments],
      {
        cwd: userDirectory,
        env: { ...process.env, DATABASE_URL: api.databaseUrl },
        encoding: 'utf8'
      }
    )
  }

  test('imports a path relative to the user’s directory', () => {
    expect(runCommand('title,artist\nRelative,Test', '--', 'songs', 'my songs.csv')).toMatchObject({
      status: 0,
      stdout: 'add "Relative" by "Test"\nImported: 1 added, 0 updated, 0 unchanged.\n'
    })
  })

  test('--dry-run writes nothing, also without the "--" separator', async () => {
    const { stdout } = runCommand(
      'id,title,artist\ndry,Dry,Test',
      'songs',
      'my songs.csv',
      '--dry-run'
    )
    expect(stdout).toContain('Dry run, nothing was written: 1 added')
    expect(await readSong('dry')).toBeUndefined()
  })
})
