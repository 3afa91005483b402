import { z } from 'zod'
import type { PersistedValue, PersonalValues } from '../storage/persisted-value'

const syncCursorSchema = z.object({
  /** The account and the database epoch that `lastPulledAt` and the 'synced' marks are valid for. */
  accountId: z.string().nullable(),
  epoch: z.string().nullable(),
  lastPulledAt: z.string().nullable(),
  /** When a sync last completed, by the phone's clock. */
  lastSyncedAt: z.iso.datetime().nullable(),
  /** How many rows were in quarantine when the pull last started from the beginning. */
  quarantinedRowCount: z.int()
})
export type SyncCursor = z.infer<typeof syncCursorSchema>

export const INITIAL_CURSOR: SyncCursor = {
  accountId: null,
  epoch: null,
  lastPulledAt: null,
  lastSyncedAt: null,
  quarantinedRowCount: 0
}

export function openSyncCursor(
  personalValues: PersonalValues
): Promise<PersistedValue<SyncCursor>> {
  return personalValues.openValue('sync-cursor', syncCursorSchema, INITIAL_CURSOR)
}
