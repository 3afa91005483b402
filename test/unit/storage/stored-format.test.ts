import { beforeEach, expect, test } from 'vitest'
import { createMemoryServices } from '../../../dev/memory-services'
import { ROW_PAGE_PREFIX, ROW_PREFIX } from '../../../mobile/src/data/storage/record-storage'
import sampleValues from '../../shared/formats/phone-v1.json'
import { launchPhone } from '../../shared/phone'

// Phones hold these values. If a test fails, migrate the format: never change a value in the sample.

const sampleRecords = Object.entries(sampleValues)
  .filter(([key]) => key.startsWith(ROW_PREFIX))
  .map(([, record]) => record)

let services
beforeEach(async () => {
  services = createMemoryServices()
  await services.tokenStore.writeToken('synthetic-token')
  for (const [key, value] of Object.entries(sampleValues)) {
    services.storage.values.set(key, JSON.stringify(value))
  }
})

test('format 1 opens with nothing quarantined', async () => {
  expect((await launchPhone(services)).storage.countQuarantined('')).toBe(0)
})

test('format 1 opens with no value rewritten', async () => {
  const valuesBefore = new Map(services.storage.values)
  await launchPhone(services)
  expect(services.storage.values).toEqual(valuesBefore)
})

test('every row of format 1 is read from the pages', async () => {
  const { libraryStore } = await launchPhone(services)
  expect(new Set(libraryStore.listRecords())).toEqual(new Set(sampleRecords))
})

test('every row of format 1 is read from its own key if the pages are missing', async () => {
  services.storage.values.delete(`${ROW_PAGE_PREFIX}0`)
  const { libraryStore } = await launchPhone(services)
  expect(new Set(libraryStore.listRecords())).toEqual(new Set(sampleRecords))
})

test('the sample holds exactly the kinds of value that a launch reads', async () => {
  const readKeys = new Set()
  const { getMany } = services.storage
  services.storage.getMany = (keys) => {
    keys.forEach((key) => readKeys.add(key))
    return getMany(keys)
  }
  await launchPhone(services)
  expect(readKeys).toEqual(
    new Set(Object.keys(sampleValues).filter((key) => !key.startsWith(ROW_PREFIX)))
  )
})
