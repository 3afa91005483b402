import {
  aiSuggestionSchema,
  collectKnownSongs,
  createSuggestionCatalog,
  createTextSchema,
  readModelReply
} from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readStarterCatalog } from '../../shared/starter-catalog'

const songs = readStarterCatalog()
const deletedSong = {
  ...songs[0],
  id: 'deleted',
  title: 'Deleted Song',
  artist: 'Test',
  deleted: true
}
const catalog = createSuggestionCatalog([...songs, deletedSong])

const YESTERDAY = { title: 'Yesterday', artist: 'The Beatles' }
const YESTERDAY_ID = catalog.matchSong(YESTERDAY.title, YESTERDAY.artist).id
const UNKNOWN_SONG = { title: 'Don’t Exist', artist: 'The Testers' }

const readContent = (content, fields = {}) =>
  readModelReply(content, catalog, collectKnownSongs(catalog, { performances: [], ...fields }))
const readSongs = (answers, fields?) =>
  readContent(
    JSON.stringify({ suggestions: answers.map((song) => ({ reason: 'Reason', ...song })) }),
    fields
  )

test('a loosely spelled song gets the catalogue’s id and spelling', () => {
  expect(readSongs([{ title: 'YESTERDAY', artist: 'Beatles' }])).toEqual([
    { ...YESTERDAY, reason: 'Reason', catalogSongId: YESTERDAY_ID }
  ])
})

test('every starter song, copied exactly, matches itself', () => {
  const mismatches = songs.filter((song) => readSongs([song])[0]?.catalogSongId !== song.id)
  expect(mismatches).toEqual([])
})

test('a song outside the catalogue has no id', () => {
  expect(readSongs([UNKNOWN_SONG])).toEqual([
    { ...UNKNOWN_SONG, reason: 'Reason', catalogSongId: null }
  ])
})

test('a repeat in another spelling is removed', () => {
  expect(readSongs([YESTERDAY, { title: 'yesterday', artist: 'Beatles' }])).toHaveLength(1)
})

test('at most ten songs are kept', () => {
  expect(readSongs(songs.slice(0, 12))).toHaveLength(10)
})

test.each([
  ['a performance', YESTERDAY, { performances: [YESTERDAY] }],
  ['an excluded id', YESTERDAY, { excludedCatalogIds: [YESTERDAY_ID] }],
  ['the id of a deleted song', deletedSong, { excludedCatalogIds: ['deleted'] }],
  [
    'a custom song',
    UNKNOWN_SONG,
    { excludedCustomSongs: [{ title: 'dont exist', artist: 'Testers' }] }
  ],
  [
    'a custom song with no artist',
    UNKNOWN_SONG,
    { excludedCustomSongs: [{ ...UNKNOWN_SONG, artist: '' }] }
  ]
])('a song known as %s is removed', (_name, song, fields) => {
  expect(readSongs([song], fields)).toEqual([])
})

test.each([
  '',
  'Here you go!',
  'null',
  '[]',
  '{"suggestions":[{"title":"A"',
  '{"suggestions":[{"title":1}]}'
])('the malformed output %j has no songs', (content) => {
  expect(readContent(content)).toEqual([])
})

test('a reason becomes one line without control characters', () => {
  expect(readSongs([{ ...YESTERDAY, reason: ' One\n\0two\u202e three\ud800' }])[0].reason).toBe(
    'One two three'
  )
})

test('any text is sanitized to the contract, and can be stored as a custom song', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('\0', '\ud800', '\udc00', '\n')
  )
  const text = fc.string({ unit, maxLength: 500, size: 'max' })
  const storedText = createTextSchema(200).min(1)
  const schema = aiSuggestionSchema
    .pick({ reason: true })
    .extend({ title: storedText, artist: storedText })
  fc.assert(
    fc.property(fc.record({ title: text, artist: text, reason: text }), (answer) => {
      expect(schema.array().safeParse(readSongs([answer])).error).toBeUndefined()
    })
  )
})
