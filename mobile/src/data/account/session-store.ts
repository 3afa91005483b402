import { accountFieldsSchema, type AccountFields, type RowOwnership } from '@keyhako/core'
import { z } from 'zod'
import { shallow } from 'zustand/shallow'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { BaseStores } from '../base-stores'
import { PERSONAL_PREFIX } from '../storage/local-storage'
import { createSerialQueue } from '../storage/serial-queue'

const VALUE_NAME = 'account'

/** 'deletionRequested' means that DELETE /account was sent and its result is unknown. */
const activeStatusSchema = z.enum(['signedIn', 'deletionRequested'])
const endedStatusSchema = z.enum(['signedOut', 'sessionLost', 'accountDeleted'])
type ActiveStatus = z.infer<typeof activeStatusSchema>
type EndedStatus = z.infer<typeof endedStatusSchema>

const ownerSchema = z.object({ address: z.string(), fields: accountFieldsSchema })

const storedAccountSchema = z.object({
  /** The account that the rows on this phone belong to. It outlives the session. */
  owner: ownerSchema.nullable(),
  /** The keychain's token is used only with an active status. */
  status: activeStatusSchema.or(endedStatusSchema)
})

interface AccountState {
  /** The server-owned fields of the signed-in account. Null for a guest. */
  signedInAccount: AccountFields | null
  /** The e-mail address or phone number of the account that owns this phone's rows. */
  ownerAddress: string | null
  status: ActiveStatus | EndedStatus
}

/** Each sign-in makes a new object, so sessions are compared by reference. */
export interface Session {
  accountId: string
  token: string
}

export interface SessionStore {
  state: StoreApi<AccountState>
  getSession(): Session | null
  getRowOwnership(accountId: string): RowOwnership
  /** Rejects, still as a guest, if `owner` cannot be stored. */
  startSession(owner: z.infer<typeof ownerSchema>, token: string): Promise<void>
  /** Takes effect before it returns its promise, which never rejects. */
  endSession(status: EndedStatus): Promise<void>
  /** A guest ignores it. It never rejects. */
  setActiveStatus(status: ActiveStatus): Promise<void>
  /** Stores server-owned fields from a reply. A guest ignores them. */
  updateAccountFields(fields: Partial<Omit<AccountFields, 'id'>>): Promise<void>
}

export async function openSessionStore({
  services: { tokenStore },
  storage,
  personalValues,
  diagnostics,
  api
}: BaseStores): Promise<SessionStore> {
  const stored = await personalValues.openValue(VALUE_NAME, storedAccountSchema, {
    owner: null,
    status: 'signedOut'
  })
  // The status in memory changes before the stored one, so that a full disk cannot keep a session open.
  let { status } = stored.state.getState()
  let session: Session | null = null
  const state = createStore(deriveState)
  const enqueueTask = createSerialQueue()
  const logStorageError = (error: unknown): void => diagnostics.logError('session.store', error)

  function deriveState(): AccountState {
    const { owner } = stored.state.getState()
    if (!owner) return { signedInAccount: null, ownerAddress: null, status: 'signedOut' }
    return { signedInAccount: session && owner.fields, ownerAddress: owner.address, status }
  }

  function applySession(newSession: Session | null, newStatus: AccountState['status']): void {
    session = newSession
    status = newStatus
    api.setSession(session && { token: session.token, onRejected: handleRejectedToken })
    state.setState(deriveState())
  }

  function handleRejectedToken(): void {
    diagnostics.logInfo('session.rejected')
    void endSession(status === 'deletionRequested' ? 'accountDeleted' : 'sessionLost')
  }

  const startSession: SessionStore['startSession'] = (owner, token) =>
    enqueueTask(async () => {
      // The status is stored last, so that a kill never pairs this owner with an earlier token.
      await stored.updateValue({ owner, status: 'sessionLost' })
      try {
        await tokenStore.writeToken(token)
        await stored.updateValue({ status: 'signedIn' })
      } catch (error) {
        // The session still works until the app is closed.
        logStorageError(error)
      }
      applySession({ accountId: owner.fields.id, token }, 'signedIn')
    })

  function endSession(endedStatus: EndedStatus): Promise<void> {
    applySession(null, endedStatus)
    return enqueueTask(async () => {
      // Either write alone keeps the next launch signed out.
      await stored.updateValue({ status: endedStatus }).catch(logStorageError)
      await tokenStore.deleteToken().catch(logStorageError)
    })
  }

  async function setActiveStatus(activeStatus: ActiveStatus): Promise<void> {
    if (!session || status === activeStatus) return
    status = activeStatus
    state.setState(deriveState())
    await enqueueTask(() => stored.updateValue({ status: activeStatus })).catch(logStorageError)
  }

  const updateAccountFields: SessionStore['updateAccountFields'] = (changedFields) =>
    enqueueTask(async () => {
      const { owner } = stored.state.getState()
      if (!session || !owner) return
      const fields = { ...owner.fields, ...changedFields }
      if (!shallow(fields, owner.fields)) await stored.updateValue({ owner: { ...owner, fields } })
    })

  function getRowOwnership(accountId: string): RowOwnership {
    const { owner } = stored.state.getState()
    if (owner) return owner.fields.id === accountId ? 'sameAccount' : 'otherAccount'
    const isOwnerUnreadable = storage.countQuarantined(`${PERSONAL_PREFIX}${VALUE_NAME}/`) > 0
    return isOwnerUnreadable ? 'otherAccount' : 'guest'
  }

  async function restoreSession(): Promise<void> {
    const { owner } = stored.state.getState()
    if (!owner || !activeStatusSchema.validate(status)) {
      // iOS keeps the keychain after an uninstall.
      enqueueTask(() => tokenStore.deleteToken()).catch(logStorageError)
      return
    }
    // The stored status is left alone, so the next launch asks a failing keychain again.
    const token = await tokenStore.readToken().catch(logStorageError)
    if (token) applySession({ accountId: owner.fields.id, token }, status)
    else applySession(null, 'sessionLost')
  }

  stored.state.subscribe(() => state.setState(deriveState()))
  await restoreSession()

  return {
    state,
    getSession: () => session,
    getRowOwnership,
    startSession,
    endSession,
    setActiveStatus,
    updateAccountFields
  }
}
