import {
  accountFieldsSchema,
  authMethodsResponseSchema,
  findSignInQuestion,
  planKeepRange,
  signInResponseSchema,
  type AuthMethodsResponse,
  type CodeRequest,
  type SignInAnswers,
  type SignInQuestion,
  type SignInRequest,
  type SignInResponse
} from '@keyhako/core'
import { createApiClient } from '../api-client'
import type { BaseStores } from '../base-stores'
import { getSyncContext } from '../sync/sync-context'
import type { SessionStore } from './session-store'

/** A session that the server has opened and that the phone does not use yet. */
export interface VerifiedSignIn extends SignInResponse {
  address: string
}

export interface SignInActions {
  fetchSignInMethods(): Promise<AuthMethodsResponse>
  requestCode(request: CodeRequest): Promise<void>
  /** Spends the code, and changes nothing on the phone. */
  verifyCode(request: SignInRequest): Promise<VerifiedSignIn>
  /** Signs in and resolves to null, or changes nothing and resolves to the next question. */
  completeSignIn(signIn: VerifiedSignIn, answers: SignInAnswers): Promise<SignInQuestion | null>
  cancelSignIn(signIn: VerifiedSignIn): void
  /** Keeps the rows and their marks on the phone. It also works offline. */
  signOut(): Promise<void>
}

export function createSignInActions(
  { services, api, libraryStore, preferences, catalog, diagnostics }: BaseStores,
  sessionStore: SessionStore,
  erasePhoneData: () => Promise<void>
): SignInActions {
  const completeSignIn: SignInActions['completeSignIn'] = async (signIn, answers) => {
    const { address, token, profile } = signIn
    const ownership = sessionStore.getRowOwnership(profile.id)
    const question = findSignInQuestion(getSyncContext(libraryStore), ownership, profile, answers)
    if (question) return question

    if (answers.otherAccountRows === 'remove') await removeOtherAccountData()
    await libraryStore.writeRecords(() =>
      planKeepRange(getSyncContext(libraryStore), profile, answers)
    )
    await sessionStore.startSession({ address, fields: accountFieldsSchema.parse(profile) }, token)
    // The account's rows may name songs that this phone has not downloaded.
    void catalog.refreshCatalog()
    return null
  }

  async function removeOtherAccountData(): Promise<void> {
    const { language, noteNaming } = preferences.state.getState()
    await erasePhoneData()
    await preferences.updateValue({ language, noteNaming })
  }

  /** Nothing waits for the reply. A session that is not revoked expires when idle. */
  function revokeToken(token: string): void {
    const client = createApiClient(services.apiBaseUrl)
    client.setSession({ token, onRejected: () => undefined })
    client
      .sendCommand({ method: 'POST', path: '/auth/sign-out' })
      .catch((error) => diagnostics.logError('session.revoke', error))
  }

  return {
    fetchSignInMethods: () =>
      api.fetchJson({ method: 'GET', path: '/auth/methods' }, authMethodsResponseSchema),
    requestCode: (body) => api.sendCommand({ method: 'POST', path: '/auth/request-code', body }),
    async verifyCode(body) {
      const request = { method: 'POST', path: '/auth/sign-in', body } as const
      const response = await api.fetchJson(request, signInResponseSchema)
      return { ...response, address: body.email ?? body.phone }
    },
    completeSignIn,
    cancelSignIn: ({ token }) => revokeToken(token),
    signOut() {
      const session = sessionStore.getSession()
      if (session) revokeToken(session.token)
      return sessionStore.endSession('signedOut')
    }
  }
}
