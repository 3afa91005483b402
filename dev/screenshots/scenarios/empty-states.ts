import type { Scenario } from './driver'

export const emptyStates: Scenario = {
  name: 'empty-states',
  async runSteps(driver) {
    const { t, inspectScreen, tapControl, openTab, waitForText, goBack } = driver
    await tapControl(t('range.onboarding.skip'))
    await waitForText(t('log.emptyTitle'))
    await inspectScreen('log-empty')
    await driver.fillField(t('common.search.placeholder'), 'Lemon', 'searchbox')
    await driver.openSongDetail('Lemon')
    await inspectScreen('song-detail-no-range')
    await tapControl(t('range.setup.title'))
    await inspectScreen('range-setup-sheet')
    await driver.closeSheet()
    await goBack()

    await openTab(t('common.tabs.History'))
    await inspectScreen('history-empty')
    await tapControl(t('history.moods.title'))
    await inspectScreen('mood-lists-empty')
    await goBack()

    await openTab(t('common.tabs.Profile'))
    await inspectScreen('profile-guest')
    await openTab(t('common.tabs.Discover'))
    await openTab(t('discover.segments.fits'))
    await inspectScreen('fits-you-no-range')
    await openTab(t('discover.segments.ai'))
    await inspectScreen('ai-picks-guest')

    await openTab(t('common.tabs.MyList'))
    await inspectScreen('my-list-empty')
    await openTab(t('lists.segments.setlist', { total: 0 }))
    await tapControl(t('lists.pick.title'))
    await waitForText(t('lists.pick.refusal.noSongs'))
    await inspectScreen('setlist-empty')
  }
}
