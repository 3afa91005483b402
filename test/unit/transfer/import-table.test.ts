import { MAX_TABLE_BYTES, assignColumnField, planMergeCustomSong } from '@keyhako/core'
import fc from 'fast-check'
import { beforeEach, describe, expect, it } from 'vitest'
import { findSongRef, launchPhone, savePerformance } from '../../shared/phone'
import { createSlicer } from '../../../mobile/src/data/transfer/slicer'
import { openImportFile } from '../../../mobile/src/data/transfer/read-import'
import {
  deliverCatalog,
  editRow,
  importFile,
  launchPhoneWithCatalog,
  previewFile,
  readData
} from '../../shared/transfer'

const createCsv = (...rows) => ['title,artist,key,score,date,tags,memo', ...rows].join('\n')
const DATED_ROW = 'Lemon,米津玄師,-2,88,2026-03-02,,high chorus'
const UNDATED_ROW = 'Lemon,米津玄師,-2,88,,,high chorus'
const LIST_ROW = 'Lemon,米津玄師,-2,,,,high chorus'

let phone
beforeEach(async () => {
  phone = await launchPhoneWithCatalog()
})

const listPerformances = () => phone.getLibrary().listPerformances()
const listDrafts = async (csv, options) => (await previewFile(phone, csv, options)).drafts

describe('destinations', () => {
  it('saves a dated row as a performance of the catalogue song', async () => {
    await importFile(phone, createCsv(DATED_ROW))
    expect(listPerformances()).toMatchObject([
      {
        songRef: findSongRef('Lemon'),
        keyShift: -2,
        score: 88,
        sungAt: '2026-03-02T03:00:00.000Z',
        memo: 'high chorus'
      }
    ])
  })

  it('leaves a missing key, score and rating null', async () => {
    await importFile(phone, createCsv('Lemon,米津玄師,,,2026-03-02'))
    expect(listPerformances()).toMatchObject([{ keyShift: null, score: null, rating: null }])
  })

  it.each([
    ['score', '0'],
    ['rating', '4'],
    ['tags', 'calm']
  ])('gives the chosen date to an undated row that has only its %s', async (header, cell) => {
    const undatedSungAt = '2025-05-05T03:00:00.000Z'
    await importFile(phone, `title,${header}\nLemon,${cell}`, { undatedSungAt })
    expect(listPerformances()).toMatchObject([{ sungAt: undatedSungAt }])
  })

  it('appends other undated rows to My List in order, with key and memo', async () => {
    await importFile(phone, createCsv('Creep,Radiohead'))
    await importFile(phone, createCsv(LIST_ROW, 'Imagine,John Lennon,+4のオク下'))
    expect(readData(phone).myList).toMatchObject([
      { title: 'Creep', plannedKey: null, note: null },
      { title: 'Lemon', plannedKey: -2, note: 'high chorus' },
      { title: 'Imagine', plannedKey: 4, plannedOctave: -1 }
    ])
  })

  it('lists a song once when two spellings match it', async () => {
    await importFile(phone, createCsv('Yesterday,The Beatles', 'Yesterday,Beatles'))
    expect(readData(phone).myList).toHaveLength(1)
  })

  it('creates one custom song for the spellings of an unknown song', async () => {
    await importFile(phone, createCsv('Our Song,Us,,,2026-03-02', 'ｏｕｒ song,US,,,2026-03-03'))
    expect(readData(phone).customSongs).toMatchObject([{ title: 'Our Song', artist: 'Us' }])
  })

  it('reuses existing tags, and keeps those beyond the free five', async () => {
    await savePerformance(phone, { songRef: findSongRef('Creep'), tagNames: ['A'] })
    await importFile(phone, createCsv('Lemon,米津玄師,,,2000-03-02,a;b;c;d;e;f;g'))
    expect(readData(phone).performances[1].tags).toEqual([...'Abcdefg'])
  })

  it('writes nothing during the preview', async () => {
    const storedValues = new Map(phone.services.storage.values)
    await previewFile(phone, createCsv(DATED_ROW, 'Our Song,Us,,,,calm'))
    expect(phone.services.storage.values).toEqual(storedValues)
  })
})

describe('a second import', () => {
  it.each([DATED_ROW, UNDATED_ROW, LIST_ROW])(
    'of "%s" adds nothing, in another time zone and with another date chosen',
    async (row) => {
      await importFile(phone, createCsv(row))
      const options = { timeZone: 'America/Los_Angeles', undatedSungAt: '2020-01-01T20:00:00.000Z' }
      expect(await listDrafts(createCsv(row), options)).toEqual([])
    }
  )

  it.each([DATED_ROW, UNDATED_ROW])(
    'of "%s" adds nothing after an edit in the app',
    async (row) => {
      await importFile(phone, createCsv(row))
      const changes = { memo: 'edited', rating: 5, score: 90, sungAt: '2026-06-06T00:00:00.000Z' }
      await editRow(phone, 'performances', listPerformances()[0], changes)
      expect(await listDrafts(createCsv(row))).toEqual([])
    }
  )

  it.each([DATED_ROW, UNDATED_ROW, LIST_ROW])(
    'of "%s" adds nothing after an edit of the memo in the file',
    async (row) => {
      await importFile(phone, createCsv(row))
      expect(await listDrafts(createCsv(`${row} and bridge`))).toEqual([])
    }
  )

  it('adds a new row of a misspelt song to the song that it has been linked to', async () => {
    await importFile(phone, createCsv('Lemmon,米津玄師,,,2026-03-02'))
    const [{ id }] = phone.getLibrary().listCustomSongs()
    await phone.libraryStore.saveRows((context) =>
      planMergeCustomSong(context, id, findSongRef('Lemon'))
    )
    await importFile(
      phone,
      createCsv('Lemmon,米津玄師,,,2026-03-02', 'Lemmon,米津玄師,,,2026-03-09')
    )
    expect(readData(phone).performances).toMatchObject([{ title: 'Lemon' }, { title: 'Lemon' }])
  })

  it('adds the same song on the same day with another score', async () => {
    await importFile(phone, createCsv(DATED_ROW))
    await importFile(phone, createCsv(DATED_ROW.replace('88', '91')))
    expect(listPerformances()).toHaveLength(2)
  })

  it('recognizes the ids that the first release gave', async () => {
    const drafts = await listDrafts(createCsv(DATED_ROW, UNDATED_ROW, 'Our Song,Us'))
    expect(drafts.map(({ row }) => row.id)).toMatchInlineSnapshot(`
      [
        "c79c083c-1e6a-5be1-bd80-93dd37bb74b8",
        "8cee4222-1f9b-5d08-8647-62b8bc677723",
        "ad0a3e52-7b02-51bb-a454-20e4ed448a0a",
        "febf4c0b-de11-59e1-8213-916774fbda40",
      ]
    `)
  })

  it('of a grown and reordered file leaves each of its rows once, repeats included', async () => {
    const rowArbitrary = fc
      .tuple(
        fc.constantFrom('A,X', 'B,X'),
        fc.constantFrom('', '1'),
        fc.constantFrom('', '88'),
        fc.constantFrom('2026-03-02', '2026-03-02 21:00'),
        fc.constant(''),
        fc.constantFrom('', 'memo')
      )
      .map(String)
    const listContents = (target) =>
      readData(target)
        .performances.map(({ id, ...values }) => JSON.stringify(values))
        .sort()

    await fc.assert(
      fc.asyncProperty(
        fc.array(rowArbitrary, { minLength: 1 }),
        fc.array(rowArbitrary),
        async (oldRows, newRows) => {
          const [updatedPhone, freshPhone] = [await launchPhone(), await launchPhone()]
          const grownCsv = createCsv(...newRows, ...[...oldRows].reverse())
          await importFile(updatedPhone, createCsv(...oldRows))
          await importFile(updatedPhone, grownCsv)
          await importFile(freshPhone, grownCsv)
          expect(listContents(updatedPhone)).toHaveLength(oldRows.length + newRows.length)
          expect(listContents(updatedPhone)).toEqual(listContents(freshPhone))
        }
      ),
      { numRuns: 40 }
    )
  })
})

describe('before the catalogue has downloaded', () => {
  beforeEach(async () => {
    phone = await launchPhone()
    await importFile(phone, createCsv(DATED_ROW, 'Our Song,Us'))
  })

  const listCustomTitles = () =>
    readData(phone)
      .customSongs.map((song) => song.title)
      .sort()

  it('keeps every title as a custom song', () => {
    expect(listCustomTitles()).toEqual(['Lemon', 'Our Song'])
  })

  it('links the songs when the catalogue arrives, after a relaunch too', async () => {
    phone = await launchPhone(phone.services)
    deliverCatalog(phone)
    await expect.poll(listCustomTitles).toEqual(['Our Song'])
    expect(readData(phone).performances).toMatchObject([{ catalogId: findSongRef('Lemon').id }])
  })
})

it('refuses an oversized file without reading it', async () => {
  const file = {
    name: 'file',
    sizeInBytes: MAX_TABLE_BYTES + 1,
    readBytes: () => Promise.reject(new Error('readBytes was called'))
  }
  expect(await openImportFile(file, createSlicer(phone.services.clock))).toMatchObject({
    failure: 'tooLarge'
  })
})

it.each([
  ['title', { title: 1 }],
  ['memo', { title: 0, memo: 1 }],
  [null, { title: 0 }]
])('assigning %s to the artist column gives the mapping %j', (field, expectedMapping) => {
  expect(assignColumnField({ title: 0, artist: 1 }, 1, field)).toEqual(expectedMapping)
})
