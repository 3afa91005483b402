import {
  createMoodFilter,
  findTagByName,
  listMoods,
  planDeleteRow,
  planRenameTag
} from '@keyhako/core'
import fc from 'fast-check'
import { beforeEach, expect, test } from 'vitest'
import { findSongRef, launchPhone, savePerformance } from '../../shared/phone'

let phone

async function launchTaggedPhone() {
  phone = await launchPhone()
  await savePerformance(phone, { songRef: findSongRef('Lemon'), tagNames: ['happy', 'upbeat'] })
  await savePerformance(phone, { songRef: findSongRef('Lemon'), tagNames: ['upbeat'] })
  await savePerformance(phone, { songRef: findSongRef('Imagine'), tagNames: ['upbeat'] })
  await savePerformance(phone, { songRef: findSongRef('Let It Be'), tagNames: ['closer'] })
}

beforeEach(launchTaggedPhone)

const getTagId = (name) => findTagByName(phone.getLibrary(), name)?.id
const getSongCounts = () =>
  Object.fromEntries(
    listMoods(phone.getLibrary()).map(({ tag, songs }) => [tag.name, songs.length])
  )
const renameTag = (name, newName) =>
  phone.libraryStore.saveRows((context) => planRenameTag(context, getTagId(name), newName))
const deleteTag = (name) =>
  phone.libraryStore.saveRows((context) => planDeleteRow(context, 'moodTags', getTagId(name)))

test('a mood counts different songs', () => {
  expect(getSongCounts()).toEqual({ upbeat: 2, happy: 1, closer: 1 })
})

test('the mood with the most songs comes first', () => {
  expect(listMoods(phone.getLibrary())[0].tag.name).toBe('upbeat')
})

test('a rename trims the name and can change only its case', async () => {
  await renameTag('upbeat', ' Upbeat ')
  expect(getSongCounts()).toEqual({ Upbeat: 2, happy: 1, closer: 1 })
})

test('a rename to the same name writes nothing', async () => {
  expect(await renameTag('upbeat', 'upbeat')).toEqual([])
})

test('a rename does not restore a deleted tag', async () => {
  const tagId = getTagId('happy')
  await deleteTag('happy')
  expect(
    await phone.libraryStore.saveRows((context) => planRenameTag(context, tagId, 'glad'))
  ).toEqual([])
})

test('a rename to an existing name, in any case or width, merges the tags', async () => {
  await renameTag('closer', 'ＵＰ beat')
  expect(getSongCounts()).toEqual({ upbeat: 3, happy: 1 })
})

test.each([
  ['a rename', () => renameTag('upbeat', 'lively')],
  ['a merge', () => renameTag('upbeat', 'happy')],
  ['a deletion', () => deleteTag('upbeat')]
])('%s writes only the tag, which Undo restores with its songs', async (_, saveChange) => {
  const changes = await saveChange()
  expect(changes.map(({ written }) => written.table)).toEqual(['moodTags'])
  await phone.libraryStore.undoChanges(changes)
  expect(getSongCounts()).toEqual({ upbeat: 2, happy: 1, closer: 1 })
})

test('after any renames and deletions, a mood lists the songs that its filter accepts', async () => {
  const nameArbitrary = fc.constantFrom('upbeat', 'happy', 'closer', 'lively')
  const editsArbitrary = fc.array(fc.tuple(nameArbitrary, fc.option(nameArbitrary)), {
    maxLength: 5
  })
  await fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      await launchTaggedPhone()
      for (const [name, newName] of edits)
        await (newName ? renameTag(name, newName) : deleteTag(name))

      const library = phone.getLibrary()
      for (const { tag, songs } of listMoods(library)) {
        const hasMood = createMoodFilter(library, tag.id)
        expect(songs.map(({ id }) => id).sort()).toEqual(
          library
            .listSongHistories()
            .filter(({ performances }) => performances.some(hasMood))
            .map(({ songRef }) => songRef.id)
            .sort()
        )
      }
    }),
    { numRuns: 40 }
  )
})
