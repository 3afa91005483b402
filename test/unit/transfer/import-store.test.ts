import { beforeEach, describe, expect, it } from 'vitest'
import { createSlicer } from '../../../mobile/src/data/transfer/slicer'
import { launchPhone } from '../../shared/phone'
import {
  editRow,
  getLastImport,
  importFile,
  launchPhoneWithCatalog,
  readData
} from '../../shared/transfer'

/** With its custom songs and its tag, the file takes four writes. */
const ROW_COUNT = 150
const CSV = [
  'title,date,tags',
  ...Array.from({ length: ROW_COUNT }, (_, index) => `Synthetic ${index},2026-03-02,calm`)
].join('\n')
const NO_ROWS = { performances: [], customSongs: [], tags: [] }

let phone
beforeEach(async () => {
  phone = await launchPhoneWithCatalog()
})

const listPerformances = () => phone.getLibrary().listPerformances()
const undoLastImport = () => phone.imports.undoImport(getLastImport(phone))

/** Calls `callback` once, before the write with this 1-based number. */
function interceptWrite(writeNumber, callback) {
  const { storage } = phone.services
  const { setMany } = storage
  let writeCount = 0
  storage.setMany = async (entries) => {
    writeCount += 1
    if (writeCount === writeNumber) callback()
    await setMany(entries)
  }
}

function failWrite(writeNumber) {
  interceptWrite(writeNumber, () => {
    throw new Error('The disk is full')
  })
}

describe('undo', () => {
  beforeEach(async () => {
    await importFile(phone, CSV)
  })

  it('removes the rows with their new songs and tags', async () => {
    await undoLastImport()
    expect(readData(phone)).toMatchObject(NO_ROWS)
  })

  it('keeps a row edited since, with its song and tag', async () => {
    const { title } = readData(phone).performances[0]
    await editRow(phone, 'performances', listPerformances()[0], { memo: 'edited' })
    await undoLastImport()
    expect(readData(phone).performances).toMatchObject([{ title, tags: ['calm'], memo: 'edited' }])
  })

  it('lets the file be imported again', async () => {
    const { performances } = readData(phone)
    await undoLastImport()
    await importFile(phone, CSV)
    expect(readData(phone).performances).toEqual(performances)
  })

  it('can be repeated after a failed write', async () => {
    failWrite(2)
    await undoLastImport()
    expect(getLastImport(phone).status).toBe('undoFailed')
    await undoLastImport()
    expect(readData(phone)).toMatchObject(NO_ROWS)
  })
})

describe('a write that fails midway', () => {
  beforeEach(async () => {
    failWrite(3)
    await importFile(phone, CSV)
  })

  it('is reported with exactly the rows that were saved', () => {
    const { status, changes } = getLastImport(phone)
    expect(status).toBe('saveFailed')
    expect(changes).toHaveLength(phone.libraryStore.listRecords().length)
  })

  it('can be resumed', async () => {
    await phone.imports.resumeImport(getLastImport(phone))
    expect(listPerformances()).toHaveLength(ROW_COUNT)
  })

  it('is undone as a whole after being resumed', async () => {
    await phone.imports.resumeImport(getLastImport(phone))
    await undoLastImport()
    expect(readData(phone)).toMatchObject(NO_ROWS)
  })

  it('is completed by importing the file after a relaunch', async () => {
    phone = await launchPhone(phone.services)
    await importFile(phone, CSV)
    expect(listPerformances()).toHaveLength(ROW_COUNT)
  })
})

it("stops and forgets an import when the phone's data is erased", async () => {
  interceptWrite(2, phone.libraryStore.eraseRows)
  await importFile(phone, CSV)
  expect(phone.libraryStore.listRecords()).toEqual([])
  expect(getLastImport(phone)).toBeNull()
})

describe('the slicer', () => {
  /** Maps four items, each of which takes half a slice. */
  function mapSlowItems(slicerOptions) {
    let time = 0
    const clock = {
      getNow: () => new Date(time),
      startTimer: (_, callback) => setImmediate(callback)
    }
    return createSlicer(clock, slicerOptions).mapItems('reading', [1, 2, 3, 4], () => (time += 5))
  }

  it('reports progress when a slice is used up', async () => {
    const reports = []
    await mapSlowItems({ onProgress: (progress) => reports.push(progress) })
    expect(reports).toEqual([{ stage: 'reading', fraction: 0.5 }])
  })

  it('rejects once aborted', async () => {
    await expect(mapSlowItems({ signal: AbortSignal.abort() })).rejects.toThrow('Aborted')
  })
})
