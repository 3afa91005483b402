import { describe, expect, test } from 'vitest'
import { saveRange } from '../../shared/phone'
import { signInPhone } from '../../shared/sign-in'
import {
  deliverCatalog,
  editRow,
  exportText,
  getLastImport,
  importFile,
  readData,
  saveSampleData
} from '../../shared/transfer'
import { setUpPhones, syncPhones } from './sync-support'

const CSV = 'title,artist,date,tags\nLemon,米津玄師,2026-03-02,calm\nOur Song,Us'
const CSV_DATA = {
  performances: [{ title: 'Lemon', tags: ['calm'] }],
  myList: [{ title: 'Our Song' }]
}

const fixture = setUpPhones()

/** Two guests. Whatever the new phone does happens a minute after what the old phone does. */
async function launchPhones() {
  const [oldPhone, newPhone] = [await fixture.launchGuest(), await fixture.launchGuest()]
  deliverCatalog(oldPhone)
  deliverCatalog(newPhone)
  newPhone.services.clock.advanceTime(60_000)
  return { oldPhone, newPhone }
}

/** Signs the phones in to one account and syncs them, in the given order. */
async function joinAccount(firstPhone, secondPhone) {
  const { address } = await signInPhone(firstPhone, fixture.api)
  await signInPhone(secondPhone, fixture.api, address)
  await syncPhones(firstPhone, secondPhone, firstPhone)
}

const undoLastImport = (phone) => phone.imports.undoImport(getLastImport(phone))
const editFirstPerformance = (phone, changes) =>
  editRow(phone, 'performances', phone.getLibrary().listPerformances()[0], changes)

describe.each([
  ['the old phone', ({ oldPhone, newPhone }) => joinAccount(oldPhone, newPhone)],
  ['the new phone', ({ oldPhone, newPhone }) => joinAccount(newPhone, oldPhone)]
])('when %s syncs first', (_name, joinPhones) => {
  test('a backup replaces no edit that was made after its export', async () => {
    const { oldPhone, newPhone } = await launchPhones()
    await saveSampleData(oldPhone)
    await importFile(newPhone, await exportText(oldPhone, 'json'))
    await editFirstPerformance(oldPhone, { memo: 'edited' })
    await saveRange(oldPhone, { low: 50, high: 70 })
    const expectedData = readData(oldPhone)

    await joinPhones({ oldPhone, newPhone })
    expect(readData(newPhone)).toEqual(expectedData)
  })

  test('undoing the import of a backup deletes none of the original rows', async () => {
    const { oldPhone, newPhone } = await launchPhones()
    await saveSampleData(oldPhone)
    const expectedData = readData(oldPhone)
    await importFile(newPhone, await exportText(oldPhone, 'json'))
    await undoLastImport(newPhone)

    await joinPhones({ oldPhone, newPhone })
    expect(readData(oldPhone)).toEqual(expectedData)
  })

  test('a table imported on both phones ends as one copy, with its edits', async () => {
    const { oldPhone, newPhone } = await launchPhones()
    await importFile(oldPhone, CSV)
    await editFirstPerformance(oldPhone, { memo: 'edited' })
    await importFile(newPhone, CSV)

    await joinPhones({ oldPhone, newPhone })
    expect(readData(newPhone).performances).toMatchObject([{ tags: ['calm'], memo: 'edited' }])
  })

  test.each(['oldPhone', 'newPhone'])(
    "an undo on %s leaves the other phone's import of the same table",
    async (undoingPhoneName) => {
      const phones = await launchPhones()
      await importFile(phones.oldPhone, CSV)
      await importFile(phones.newPhone, CSV)
      await undoLastImport(phones[undoingPhoneName])

      await joinPhones(phones)
      expect(readData(phones.oldPhone)).toMatchObject(CSV_DATA)
    }
  )
})

test('an import before the first sync restores a row that the account has deleted', async () => {
  const { oldPhone, newPhone } = await launchPhones()
  await saveSampleData(oldPhone)
  const expectedData = readData(oldPhone)
  await importFile(newPhone, await exportText(oldPhone, 'json'))
  await editFirstPerformance(oldPhone, { deleted: true })

  await joinAccount(oldPhone, newPhone)
  expect(readData(oldPhone)).toEqual(expectedData)
})

test('an undo after a sync leaves the rows that the account already had', async () => {
  const { oldPhone, newPhone } = await launchPhones()
  await importFile(oldPhone, CSV)
  await importFile(newPhone, CSV)
  await joinAccount(oldPhone, newPhone)
  await undoLastImport(newPhone)
  expect(readData(newPhone)).toMatchObject(CSV_DATA)
})

test('an undo after a sync reaches the other phone', async () => {
  const { oldPhone, newPhone } = await launchPhones()
  await importFile(oldPhone, CSV)
  await joinAccount(oldPhone, newPhone)
  expect(readData(newPhone)).toMatchObject(CSV_DATA)

  await undoLastImport(oldPhone)
  await syncPhones(oldPhone, newPhone)
  expect(readData(newPhone)).toMatchObject({
    performances: [],
    myList: [],
    customSongs: [],
    tags: []
  })
})

test('the JSON export holds nothing of the account', async () => {
  const phone = await fixture.launchSignedInPhone()
  await importFile(phone, CSV)
  const text = await exportText(phone, 'json')
  const token = await phone.services.tokenStore.readToken()
  expect([token, phone.userId, phone.address].filter((value) => text.includes(value))).toEqual([])
})
