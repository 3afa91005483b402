import type { Profile } from '@keyhako/core'
import { and, eq } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { syncedRows } from './tables'

/** A user has one profile, so its row has a fixed id. */
export const PROFILE_ROW_ID = '00000000-0000-0000-0000-000000000000'

const EMPTY_PROFILE: Profile = {
  rangeLow: null,
  rangeHigh: null,
  falsettoHigh: null,
  rangeSource: null,
  updatedAt: new Date(0).toISOString()
}

export async function readProfile(transaction: Transaction, userId: string): Promise<Profile> {
  const [row] = await transaction
    .select({ content: syncedRows.content })
    .from(syncedRows)
    .where(and(eq(syncedRows.userId, userId), eq(syncedRows.tableName, 'profile')))
  return row ? (row.content as Profile) : EMPTY_PROFILE
}
