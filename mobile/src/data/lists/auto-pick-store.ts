import {
  NO_PICKS,
  drawPick,
  getPlanLimits,
  planClearSetlist,
  resumeOrDrawPick,
  sessionPicksSchema,
  type PickContext,
  type PickResult,
  type RowChange,
  type SessionPicks
} from '@keyhako/core'
import type { StoreApi } from 'zustand/vanilla'
import type { BaseStores } from '../base-stores'
import type { PremiumStore } from '../premium/premium-store'
import { createSerialQueue } from '../storage/serial-queue'

interface ClearedSession {
  changes: RowChange[]
  picks: SessionPicks
}

/** Every method rejects if its write fails. */
export interface AutoPickStore {
  /** The picks may be an earlier session's, so read them through `getSessionPicks`. */
  state: StoreApi<SessionPicks>
  /** Costs a pick only if there is no current pick left to sing. */
  openPick(): Promise<PickResult>
  drawAnotherPick(): Promise<PickResult>
  /** Ends the current pick, so that the next `openPick` draws. */
  acceptPick(): Promise<void>
  /** Empties today's setlist and resets the pick count. */
  clearSession(): Promise<ClearedSession>
  restoreSession(clearedSession: ClearedSession): Promise<void>
}

export async function openAutoPickStore(
  { services, personalValues, libraryStore }: BaseStores,
  premium: PremiumStore
): Promise<AutoPickStore> {
  const { state, updateValue } = await personalValues.openValue(
    'auto-picks',
    sessionPicksSchema,
    NO_PICKS
  )
  const enqueueTask = createSerialQueue()

  async function savePick(choosePick: (context: PickContext) => PickResult): Promise<PickResult> {
    const result = choosePick({
      library: libraryStore.state.getState().library,
      now: services.clock.getNow(),
      storedPicks: state.getState(),
      pickLimit: getPlanLimits(premium.state.getState().isPremium).autoPicksPerSession,
      randomNumber: services.getRandomNumber()
    })
    if (result.outcome === 'picked') await updateValue(result.picks)
    return result
  }

  async function clearSession(): Promise<ClearedSession> {
    const picks = state.getState()
    // The rows go last, so that a failed write never removes them without an Undo.
    await updateValue(NO_PICKS)
    return { picks, changes: await libraryStore.saveRows(planClearSetlist) }
  }

  async function restoreSession({ changes, picks }: ClearedSession): Promise<void> {
    await libraryStore.undoChanges(changes)
    await updateValue(picks)
  }

  return {
    state,
    openPick: () => enqueueTask(() => savePick(resumeOrDrawPick)),
    drawAnotherPick: () => enqueueTask(() => savePick(drawPick)),
    acceptPick: () => enqueueTask(() => updateValue({ currentSongRef: null })),
    clearSession: () => enqueueTask(clearSession),
    restoreSession: (clearedSession) => enqueueTask(() => restoreSession(clearedSession))
  }
}
