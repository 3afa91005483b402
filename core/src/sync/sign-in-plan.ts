import { profileSchema, type AccountProfile } from '../contract'
import { PROFILE_ROW_ID } from '../library'
import { isSameRange, type VocalRange } from '../notes'
import {
  compareVersions,
  createProfileRow,
  createSuccessor,
  markRow,
  type RowRecord,
  type SyncContext
} from './row-record'

/** Whose rows the phone holds, relative to the account that is signing in. */
export type RowOwnership = 'guest' | 'sameAccount' | 'otherAccount'

export type SignInQuestion =
  { kind: 'otherAccountRows' } | { kind: 'range'; phoneRange: VocalRange; accountRange: VocalRange }

export interface SignInAnswers {
  otherAccountRows?: 'copy' | 'remove'
  range?: 'phone' | 'account'
}

/** What the singer must still decide before the phone's rows can join the account. */
export function findSignInQuestion(
  context: SyncContext,
  ownership: RowOwnership,
  { rangeLow: low, rangeHigh: high, falsettoHigh }: AccountProfile,
  answers: SignInAnswers
): SignInQuestion | null {
  if (ownership === 'sameAccount' || context.listRecords().length === 0) return null
  if (ownership === 'otherAccount' && !answers.otherAccountRows) return { kind: 'otherAccountRows' }
  if (answers.otherAccountRows === 'remove' || answers.range) return null

  const phoneRange = context.library.getVocalRange()
  if (phoneRange === null || low === null || high === null) return null
  const accountRange = { low, high, falsettoHigh }
  return isSameRange(phoneRange, accountRange) ? null : { kind: 'range', phoneRange, accountRange }
}

/** Makes the chosen range win the next sync, whichever was saved later. */
export function planKeepRange(
  context: SyncContext,
  accountProfile: AccountProfile,
  { range }: SignInAnswers
): RowRecord[] {
  const phoneRecord = context.getRecord('profile', PROFILE_ROW_ID)
  if (!range || !phoneRecord) return []
  const accountRow = createProfileRow(profileSchema.parse(accountProfile))
  if (range === 'account') return [markRow(accountRow, 'pending')]
  return compareVersions(phoneRecord, accountRow) > 0
    ? []
    : [createSuccessor(phoneRecord, accountProfile.updatedAt)]
}
