import type { Driver, Scenario } from './driver'
import { connectOscillator } from './oscillator-microphone'

const BREATH_MS = 1000
const PARTIAL_HOLD_MS = 900

export const firstLaunch: Scenario = {
  name: 'first-launch',
  async runSteps(driver) {
    await driver.waitForText(driver.t('range.onboarding.introduction'))
    await driver.inspectScreen('onboarding')
    await visitQuickSetup(driver)
    await visitRecord(driver)
    await visitManualRange(driver)
  }
}

async function visitQuickSetup(driver: Driver): Promise<void> {
  const { page, t, inspectScreen, tapControl, closeSheet, goBack } = driver
  await tapControl(t('range.setup.quick'))
  await tapControl(t('range.quick.done', { ticked: 0 }))
  await inspectScreen('quick-setup-too-few')
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click()
  await inspectScreen('quick-setup')
  await tapControl(t('range.quick.done', { ticked: 3 }))
  await inspectScreen('quick-setup-result')
  await closeSheet()
  await goBack()
  await tapControl(t('common.discard.confirm'))
}

async function visitRecord(driver: Driver): Promise<void> {
  const { page, t, inspectScreen, tapControl, waitForText, goBack } = driver
  // An empty grant denies every permission.
  await page.context().grantPermissions([])
  await tapControl(t('range.setup.record'))
  await waitForText(t('record.problems.denied.title'))
  await inspectScreen('record-denied')

  const holdNote = await connectOscillator(page)
  await tapControl(t('common.tryAgain'))
  await waitForText(t('record.phases.waiting'))
  await holdNote(45)
  await waitForText(t('record.steps.high.position'))
  await holdNote(null)
  await page.waitForTimeout(BREATH_MS)
  await holdNote(67)
  await page.waitForTimeout(PARTIAL_HOLD_MS)
  await inspectScreen('record-holding')
  await waitForText(t('record.privacy'))
  await inspectScreen('record-result')
  await goBack()
  await tapControl(t('common.discard.confirm'))
}

async function visitManualRange(driver: Driver): Promise<void> {
  const { page, t, inspectScreen, tapControl, waitForText } = driver
  await tapControl(t('range.setup.manual'))
  await inspectScreen('manual-range')
  await page.getByRole('combobox', { name: t('range.highestNote') }).selectOption('50')
  await waitForText(t('range.problem.tooNarrow'))
  await inspectScreen('manual-range-error')
}
