import { readFileSync } from 'node:fs'
import { planDeleteRow, planSaveCustomSong } from '@keyhako/core'
import fc from 'fast-check'
import { beforeEach, describe, expect, it } from 'vitest'
import { findSongRef, launchPhone, savePerformance, saveRange } from '../../shared/phone'
import {
  deliverCatalog,
  editRow,
  exportText,
  importFile,
  launchPhoneWithCatalog,
  openFile,
  previewFile,
  readData,
  saveSampleData
} from '../../shared/transfer'

const readFrozenExport = (extension) =>
  readFileSync(new URL(`../../shared/formats/export-v1.${extension}`, import.meta.url), 'utf8')

const readHistory = (target) =>
  readData(target).performances.map(({ id, catalogId, ...values }) => values)

async function saveCustomSong(target, title, artist) {
  const song = {
    id: target.services.createId(),
    title,
    artist,
    originalLow: null,
    originalHigh: null
  }
  await target.libraryStore.saveRows((context) => planSaveCustomSong(context, song))
  return { kind: 'custom', id: song.id }
}

let phone
let emptyPhone
beforeEach(async () => {
  phone = await launchPhoneWithCatalog()
  emptyPhone = await launchPhoneWithCatalog()
  await saveSampleData(phone)
})

const deletePerformance = (id) =>
  phone.libraryStore.saveRows((context) => planDeleteRow(context, 'performances', id))

describe.each(['json', 'csv'])('the %s export', (format) => {
  it('of version 1 still gives its history', async () => {
    await importFile(emptyPhone, readFrozenExport(format))
    expect(readHistory(emptyPhone)).toEqual(readHistory(phone))
  })

  it.each([
    ['with', launchPhoneWithCatalog],
    ['without', launchPhone]
  ])('gives the same history in another time zone, %s the catalogue', async (_, launchTarget) => {
    const target = await launchTarget()
    await importFile(target, await exportText(phone, format), { timeZone: 'America/St_Johns' })
    expect(readHistory(target)).toEqual(readHistory(phone))
  })

  it('keeps a custom song apart from a catalogue song that it resembles', async () => {
    await savePerformance(phone, { songRef: await saveCustomSong(phone, 'Yesterday', 'Beatles') })
    await importFile(emptyPhone, await exportText(phone, format))
    expect(readHistory(emptyPhone)).toEqual(readHistory(phone))
  })

  it('changes nothing on its own phone, after an edit too', async () => {
    const text = await exportText(phone, format)
    await editRow(phone, 'performances', phone.getLibrary().listPerformances()[0], {
      memo: 'edited',
      score: 99
    })
    expect((await previewFile(phone, text)).drafts).toEqual([])
  })

  it.each([0, 1])('restores performance %i of two that share a song and a time', async (index) => {
    const fields = { songRef: findSongRef('Creep'), sungAt: '2020-01-01T03:00:00.000Z' }
    const ids = [
      await savePerformance(phone, { ...fields, keyShift: 1 }),
      await savePerformance(phone, { ...fields, keyShift: 2 })
    ]
    const text = await exportText(phone, format)
    await deletePerformance(ids[index])
    expect((await previewFile(phone, text)).drafts).toMatchObject([
      { row: { keyShift: index + 1 } }
    ])
  })

  it('holds nothing of a deleted row', async () => {
    await deletePerformance(phone.getLibrary().listPerformances()[0].id)
    expect(await exportText(phone, format)).not.toContain('88.125')
  })

  it('gives back any history', async () => {
    const character = fc.constantFrom(...'a歌😀",;\n=\'-#{\\')
    const text = fc
      .string({ unit: character, maxLength: 8 })
      .map((value) => value.trim())
      .filter(Boolean)
    const performanceArbitrary = fc.record({
      title: text,
      keyShift: fc.option(fc.integer({ min: -7, max: 7 })),
      octaveShift: fc.integer({ min: -2, max: 2 }),
      score: fc.option(fc.nat(100_000).map((thousandths) => thousandths / 1000)),
      rating: fc.option(fc.integer({ min: 1, max: 5 })),
      memo: fc.option(text),
      machine: fc.option(text),
      tagNames: fc.array(text, { maxLength: 3 }),
      sungAt: fc.integer({ min: 0, max: 2e12 }).map((time) => new Date(time).toISOString())
    })
    const historyArbitrary = fc.uniqueArray(performanceArbitrary, {
      minLength: 1,
      selector: ({ sungAt }) => sungAt
    })

    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (performances) => {
        const [origin, target] = [await launchPhone(), await launchPhone()]
        for (const { title, ...fields } of performances) {
          await savePerformance(origin, {
            ...fields,
            songRef: await saveCustomSong(origin, title, fields.sungAt)
          })
        }
        await importFile(target, await exportText(origin, format))
        expect(readHistory(target)).toEqual(readHistory(origin))
      }),
      { numRuns: 30 }
    )
  })
})

describe('the JSON export', () => {
  it('of version 1 still gives everything in it', async () => {
    const { format, version, exportedAt, ...expectedData } = JSON.parse(readFrozenExport('json'))
    await importFile(emptyPhone, readFrozenExport('json'))
    expect(readData(emptyPhone)).toEqual(expectedData)
  })

  it('gives back every stored field of every row', async () => {
    const listRows = (target) =>
      new Set(
        target.libraryStore
          .listRecords()
          .map(({ row: { updatedAt, position, ...fields } }) => fields)
      )
    await importFile(emptyPhone, await exportText(phone, 'json'))
    expect(listRows(emptyPhone)).toEqual(listRows(phone))
  })

  it('gives everything back once a late catalogue arrives', async () => {
    const target = await launchPhone()
    await importFile(target, await exportText(phone, 'json'))
    deliverCatalog(target)
    await expect.poll(() => readData(target)).toEqual(readData(phone))
  })

  it('gives everything back when it was made without the catalogue', async () => {
    await importFile(emptyPhone, await exportText(await launchPhone(phone.services), 'json'))
    expect(readData(emptyPhone)).toEqual(readData(phone))
  })

  it('restores a deleted row as a write that beats its tombstone', async () => {
    const text = await exportText(phone, 'json')
    const [{ id, memo }] = phone.getLibrary().listPerformances()
    const [{ written: tombstone }] = await deletePerformance(id)
    await importFile(phone, text)
    const restoredRow = phone.getLibrary().getRow('performances', id)
    expect(restoredRow).toMatchObject({ deleted: false, memo })
    expect(restoredRow.updatedAt > tombstone.row.updatedAt).toBe(true)
  })

  it('leaves a renamed tag and a renamed song alone', async () => {
    const text = await exportText(phone, 'json')
    await editRow(phone, 'moodTags', phone.getLibrary().listTags()[0], { name: 'renamed' })
    await editRow(phone, 'customSongs', phone.getLibrary().listCustomSongs()[0], {
      title: 'renamed'
    })
    expect((await previewFile(phone, text)).drafts).toEqual([])
  })

  it.each([
    [false, 50],
    [true, 45]
  ])(
    'with shouldReplaceRange %s, leaves a range from note %i',
    async (shouldReplaceRange, expectedLow) => {
      await saveRange(emptyPhone, { low: 50, high: 70 })
      await importFile(emptyPhone, readFrozenExport('json'), { shouldReplaceRange })
      expect(emptyPhone.getLibrary().getVocalRange().low).toBe(expectedLow)
    }
  )
})

describe('an altered JSON export', () => {
  const alterExport = (pattern, replacement) =>
    readFrozenExport('json').replace(pattern, replacement)

  it.each([
    ['"version": 1', '"version": 2', 'newerVersion'],
    ['"version": 1', '"version": null', 'damagedJson'],
    ['"myList"', '"other"', 'damagedJson'],
    [/"setlists".*/s, '', 'damagedJson'],
    ['keyhako-export', 'other-app', 'foreignJson'],
    [/.*/s, '[]', 'foreignJson']
  ])('with %s replaced by %j is refused as %s', async (pattern, replacement, expectedFailure) => {
    expect((await openFile(emptyPhone, alterExport(pattern, replacement))).failure).toBe(
      expectedFailure
    )
  })

  it.each([
    [
      '"score":88.125',
      '"score":101',
      { section: 'performances', itemNumber: 1, field: 'score', title: 'Lemon' }
    ],
    ['"keyShift":4,', '', { section: 'performances', itemNumber: 2, field: 'keyShift' }],
    ['2025-12-31', '2025-02-30', { section: 'performances', itemNumber: 3, field: 'sungAt' }],
    ['2025-12-31T03:00:00.000Z', 'soon', { section: 'performances', field: 'sungAt' }],
    ['Bridge', '\\u0000', { section: 'myList', itemNumber: 2, field: 'note' }],
    ['"originalLow":57', '"originalLow":80', { section: 'customSongs', field: 'originalLow' }],
    ['"setlists": [', '"setlists": [null,', { section: 'setlists', field: null }],
    ['"low":45', '"low":70', { section: 'range' }]
  ])(
    'with %s replaced by %j reports the item and saves the rest',
    async (pattern, replacement, expectedProblem) => {
      const { problems } = await importFile(emptyPhone, alterExport(pattern, replacement))
      expect(problems).toMatchObject([expectedProblem])
      expect(emptyPhone.imports.state.getState().lastImport.status).toBe('saved')
    }
  )

  it.each(['```json\n$&```\n', '// My backup\r\n$&', '\uFEFF$&'])(
    'is read inside %j',
    async (wrapper) => {
      await importFile(emptyPhone, alterExport(/.*/s, wrapper))
      expect(readHistory(emptyPhone)).toEqual(readHistory(phone))
    }
  )

  it('stores a time with an offset in UTC', async () => {
    await importFile(
      emptyPhone,
      alterExport('2025-12-31T03:00:00.000Z', '2025-12-31 12:00:00+09:00')
    )
    expect(readHistory(emptyPhone)).toEqual(readHistory(phone))
  })
})
