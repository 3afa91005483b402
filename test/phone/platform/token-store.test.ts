import { NativeModules } from 'react-native'
import { keychainTokenStore } from '../../../mobile/src/platform/token-store'

const keychain = NativeModules.RNKeychainManager

beforeEach(() => {
  const items = new Map()
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => items.get(service) ?? false
  )
  keychain.resetGenericPasswordForOptions.mockImplementation(async ({ service }) =>
    items.delete(service)
  )
  keychain.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) => {
      items.set(service, { username, password })
      return { service }
    }
  )
})

test('reads null before any token is written', async () => {
  expect(await keychainTokenStore.readToken()).toBeNull()
})

test('reads the written token', async () => {
  await keychainTokenStore.writeToken('token-1')

  expect(await keychainTokenStore.readToken()).toBe('token-1')
})

test('reads null after the token is deleted', async () => {
  await keychainTokenStore.writeToken('token-1')
  await keychainTokenStore.deleteToken()

  expect(await keychainTokenStore.readToken()).toBeNull()
})

test('restricts the token to this device', async () => {
  await keychainTokenStore.writeToken('token-1')
  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall

  expect(options.accessible).toMatch(/ThisDeviceOnly$/)
})

test('rejects if the keychain does not store the token', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false)

  await expect(keychainTokenStore.writeToken('token-1')).rejects.toThrow('returned false')
})
