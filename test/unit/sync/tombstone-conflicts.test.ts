import { planApplyPull, planRestoreSong } from '@keyhako/core'
import { expect, test } from 'vitest'
import { createChanges, createContext, createCustomRef, createId, createRecord } from './support'

const createSongTombstone = (number, fields) =>
  createRecord('customSongs', number, { time: 10, deleted: true, title: '', artist: '', ...fields })
const createMergedTag = (number, targetNumber) =>
  createRecord('moodTags', number, {
    time: 10,
    deleted: true,
    name: '',
    mergedInto: createId(targetNumber)
  })

const song = createRecord('customSongs', 1)
const restoredSong = createRecord('customSongs', 1, { time: 11, syncStatus: 'pending' })
const performance = createRecord('performances', 9, { songRef: createCustomRef(1) })

test('a pulled deletion of an unreferenced custom song is adopted', () => {
  const tombstone = createSongTombstone(1)
  expect(planApplyPull(createContext(song), createChanges(tombstone))).toEqual([tombstone])
})

test('a custom song that this phone logged is written over its pulled deletion', () => {
  const changes = createChanges(createSongTombstone(1))
  expect(planApplyPull(createContext(song, performance), changes)).toEqual([restoredSong])
})

test('a custom song that is deleted together with its performance stays deleted', () => {
  const tombstones = [
    createRecord('performances', 9, { time: 9, deleted: true }),
    createSongTombstone(1)
  ]
  const records = planApplyPull(createContext(song, performance), createChanges(...tombstones))
  expect(records).toEqual(tombstones)
})

test('a logged custom song is not merged into a deleted one', () => {
  const changes = createChanges(
    createSongTombstone(1, { mergedInto: createCustomRef(2) }),
    createSongTombstone(2)
  )
  expect(planApplyPull(createContext(song, performance), changes)).toContainEqual(restoredSong)
})

test("a logged custom song's link to the catalogue is written over its pulled deletion", () => {
  const mergedInto = { kind: 'catalog', id: 'synthetic-song' }
  const context = createContext(createSongTombstone(1, { time: 5, mergedInto }), performance)
  expect(planApplyPull(context, createChanges(createSongTombstone(1)))).toEqual([
    createSongTombstone(1, { time: 11, mergedInto, syncStatus: 'pending' })
  ])
})

test('a logged custom song that was merged is restored together with the song that it resolves to', () => {
  const mergedInto = createCustomRef(2)
  const link = createSongTombstone(1, { time: 5, mergedInto })
  const context = createContext(link, createRecord('customSongs', 2), performance)
  const changes = createChanges(createSongTombstone(2), createSongTombstone(1))
  expect(planApplyPull(context, changes)).toEqual([
    createSongTombstone(1, { time: 11, mergedInto, syncStatus: 'pending' }),
    createRecord('customSongs', 2, { time: 11, syncStatus: 'pending' })
  ])
})

test('of two custom songs merged into each other, one stays', () => {
  const context = createContext(song, createSongTombstone(2, { mergedInto: createCustomRef(1) }))
  const changes = createChanges(createSongTombstone(1, { mergedInto: createCustomRef(2) }))
  expect(planApplyPull(context, changes)).toEqual([restoredSong])
})

test('of two tags merged into each other, one stays', () => {
  const context = createContext(createRecord('moodTags', 1), createMergedTag(2, 1))
  expect(planApplyPull(context, createChanges(createMergedTag(1, 2)))).toEqual([
    createRecord('moodTags', 1, { time: 11, syncStatus: 'pending' })
  ])
})

test('a form restores its custom song if that was deleted while the form was open', () => {
  expect(planRestoreSong(createContext(createSongTombstone(1)), song.row)).toEqual([
    { table: 'customSongs', row: song.row }
  ])
})

test('a form does not restore a custom song that was merged while the form was open', () => {
  const context = createContext(createSongTombstone(1, { mergedInto: createCustomRef(2) }))
  expect(planRestoreSong(context, song.row)).toEqual([])
})
