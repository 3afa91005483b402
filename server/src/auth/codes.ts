import { randomInt } from 'node:crypto'
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@keyhako/core'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt } from 'drizzle-orm'
import type { Transaction } from '../database/connection'
import type { ServerServices } from '../services'
import { computeKeyedHash } from './keyed-hash'
import { signInCodes } from './tables'

/** Generates and stores a code, which replaces the previous code of `address`. */
export async function createCode(
  { database, authSecret, getNow }: ServerServices,
  address: string
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  const fields = {
    codeHash: computeKeyedHash(authSecret, address, code),
    expiresAt: addMinutes(getNow(), SIGN_IN_CODE_LIFETIME_MINUTES)
  }
  await database
    .insert(signInCodes)
    .values({ addressHash: computeKeyedHash(authSecret, address), ...fields })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fields })
  return code
}

/** Checks and deletes a code in one statement, so only one of two concurrent calls gets true. */
export async function consumeCode(
  transaction: Transaction,
  authSecret: string,
  { address, code, now }: { address: string; code: string; now: Date }
): Promise<boolean> {
  const { rowCount } = await transaction
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.addressHash, computeKeyedHash(authSecret, address)),
        eq(signInCodes.codeHash, computeKeyedHash(authSecret, address, code)),
        gt(signInCodes.expiresAt, now)
      )
    )
  return rowCount === 1
}

export async function deleteCode(
  transaction: Transaction,
  authSecret: string,
  address: string
): Promise<void> {
  await transaction
    .delete(signInCodes)
    .where(eq(signInCodes.addressHash, computeKeyedHash(authSecret, address)))
}
