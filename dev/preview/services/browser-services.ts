import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { v4 as createUuid } from 'uuid'
import type { Services, TokenStore, TonePlayer } from '../../../mobile/src/app/services'
import {
  createToneScheduler,
  type ToneScheduler
} from '../../../mobile/src/platform/audio/tone-scheduler'
import { systemClock } from '../../../mobile/src/platform/clock'
import { createLocalBilling, type LocalBilling } from '../../local-billing'
import { API_PROXY_PATH } from '../paths'
import { browserDevice } from './browser-device'
import { browserFiles } from './browser-files'
import { browserMicrophone } from './browser-microphone'
import { APP_DATABASE_NAME, BILLING_DATABASE_NAME, TOKEN_KEY } from './storage-names'

export type BrowserServices = Services & { billing: LocalBilling }

const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY)
}

function createBrowserTonePlayer(): TonePlayer {
  let scheduler: ToneScheduler | undefined
  return {
    async playNotes(notes) {
      // A browser starts an AudioContext only after a tap.
      scheduler ??= createToneScheduler(new AudioContext())
      scheduler.scheduleNotes(notes)
    }
  }
}

export function createBrowserServices(): BrowserServices {
  const createId = (): string => createUuid()
  return {
    apiBaseUrl: location.origin + API_PROXY_PATH,
    storage: createAsyncStorage(APP_DATABASE_NAME),
    tokenStore: browserTokenStore,
    billing: createLocalBilling(createAsyncStorage(BILLING_DATABASE_NAME), {
      getNow: systemClock.getNow,
      createId
    }),
    device: browserDevice,
    clock: systemClock,
    createId,
    getRandomNumber: Math.random,
    microphone: browserMicrophone,
    tonePlayer: createBrowserTonePlayer(),
    files: browserFiles,
    // The preview has no back button.
    overrideBackButton: () => () => {}
  }
}
