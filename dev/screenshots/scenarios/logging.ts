import { loadDemoData } from '../../demo/load-demo-data'
import type { Driver, Scenario } from './driver'

export const logging: Scenario = {
  name: 'logging',
  preparePhone: loadDemoData,
  async runSteps(driver) {
    const { t, inspectScreen, tapControl, waitForText } = driver
    await waitForText(t('log.singAgain'))
    await inspectScreen('log')
    await driver.openSongDetail('Lemon')
    await inspectScreen('song-detail')
    await driver.page.getByText(t('song.performances')).scrollIntoViewIfNeeded()
    await inspectScreen('song-progress')
    await tapControl(t('song.logSong'))
    await visitLogForm(driver)
    await visitHistory(driver)
  }
}

async function visitLogForm(driver: Driver): Promise<void> {
  const { t, inspectScreen, tapControl, fillField, waitForText, closeSheet } = driver
  await fillField(t('log.form.score'), '120')
  await tapControl(t('common.save'))
  await waitForText(t('log.form.ratingRequired'))
  await inspectScreen('log-form-errors')

  await fillField(t('log.form.score'), '94.118')
  await tapControl(t('common.stars', { count: 5 }), 'radio')
  await tapControl('melancholy', 'checkbox')
  const sheetButtons = {
    'machine-sheet': t('log.form.machineLabel', { machine: 'DAM' }),
    'key-sheet': t('key.octave'),
    'date-sheet': t('log.form.dateLabel', { date: t('log.form.now') }),
    'discard-sheet': t('common.back')
  }
  for (const [stopName, buttonName] of Object.entries(sheetButtons)) {
    await tapControl(buttonName)
    await inspectScreen(stopName)
    await closeSheet()
  }
  await inspectScreen('log-form')
  await tapControl(t('common.save'))
}

async function visitHistory(driver: Driver): Promise<void> {
  const { t, inspectScreen, tapControl, openTab, waitForText, goBack } = driver
  await waitForText(t('history.today'))
  await inspectScreen('history-saved')
  await tapControl(t('common.undo'))
  await tapControl(t('history.sortLabel', { order: '' }))
  await inspectScreen('history-sort-sheet')
  await tapControl(t('history.orders.score'), 'radio')
  await openTab(t('history.segments.signature'))
  await inspectScreen('signature-songs')
  await tapControl(t('history.search'))
  await driver.fillField(t('history.searchPlaceholder'), 'zzz', 'searchbox')
  await waitForText(t('history.noMatches.title'))
  await inspectScreen('history-no-matches')

  await tapControl(t('history.moods.title'))
  await inspectScreen('mood-lists')
  await tapControl(t('history.moods.rename'))
  await driver.fillField(t('history.moods.name'), 'closer')
  await inspectScreen('mood-rename-sheet')
  await driver.closeSheet()
  await goBack()
  await tapControl(t('progress.title'))
  await inspectScreen('progress')
}
