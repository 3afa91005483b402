import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { deleteSession } from '../../server/src/auth/sessions'
import { users } from '../../server/src/auth/tables'
import { findSongRef, savePerformance, saveRange } from '../shared/phone'
import { createEmailAddress, signInPhone } from '../shared/sign-in'
import {
  expectText,
  expectVisible,
  fillField,
  findButton,
  findSongRow,
  goOffline,
  goOnline,
  logSong,
  openTab,
  tapButton
} from './support/actions'
import { setUpApp } from './support/app'

const app = setUpApp()

/** Fills in both steps of the sign-in screen, with the code that the preview shows. */
async function enterAddressAndCode(page, address) {
  await fillField(page, 'E-mail address', address)
  await tapButton(page, 'Send code')
  const notice = page.getByRole('status', { name: 'Preview outbox' })
  await fillField(page, 'Code', await notice.getByRole('code').innerText())
}

async function signInFromProfile(page, address) {
  await openTab(page, 'Profile')
  await tapButton(page, 'Sign in Back up and sync')
  await enterAddressAndCode(page, address)
}

async function editMemoOffline(page, memo) {
  await goOffline(page)
  await openTab(page, 'History')
  await findSongRow(page, 'Lemon').click()
  await fillField(page, 'Memo', memo)
  await tapButton(page, 'Save')
  await openTab(page, 'Profile')
  await expectText(page, '1 pending')
}

async function reconnect(page) {
  await goOnline(page)
  await expectText(page, /^Synced$/)
}

test('two phones go through guest use, sign-in, offline edits of one row and deletion', async () => {
  const address = createEmailAddress()
  const first = await app.openApp({ prepare: (phone) => saveRange(phone, { low: 48, high: 67 }) })
  const second = await app.openApp({ prepare: (phone) => saveRange(phone, { low: 43, high: 64 }) })
  await logSong(first, 'Lemon')
  await logSong(second, 'Pretender')

  await signInFromProfile(first, address)
  await expectText(first, /^Synced$/)
  await signInFromProfile(second, address)
  await tapButton(second, "Keep the account's range")
  await expectText(second, /^Synced$/)
  await expectText(second, 'C3 – G4')

  await editMemoOffline(first, 'Earlier edit')
  await editMemoOffline(second, 'Later edit')
  await reconnect(second)
  await reconnect(first)
  for (const page of [first, second]) {
    await openTab(page, 'History')
    await expectText(page, 'Later edit')
    await expectVisible(findSongRow(page, 'Pretender'))
  }

  await openTab(first, 'Profile')
  await tapButton(first, 'Delete account')
  await goOffline(first)
  await tapButton(first, 'Delete everything')
  await expectText(first, 'nothing was deleted')
  await goOnline(first)
  await tapButton(first, 'Delete everything')
  await tapButton(first, 'Skip')
  await openTab(first, 'History')
  await expectText(first, 'No songs yet')
  expect(await app.api.services.database.$count(users, eq(users.address, address))).toBe(0)

  await goOnline(second)
  await expectText(second, 'You were signed out')
})

test('a sign-in by phone from onboarding survives a wrong code and a resend', async () => {
  const page = await app.openFreshApp({ beforeLoad: (newPage) => newPage.clock.install() })
  const getCode = () => app.api.services.outbox.getLatestCode('+819012345678')
  await tapButton(page, 'I have an account')
  await openTab(page, 'Phone')
  await fillField(page, 'Phone number', '+81 90-1234-5678')
  await tapButton(page, 'Send code')
  await expectText(page, /new code in \d+ s/)
  await fillField(page, 'Code', getCode() === '000000' ? '111111' : '000000')
  await expectText(page, 'That code is wrong')

  await page.clock.fastForward(30_000)
  await tapButton(page, 'Send a new code')
  await expectText(page, 'New code sent')
  await fillField(page, 'Code', ` ${getCode().slice(0, 3)} ${getCode().slice(3)} `)
  await openTab(page, 'Profile')
  await expectVisible(findButton(page, '+819012345678 Synced'))
})

test('after a 401, signing in to another account can remove the rows from the phone', async () => {
  const page = await app.openApp({
    async prepare(phone) {
      await savePerformance(phone, { songRef: findSongRef('Lemon') })
      await signInPhone(phone, app.api)
      await deleteSession(app.api.services.database, await phone.services.tokenStore.readToken())
    }
  })
  await tapButton(page, 'Sign in')
  await enterAddressAndCode(page, createEmailAddress())
  await expectText(page, '1 change was never synced')
  await tapButton(page, 'Remove from this phone')

  await expectText(page, /^Signed in$/)
  await openTab(page, 'History')
  await expectText(page, 'No songs yet')
})

test('a refused row is named with its reason, and signing out warns about it', async () => {
  const page = await app.openApp({
    async prepare(phone) {
      await savePerformance(phone, { songRef: findSongRef('Lemon'), memo: 'refused-memo' })
      await signInPhone(phone, app.api)
    },
    beforeLoad: (newPage) =>
      newPage.route('**/api/sync', (route) =>
        route.continue({
          postData: route.request().postData()?.replace('refused-memo', 'x'.repeat(501))
        })
      )
  })
  await openTab(page, 'Profile')
  await tapButton(page, /1 not accepted$/)
  await expectText(page, 'Lemon')
  await expectText(page, 'Its text is too long.')

  await tapButton(page, 'Sign out')
  await expectText(page, "1 change hasn't reached your account")
  await tapButton(page, 'Sign out anyway')
  await expectVisible(findButton(page, 'Sign in Back up and sync'))
})
