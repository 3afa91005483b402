import { planMergeDuplicates } from '@keyhako/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createContext, createCustomRef, createId, createRecord } from './support'

/** Runs merge steps until none is left, as if the server stored each, and returns the library. */
function mergeDuplicates(...records) {
  const context = createContext(...records)
  const written = planMergeDuplicates(context).map((record) => ({
    ...record,
    syncStatus: 'synced'
  }))
  return written.length === 0 ? context.library : mergeDuplicates(...records, ...written)
}

test('tags that differ in case or width merge into the lowest id', () => {
  const library = mergeDuplicates(
    createRecord('moodTags', 2, { name: 'ｕｐｂｅａｔ' }),
    createRecord('moodTags', 1, { name: 'Upbeat' })
  )
  expect(library.listTags()).toEqual([library.resolveTag(createId(2))])
  expect(library.listTags()).toMatchObject([{ id: createId(1), name: 'Upbeat' }])
})

test('a merged tag keeps no name', () => {
  const library = mergeDuplicates(createRecord('moodTags', 1), createRecord('moodTags', 2))
  expect(library.getRow('moodTags', createId(2))).toMatchObject({ deleted: true, name: '' })
})

test("a custom song takes its duplicate's range", () => {
  const range = { originalLow: 50, originalHigh: 70 }
  const library = mergeDuplicates(
    createRecord('customSongs', 1),
    createRecord('customSongs', 2, range)
  )
  expect(library.listCustomSongs()).toMatchObject([{ id: createId(1), ...range }])
})

test('the list entries of two merged custom songs merge too', () => {
  const library = mergeDuplicates(
    createRecord('customSongs', 1),
    createRecord('customSongs', 2),
    createRecord('listEntries', 3, { songRef: createCustomRef(1), note: 'Breathe' }),
    createRecord('listEntries', 4, { songRef: createCustomRef(2), note: 'Go softly' })
  )
  expect(library.listEntries()).toMatchObject([{ id: createId(3), note: 'Breathe\nGo softly' }])
})

test("a song twice in one day's setlist becomes one item, with its tick and key", () => {
  const fields = { sung: true, plannedKey: -2, plannedOctave: 0 }
  const library = mergeDuplicates(
    createRecord('setlistItems', 1),
    createRecord('setlistItems', 2, fields)
  )
  expect(library.listSetlistItems()).toMatchObject([{ id: createId(1), ...fields }])
})

test("a song in two days' setlists stays in both", () => {
  const library = mergeDuplicates(
    createRecord('setlistItems', 1),
    createRecord('setlistItems', 2, { sessionDate: '2026-01-02' })
  )
  expect(library.listSetlistItems()).toHaveLength(2)
})

test("a duplicate's note is copied in a step of its own, 1 ms after the kept row's version", () => {
  const context = createContext(
    createRecord('listEntries', 1, { time: 10 }),
    createRecord('listEntries', 2, { note: 'Breathe' })
  )
  expect(planMergeDuplicates(context)).toEqual([
    createRecord('listEntries', 1, { time: 11, note: 'Breathe', syncStatus: 'pending' })
  ])
})

test('a duplicate is not deleted while the kept row is pending', () => {
  const context = createContext(
    createRecord('listEntries', 1, { note: 'Breathe', syncStatus: 'pending' }),
    createRecord('listEntries', 2, { note: 'Breathe' })
  )
  expect(planMergeDuplicates(context)).toEqual([])
})

test('merging ends, and keeps every note of any length', () => {
  const noteArbitrary = fc.string({ minLength: 1, maxLength: 300, size: 'max' })
  fc.assert(
    fc.property(fc.array(noteArbitrary, { maxLength: 4 }), (notes) => {
      const records = notes.map((note, index) => createRecord('listEntries', index, { note }))
      const finalNotes = mergeDuplicates(...records)
        .listEntries()
        .map((entry) => entry.note)
      for (const note of notes) expect(finalNotes.join('\n')).toContain(note)
    })
  )
})
