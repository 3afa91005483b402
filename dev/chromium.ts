import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium, type Browser } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
]

// Emulating a GPU and preloading the address bar's pages would cost about 2 CPU-seconds a window.
const BASE_ARGUMENTS = [
  '--disable-quic',
  '--disable-gpu',
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,SpareRendererForSitePerProcess,MediaRouter,OptimizationHints,Translate'
]

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env
  const pathCandidates = PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name))
  )
  const executablePath = (
    CHROMIUM_PATH ? [CHROMIUM_PATH] : [...pathCandidates, ...MACOS_PATHS]
  ).find(existsSync)
  if (!executablePath)
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')
  return executablePath
}

export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...BASE_ARGUMENTS, ...extraArguments]
  })
}
