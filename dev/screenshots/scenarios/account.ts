import { planSaveRange } from '@keyhako/core'
import { randomUUID } from 'node:crypto'
import { openAppData } from '../../../mobile/src/data/app-data'
import { loadDemoData } from '../../demo/load-demo-data'
import { createMemoryServices } from '../../memory-services'
import type { Driver, Scenario } from './driver'

export const account: Scenario = {
  name: 'account',
  preparePhone: loadDemoData,
  async runSteps(driver) {
    // The server limits the codes that one address can request.
    const address = `singer.${randomUUID().slice(0, 4)}@example.com`
    await createAccount(driver, address)
    await visitSignIn(driver, address)
    await visitDiscover(driver)
    await visitProfile(driver, address)
    await driver.openTab(driver.t('common.tabs.Discover'))
    await driver.openTab(driver.t('discover.segments.popular'))
    await driver.waitForText(driver.t('discover.offline', { date: '' }))
    await driver.inspectScreen('popular-offline')
  }
}

/** Signs up from another phone with a different range, so that signing in has to ask. */
async function createAccount({ api }: Driver, email: string): Promise<void> {
  const phone = await openAppData(createMemoryServices({ apiBaseUrl: api.url }))
  await phone.libraryStore.saveRows(() => planSaveRange({ low: 48, high: 67 }, 'manual'))
  await phone.account.requestCode({ email })
  const signIn = await phone.account.verifyCode({
    email,
    code: api.services.outbox.getLatestCode(email)
  })
  await phone.account.completeSignIn(signIn, {})
  await phone.account.sync.syncNow()
}

async function visitSignIn(driver: Driver, address: string): Promise<void> {
  const { t, api, inspectScreen, tapControl, fillField, waitForText } = driver
  await driver.openTab(t('common.tabs.Discover'))
  await waitForText(t('discover.popular.period', { month: '' }))
  await inspectScreen('popular')
  await driver.openTab(t('discover.segments.ai'))
  await tapControl(t('discover.ai.signIn'))
  await fillField(t('account.signIn.email.label'), address)
  await inspectScreen('sign-in')
  await tapControl(t('account.signIn.sendCode'))
  await fillField(t('account.code.label'), '123')
  await tapControl(t('account.signIn.title'))
  await inspectScreen('sign-in-code')
  await fillField(t('account.code.label'), api.services.outbox.getLatestCode(address))
  await waitForText(t('account.range.title'))
  await inspectScreen('sign-in-range-sheet')
  await tapControl(t('account.range.keepPhone'))
}

async function visitDiscover(driver: Driver): Promise<void> {
  const { t, inspectScreen, tapControl } = driver
  await tapControl(t('discover.ai.getPicks'))
  await inspectScreen('ai-consent-sheet')
  await tapControl(t('discover.ai.consent.agree'))
  await driver.waitForText(t('discover.addToMyList'))
  await inspectScreen('ai-picks')
  await driver.openTab(t('discover.segments.fits'))
  await inspectScreen('fits-you')
  await tapControl(t('discover.fits.artist'))
  await inspectScreen('artist-sheet')
  await driver.closeSheet()
}

async function visitProfile(driver: Driver, address: string): Promise<void> {
  const { t, inspectScreen, tapControl, waitForText, closeSheet, goBack } = driver
  await driver.openTab(t('common.tabs.Profile'))
  await waitForText(t('account.summary.synced'))
  await inspectScreen('profile')

  await driver.goOffline()
  await tapControl(address)
  await tapControl(t('account.sync.now'))
  await waitForText(t('account.sync.failures.offline'))
  await inspectScreen('account-offline')
  await goBack()
  await tapControl(t('account.deletion.account.label'))
  await inspectScreen('delete-account-sheet')
  await closeSheet()
  await tapControl(t('profile.diagnostics.title'))
  await inspectScreen('diagnostics')
  await goBack()
}
