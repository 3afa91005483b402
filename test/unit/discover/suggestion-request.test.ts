import {
  buildSuggestionRequest,
  getSongRef,
  planAddListEntry,
  planSaveCustomSong,
  suggestionRequestSchema
} from '@keyhako/core'
import { expect, test } from 'vitest'
import { findSongRef, launchPhone, savePerformance, saveRange } from '../../shared/phone'
import { readStarterCatalog } from '../../shared/starter-catalog'

const starterSongs = readStarterCatalog()
const songsById = new Map(starterSongs.map((song) => [song.id, song]))
const SETTINGS = { timeZone: 'Asia/Tokyo', language: 'ja' }

const buildRequest = (phone) => buildSuggestionRequest(phone.getLibrary(), songsById, SETTINGS)

test('the request holds what the consent names, and no memo, score or date', async () => {
  const phone = await launchPhone()
  const songRef = findSongRef('Lemon')
  await saveRange(phone, { low: 45, high: 68 })
  await savePerformance(phone, {
    songRef,
    rating: 4,
    score: 91.5,
    memo: 'private',
    tagNames: ['sad']
  })

  expect(buildRequest(phone)).toEqual({
    ...SETTINGS,
    performances: [{ title: 'Lemon', artist: '米津玄師', rating: 4, tags: ['sad'] }],
    range: { low: 45, high: 68, falsettoHigh: null },
    excludedCatalogIds: [songRef.id],
    excludedCustomSongs: []
  })
})

test('performances are one a song, by rating, then score, then date', async () => {
  const phone = await launchPhone()
  const performances = [
    ['Lemon', { rating: null, score: 99 }],
    ['Imagine', { rating: 4, sungAt: '2026-01-01T00:00:00.000Z' }],
    ['Imagine', { rating: 2 }],
    ['Yesterday', { rating: 4, sungAt: '2026-02-01T00:00:00.000Z' }],
    ['Piano Man', { rating: 4, score: 0, sungAt: '2025-01-01T00:00:00.000Z' }],
    ['チェリー', { rating: 5 }]
  ]
  for (const [title, fields] of performances) {
    await savePerformance(phone, { songRef: findSongRef(title), ...fields })
  }

  const titles = buildRequest(phone).performances.map(({ title }) => title)

  expect(titles).toEqual(['チェリー', 'Piano Man', 'Yesterday', 'Imagine', 'Lemon'])
})

test('songs past the top 30 are excluded without being described', async () => {
  const phone = await launchPhone()
  for (const song of starterSongs.slice(0, 35))
    await savePerformance(phone, { songRef: getSongRef(song) })

  const request = suggestionRequestSchema.parse(buildRequest(phone))

  expect(request.performances).toHaveLength(30)
  expect(request.excludedCatalogIds).toHaveLength(35)
})

test('catalogue and custom songs in My List are excluded', async () => {
  const phone = await launchPhone()
  const name = { title: 'Synthetic song', artist: 'Synthetic artist' }
  const song = { ...name, id: phone.services.createId(), originalLow: null, originalHigh: null }
  await phone.libraryStore.saveRows((context) => [
    ...planSaveCustomSong(context, song),
    ...planAddListEntry(context, { kind: 'custom', id: song.id }, null),
    ...planAddListEntry(context, findSongRef('Lemon'), null)
  ])

  expect(buildRequest(phone)).toMatchObject({
    excludedCatalogIds: [findSongRef('Lemon').id],
    excludedCustomSongs: [name]
  })
})

test('a song that has not reached the phone is excluded by its id alone', async () => {
  const phone = await launchPhone()
  await savePerformance(phone, { songRef: { kind: 'catalog', id: 'missing' } })
  expect(buildRequest(phone)).toMatchObject({ performances: [], excludedCatalogIds: ['missing'] })
})
