import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { PERSONAL_PREFIX } from '../../../mobile/src/data/storage/local-storage'
import { deleteSession } from '../../../server/src/auth/sessions'
import { users } from '../../../server/src/auth/tables'
import { launchPhone } from '../../shared/phone'
import {
  dropReply,
  dropRequest,
  fillDisk,
  getAccountStatus,
  listMemos,
  saveMemo,
  setUpPhones,
  syncPhones
} from './sync-support'

const fixture = setUpPhones()

async function launchPhoneWithRow() {
  const phone = await fixture.launchSignedInPhone()
  await phone.preferences.updateValue({ hasCompletedOnboarding: true })
  await saveMemo(phone, 'kept')
  await syncPhones(phone)
  return phone
}

async function hasAccount({ userId }) {
  return (await fixture.api.services.database.$count(users, eq(users.id, userId))) > 0
}

async function expireSession(phone) {
  await deleteSession(fixture.api.services.database, await phone.services.tokenStore.readToken())
}

function listPersonalKeys({ services }) {
  return [...services.storage.values.keys()].filter((key) => key.includes(PERSONAL_PREFIX))
}

test.each([
  ['free space', () => undefined],
  ['a full disk', fillDisk]
])(
  'deleting the account with %s leaves nothing on the server or the phone',
  async (_name, prepareDisk) => {
    const phone = await launchPhoneWithRow()
    prepareDisk(phone)

    expect(await phone.account.deleteAccount()).toBe('deleted')
    expect(await hasAccount(phone)).toBe(false)
    expect(listPersonalKeys(phone)).toEqual([])
    expect(await phone.services.tokenStore.readToken()).toBeNull()
    expect(getAccountStatus(phone)).toBe('signedOut')
  }
)

test('nothing is wiped if the server cannot be reached', async () => {
  const phone = await launchPhoneWithRow()
  Object.assign(phone.routes, { 'GET /sync': dropRequest, 'DELETE /account': dropRequest })

  expect(await phone.account.deleteAccount()).toBe('failed')
  expect(listMemos(phone)).toEqual(['kept'])
  expect(getAccountStatus(phone)).toBe('signedIn')
})

test('an expired session is not mistaken for a deleted account', async () => {
  const phone = await launchPhoneWithRow()
  await expireSession(phone)

  expect(await phone.account.deleteAccount()).toBe('signedOut')
  expect(listMemos(phone)).toEqual(['kept'])
})

test('a pull that is answered after the deletion writes nothing', async () => {
  const phone = await launchPhoneWithRow()
  phone.routes['GET /sync'] = async (request) => {
    delete phone.routes['GET /sync']
    const response = await request.forwardRequest()
    await phone.account.deleteAccount()
    return response
  }
  await syncPhones(phone)
  expect(listPersonalKeys(phone)).toEqual([])
})

test('a phone that failed to erase its rows still knows after a relaunch that the account is gone', async () => {
  const phone = await launchPhoneWithRow()
  phone.services.storage.removeMany = () => Promise.reject(new Error('disk I/O error'))

  await expect(phone.account.deleteAccount()).rejects.toThrow('disk I/O error')
  expect(getAccountStatus(await launchPhone(phone.services))).toBe('accountDeleted')
})

describe('a deletion with no reply', () => {
  async function requestDeletion(handleRequest) {
    const phone = await launchPhoneWithRow()
    phone.routes['DELETE /account'] = handleRequest
    expect(await phone.account.deleteAccount()).toBe('unconfirmed')
    delete phone.routes['DELETE /account']
    return phone
  }

  test.each([
    ['reply', dropReply],
    ['request', dropRequest]
  ])('is completed by a retry if the %s was lost', async (_name, handleRequest) => {
    const phone = await requestDeletion(handleRequest)
    expect(await phone.account.deleteAccount()).toBe('deleted')
    expect(await hasAccount(phone)).toBe(false)
    expect(listPersonalKeys(phone)).toEqual([])
  })

  test('is reported by a sync after a relaunch, which erases nothing', async () => {
    const phone = await launchPhone((await requestDeletion(dropReply)).services)
    await syncPhones(phone)
    expect(getAccountStatus(phone)).toBe('accountDeleted')
    expect(listMemos(phone)).toEqual(['kept'])
  })

  test('is forgotten once a sync shows that the account exists', async () => {
    const phone = await requestDeletion(dropRequest)
    phone.services.clock.advanceTime(1000)
    await syncPhones(phone)
    await expireSession(phone)
    await syncPhones(phone)
    expect(getAccountStatus(phone)).toBe('sessionLost')
  })
})

test("a guest erases the phone's data without a server", async () => {
  const phone = await launchPhone()
  await saveMemo(phone, 'erased')
  await phone.account.erasePhoneData()
  expect(listPersonalKeys(phone)).toEqual([])
})
