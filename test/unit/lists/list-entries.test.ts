import { planDeleteListEntry, planSaveListEntry } from '@keyhako/core'
import { beforeEach, describe, expect, test } from 'vitest'
import {
  addListEntries,
  addSetlistItems,
  createSongRefs,
  editListEntry,
  editSetlistItem,
  listTodaysItems
} from '../../shared/lists'
import { launchPhone } from '../../shared/phone'

const [songRef] = createSongRefs('a')

let phone
let entry
beforeEach(async () => {
  phone = await launchPhone()
  await addListEntries(phone, [songRef], { keyShift: 4, octaveShift: -1 })
  await addSetlistItems(phone, [songRef])
  entry = phone.getLibrary().findListEntry(songRef)
})

const deleteEntry = () =>
  phone.libraryStore.saveRows((context) => planDeleteListEntry(context, entry.id))

describe('editing an entry', () => {
  test('a new key reaches its unsung setlist row', async () => {
    await editListEntry(phone, songRef, { plannedKey: -2, plannedOctave: 0 })
    expect(listTodaysItems(phone)).toMatchObject([{ plannedKey: -2, plannedOctave: 0 }])
  })

  test('a new key leaves a sung row alone', async () => {
    await editSetlistItem(phone, songRef, { sung: true })
    await editListEntry(phone, songRef, { plannedKey: -2 })
    expect(listTodaysItems(phone)).toMatchObject([{ plannedKey: 4 }])
  })

  test('a new note leaves the key chosen for today alone', async () => {
    await editSetlistItem(phone, songRef, { plannedKey: 1 })
    await editListEntry(phone, songRef, { plannedKey: 4, note: 'Verse two' })
    expect(listTodaysItems(phone)).toMatchObject([{ plannedKey: 1 }])
  })
})

test('saving a form with an untouched note keeps a note that arrived while it was open', async () => {
  await editListEntry(phone, songRef, { note: 'From the other phone' })
  const edit = { plannedKey: 2, note: entry.note }
  await phone.libraryStore.saveRows((context) => planSaveListEntry(context, entry, edit))
  expect(phone.getLibrary().listEntries()).toMatchObject([
    { plannedKey: 2, note: 'From the other phone' }
  ])
})

describe('saving a form whose entry was deleted while it was open', () => {
  const saveNote = () =>
    phone.libraryStore.saveRows((context) => planSaveListEntry(context, entry, { note: 'Typed' }))

  test('restores the entry', async () => {
    await deleteEntry()
    await saveNote()
    expect(phone.getLibrary().listEntries()).toMatchObject([{ id: entry.id, note: 'Typed' }])
  })

  test("edits the song's other entry instead of listing the song twice", async () => {
    await deleteEntry()
    await addListEntries(phone, [songRef])
    await saveNote()
    expect(phone.getLibrary().listEntries()).toMatchObject([{ songRef, note: 'Typed' }])
  })
})

describe('deleting an entry', () => {
  test('leaves its setlist row, unlinked and with its key', async () => {
    await deleteEntry()
    expect(listTodaysItems(phone)).toMatchObject([
      { songRef, listEntryId: null, plannedKey: 4, plannedOctave: -1 }
    ])
  })

  test('copies its key to a setlist row that had none of its own', async () => {
    await editSetlistItem(phone, songRef, { plannedKey: null, plannedOctave: null })
    await deleteEntry()
    expect(listTodaysItems(phone)).toMatchObject([{ plannedKey: 4, plannedOctave: -1 }])
  })

  test('is undone with its note and its link', async () => {
    await editListEntry(phone, songRef, { note: 'Verse two' })
    await phone.libraryStore.undoChanges(await deleteEntry())
    expect(phone.getLibrary().listEntries()).toMatchObject([{ note: 'Verse two' }])
    expect(listTodaysItems(phone)).toMatchObject([{ listEntryId: entry.id }])
  })
})
