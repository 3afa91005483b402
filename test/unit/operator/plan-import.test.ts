import { describe, expect, test } from 'vitest'
import { planRankingImport } from '../../../server/src/operator/plan-ranking'
import { planSongImport } from '../../../server/src/operator/plan-songs'
import { EMPTY_SONG } from '../../../server/src/operator/records'

const createSong = (id, title, fields = {}) => ({
  ...EMPTY_SONG,
  id,
  title,
  artist: 'Test',
  ...fields
})
const numberRows = (rows) => rows.map((values, index) => ({ line: index + 2, values }))

const FIRST_SONG = createSong('first', 'First', { original_low: 48, original_high: 67 })
const STORED_SONGS = [
  FIRST_SONG,
  createSong('second', 'Second'),
  createSong('removed', 'Removed', { deleted: true }),
  createSong('duplicate-1', 'Duplicate'),
  createSong('duplicate-2', 'Duplicate')
]

describe('songs', () => {
  const planRows = (...rows) => planSongImport(numberRows(rows), STORED_SONGS)

  test('a row without an id updates the song of that name and keeps its spelling', () => {
    expect(planRows({ title: 'FIRST', artist: 'test', original_high: 69 }).changes).toEqual([
      {
        record: { ...FIRST_SONG, original_high: 69 },
        isNew: false,
        description: 'update "First" by "Test": original_high 67 -> 69'
      }
    ])
  })

  test('a row with an id can correct the spelling', () => {
    expect(planRows({ id: 'first', title: 'FIRST' })).toMatchObject({
      changes: [{ record: { title: 'FIRST' } }],
      problems: []
    })
  })

  test('a deleted song stays deleted, with a warning', () => {
    expect(planRows({ title: 'Removed', artist: 'Test' })).toEqual({
      changes: [],
      problems: [],
      warnings: [expect.stringContaining('stays deleted')]
    })
  })

  test('the deleted column restores a song', () => {
    expect(planRows({ id: 'removed', deleted: false }).changes).toMatchObject([
      { record: { id: 'removed', deleted: false } }
    ])
  })

  test.each([
    [
      'original_low 69 (A4, hiA) must be below original_high 67 (G4, mid2G)',
      [{ id: 'first', original_low: 69 }]
    ],
    ['no song has the id "frist", and a new song needs a title', [{ id: 'frist', genre: 'rock' }]],
    [
      'the id "first" belongs to "First" by "Test". Leave it empty for a new song',
      [{ id: 'first', title: 'Other', artist: 'Someone' }]
    ],
    ['the song "first" is also on line 2', [{ id: 'first' }, { title: 'First', artist: 'Test' }]],
    [
      'several songs are "Duplicate" by "Test". Give the id',
      [{ title: 'Duplicate', artist: 'Test' }]
    ],
    [
      '"First" by "Test" is already in the catalogue with the id "first"',
      [{ id: 'new', title: 'First', artist: 'Test' }]
    ],
    [
      '"new" by "Test" is already on line 2',
      [
        { title: 'New', artist: 'Test' },
        { title: 'new', artist: 'Test' }
      ]
    ]
  ])('reports: %s', (message, rows) => {
    expect(planRows(...rows).problems).toEqual([{ line: rows.length + 1, message }])
  })
})

describe('ranking', () => {
  const EMPTY_ROW = { period_start: '2027-03-01', song_id: '', title: '', artist: '' }
  const STORED_ENTRIES = [{ period_start: '2027-03-01', rank: 2, song_id: 'second' }]
  const planRows = (...rows) =>
    planRankingImport(
      numberRows(rows.map((row) => ({ ...EMPTY_ROW, ...row }))),
      STORED_SONGS,
      STORED_ENTRIES
    )

  test('a song is found by its title and artist', () => {
    expect(planRows({ rank: 1, title: 'ｆｉｒｓｔ', artist: 'TEST' }).changes).toMatchObject([
      { record: { period_start: '2027-03-01', rank: 1, song_id: 'first' } }
    ])
  })

  test('an incomplete month gets a warning that counts the stored ranks', () => {
    expect(planRows({ rank: 1, song_id: 'first' }).warnings).toEqual([
      '2027-03 has 2 of 30 ranks, so it will not go live yet.'
    ])
  })

  test.each([
    ['rank 1 has no song_id or title', [{ rank: 1 }]],
    ['song_id "removed" is not in the catalogue, or is deleted', [{ rank: 1, song_id: 'removed' }]],
    [
      '"Third" by "Test" is not in the catalogue, or is deleted',
      [{ rank: 1, title: 'Third', artist: 'Test' }]
    ],
    ['"Second" by "Test" also has rank 2 in 2027-03', [{ rank: 1, song_id: 'second' }]],
    [
      'rank 1 of 2027-03 is also on line 2',
      [
        { rank: 1, song_id: 'first' },
        { rank: 1, song_id: 'duplicate-1' }
      ]
    ]
  ])('reports: %s', (message, rows) => {
    expect(planRows(...rows).problems).toEqual([{ line: rows.length + 1, message }])
  })
})
