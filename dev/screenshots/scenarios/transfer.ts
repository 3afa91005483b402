import { loadDemoData } from '../../demo/load-demo-data'
import type { Driver, Scenario } from './driver'

const HISTORY_CSV = `Song,Singer,Key,Score,Date
Lemon,米津玄師,-3,88.512,2025-03-14
Let It Be,The Beatles,0,90.25,2025-03-14
チェリー,スピッツ,-2,91.7,2025-04-18
Our School Song,,+1,84,2025-04-18
Imagine,John Lennon,0,187,2025-05-23`

export const transfer: Scenario = {
  name: 'transfer',
  preparePhone: loadDemoData,
  async runSteps(driver) {
    const { t, inspectScreen, tapControl, openTab, waitForText } = driver
    await openTab(t('common.tabs.Profile'))
    await tapControl(t('profile.export'))
    await inspectScreen('export')
    await driver.goBack()

    await tapControl(t('profile.import'))
    await openTab(t('transfer.start.segments.paste'))
    await inspectScreen('import-paste')
    await openTab(t('transfer.start.segments.file'))
    await chooseFile(driver, 'scores.pdf', '%PDF-1.7')
    await waitForText(t('transfer.failures.pdf'))
    await inspectScreen('import-refused')

    await chooseFile(driver, 'karaoke.csv', HISTORY_CSV)
    await waitForText(t('transfer.preview.confirm'))
    await inspectScreen('import-preview')
    await openTab(t('transfer.preview.segments.songs', { value: 0 }))
    await inspectScreen('import-songs')
    await openTab(t('transfer.preview.segments.problems', { value: 0 }))
    await inspectScreen('import-problems')
    await tapControl(t('transfer.preview.confirm'))
    await waitForText(t('transfer.result.saved.title'))
    await inspectScreen('import-result')

    await tapControl(t('transfer.result.importAnother'))
    await chooseFile(driver, 'dates.csv', 'Title,Score,Date\nLemon,88,03/04/2025\nImagine,90,')
    await waitForText(t('transfer.preview.dateOrderRequired'))
    await inspectScreen('import-questions')
  }
}

async function chooseFile(
  { page, t, tapControl }: Driver,
  name: string,
  text: string
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(t('transfer.start.chooseFile'))
  ])
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) })
}
