import { renderRegisteredApp, requestedUrls } from './support/render-registered-app'
import { screen, waitFor } from '@testing-library/react-native'
import { createPhoneServices } from '../../mobile/src/platform/phone-services'

const WAIT_OPTIONS = { timeout: 60_000 }

describe.each(['mobile/index.ts', 'dev/phone/index.ts'])('%s', (entryPath) => {
  beforeAll(() => {
    require(`../../${entryPath}`)
  })

  test('reaches onboarding with no network', async () => {
    renderRegisteredApp()

    expect(await screen.findByText(/Every song,/, {}, WAIT_OPTIONS)).toBeOnTheScreen()
  })

  test('requests the catalogue from KEYHAKO_API_URL', async () => {
    renderRegisteredApp()

    await waitFor(
      () =>
        expect(requestedUrls).toContainEqual(
          expect.stringContaining('https://api.keyhako.test/catalog')
        ),
      WAIT_OPTIONS
    )
  })
})

describe('the polyfills', () => {
  beforeAll(() => {
    require('../../mobile/index.ts')
  })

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
