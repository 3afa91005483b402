import { planAddListEntry, planDeleteRow, planSaveCustomSong } from '@keyhako/core'
import { subYears } from 'date-fns/subYears'
import { describe, expect, test } from 'vitest'
import { createManualClock } from '../../../dev/memory-services'
import { damageStoredPerformance } from '../../shared/storage-damage'
import { findSongRef, launchPhone } from '../../shared/phone'
import { createPerformances } from '../server/sync-support'
import {
  dropReply,
  fillDisk,
  getAccountStatus,
  getPendingCount,
  killAtEachWrite,
  listMemos,
  saveMemo,
  setUpPhones,
  syncPhones
} from './sync-support'

const { launchSignedInPhone } = setUpPhones()

async function launchTwoPhones(secondPhoneServices) {
  const first = await launchSignedInPhone()
  return [first, await launchSignedInPhone(first.address, secondPhoneServices)]
}

function saveManyPerformances(phone, rowCount) {
  return phone.libraryStore.saveRows(() =>
    createPerformances(rowCount).map((row) => ({ table: 'performances', row }))
  )
}

function recordProgress(phone) {
  const updates = []
  phone.account.sync.state.subscribe(({ progress }) => progress && updates.push(progress))
  return updates
}

const getFailure = (phone) => phone.account.sync.state.getState().failure

test('a history larger than one request reaches a second phone, with progress on both', async () => {
  const [first, second] = await launchTwoPhones()
  const [pushProgress, pullProgress] = [first, second].map(recordProgress)
  await saveManyPerformances(first, 2100)
  await syncPhones(first, second)

  expect(second.getLibrary().listPerformances()).toEqual(first.getLibrary().listPerformances())
  expect(pushProgress).toEqual([1000, 2000].map((rowCount) => ({ direction: 'push', rowCount })))
  expect(pullProgress).toEqual([{ direction: 'pull', rowCount: 2000 }])
})

test('a large pull is written 100 rows at a time', async () => {
  const [first, second] = await launchTwoPhones()
  await saveManyPerformances(first, 250)
  const rowCounts = []
  second.libraryStore.state.subscribe(({ library }) =>
    rowCounts.push(library.listPerformances().length)
  )
  await syncPhones(first, second)
  expect(rowCounts).toEqual([100, 200, 250])
})

test('a page with an invalid row fails the sync, and is pulled again', async () => {
  const [first, second] = await launchTwoPhones()
  await saveMemo(first, 'valid')
  second.routes['GET /sync'] = async (request) => {
    delete second.routes['GET /sync']
    const { statusCode, body } = await request.forwardRequest()
    return { statusCode, body: body.replace('"valid"', '1') }
  }
  await syncPhones(first, second)
  expect(getFailure(second)).toBe('server')

  await syncPhones(second)
  expect(listMemos(second)).toEqual(['valid'])
})

test('a connection too slow for a full batch still pushes everything', async () => {
  const phone = await launchSignedInPhone()
  await saveManyPerformances(phone, 300)
  phone.routes['POST /sync'] = async (request) =>
    request.body.length > 30_000 ? null : request.forwardRequest()
  await syncPhones(phone, phone, phone)
  expect(getPendingCount(phone)).toBe(0)
})

test('an edit on a phone whose clock is a year behind wins over the version that it saw', async () => {
  const [first, second] = await launchTwoPhones({
    clock: createManualClock(subYears(new Date(), 1))
  })
  const id = await saveMemo(first, 'original')
  await syncPhones(first, second)
  await saveMemo(second, 'edited', { id })
  await syncPhones(second, first)
  expect(listMemos(first)).toEqual(['edited'])
})

test('an edit made while its row is being pushed reaches the server', async () => {
  const [first, second] = await launchTwoPhones()
  const id = await saveMemo(first, 'original')
  first.routes['POST /sync'] = async (request) => {
    delete first.routes['POST /sync']
    await saveMemo(first, 'edited', { id })
    return request.forwardRequest()
  }
  await syncPhones(first, second)
  expect(listMemos(second)).toEqual(['edited'])
})

test('after a lost reply the row stays pending until the next sync', async () => {
  const phone = await launchSignedInPhone()
  await saveMemo(phone, 'once')
  phone.routes['POST /sync'] = dropReply
  await syncPhones(phone)
  expect(getPendingCount(phone)).toBe(1)

  await syncPhones(phone)
  expect(getPendingCount(phone)).toBe(0)
})

describe.each(['GET /sync', 'POST /sync'])('as the reply to %s', (route) => {
  test.each([
    ['a Wi-Fi login page', { statusCode: 200, body: '<html><h1>Welcome to the Wi-Fi</h1></html>' }],
    ["a Wi-Fi portal's JSON", { statusCode: 200, body: '{"captive":true}' }],
    ["a proxy's 502", { statusCode: 502, body: '<html>Bad Gateway</html>' }],
    ["a proxy's 401", { statusCode: 401, body: 'Authentication required' }]
  ])('%s counts as offline', async (_name, response) => {
    const phone = await launchSignedInPhone()
    await saveMemo(phone, 'queued')
    phone.routes[route] = async () => response
    await syncPhones(phone)

    expect(getFailure(phone)).toBe('offline')
    expect(getPendingCount(phone)).toBe(1)
    expect(getAccountStatus(phone)).toBe('signedIn')
  })
})

describe('a row that the server refuses', () => {
  async function pushRefusedRow() {
    const [first, second] = await launchTwoPhones()
    const id = await saveMemo(first, 'refused-memo')
    await saveMemo(first, 'accepted')
    // The phone saves only valid rows, so this one is made invalid in transit.
    first.routes['POST /sync'] = (request) =>
      request.forwardRequest(request.body.replace('refused-memo', 'x'.repeat(501)))
    await syncPhones(first, second)
    return { first, second, id }
  }

  test('blocks no other', async () => {
    const { first, second } = await pushRefusedRow()
    expect(listMemos(second)).toEqual(['accepted'])
    expect(getPendingCount(first)).toBe(0)
  })

  test('stays on the phone with the reason', async () => {
    const { first, id } = await pushRefusedRow()
    expect((await launchPhone(first.services)).libraryStore.listUnsyncedRecords()).toMatchObject([
      { row: { id, memo: 'refused-memo' }, syncStatus: 'refused', refusalCode: 'text_too_long' }
    ])
  })

  test('is pushed again once it is edited', async () => {
    const { first, second, id } = await pushRefusedRow()
    await saveMemo(first, 'edited', { id })
    await syncPhones(first, second)
    expect(listMemos(second)).toEqual(['accepted', 'edited'])
  })
})

test('rows that a full disk could not store are pulled once there is space', async () => {
  const [first, second] = await launchTwoPhones()
  await saveMemo(first, 'waiting')
  const freeDisk = fillDisk(second)
  await syncPhones(first, second)
  expect(getFailure(second)).toBe('storage')

  freeDisk()
  await syncPhones(second)
  expect(listMemos(second)).toEqual(['waiting'])
})

test('a sync that is killed at any write completes after a relaunch', async () => {
  const [first, second] = await launchTwoPhones()
  await saveMemo(first, 'pulled')
  await syncPhones(first)
  await saveMemo(second, 'pushed')

  for (const phone of await killAtEachWrite(second, syncPhones)) {
    await syncPhones(phone)
    expect(listMemos(phone)).toEqual(['pulled', 'pushed'])
    expect(getPendingCount(phone)).toBe(0)
  }
})

test('a row that was damaged on the phone comes back from the server', async () => {
  const phone = await launchSignedInPhone()
  const id = await saveMemo(phone, 'damaged')
  await syncPhones(phone, phone)
  damageStoredPerformance(phone, id, '{"row":')

  const relaunchedPhone = await launchPhone(phone.services)
  await syncPhones(relaunchedPhone)
  expect(listMemos(relaunchedPhone)).toEqual(['damaged'])
})

test('a slow pull does not undo account fields that arrived meanwhile', async () => {
  const phone = await launchSignedInPhone()
  phone.routes['GET /sync'] = async (request) => {
    const response = await request.forwardRequest()
    await phone.account.updateAccountFields({ premium: true })
    return response
  }
  await syncPhones(phone)
  expect(phone.account.state.getState().signedInAccount.premium).toBe(true)
})

test('one song added to My List on two phones ends as one entry with both notes', async () => {
  const phones = await launchTwoPhones()
  for (const [index, phone] of phones.entries()) {
    await phone.libraryStore.saveRows((context) => {
      const [{ table, row }] = planAddListEntry(context, findSongRef('Lemon'), null)
      return [{ table, row: { ...row, note: `note ${index}` } }]
    })
  }
  await syncPhones(phones[0], phones[1], phones[0])

  const notes = phones[0]
    .getLibrary()
    .listEntries()
    .map((entry) => entry.note.split('\n').sort())
  expect(notes).toEqual([['note 0', 'note 1']])
})

describe('a custom song deleted on one phone and logged on another', () => {
  async function createConflict() {
    const [deletingPhone, loggingPhone] = await launchTwoPhones()
    const id = deletingPhone.services.createId()
    const song = { id, title: 'Our Song', artist: '', originalLow: null, originalHigh: null }
    await deletingPhone.libraryStore.saveRows((context) => planSaveCustomSong(context, song))
    await syncPhones(deletingPhone, loggingPhone, deletingPhone)
    await saveMemo(loggingPhone, null, { songRef: { kind: 'custom', id } })
    await deletingPhone.libraryStore.saveRows((context) =>
      planDeleteRow(context, 'customSongs', id)
    )
    return { deletingPhone, loggingPhone }
  }

  test('keeps its title if the deletion is pushed first', async () => {
    const { deletingPhone, loggingPhone } = await createConflict()
    await syncPhones(deletingPhone, loggingPhone, deletingPhone)
    expect(deletingPhone.getLibrary().listCustomSongs()).toMatchObject([{ title: 'Our Song' }])
  })

  test('keeps its title if the performance is pushed first, by a phone that never syncs again', async () => {
    const { deletingPhone, loggingPhone } = await createConflict()
    await syncPhones(loggingPhone, deletingPhone)
    expect(deletingPhone.getLibrary().listCustomSongs()).toMatchObject([{ title: 'Our Song' }])
  })
})
