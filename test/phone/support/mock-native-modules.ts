// Where it is practical only the native half is replaced, so that the library's JavaScript runs.
import { randomBytes } from 'node:crypto'
import { NativeModules } from 'react-native'
import { createFakeNativeBilling } from './fake-native-billing'

Object.assign(NativeModules, {
  KeyhakoBilling: createFakeNativeBilling(),
  FileAccess: {
    getConstants: () => ({ CacheDir: '/app data/cache' }),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn()
  },
  RNCNetInfo: {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true })
  },
  RNDocumentPicker: {
    pick: jest.fn(),
    saveDocument: async (options: object) => options,
    writeDocuments: jest.fn()
  },
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64')
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => false),
    resetGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn()
  },
  RNLocalize: {
    getLocales: () => [{ languageTag: 'en-GB' }, { languageTag: 'ja-JP' }]
  },
  RNPermissions: { openSettings: jest.fn(), request: jest.fn() }
})

// Without this, react-native-get-random-values assumes a remote debugger and uses Math.random.
Object.assign(globalThis, { nativeCallSyncHook() {} })

jest.mock('react-native-audio-api', () => require('./fake-audio-api'))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
)
