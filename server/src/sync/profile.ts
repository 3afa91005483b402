import type { Profile } from '@keyhako/core'
import { and, eq } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import { syncedRows } from './tables'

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
