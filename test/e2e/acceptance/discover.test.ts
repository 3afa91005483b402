import { format } from 'date-fns/format'
import { test } from 'vitest'
import { saveRange } from '../../shared/phone'
import { signInPhone } from '../../shared/sign-in'
import {
  expectText,
  expectVisible,
  findButton,
  goOffline,
  openTab,
  tapButton
} from '../support/actions'
import { setUpApp } from '../support/app'

const app = setUpApp()

test('check 10: refresh opens the paywall for a free singer who has used three today', async () => {
  const page = await app.openApp({ prepare: (phone) => signInPhone(phone, app.api) })
  await openTab(page, 'Discover')
  await openTab(page, 'AI picks')
  await tapButton(page, 'Refresh · 3 left')
  await tapButton(page, 'Agree and continue')
  await tapButton(page, 'Refresh · 2 left')
  await tapButton(page, 'Refresh · 1 left')

  await tapButton(page, 'Refresh · 0 left')

  await expectVisible(page.getByRole('heading', { name: 'Keyhako Premium' }))
  await expectText(page, "You've used today's 3 free AI refreshes.")
})

test('check 12: offline, the cached Popular 30 shows under the offline banner', async () => {
  const page = await app.openApp({ prepare: (phone) => saveRange(phone, { low: 43, high: 68 }) })
  const firstRow = findButton(page, /^1 .+ Fits/)
  await openTab(page, 'Discover')
  await expectVisible(firstRow)

  await goOffline(page)
  await page.reload()
  await openTab(page, 'Discover')

  await expectText(page, `Offline – last updated ${format(new Date(), 'd MMM yyyy')}`)
  await expectVisible(firstRow)
})
