import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { APPLICATION_ID } from '@keyhako/core'
import { dependencies } from '../../../mobile/package.json'
import {
  createOutputDirectory,
  MOBILE_DIRECTORY,
  readMobileFile,
  REPOSITORY_DIRECTORY,
  runReactNativeCli
} from '../support/mobile-project'

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main'

const readMobileText = (relativePath: string) => readMobileFile(relativePath).toString()
const findMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, group]) => group)

function hasNativeCode(packageName: string) {
  const fileNames = readdirSync(path.join(REPOSITORY_DIRECTORY, 'node_modules', packageName))
  return packageName !== 'react-native' && fileNames.some((name) => name.endsWith('.podspec'))
}

describe('autolinking', () => {
  let config

  beforeAll(async () => {
    config = JSON.parse((await runReactNativeCli(['config'])).stdout)
  })

  test.each(['ios', 'android'])('finds every native dependency for %s', (platform) => {
    const linkedNames = Object.keys(config.dependencies).filter(
      (name) => config.dependencies[name].platforms[platform]
    )

    expect(linkedNames).toContain('react-native-audio-api')
    expect(new Set(linkedNames)).toEqual(new Set(Object.keys(dependencies).filter(hasNativeCode)))
  })
})

describe('the billing module', () => {
  const outputDirectory = createOutputDirectory()

  function readGeneratedFile(fileName: string) {
    const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    const filePath = filePaths.find((candidate) => path.basename(candidate) === fileName)!
    return readFileSync(path.join(outputDirectory, filePath), 'utf8')
  }

  beforeAll(() =>
    runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`])
  )

  test('overrides every generated Java method in Kotlin', () => {
    const source = readMobileText(
      `${ANDROID_SOURCE_DIRECTORY}/java/app/keyhako/billing/BillingModule.kt`
    )
    const expected = findMatches(
      readGeneratedFile('NativeBillingSpec.java'),
      /abstract void (\w+)/g
    )

    expect(findMatches(source, /override fun (\w+)/g)).toEqual([...expected, 'invalidate'])
  })

  test('implements every generated Objective-C signature', () => {
    const findSignatures = (text: string) =>
      findMatches(text.replace(/\s/g, ''), /-\(void\)([^;{]+)/g)
    const source = readMobileText('ios/Keyhako/Billing/BillingModule.mm')
    const [protocol] = findMatches(readGeneratedFile('KeyhakoSpecs.h'), /@protocol(.*?)@end/gs)

    expect(findSignatures(source)).toEqual([...findSignatures(protocol), 'invalidate'])
  })
})

test.each([
  ['android/app/build.gradle', /applicationId "(.+)"/g],
  ['ios/Keyhako.xcodeproj/project.pbxproj', /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g]
])('%s has the identifier that the server requires of a receipt', (filePath, pattern) => {
  expect(new Set(findMatches(readMobileText(filePath), pattern))).toEqual(new Set([APPLICATION_ID]))
})

describe.each(
  readdirSync(path.join(MOBILE_DIRECTORY, 'assets/fonts')).filter((name) => name.endsWith('.ttf'))
)('%s', (fileName) => {
  test('is registered on iOS', () => {
    expect(readMobileText('ios/Keyhako/Info.plist')).toContain(`<string>fonts/${fileName}</string>`)
  })

  test('has an identical Android resource', () => {
    const resourceName = fileName.toLowerCase().replace('-', '_')
    const resource = readMobileFile(`${ANDROID_SOURCE_DIRECTORY}/res/font/${resourceName}`)

    expect(resource.equals(readMobileFile(`assets/fonts/${fileName}`))).toBe(true)
  })
})

test('the iOS icon has no alpha channel', () => {
  const COLOR_TYPE_OFFSET = 25
  const RGB_COLOR_TYPE = 2
  const png = readMobileFile('ios/Keyhako/Images.xcassets/AppIcon.appiconset/AppIcon.png')

  expect(png[COLOR_TYPE_OFFSET]).toBe(RGB_COLOR_TYPE)
})
