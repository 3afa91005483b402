import { expect, test } from 'vitest'
import { launchPhone } from '../../shared/phone'
import { signInPhone } from '../../shared/sign-in'
import {
  expectText,
  expectVisible,
  findButton,
  goOffline,
  goOnline,
  logSong,
  openTab
} from '../support/actions'
import { setUpApp } from '../support/app'

const ADDRESS = 'singer@example.com'

const app = setUpApp()

test('check 11: a song logged in airplane mode is saved, and synced on reconnecting', async () => {
  const page = await app.openApp({
    prepare: (phone) => signInPhone(phone, app.api, ADDRESS),
    beforeLoad: goOffline
  })
  await logSong(page, 'Lemon', { rating: 4 })
  await expectText(page, /^Saved$/)
  await openTab(page, 'Profile')
  await expectVisible(findButton(page, `${ADDRESS} 1 pending`))

  await goOnline(page)
  await expectVisible(findButton(page, `${ADDRESS} Synced`))

  const secondPhone = await launchPhone({ apiBaseUrl: app.api.url })
  await signInPhone(secondPhone, app.api, ADDRESS)
  await secondPhone.account.sync.syncNow()
  expect(secondPhone.getLibrary().listPerformances()).toMatchObject([{ rating: 4 }])
})
