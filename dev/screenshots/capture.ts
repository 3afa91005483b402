// Writes the README's pictures to docs/screenshots/. With --all, writes every screen,
// at two sizes in both languages, to .cache/screenshots/.
import type { Language } from '@keyhako/core'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { runCommand } from '../../server/src/run-command'
import { launchChromium } from '../chromium'
import { buildPreview, servePreview } from '../preview/built-preview'
import { startTemporaryServer } from '../server/temporary-server'
import { captureScenario, type CaptureEnvironment, type PhoneScreen } from './capture-scenario'
import { composePhones } from './compose-phones'
import { SCENARIOS, type Scenario } from './scenarios'
import { account } from './scenarios/account'
import { firstLaunch } from './scenarios/first-launch'
import { logging } from './scenarios/logging'
import { planning } from './scenarios/planning'
import { transfer } from './scenarios/transfer'

const README_DIRECTORY = fileURLToPath(new URL('../../docs/screenshots', import.meta.url))
const REVIEW_DIRECTORY = fileURLToPath(new URL('../../.cache/screenshots', import.meta.url))

const LANGUAGES: Language[] = ['en', 'ja']
const README_SCREEN: PhoneScreen = { width: 390, height: 844, insets: { top: 36, bottom: 14 } }
const REVIEW_SCREENS: PhoneScreen[] = [
  { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } }
]

const README_SCENARIOS: Record<Language, Scenario[]> = {
  en: [firstLaunch, logging, planning, account, transfer],
  ja: [logging]
}
const README_PICTURES = {
  'overview.png': ['en/onboarding', 'en/log', 'en/song-detail', 'en/history-saved', 'en/my-list'],
  'more.png': ['en/auto-pick', 'en/popular', 'en/progress', 'en/import-preview', 'ja/log-form']
}

async function writePicture(path: string, png: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, png)
}

async function captureReadmePictures(environment: CaptureEnvironment): Promise<void> {
  const screenshots = new Map<string, Buffer>()
  for (const language of LANGUAGES) {
    for (const scenario of README_SCENARIOS[language]) {
      const captures = await captureScenario(environment, scenario, language, README_SCREEN)
      for (const { name, png } of captures) screenshots.set(`${language}/${name}`, png)
    }
  }
  for (const [fileName, stopNames] of Object.entries(README_PICTURES)) {
    const pngs = stopNames.map((name) => screenshots.get(name)!)
    await writePicture(
      join(README_DIRECTORY, fileName),
      await composePhones(environment.browser, pngs)
    )
  }
  console.log(`Wrote ${README_DIRECTORY}`)
}

async function captureAllScreens(
  environment: CaptureEnvironment,
  language: Language
): Promise<void> {
  for (const screen of REVIEW_SCREENS) {
    const outputDirectory = join(REVIEW_DIRECTORY, `${language}-${screen.width}`)
    await rm(outputDirectory, { recursive: true, force: true })
    let stopCount = 0
    for (const scenario of SCENARIOS) {
      for (const { name, png } of await captureScenario(environment, scenario, language, screen)) {
        const prefix = String(++stopCount).padStart(2, '0')
        await writePicture(join(outputDirectory, `${prefix}-${name}.png`), png)
      }
    }
    console.log(`Wrote ${stopCount} screenshots to ${outputDirectory}`)
  }
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { all: { type: 'boolean' } } })
  const build = await buildPreview()
  const browser = await launchChromium()
  const api = await startTemporaryServer()
  const preview = await servePreview(build.outputDirectory, api.url)
  const environment = { browser, api, previewUrl: preview.url }
  try {
    if (values.all)
      await Promise.all(LANGUAGES.map((language) => captureAllScreens(environment, language)))
    else await captureReadmePictures(environment)
  } finally {
    await browser.close()
    await preview.stopServer()
    await api.stopServer()
    build.removeBuild()
  }
})
