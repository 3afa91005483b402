import type { Scenario } from './driver'

/** The failure screen, for data that a later release has written. */
export const newerFormat: Scenario = {
  name: 'newer-format',
  preparePhone: ({ storage }) => storage.writeValues({ 'format-version': Number.MAX_SAFE_INTEGER }),
  async runSteps({ t, inspectScreen, waitForText }) {
    await waitForText(t('common.failure.newerFormatTitle'))
    await inspectScreen('failure')
  }
}
