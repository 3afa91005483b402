import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Clock } from '../app/services'
import type { LocalStorage } from './storage/local-storage'
import { createSerialQueue } from './storage/serial-queue'

const LOG_KEY = 'diagnostic-log'
const MAX_ENTRY_COUNT = 200
const MAX_DETAIL_LENGTH = 300

const entrySchema = z.object({
  time: z.iso.datetime(),
  level: z.enum(['info', 'error']),
  event: z.string(),
  detail: z.string()
})
export type DiagnosticEntry = z.infer<typeof entrySchema>

/** A capped log that survives a kill. Never pass it a token, an address or a singer's text. */
export interface DiagnosticLog {
  /** Newest first. */
  state: StoreApi<{ entries: DiagnosticEntry[] }>
  logInfo(event: string): void
  logError(event: string, error: unknown): void
}

export async function openDiagnosticLog(
  storage: LocalStorage,
  clock: Clock
): Promise<DiagnosticLog> {
  const storedEntries = await storage.readValue(LOG_KEY, z.array(entrySchema))
  const state = createStore(() => ({ entries: storedEntries ?? [] }))
  const enqueueTask = createSerialQueue()

  function appendEntry(level: DiagnosticEntry['level'], event: string, fullDetail: string): void {
    const detail = fullDetail.slice(0, MAX_DETAIL_LENGTH)
    const { entries } = state.getState()
    // A retry loop repeats one error, which must not push the older entries out.
    const isRepeat = entries[0]?.event === event && entries[0].detail === detail
    const olderEntries = entries.slice(isRepeat ? 1 : 0, MAX_ENTRY_COUNT - 1)
    state.setState({
      entries: [{ time: clock.getNow().toISOString(), level, event, detail }, ...olderEntries]
    })
    // A failed write leaves the entry in memory, where a full disk can still be diagnosed.
    enqueueTask(() => storage.writeValues({ [LOG_KEY]: state.getState().entries })).catch(
      () => undefined
    )
  }

  return {
    state,
    logInfo: (event) => appendEntry('info', event, ''),
    logError: (event, error) => appendEntry('error', event, String(error))
  }
}
