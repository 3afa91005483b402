import { addMilliseconds } from 'date-fns/addMilliseconds'
import { v4 as createUuid } from 'uuid'
import type {
  Clock,
  DataServices,
  Device,
  KeyValueStorage,
  TokenStore
} from '../mobile/src/app/services'
import { createLocalBilling, type LocalBilling } from './local-billing'
import { createSeededRandom } from './seeded-random'

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>
}

export interface ManualClock extends Clock {
  /** Moves the time, and runs the timers that are due. */
  advanceTime(durationMs: number): void
}

export interface ManualDevice extends Device {
  emitForeground(isForeground: boolean): void
  emitReconnect(): void
}

export interface MemoryServices extends DataServices {
  storage: MemoryStorage
  clock: ManualClock
  device: ManualDevice
  billing: LocalBilling
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    getAllKeys: async () => Array.from(values.keys()),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key))
  }
}

/** The clock returns dates of the same class as `startTime`, so a TZDate sets the phone's time zone. */
export function createManualClock(startTime: Date = new Date()): ManualClock {
  let now = startTime
  const timers = new Set<{ dueTime: number; callback(): void }>()
  return {
    getNow: () => now,
    startTimer(delayMs, callback) {
      const timer = { dueTime: now.getTime() + delayMs, callback }
      timers.add(timer)
      return () => timers.delete(timer)
    },
    advanceTime(durationMs) {
      now = addMilliseconds(now, durationMs)
      for (const timer of Array.from(timers)) {
        if (timer.dueTime <= now.getTime() && timers.delete(timer)) timer.callback()
      }
    }
  }
}

function createManualDevice(): ManualDevice {
  const foregroundListeners = new Set<(isForeground: boolean) => void>()
  const reconnectListeners = new Set<() => void>()
  return {
    getLanguageTags: () => ['en-US'],
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    addForegroundListener: (listener) => addListener(foregroundListeners, listener),
    addReconnectListener: (listener) => addListener(reconnectListeners, listener),
    emitForeground: (isForeground) =>
      foregroundListeners.forEach((listener) => listener(isForeground)),
    emitReconnect: () => reconnectListeners.forEach((listener) => listener())
  }
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token
    },
    async deleteToken() {
      storedToken = null
    }
  }
}

/** Services for running the app's real stores under Node. With no `apiBaseUrl` the phone is offline. */
export function createMemoryServices(overrides: Partial<MemoryServices> = {}): MemoryServices {
  const { clock = createManualClock(), createId = () => createUuid() } = overrides
  return {
    apiBaseUrl: '',
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    billing: createLocalBilling(createMemoryStorage(), { getNow: clock.getNow, createId }),
    device: createManualDevice(),
    clock,
    createId,
    getRandomNumber: createSeededRandom(1),
    ...overrides
  }
}
