import { planDeleteRow } from '@keyhako/core'
import fc from 'fast-check'
import { beforeEach, expect, test } from 'vitest'
import { createMemoryStorage } from '../../../dev/memory-services'
import { ROW_PAGE_PREFIX, ROW_PREFIX } from '../../../mobile/src/data/storage/record-storage'
import { findSongRef, launchPhone, savePerformance } from '../../shared/phone'

/** Two full pages and part of a third. */
const ROW_COUNT = 70
const songRef = findSongRef('Lemon')

let phone
let storage
let ids
beforeEach(async () => {
  phone = await launchPhone()
  storage = phone.services.storage
  ids = []
  while (ids.length < ROW_COUNT) ids.push(await savePerformance(phone, { songRef }))
})

const getRecordsById = ({ libraryStore }) =>
  Object.fromEntries(libraryStore.listRecords().map((record) => [record.row.id, record]))

const deletePerformance = ({ libraryStore }, id) =>
  libraryStore.saveRows((context) => planDeleteRow(context, 'performances', id))

async function listRowKeysReadAtLaunch() {
  const readKeys = []
  const getMany = (keys) => {
    readKeys.push(...keys)
    return storage.getMany(keys)
  }
  await launchPhone({ storage: { ...storage, getMany } })
  return readKeys.filter((key) => key.startsWith(ROW_PREFIX))
}

test("a launch reads none of the rows' own keys", async () => {
  expect(await listRowKeysReadAtLaunch()).toEqual([])
})

test('an edit on an earlier page survives a relaunch', async () => {
  await deletePerformance(phone, ids[40])
  expect(getRecordsById(await launchPhone(phone.services))).toEqual(getRecordsById(phone))
})

test('truncating any one row or page loses no row and reports no loss', async () => {
  const keys = [...storage.values.keys()].filter((key) => key.startsWith('personal/row'))
  const pageKeys = keys.filter((key) => key.startsWith(ROW_PAGE_PREFIX))
  const keyArbitrary = fc.oneof(fc.constantFrom(...keys), fc.constantFrom(...pageKeys))
  await fc.assert(
    fc.asyncProperty(keyArbitrary, fc.nat(200), async (key, length) => {
      const values = new Map(storage.values).set(key, storage.values.get(key).slice(0, length))
      const relaunched = await launchPhone({ storage: createMemoryStorage(values) })
      expect(getRecordsById(relaunched)).toEqual(getRecordsById(phone))
      expect(relaunched.storage.countQuarantined('')).toBe(0)
    }),
    { numRuns: 20 }
  )
})

test('a row that breaks the contract in its page is read from its own key', async () => {
  const key = `${ROW_PAGE_PREFIX}0`
  storage.values.set(key, storage.values.get(key).replace('"sungAt":"2', '"sungAt":"x'))
  expect(getRecordsById(await launchPhone(phone.services))).toEqual(getRecordsById(phone))
})

test('a missing page is rebuilt for the next launch', async () => {
  storage.values.delete(`${ROW_PAGE_PREFIX}2`)
  expect(await listRowKeysReadAtLaunch()).toHaveLength(ROW_COUNT)
  expect(await listRowKeysReadAtLaunch()).toEqual([])
})

test('a failed write is not carried into a later write of the same page', async () => {
  const { setMany } = storage
  storage.setMany = () => Promise.reject(new Error('database or disk is full'))
  await expect(deletePerformance(phone, ids[0])).rejects.toThrow()
  storage.setMany = setMany
  await deletePerformance(phone, ids[1])
  expect(getRecordsById(await launchPhone(phone.services))[ids[0]].row.deleted).toBe(false)
})

test('after a rebuild fails, no outdated page is read again', async () => {
  const { getAllKeys, setMany, removeMany } = storage
  const rejectWrite = () => Promise.reject(new Error('database or disk is full'))
  // In another key order, the rebuild assigns the rows to other pages.
  storage.getAllKeys = async () => (await getAllKeys()).reverse()
  storage.values.delete(`${ROW_PAGE_PREFIX}2`)
  Object.assign(storage, { setMany: rejectWrite, removeMany: rejectWrite })
  const relaunched = await launchPhone(phone.services)

  Object.assign(storage, { setMany, removeMany })
  await deletePerformance(relaunched, ids[0])

  expect(getRecordsById(await launchPhone(phone.services))).toEqual(getRecordsById(relaunched))
})
