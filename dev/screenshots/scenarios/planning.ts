import { FREE_LIMITS } from '@keyhako/core'
import { loadDemoData } from '../../demo/load-demo-data'
import type { Driver, Scenario } from './driver'

export const planning: Scenario = {
  name: 'planning',
  preparePhone: loadDemoData,
  async runSteps(driver) {
    await visitMyList(driver)
    await visitSetlist(driver)
    await visitPaywall(driver)
  }
}

async function visitMyList(driver: Driver): Promise<void> {
  const { t, inspectScreen, tapControl, closeSheet } = driver
  await driver.openTab(t('common.tabs.MyList'))
  await inspectScreen('my-list')
  await tapControl('Pretender')
  await inspectScreen('entry-sheet')
  await closeSheet()
  await tapControl(t('lists.move.handle', { title: 'Pretender' }))
  await inspectScreen('move-sheet')
  await closeSheet()
  await tapControl(t('lists.entries.addSongs'))
  await inspectScreen('add-to-my-list')
  await driver.goBack()
  await tapControl(t('lists.selection.start'))
  await tapControl('Pretender', 'checkbox')
  await inspectScreen('my-list-selection')
}

async function visitSetlist(driver: Driver): Promise<void> {
  const { t, inspectScreen, tapControl, waitForText } = driver
  await driver.openTab(t('lists.segments.setlist', { total: 0 }))
  await tapControl(t('lists.setlist.markSung', { title: 'Lemon' }), 'checkbox')
  await driver.goBack()
  await inspectScreen('setlist')
  await tapControl('Pretender')
  await inspectScreen('setlist-item-sheet')
  await driver.closeSheet()
  await tapControl(t('lists.pick.title'))
  await waitForText(t('lists.pick.another'))
  await inspectScreen('auto-pick')
}

async function visitPaywall({ t, inspectScreen, tapControl, waitForText }: Driver): Promise<void> {
  const limit = FREE_LIMITS.autoPicksPerSession
  for (let remaining = limit - 1; remaining >= 0; remaining--) {
    await waitForText(t('lists.pick.picksLeft', { remaining, limit }))
    await tapControl(t('lists.pick.another'))
  }
  await waitForText(t('premium.startTrial'))
  await inspectScreen('paywall-limit-reached')
  await tapControl(t('premium.startTrial'))
  await waitForText(t('premium.status.active'))
  await inspectScreen('premium')
}
