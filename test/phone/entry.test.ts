import { loadEntryPoint, renderRegisteredApp } from './support/render-registered-app'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { PLAN_PRODUCT_IDS } from '@keyhako/core'
import { NativeModules, Platform, StyleSheet } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import { loadDemoData } from '../../dev/demo/load-demo-data'
import { openBaseStores } from '../../mobile/src/data/base-stores'
import { createPhoneServices } from '../../mobile/src/platform/phone-services'
import { ToastInsets } from '../../mobile/src/ui/toast/ToastInsets'
import {
  emitDeviceEvent,
  findElement,
  finishStep,
  mountedComponentNames,
  pressElements,
  queryElements,
  typeText
} from './support/app-driver'
import { apiState } from './support/fake-api'
import { MOBILE_DIRECTORY } from './support/mobile-project'

const WAIT_OPTIONS = { timeout: 60_000 }

const consoleError = jest.spyOn(console, 'error')
const consoleWarn = jest.spyOn(console, 'warn')

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled()
  expect(consoleWarn).not.toHaveBeenCalled()
})

describe.each(['mobile/index.ts', 'dev/phone/index.ts'])('%s', (entryPath) => {
  test('reaches onboarding with no network', async () => {
    renderRegisteredApp(entryPath)

    expect(await screen.findByText(/Every song,/, {}, WAIT_OPTIONS)).toBeOnTheScreen()
  })

  test('requests the catalogue from KEYHAKO_API_URL', async () => {
    apiState.requestedUrls = []
    renderRegisteredApp(entryPath)

    await waitFor(
      () =>
        expect(apiState.requestedUrls).toContainEqual(
          expect.stringContaining('https://api.keyhako.test/catalog')
        ),
      WAIT_OPTIONS
    )
  })
})

describe('the polyfills', () => {
  beforeAll(() => loadEntryPoint('mobile/index.ts'))

  test('let createId return a lower-case UUID', () => {
    expect(createPhoneServices().createId()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  })

  test.each([
    ['en', 'one'],
    ['ja', 'other']
  ])('give a count of 1 in %s the plural category "%s"', (language, expected) => {
    expect(new Intl.PluralRules(language).select(1)).toBe(expected)
  })
})

test('asks for an update if a newer release stored the data', async () => {
  await createPhoneServices().storage.setMany({ 'format-version': '999' })
  renderRegisteredApp()
  await finishStep()

  expect(await findElement('Update Keyhako')).toBeOnTheScreen()
})

// These share a file with the tests above, because loading the app takes longer than any test.
describe('with demo data', () => {
  beforeAll(() => {
    loadEntryPoint('mobile/index.ts')
    apiState.isOnline = true
    NativeModules.RNPermissions.request.mockResolvedValue('granted')
    NativeModules.KeyhakoBilling.state.offers = [
      {
        productId: PLAN_PRODUCT_IDS.yearly,
        isEligible: true,
        phases: [{ displayPrice: '¥2,900', isFree: false, period: 'P1Y', periodCount: 0 }]
      }
    ]
  })

  beforeEach(async () => {
    const services = { ...createPhoneServices(), apiBaseUrl: process.env.KEYHAKO_API_URL }
    await services.storage.removeMany(await services.storage.getAllKeys())
    await loadDemoData(await openBaseStores(services))
    renderRegisteredApp()
  })

  test('logs a song', async () => {
    await typeText('Title or artist', 'lemon')
    await pressElements('Lemon', 'Octave', 'Done', 'Date: Now', 'Done', 'Machine: DAM', 'None')
    await typeText('Memo', '高音がきつい')
    await pressElements('5 stars', 'Back', 'Keep editing', 'Save')

    expect(await findElement('Undo')).toBeOnTheScreen()
  })

  test('adds a custom song, and offers to link it', async () => {
    await pressElements('Add custom song')
    await typeText('Title', 'Synthetic song')
    await pressElements(
      'Add song',
      'Synthetic song',
      'Edit custom song',
      'Back',
      'Link to a catalogue song'
    )

    expect(await findElement(/^Choose the same song/)).toBeOnTheScreen()
  })

  test('opens the screens under History', async () => {
    await pressElements(/^History(,|$)/, 'Sort by: Date', 'Score', /^Progress/, 'Back')
    await pressElements('Mood lists', 'Rename', 'Close', /Details of/)

    expect(await findElement('Your performances')).toBeOnTheScreen()
  })

  test('opens the screens under My List', async () => {
    await pressElements(/^My List(,|$)/, 'Move Lemon', 'Move down', 'Done')
    await pressElements('Add songs', 'Back', 'Your Song', 'Add to setlist')
    await pressElements(/^Today's setlist ·/, 'Your Song', 'Done', 'Auto pick')

    expect(await findElement('2 of 3 picks left')).toBeOnTheScreen()
  })

  test('signs in from Discover, and gets AI picks', async () => {
    await pressElements(/^Discover/, 'Fits you', /^Artist/, 'Close', 'AI picks', 'Sign in')
    await typeText('E-mail address', 'singer@example.com')
    await pressElements('Send code')
    await typeText('Code', '123456')
    await pressElements("Keep this phone's range", /^Profile/, 'singer@example.com', 'Back')
    await pressElements(/^Discover/, 'Get AI picks', 'Agree and continue')

    expect(await findElement('A synthetic reason')).toBeOnTheScreen()
  })

  test('opens the three ways to set a range', async () => {
    await pressElements(/^Profile/, 'Set again', 'Record', 'Enter manually', 'Back')
    await pressElements('Set again', 'Quick setup')
    for (const checkbox of screen.getAllByRole('checkbox').slice(0, 3)) fireEvent.press(checkbox)
    await pressElements('Done · 3 ticked', 'Save range')

    expect(await findElement('Range saved')).toBeOnTheScreen()
  })

  test('imports pasted rows', async () => {
    await pressElements(/^Profile/, 'Import', 'Paste rows')
    await typeText('Rows to import', 'Title,Score,Date\nＬｅｍｏｎ,91.5,2026年3月15日')
    await pressElements('Preview', 'Confirm import')

    expect(await findElement(/^Undo/)).toBeOnTheScreen()
  })

  test("opens the screens under Profile, and erases the phone's data", async () => {
    await pressElements(/^Profile/, 'Premium', 'Close', 'Export', 'Back', 'Diagnostics', 'Back')
    await pressElements("Erase this phone's data", 'Erase everything')

    expect(await findElement(/Every song,/)).toBeOnTheScreen()
  })

  test('the tests above mount every screen and sheet', () => {
    const expectedNames = readdirSync(path.join(MOBILE_DIRECTORY, 'src'), { recursive: true })
      .map((filePath) => path.basename(filePath, '.tsx'))
      .filter((name) => /(Screen|Sheet)$/.test(name))

    expect(expectedNames.filter((name) => !mountedComponentNames.has(name))).toEqual([])
  })

  test('a render error replaces only its own screen', async () => {
    await findElement('Title or artist')
    consoleError.mockImplementation(() => {})
    const entryListMock = jest
      .spyOn(require('../../mobile/src/lists/entries/EntryList'), 'EntryList')
      .mockImplementation(() => {
        throw new Error('Injected render error')
      })
    await pressElements(/^My List(,|$)/)
    await findElement('Something went wrong')
    entryListMock.mockRestore()
    consoleError.mockClear()
    await pressElements(/^Profile/, 'Diagnostics')

    expect(await findElement(/app\.render/)).toBeOnTheScreen()
  })

  test('shows a toast above the keyboard', async () => {
    const keyboardHeight = 300
    await pressElements(/^My List(,|$)/, 'Your Song', 'Delete')
    await emitDeviceEvent('keyboardDidShow', {
      endCoordinates: { screenY: initialWindowMetrics.frame.height - keyboardHeight }
    })
    const { style } = screen.UNSAFE_getByType(ToastInsets).children[0].props
    await emitDeviceEvent('keyboardDidHide')

    expect(StyleSheet.flatten(style).paddingBottom).toBeGreaterThan(keyboardHeight)
  })

  if (Platform.OS === 'android') {
    test.each([
      ['selection in My List', /^My List(,|$)/, 'Select'],
      ['search in History', /^History(,|$)/, 'Search history']
    ])('the back button ends %s', async (_mode, tabName, buttonName) => {
      await pressElements(tabName, buttonName)
      await emitDeviceEvent('hardwareBackPress')

      expect(queryElements(buttonName)).toHaveLength(1)
    })
  }
})
