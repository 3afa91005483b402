import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { createReleaseBilling, setUpBillingFixture } from './support/billing-fixture'

const fixture = setUpBillingFixture()

describe('the store settings', () => {
  async function writeTemporaryFile(contents) {
    const path = join(fixture.directory, 'edited')
    await writeFile(path, contents)
    return path
  }

  test('enable each store independently', () => {
    const { storeClients } = createReleaseBilling(fixture.google.settings)
    expect(Object.keys(storeClients)).toEqual(['google'])
  })

  test.each(['apple', 'google'])('of %s name whichever one is missing', (store) => {
    const { settings } = fixture[store]
    for (const name of Object.keys(settings)) {
      expect(() => createReleaseBilling({ ...settings, [name]: '' })).toThrow(`${name}: is not set`)
    }
  })

  test.each([
    'APP_STORE_PRIVATE_KEY_FILE',
    'APP_STORE_ROOT_CERTIFICATE_FILE',
    'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'
  ])('report a malformed %s without quoting it', async (name) => {
    const path = await writeTemporaryFile('secret')
    const settings = { ...fixture.apple.settings, ...fixture.google.settings, [name]: path }
    expect(() => createReleaseBilling(settings)).toThrow(`${name}: cannot read`)
    expect(() => createReleaseBilling(settings)).not.toThrow('secret')
  })

  test.each(['APP_STORE_PRIVATE_KEY_FILE', 'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'])(
    'accept %s with a byte order mark and CRLF',
    async (name) => {
      const settings = { ...fixture.apple.settings, ...fixture.google.settings }
      const text = await readFile(settings[name], 'utf8')
      const path = await writeTemporaryFile(`\uFEFF${text.replaceAll('\n', '\r\n')}`)
      expect(() => createReleaseBilling({ ...settings, [name]: path })).not.toThrow()
    }
  )
})
