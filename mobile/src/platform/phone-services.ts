import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { v4 as createUuid } from 'uuid'
import type { Services } from '../app/services'
import { createAudioSession } from './audio/audio-session'
import { createMicrophone } from './audio/microphone'
import { createTonePlayer } from './audio/tone-player'
import { overrideBackButton } from './back-button'
import { systemClock } from './clock'
import { createDevice } from './device'
import { systemFiles } from './files'
import { keychainTokenStore } from './token-store'

const DATABASE_NAME = 'keyhako'

/** The services that the phone itself provides. The entry point adds the API and the store. */
export function createPhoneServices(): Omit<Services, 'apiBaseUrl' | 'billing'> {
  const audioSession = createAudioSession()

  return {
    storage: createAsyncStorage(DATABASE_NAME),
    tokenStore: keychainTokenStore,
    device: createDevice(),
    clock: systemClock,
    createId: () => createUuid(),
    getRandomNumber: Math.random,
    microphone: createMicrophone(audioSession),
    tonePlayer: createTonePlayer(audioSession, systemClock),
    files: systemFiles,
    overrideBackButton
  }
}
