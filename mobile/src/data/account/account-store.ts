import {
  accountFieldsSchema,
  signInResponseSchema,
  type CodeRequest,
  type SignInRequest
} from '@keyhako/core'
import type { Unsubscribe } from '../../app/services'
import type { BaseStores } from '../base-stores'
import { openSessionStore, type SessionStore } from './session-store'

export interface AccountStore extends Pick<SessionStore, 'state' | 'updateAccountFields'> {
  requestCode(request: CodeRequest): Promise<void>
  signIn(request: SignInRequest): Promise<void>
  signOut(): Promise<void>
  startAutomaticSync(): Unsubscribe
}

export async function openAccountStore(stores: BaseStores): Promise<AccountStore> {
  const { api } = stores
  const sessionStore = await openSessionStore(stores)
  return {
    state: sessionStore.state,
    updateAccountFields: sessionStore.updateAccountFields,
    requestCode: (body) => api.sendCommand({ method: 'POST', path: '/auth/request-code', body }),
    async signIn(body) {
      const { token, profile } = await api.fetchJson(
        { method: 'POST', path: '/auth/sign-in', body },
        signInResponseSchema
      )
      const fields = accountFieldsSchema.parse(profile)
      await sessionStore.startSession({ address: body.email ?? body.phone, fields }, token)
    },
    signOut: sessionStore.endSession,
    startAutomaticSync: () => () => {}
  }
}
