import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import {
  createOutputDirectory,
  REPOSITORY_DIRECTORY,
  runExecutable,
  runReactNativeCli
} from '../support/mobile-project'

const PLATFORMS = ['ios', 'android']
const API_URL = 'https://api.keyhako.test'
const BUNDLE_TIMEOUT_MS = 600_000
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
}
const HERMESC_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform]
)

// hermes-compiler has no executable for Linux on Arm.
const testWithHermesc = process.platform === 'linux' && process.arch !== 'x64' ? test.skip : test
const outputDirectory = createOutputDirectory()

function buildReleaseBundle(platform: string, bundlePath: string, apiUrl?: string) {
  // Gradle and Xcode also leave minification to hermesc.
  const args = [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`
  ]
  return runReactNativeCli(args, { KEYHAKO_API_URL: apiUrl })
}

const getBundlePath = (platform: string) => path.join(outputDirectory, `${platform}.js`)

beforeAll(
  () =>
    Promise.all(
      PLATFORMS.map((platform) => buildReleaseBundle(platform, getBundlePath(platform), API_URL))
    ),
  BUNDLE_TIMEOUT_MS
)

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
  const bundlePath = getBundlePath(platform)

  test('has modules from core, mobile and node_modules only', () => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
    const topDirectories = sources
      .filter((source: string) => path.isAbsolute(source))
      .map((source: string) => path.relative(REPOSITORY_DIRECTORY, source).split(path.sep)[0])

    expect(new Set(topDirectories)).toEqual(new Set(['core', 'mobile', 'node_modules']))
  })

  test('contains the API address', () => {
    expect(readFileSync(bundlePath).includes(API_URL)).toBe(true)
  })

  testWithHermesc('compiles to Hermes bytecode', async () => {
    const bytecodePath = `${bundlePath}.hbc`
    // Optimization takes most of the compile time and rejects no additional input.
    await runExecutable(HERMESC_PATH, [
      '-emit-binary',
      '-O0',
      '-w',
      '-out',
      bytecodePath,
      bundlePath
    ])

    expect(statSync(bytecodePath).size).toBeGreaterThan(0)
  })
})

test.each([undefined, 'http://api.keyhako.test'])(
  'a release bundle fails if KEYHAKO_API_URL is %s',
  async (apiUrl) => {
    const bundlePath = path.join(outputDirectory, 'invalid.js')

    await expect(buildReleaseBundle('android', bundlePath, apiUrl)).rejects.toThrow(
      'KEYHAKO_API_URL must be an https:// URL'
    )
  }
)
