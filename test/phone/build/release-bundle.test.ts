import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import {
  createOutputDirectory,
  REPOSITORY_DIRECTORY,
  runExecutable,
  runMobileScript,
  runReactNativeCli
} from '../support/mobile-project'

const PLATFORMS = ['ios', 'android']
const API_URL = 'https://api.keyhako.test'
const BUILD_SCRIPT_PATH = require.resolve('../support/build-release-bundles.cjs')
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

const getBundlePath = (platform: string) => path.join(outputDirectory, `${platform}.js`)

beforeAll(
  () =>
    runMobileScript(BUILD_SCRIPT_PATH, [outputDirectory], {
      NODE_ENV: 'production',
      KEYHAKO_API_URL: API_URL
    }),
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
    const args = [
      'bundle',
      '--entry-file=index.ts',
      '--dev=false',
      '--max-workers=1',
      `--bundle-output=${getBundlePath('invalid')}`
    ]

    await expect(runReactNativeCli(args, { KEYHAKO_API_URL: apiUrl })).rejects.toThrow(
      'KEYHAKO_API_URL must be an https:// URL'
    )
  }
)
