// Renders icon.svg to the PNG files of both native projects.
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { runCommand } from '../../server/src/run-command'
import { launchChromium } from '../chromium'

interface IconFile {
  /** Relative to mobile/. */
  path: string
  sizeInPixels: number
  css: string
}

const MOBILE_DIRECTORY = new URL('../../mobile/', import.meta.url)
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const PAGE_CSS = 'body { margin: 0 } svg { display: block }'

// iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
const IOS_ICON: IconFile = {
  path: 'ios/Keyhako/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  sizeInPixels: 1024,
  css: '#tile { rx: 0 }'
}

const ANDROID_ICONS = Object.entries(ANDROID_DENSITIES).flatMap(([name, density]): IconFile[] => {
  const directory = `android/app/src/main/res/mipmap-${name}`
  return [
    { path: `${directory}/ic_launcher.png`, sizeInPixels: 48 * density, css: 'svg { scale: 0.9 }' },
    // A launcher may mask an adaptive icon down to the central 66 dp of its 108.
    {
      path: `${directory}/ic_launcher_foreground.png`,
      sizeInPixels: 108 * density,
      css: 'svg { scale: 0.58 } #tile { display: none }'
    }
  ]
})

await runCommand(async () => {
  const svg = await readFile(new URL('icon.svg', import.meta.url), 'utf8')
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    for (const { path, sizeInPixels, css } of [IOS_ICON, ...ANDROID_ICONS]) {
      await page.setViewportSize({ width: sizeInPixels, height: sizeInPixels })
      await page.setContent(`<style>${PAGE_CSS} ${css}</style>${svg}`)
      const outputPath = fileURLToPath(new URL(path, MOBILE_DIRECTORY))
      await page.screenshot({ path: outputPath, omitBackground: true })
    }
  } finally {
    await browser.close()
  }
})
