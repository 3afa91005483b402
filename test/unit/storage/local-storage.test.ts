import { beforeEach, expect, test } from 'vitest'
import { NewerFormatError } from '../../../mobile/src/data/storage/local-storage'
import { findSongRef, launchPhone, savePerformance } from '../../shared/phone'
import { damageStoredPerformance } from '../../shared/storage-damage'

const songRef = findSongRef('Lemon')

let phone
let storage
beforeEach(async () => {
  phone = await launchPhone()
  storage = phone.services.storage
})

function failWrites() {
  const { setMany } = storage
  storage.setMany = () => Promise.reject(new Error('database or disk is full'))
  return () => (storage.setMany = setMany)
}

test('a saved row and its pending mark survive a relaunch', async () => {
  await savePerformance(phone, { songRef, score: 64.002, memo: '🎤' })
  const relaunched = await launchPhone(phone.services)
  expect(relaunched.libraryStore.listRecords()).toEqual(phone.libraryStore.listRecords())
  expect(relaunched.libraryStore.state.getState().pendingCount).toBe(1)
})

test('a performance, its new tag and their page go in one write', async () => {
  const writtenKeyCounts = []
  storage.setMany = async (entries) => void writtenKeyCounts.push(Object.keys(entries).length)
  await savePerformance(phone, { songRef, tagNames: ['upbeat'] })
  expect(writtenKeyCounts).toEqual([3])
})

test('a failed write rejects and changes nothing in memory', async () => {
  failWrites()
  await expect(savePerformance(phone, { songRef })).rejects.toThrow('disk is full')
  expect(phone.getLibrary().listPerformances()).toEqual([])
})

test('saving works again after a failed write', async () => {
  const allowWrites = failWrites()
  await savePerformance(phone, { songRef }).catch(allowWrites)
  await savePerformance(phone, { songRef })
  expect(phone.getLibrary().listPerformances()).toHaveLength(1)
})

test('the app opens on a full disk', async () => {
  await savePerformance(phone, { songRef })
  failWrites()
  expect((await launchPhone(phone.services)).getLibrary().listPerformances()).toHaveLength(1)
})

test('a row that breaks the contract is not stored', async () => {
  await expect(savePerformance(phone, { songRef, keyShift: 8 })).rejects.toThrow()
  expect(phone.libraryStore.listRecords()).toEqual([])
})

test.each(['{"table":"perfor', '', 'null', '{"row":{}}'])(
  'the unreadable value %j is set aside, and the other rows load',
  async (damagedText) => {
    const damagedId = await savePerformance(phone, { songRef })
    const intactId = await savePerformance(phone, { songRef })
    damageStoredPerformance(phone, damagedId, damagedText)

    const relaunched = await launchPhone(phone.services)

    expect(
      relaunched
        .getLibrary()
        .listPerformances()
        .map(({ id }) => id)
    ).toEqual([intactId])
    expect(
      [...storage.values].filter(([key]) => key.startsWith('quarantine/')).map(([, text]) => text)
    ).toEqual([damagedText])
  }
)

test('the number of quarantined values is logged', async () => {
  damageStoredPerformance(phone, await savePerformance(phone, { songRef }), 'damaged')
  const { entries } = (await launchPhone(phone.services)).diagnostics.state.getState()
  expect(entries).toMatchObject([{ event: 'storage.quarantined', detail: '1' }])
})

test('data in a newer format is refused and left untouched', async () => {
  storage.values.set('format-version', '2').set('personal/rows/performances/1', 'a newer shape')
  const valuesBefore = new Map(storage.values)
  await expect(launchPhone(phone.services)).rejects.toThrow(NewerFormatError)
  expect(storage.values).toEqual(valuesBefore)
})

test('erasing removes personal values and their quarantined copies', async () => {
  damageStoredPerformance(phone, await savePerformance(phone, { songRef }), 'damaged')
  const relaunched = await launchPhone(phone.services)
  await savePerformance(relaunched, { songRef })
  await relaunched.preferences.updateValue({ lastMachine: 'DAM' })

  await relaunched.libraryStore.eraseRows()
  await relaunched.personalValues.eraseValues()

  expect([...storage.values.keys()].filter((key) => key.includes('personal/'))).toEqual([])
})

test('the diagnostic log keeps its newest 200 entries across a relaunch', async () => {
  for (let index = 1; index <= 205; index += 1) phone.diagnostics.logError('test', index)
  await new Promise((resolve) => setImmediate(resolve))
  const { entries } = (await launchPhone(phone.services)).diagnostics.state.getState()
  expect([entries.length, entries[0].detail]).toEqual([200, '205'])
})
