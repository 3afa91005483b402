import {
  hasRangeConflict,
  isNewBestScore,
  planAddCustomSong,
  planAddListEntry,
  planAddSetlistItems,
  planDeleteCustomSong,
  planDeleteRow,
  planEditListEntry,
  planMergeCustomSong,
  planSaveCustomSong
} from '@keyhako/core'
import { beforeEach, describe, expect, test } from 'vitest'
import { findSongRef, launchPhone, savePerformance } from '../../shared/phone'

const DAY_MS = 86_400_000
const songRef = findSongRef('Lemon')

let phone
beforeEach(async () => {
  phone = await launchPhone()
})

const saveRows = (plan) => phone.libraryStore.saveRows(plan)
const getPerformance = (id) => phone.getLibrary().getRow('performances', id)

async function saveCustomSong() {
  const song = {
    id: phone.services.createId(),
    title: 'Lemon',
    artist: '',
    originalLow: null,
    originalHigh: null
  }
  const changes = await saveRows((context) => planSaveCustomSong(context, song))
  return { customRef: { kind: 'custom', id: song.id }, changes }
}

describe('saving a performance', () => {
  test('reuses a tag that differs only in case or width', async () => {
    await savePerformance(phone, { songRef, tagNames: ['Upbeat'] })
    await savePerformance(phone, { songRef, tagNames: ['ｕｐｂｅａｔ', 'UPBEAT'] })
    expect(
      phone
        .getLibrary()
        .listTags()
        .map((tag) => tag.name)
    ).toEqual(['Upbeat'])
  })

  test("ticks the song in today's setlist", async () => {
    await saveRows((context) => planAddSetlistItems(context, [{ songRef }]))
    await savePerformance(phone, { songRef })
    expect(phone.getLibrary().listSetlistItems()[0].sung).toBe(true)
  })

  test("leaves today's setlist alone when dated to another day", async () => {
    await saveRows((context) => planAddSetlistItems(context, [{ songRef }]))
    await savePerformance(phone, { songRef, sungAt: '2020-01-01T12:00:00.000Z' })
    expect(phone.getLibrary().listSetlistItems()[0].sung).toBe(false)
  })

  test('gives an edit a later updatedAt when the clock has gone back', async () => {
    const id = await savePerformance(phone, { songRef })
    const firstTime = Date.parse(getPerformance(id).updatedAt)
    phone.services.clock.advanceTime(-365 * DAY_MS)
    await savePerformance(phone, { id, songRef })
    expect(Date.parse(getPerformance(id).updatedAt)).toBe(firstTime + 1)
  })

  test.each([
    ['a higher score on the same machine', { score: 91, machine: 'DAM' }, true],
    ['an equal score', { score: 90, machine: 'DAM' }, false],
    ['a first score on another machine', { score: 99, machine: 'JOYSOUND' }, false],
    ['no score', { score: null, machine: 'DAM' }, false]
  ])('a new best: %s', async (_name, fields, expected) => {
    await savePerformance(phone, { songRef, score: 90, machine: 'DAM' })
    expect(isNewBestScore(phone.getLibrary(), { id: 'new', songRef, ...fields })).toBe(expected)
  })
})

describe('deleting and undoing', () => {
  test('a tombstone keeps no text', async () => {
    const id = await savePerformance(phone, { songRef, memo: 'private' })
    await saveRows((context) => planDeleteRow(context, 'performances', id))
    expect([...phone.services.storage.values.values()].join()).not.toContain('private')
  })

  test('undo restores a deleted row with its text', async () => {
    const id = await savePerformance(phone, { songRef, memo: 'private' })
    await phone.libraryStore.undoChanges(
      await saveRows((context) => planDeleteRow(context, 'performances', id))
    )
    expect(getPerformance(id)).toMatchObject({ deleted: false, memo: 'private' })
  })

  test('undo skips a row that has been edited since', async () => {
    const changes = await saveRows((context) => planAddListEntry(context, songRef, null))
    await saveRows((context) =>
      planEditListEntry(context, changes[0].written.row.id, { note: 'later' })
    )
    await phone.libraryStore.undoChanges(changes)
    expect(phone.getLibrary().findListEntry(songRef).note).toBe('later')
  })

  test('undo keeps a new custom song that has been logged since', async () => {
    const { customRef, changes } = await saveCustomSong()
    await savePerformance(phone, { songRef: customRef })
    await phone.libraryStore.undoChanges(changes)
    expect(phone.getLibrary().listCustomSongs()).toHaveLength(1)
  })
})

describe('adding a custom song again', () => {
  const rangedInput = { title: 'ＬＥＭＯＮ', artist: '', originalLow: 50, originalHigh: 69 }

  test('gives it a missing range and keeps its spelling', async () => {
    await saveCustomSong()
    await saveRows((context) => planAddCustomSong(context, rangedInput))
    expect(phone.getLibrary().listCustomSongs()).toMatchObject([
      { title: 'Lemon', originalLow: 50 }
    ])
  })

  test('with another range is a conflict', async () => {
    await saveRows((context) => planAddCustomSong(context, rangedInput))
    expect(hasRangeConflict(phone.getLibrary(), { ...rangedInput, originalHigh: 72 })).toBe(true)
  })
})

describe('deleting a custom song that is in a setlist', () => {
  async function deleteSongAfter(delayMs) {
    const { customRef } = await saveCustomSong()
    await saveRows((context) => planAddSetlistItems(context, [{ songRef: customRef }]))
    phone.services.clock.advanceTime(delayMs)
    const changes = await saveRows((context) => planDeleteCustomSong(context, customRef.id))
    return changes.map(({ written }) => written.table)
  }

  test("writes nothing while that setlist is today's", async () => {
    expect(await deleteSongAfter(0)).toEqual([])
  })

  test('deletes its row with it once that session is past', async () => {
    expect(await deleteSongAfter(2 * DAY_MS)).toEqual(['customSongs', 'setlistItems'])
  })
})

describe('linking a custom song', () => {
  test('is not undone by a later edit of that song', async () => {
    const { customRef, changes } = await saveCustomSong()
    await saveRows((context) => planMergeCustomSong(context, customRef.id, songRef))
    await saveRows((context) => planSaveCustomSong(context, changes[0].written.row))
    expect(phone.getLibrary().resolveSongRef(customRef)).toEqual(songRef)
  })

  test('joins the two histories by writing one row', async () => {
    const { customRef } = await saveCustomSong()
    await savePerformance(phone, { songRef: customRef })
    await savePerformance(phone, { songRef })
    const changes = await saveRows((context) => planMergeCustomSong(context, customRef.id, songRef))
    expect([
      changes.length,
      phone.getLibrary().findSongHistory(songRef).performances.length
    ]).toEqual([1, 2])
  })

  test('leaves one list entry with both notes', async () => {
    const { customRef } = await saveCustomSong()
    for (const [entryRef, note] of [
      [customRef, 'first'],
      [songRef, 'second']
    ]) {
      const [{ written }] = await saveRows((context) => planAddListEntry(context, entryRef, null))
      await saveRows((context) => planEditListEntry(context, written.row.id, { note }))
    }
    await saveRows((context) => planMergeCustomSong(context, customRef.id, songRef))
    const notes = phone
      .getLibrary()
      .listEntries()
      .map((entry) => entry.note.split('\n').sort())
    expect(notes).toEqual([['first', 'second']])
  })
})
