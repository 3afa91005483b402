import { API_URL_PATTERN, type Scenario } from './driver'

/** A first launch whose requests hang, and then fail. */
export const noSignal: Scenario = {
  name: 'no-signal',
  preparePage: (page) => page.route(API_URL_PATTERN, () => {}),
  async runSteps({ page, t, inspectScreen, tapControl, openTab, waitForText, goBack, goOffline }) {
    await tapControl(t('range.setup.quick'))
    await inspectScreen('quick-setup-loading')
    await goOffline()
    await page.reload()
    await tapControl(t('range.setup.quick'))
    await waitForText(t('range.quick.offlineTitle'))
    await inspectScreen('quick-setup-offline')
    await goBack()
    await tapControl(t('range.onboarding.skip'))
    await waitForText(t('log.emptyTitle'))
    await inspectScreen('log-offline')
    await openTab(t('common.tabs.Discover'))
    await waitForText(t('discover.popular.offlineTitle'))
    await inspectScreen('popular-unavailable')
  }
}
