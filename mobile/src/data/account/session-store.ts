import { accountFieldsSchema, type AccountFields } from '@keyhako/core'
import { z } from 'zod'
import { shallow } from 'zustand/shallow'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { BaseStores } from '../base-stores'
import { createSerialQueue } from '../storage/serial-queue'

const VALUE_NAME = 'account'

const storedAccountSchema = z.object({
  /** The account that the rows on this phone belong to. It outlives the session. */
  owner: z.object({ address: z.string(), fields: accountFieldsSchema }).nullable(),
  /** The keychain's token is used only while this is 'active'. */
  sessionStatus: z.enum(['none', 'active', 'lost'])
})
export type Owner = NonNullable<z.infer<typeof storedAccountSchema>['owner']>

export interface AccountState {
  /** The server-owned fields of the signed-in account. Null for a guest. */
  signedInAccount: AccountFields | null
}

export interface SessionStore {
  state: StoreApi<AccountState>
  startSession(owner: Owner, token: string): Promise<void>
  endSession(): Promise<void>
  /** Stores server-owned fields from a reply. A guest ignores them. */
  updateAccountFields(fields: Partial<Omit<AccountFields, 'id'>>): Promise<void>
}

export async function openSessionStore({
  services: { tokenStore },
  personalValues,
  api
}: BaseStores): Promise<SessionStore> {
  const stored = await personalValues.openValue(VALUE_NAME, storedAccountSchema, {
    owner: null,
    sessionStatus: 'none'
  })
  const state = createStore<AccountState>(() => ({ signedInAccount: null }))
  const enqueueTask = createSerialQueue()

  function setToken(token: string | null): void {
    api.setSession(token === null ? null : { token, onRejected: () => setToken(null) })
    const { owner } = stored.state.getState()
    state.setState({ signedInAccount: token !== null && owner ? owner.fields : null })
  }

  if (stored.state.getState().sessionStatus === 'active') setToken(await tokenStore.readToken())

  return {
    state,
    startSession: (owner, token) =>
      enqueueTask(async () => {
        await stored.updateValue({ owner, sessionStatus: 'lost' })
        await tokenStore.writeToken(token)
        await stored.updateValue({ sessionStatus: 'active' })
        setToken(token)
      }),
    endSession: () =>
      enqueueTask(async () => {
        await stored.updateValue({ sessionStatus: 'none' })
        setToken(null)
        await tokenStore.deleteToken()
      }),
    updateAccountFields: (changedFields) =>
      enqueueTask(async () => {
        const { owner } = stored.state.getState()
        if (!owner || !state.getState().signedInAccount) return
        const fields = { ...owner.fields, ...changedFields }
        if (shallow(fields, owner.fields)) return
        await stored.updateValue({ owner: { ...owner, fields } })
        if (state.getState().signedInAccount) state.setState({ signedInAccount: fields })
      })
  }
}
