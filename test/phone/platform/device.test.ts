import { AppState, DeviceEventEmitter } from 'react-native'
import { createDevice } from '../../../mobile/src/platform/device'
import { flushTasks } from '../support/flush-tasks'

const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'))

async function countReconnects(connectionStates: (boolean | null)[]) {
  const listener = jest.fn()
  const unsubscribe = createDevice().addReconnectListener(listener)
  await flushTasks()
  for (const isConnected of connectionStates) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected })
  }
  unsubscribe()
  return listener.mock.calls.length
}

test('lists the language tags in order of preference', () => {
  expect(createDevice().getLanguageTags()).toEqual(['en-GB', 'ja-JP'])
})

test('returns the time zone that the engine resolves', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Asia/Kolkata' })

  expect(createDevice().getTimeZone()).toBe('Asia/Kolkata')
})

test.each([
  { appStates: ['inactive', 'background', 'active'], expected: [false, true] },
  { appStates: ['inactive', 'active'], expected: [] }
])('reports the app states $appStates as isForeground $expected', ({ appStates, expected }) => {
  const listener = jest.fn()
  createDevice().addForegroundListener(listener)
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!
  for (const appState of appStates) emitAppState(appState)

  expect(listener.mock.calls.flat()).toEqual(expected)
})

test.each([
  { states: [true, true], expected: 0 },
  { states: [null, true], expected: 0 },
  { states: [false, true, true], expected: 1 },
  { states: [false, null, true, false, true], expected: 2 }
])('counts $expected reconnects for isConnected $states', async ({ states, expected }) => {
  expect(await countReconnects(states)).toBe(expected)
})

test('sends no reachability request', async () => {
  await countReconnects([false, true])

  expect(fetchMock).not.toHaveBeenCalled()
})
