import { beforeEach, expect, test } from 'vitest'
import {
  deliverCatalog,
  exportText,
  getLastImport,
  importFile,
  readData
} from '../../shared/transfer'
import { setUpPhones, syncPhones } from './sync-support'

const CSV = 'title,artist,date,tags\nLemon,米津玄師,2026-03-02,calm\nOur Song,Us'

const { launchSignedInPhone } = setUpPhones()

let firstPhone
let secondPhone
beforeEach(async () => {
  firstPhone = await launchSignedInPhone()
  secondPhone = await launchSignedInPhone(firstPhone.address)
  deliverCatalog(firstPhone)
  deliverCatalog(secondPhone)
  await importFile(firstPhone, CSV)
})

test('two phones that import one file end with one copy', async () => {
  await importFile(secondPhone, CSV)
  await syncPhones(firstPhone, secondPhone, firstPhone)
  expect(readData(firstPhone)).toMatchObject({
    performances: [{ title: 'Lemon', tags: ['calm'] }],
    myList: [{ title: 'Our Song' }]
  })
})

test('an undo after a sync reaches the other phone', async () => {
  await syncPhones(firstPhone, secondPhone, firstPhone)
  expect(readData(secondPhone).performances).toHaveLength(1)
  await firstPhone.imports.undoImport(getLastImport(firstPhone))
  await syncPhones(firstPhone, secondPhone)
  expect(readData(secondPhone)).toMatchObject({
    performances: [],
    myList: [],
    customSongs: [],
    tags: []
  })
})

test('the JSON export holds nothing of the account', async () => {
  const text = await exportText(firstPhone, 'json')
  const token = await firstPhone.services.tokenStore.readToken()
  expect(
    [token, firstPhone.userId, firstPhone.address].filter((value) => text.includes(value))
  ).toEqual([])
})
