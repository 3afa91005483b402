import { describe, expect, test } from 'vitest'
import { deleteSession } from '../../../server/src/auth/sessions'
import { launchPhone, saveRange } from '../../shared/phone'
import { signInPhone, verifyAddress } from '../../shared/sign-in'
import {
  dropRequest,
  fillDisk,
  getAccountStatus,
  getPendingCount,
  killAtEachWrite,
  listMemos,
  saveMemo,
  setUpPhones,
  syncPhones
} from './sync-support'

const fixture = setUpPhones()
const { launchGuest, launchSignedInPhone } = fixture

const PHONE_RANGE = { low: 43, high: 64, falsettoHigh: null }
const ACCOUNT_RANGE = { low: 48, high: 67, falsettoHigh: 72 }

const rejectKeychainCall = () => Promise.reject(new Error('The keystore is unavailable'))
const listAccountMemos = async (address) => listMemos(await launchSignedInPhone(address))

async function fetchPullStatus(token) {
  const headers = { authorization: `Bearer ${token}` }
  return (await fixture.api.server.inject({ url: '/sync', headers })).statusCode
}

test("signing in merges a guest's rows with the account's", async () => {
  const first = await launchSignedInPhone()
  await saveMemo(first, 'account')
  const guest = await launchGuest()
  await saveMemo(guest, 'guest')
  await signInPhone(guest, fixture.api, first.address)
  await syncPhones(first, guest, first)

  expect(listMemos(guest)).toEqual(['account', 'guest'])
  expect(listMemos(first)).toEqual(['account', 'guest'])
})

describe('the range at sign-in', () => {
  /** The guest's range is saved `delayMs` after the account's. */
  async function prepareRanges(guestRange, delayMs = 0) {
    const first = await launchSignedInPhone()
    await saveRange(first, ACCOUNT_RANGE)
    await syncPhones(first)
    const guest = await launchGuest()
    guest.services.clock.advanceTime(delayMs)
    if (guestRange) await saveRange(guest, guestRange)
    return { first, guest, signIn: await verifyAddress(guest, fixture.api, first.address) }
  }

  test.each([
    ['none', null],
    ['the same', ACCOUNT_RANGE]
  ])("is the account's, with no question, if the phone has %s", async (_name, guestRange) => {
    const { guest, signIn } = await prepareRanges(guestRange)
    expect(await guest.account.completeSignIn(signIn, {})).toBeNull()
    await syncPhones(guest)
    expect(guest.getLibrary().getVocalRange()).toEqual(ACCOUNT_RANGE)
  })

  test('is a question if the two differ', async () => {
    const { guest, signIn } = await prepareRanges(PHONE_RANGE)
    expect(await guest.account.completeSignIn(signIn, {})).toEqual({
      kind: 'range',
      phoneRange: PHONE_RANGE,
      accountRange: ACCOUNT_RANGE
    })
    expect(getAccountStatus(guest)).toBe('signedOut')
  })

  test.each([
    ['phone', -60_000, PHONE_RANGE],
    ['phone', 60_000, PHONE_RANGE],
    ['account', 60_000, ACCOUNT_RANGE]
  ])(
    "follows the answer %s, with the phone's saved %i ms later",
    async (range, delayMs, expectedRange) => {
      const { first, guest, signIn } = await prepareRanges(PHONE_RANGE, delayMs)
      await guest.account.completeSignIn(signIn, { range })
      await syncPhones(guest, first)
      expect(guest.getLibrary().getVocalRange()).toEqual(expectedRange)
      expect(first.getLibrary().getVocalRange()).toEqual(expectedRange)
    }
  )
})

describe('a 401', () => {
  async function loseSession() {
    const phone = await launchSignedInPhone()
    await saveMemo(phone, 'queued')
    await deleteSession(fixture.api.services.database, await phone.services.tokenStore.readToken())
    await syncPhones(phone)
    return phone
  }

  test('returns to guest mode with the rows still pending', async () => {
    const phone = await loseSession()
    expect(phone.account.state.getState()).toMatchObject({
      signedInAccount: null,
      status: 'sessionLost'
    })
    expect(getPendingCount(phone)).toBe(1)
  })

  test('is repaired by signing in to the same account, with no question', async () => {
    const phone = await loseSession()
    await signInPhone(phone, fixture.api, phone.address)
    await syncPhones(phone)
    expect(await listAccountMemos(phone.address)).toEqual(['queued'])
  })
})

describe('signing out', () => {
  test('ends the session on the server', async () => {
    const phone = await launchSignedInPhone()
    const token = await phone.services.tokenStore.readToken()
    await phone.account.signOut()
    await expect.poll(() => fetchPullStatus(token), { timeout: 20_000 }).toBe(401)
  })

  test.each([
    ['offline', (phone) => (phone.routes['POST /auth/sign-out'] = dropRequest)],
    ['with a full disk', fillDisk],
    [
      'with a failing keychain',
      (phone) => (phone.services.tokenStore.deleteToken = rejectKeychainCall)
    ]
  ])('lasts past a relaunch %s', async (_name, injectFault) => {
    const phone = await launchSignedInPhone()
    injectFault(phone)
    await phone.account.signOut()
    expect((await launchPhone(phone.services)).account.state.getState().signedInAccount).toBeNull()
  })

  test('drops a reply that arrives afterwards', async () => {
    const first = await launchSignedInPhone()
    const second = await launchSignedInPhone(first.address)
    await saveMemo(first, 'late')
    second.routes['GET /sync'] = async (request) => {
      const response = await request.forwardRequest()
      await second.account.signOut()
      await signInPhone(second, fixture.api)
      return response
    }
    await syncPhones(first, second)

    expect(listMemos(second)).toEqual([])
    expect(second.account.state.getState().signedInAccount.id).not.toBe(first.userId)
  })
})

describe('a change of account', () => {
  /** A signed-out phone with one synced and one pending row, about to sign in to a new account. */
  async function prepareChange() {
    const phone = await launchSignedInPhone()
    await saveMemo(phone, 'synced')
    await syncPhones(phone, phone)
    await saveMemo(phone, 'pending')
    await phone.account.signOut()
    return { phone, signIn: await verifyAddress(phone, fixture.api) }
  }

  test('asks before it writes anything', async () => {
    const { phone, signIn } = await prepareChange()
    fillDisk(phone)
    expect(await phone.account.completeSignIn(signIn, {})).toEqual({ kind: 'otherAccountRows' })
  })

  test('also asks if the value that names the owner was damaged', async () => {
    const { phone, signIn } = await prepareChange()
    phone.services.storage.values.set('personal/account/value', '{"owner":')
    await launchPhone(phone.services)
    const { account } = await launchPhone(phone.services)
    expect(await account.completeSignIn(signIn, {})).toEqual({ kind: 'otherAccountRows' })
  })

  test('with "copy" gives the new account every row', async () => {
    const { phone, signIn } = await prepareChange()
    await phone.account.completeSignIn(signIn, { otherAccountRows: 'copy' })
    await syncPhones(phone)
    expect(await listAccountMemos(signIn.address)).toEqual(['pending', 'synced'])
  })

  test('with "remove" empties the phone and leaves the old account as it was', async () => {
    const { phone, signIn } = await prepareChange()
    await phone.account.completeSignIn(signIn, { otherAccountRows: 'remove' })
    await syncPhones(phone)
    expect(listMemos(phone)).toEqual([])
    expect(await listAccountMemos(phone.address)).toEqual(['synced'])
  })

  test('that is cancelled ends the unused session', async () => {
    const { phone, signIn } = await prepareChange()
    phone.account.cancelSignIn(signIn)
    await expect.poll(() => fetchPullStatus(signIn.token), { timeout: 20_000 }).toBe(401)
  })

  describe('with "remove", killed at any write', () => {
    async function interruptRemoval() {
      const { phone, signIn } = await prepareChange()
      const phones = await killAtEachWrite(phone, ({ account }) =>
        account.completeSignIn(signIn, { otherAccountRows: 'remove' })
      )
      return { phones, signIn, oldSignIn: await verifyAddress(phone, fixture.api, phone.address) }
    }

    test('gives the new account no row without a question', async () => {
      const { phones, signIn } = await interruptRemoval()
      for (const phone of phones) await phone.account.completeSignIn(signIn, {})
      await syncPhones(...phones)
      expect(await listAccountMemos(signIn.address)).toEqual([])
    })

    test('gets the rows back on a return to the old account', async () => {
      const { phones, oldSignIn } = await interruptRemoval()
      for (const phone of phones) {
        await phone.account.completeSignIn(oldSignIn, {})
        await syncPhones(phone)
        expect(listMemos(phone)).toContain('synced')
      }
    })
  })
})

describe('the keychain', () => {
  test('keeps a phone signed in across a relaunch', async () => {
    const { services, userId } = await launchSignedInPhone()
    expect((await launchPhone(services)).account.state.getState().signedInAccount.id).toBe(userId)
  })

  test('is the only storage that holds the token', async () => {
    const { storage, tokenStore } = (await launchSignedInPhone()).services
    expect(JSON.stringify([...storage.values])).not.toContain(await tokenStore.readToken())
  })

  test('loses a token that is found on a fresh install', async () => {
    const { tokenStore } = (await launchSignedInPhone()).services
    expect(getAccountStatus(await launchGuest({ tokenStore }))).toBe('signedOut')
    expect(await tokenStore.readToken()).toBeNull()
  })

  test('failing to write leaves a session that syncs until the app is closed', async () => {
    const phone = await launchGuest()
    phone.services.tokenStore.writeToken = rejectKeychainCall
    await saveMemo(phone, 'queued')
    await signInPhone(phone, fixture.api)
    await syncPhones(phone)

    expect(getPendingCount(phone)).toBe(0)
    expect(getAccountStatus(await launchPhone(phone.services))).toBe('sessionLost')
  })

  test("never pairs one account's token with the next account", async () => {
    const phone = await launchSignedInPhone()
    phone.services.tokenStore.deleteToken = rejectKeychainCall
    phone.services.tokenStore.writeToken = rejectKeychainCall
    await phone.account.signOut()
    await signInPhone(phone, fixture.api)
    expect((await launchPhone(phone.services)).account.state.getState().signedInAccount).toBeNull()
  })

  test('failing to read signs the phone out for that launch only', async () => {
    const { services } = await launchSignedInPhone()
    const tokenStore = { ...services.tokenStore, readToken: rejectKeychainCall }
    expect(getAccountStatus(await launchPhone({ ...services, tokenStore }))).toBe('sessionLost')
    expect(getAccountStatus(await launchPhone(services))).toBe('signedIn')
  })
})
