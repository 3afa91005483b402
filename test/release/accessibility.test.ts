import axe from 'axe-core'
import { expect, test } from 'vitest'
import { SCENARIOS, createDriver } from '../../dev/screenshots/scenarios'
import { setUpApp } from '../e2e/support/app'

const SERIOUS_IMPACTS = ['serious', 'critical']

const app = setUpApp()

async function listSeriousViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.addScriptTag({ content: axe.source })
  const violations = await page.evaluate(async () => {
    const results = await globalThis.axe.run(
      { exclude: '#preview-tools' },
      { resultTypes: ['violations'], selectors: false, preload: false }
    )
    return results.violations
  })
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

test.for(SCENARIOS)('axe finds nothing serious in the $name scenario', async (scenario) => {
  const { preparePhone: prepare, preparePage: beforeLoad, runSteps } = scenario
  const page = await (prepare
    ? app.openApp({ prepare, beforeLoad })
    : app.openFreshApp({ beforeLoad }))

  async function inspectScreen(name) {
    expect.soft(await listSeriousViolations(page), name).toEqual([])
  }
  await runSteps(createDriver({ page, api: app.api, language: 'en', inspectScreen }))
})
