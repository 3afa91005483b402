import { randomUUID } from 'node:crypto'
import {
  getSuggestedSongRef,
  planMergeCustomSong,
  planListSuggestedSong,
  planSaveSuggestedSong
} from '@keyhako/core'
import { beforeEach, expect, test } from 'vitest'
import { findSongRef, launchPhone } from '../../shared/phone'

const UNKNOWN_SUGGESTION = {
  id: randomUUID(),
  title: 'Synthetic Song',
  artist: 'Synthetic Artist',
  catalogSongId: null
}

let phone
beforeEach(async () => {
  phone = await launchPhone()
})

const runPlan = (plan, suggestion = UNKNOWN_SUGGESTION) =>
  phone.libraryStore.saveRows((context) => plan(context, suggestion))
const listCustomTitles = () =>
  phone
    .getLibrary()
    .listCustomSongs()
    .map((song) => song.title)

test('an unknown song that is opened and listed twice becomes one custom song and one entry', async () => {
  const plans = [planSaveSuggestedSong, planListSuggestedSong]
  await Promise.all([...plans, ...plans].map((plan) => runPlan(plan)))

  expect(listCustomTitles()).toEqual(['Synthetic Song'])
  expect(phone.getLibrary().listEntries()).toHaveLength(1)
})

test('the same song in a later batch uses the existing custom song', async () => {
  await runPlan(planSaveSuggestedSong)
  await runPlan(planSaveSuggestedSong, {
    ...UNKNOWN_SUGGESTION,
    id: randomUUID(),
    title: 'SYNTHETIC SONG'
  })
  expect(listCustomTitles()).toEqual(['Synthetic Song'])
})

test('a catalogue song is listed without a custom song', async () => {
  const songRef = findSongRef('Lemon')
  const changes = await runPlan(planListSuggestedSong, {
    ...UNKNOWN_SUGGESTION,
    catalogSongId: songRef.id
  })
  expect(changes).toMatchObject([{ written: { table: 'listEntries', row: { songRef } } }])
})

test('Undo removes the custom song, and listing it again brings it back', async () => {
  await phone.libraryStore.undoChanges(await runPlan(planListSuggestedSong))
  expect(listCustomTitles()).toEqual([])

  await runPlan(planListSuggestedSong)
  expect(listCustomTitles()).toEqual(['Synthetic Song'])
})

test('a suggestion follows its custom song to the catalogue song that it is linked to', async () => {
  const songRef = findSongRef('Lemon')
  await runPlan(planSaveSuggestedSong)
  await phone.libraryStore.saveRows((context) =>
    planMergeCustomSong(context, UNKNOWN_SUGGESTION.id, songRef)
  )

  expect(getSuggestedSongRef(phone.getLibrary(), UNKNOWN_SUGGESTION)).toEqual(songRef)
})
