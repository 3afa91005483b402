import { addMonths } from 'date-fns/addMonths'
import { format } from 'date-fns/format'
import { test } from 'vitest'
import { findSongRef, savePerformance } from '../shared/phone'
import { signInPhone } from '../shared/sign-in'
import {
  expectText,
  expectVisible,
  fillField,
  findButton,
  findSongRow,
  openTab,
  pickOption,
  tapButton,
  tapStars
} from './support/actions'
import { setUpApp } from './support/app'

/** Wide enough to show the preview's store controls beside the phone. */
const DESKTOP_VIEWPORT = { width: 1100, height: 900 }

const app = setUpApp()

async function openPaywallFromProfile() {
  const page = await app.openApp({
    viewport: DESKTOP_VIEWPORT,
    prepare: (phone) => signInPhone(phone, app.api)
  })
  await openTab(page, 'Profile')
  await tapButton(page, 'Premium Free plan')
  await page.getByRole('radio', { name: 'Monthly' }).click()
  return page
}

async function subscribeWithOutcome(page, outcome) {
  await pickOption(page, 'Next purchase', outcome)
  await tapButton(page, 'Subscribe')
}

test('a sixth tag opens the paywall, the form loses nothing, and a purchase lifts the limit', async () => {
  const tagNames = ['one', 'two', 'three', 'four', 'five']
  const page = await app.openApp({
    prepare: (phone) => savePerformance(phone, { songRef: findSongRef('Lemon'), tagNames })
  })
  await findSongRow(page, 'Lemon').click()
  await tapStars(page, 4)
  await fillField(page, 'Machine score', '88.5')
  await fillField(page, 'Memo', 'Typed before the paywall')

  await tapButton(page, 'New mood')
  await expectText(page, 'The free plan has room for 5 mood tags.')
  await tapButton(page, 'Close')
  await tapButton(page, 'New mood')
  await expectText(page, '7 days free, then ¥2,900 a year. Renews until you cancel')
  await tapButton(page, 'Start free trial')
  await tapButton(page, 'Done')
  await tapButton(page, 'New mood')
  await fillField(page, 'New mood', 'sixth')
  await tapButton(page, 'Save')

  await expectVisible(page.getByRole('tab', { name: 'History', selected: true }))
  for (const text of ['Typed before the paywall', '88.5', 'sixth']) await expectText(page, text)
})

test('the paywall explains each outcome, and notices an approved purchase', async () => {
  const page = await openPaywallFromProfile()

  await tapButton(page, 'Restore purchases')
  await expectText(page, 'no subscription to restore')
  await subscribeWithOutcome(page, 'cancelled')
  await expectText(page, "You haven't been charged")
  await subscribeWithOutcome(page, 'failed')
  await expectText(page, "The purchase didn't finish")
  await subscribeWithOutcome(page, 'pending')
  await expectText(page, 'waiting for approval')
  await tapButton(page, 'Approve the pending purchase')
  await expectText(page, 'You have Premium')
})

test('Profile shows the expiry, and the free plan once the subscription ends', async () => {
  const page = await openPaywallFromProfile()
  const receiptResponse = page.waitForResponse('**/billing/receipt')
  await tapButton(page, 'Subscribe')
  await receiptResponse
  await tapButton(page, 'Done')
  const expiryDate = format(addMonths(new Date(), 1), 'd MMM yyyy')
  await expectVisible(findButton(page, `Premium Until ${expiryDate}`))

  await tapButton(page, 'End the subscription')

  await expectVisible(findButton(page, 'Premium Free plan'))
})
