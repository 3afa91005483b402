import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE
} from 'react-native-keychain'
import type { TokenStore } from '../app/services'

const SERVICE = 'app.keyhako.session'
const USERNAME = 'session'

export const keychainTokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE })
    return credentials ? credentials.password : null
  },

  async writeToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // A backup that is restored to another phone must not carry the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH
    })
    if (!result) throw new Error(`setGenericPassword returned false for service ${SERVICE}`)
  },

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE })
  }
}
