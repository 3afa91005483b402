import { randomUUID } from 'node:crypto'

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`
}

/** Requests a code, reads it from the outbox of `api`, and verifies it. */
export async function verifyAddress(phone, api, address = createEmailAddress()) {
  await phone.account.requestCode({ email: address })
  return phone.account.verifyCode({
    email: address,
    code: api.services.outbox.getLatestCode(address)
  })
}

/** Signs a phone in, and returns the account's id and address. It does not sync. */
export async function signInPhone(phone, api, address = createEmailAddress(), answers = {}) {
  const signIn = await verifyAddress(phone, api, address)
  const question = await phone.account.completeSignIn(signIn, answers)
  if (question) throw new Error(`answers has no value for the question "${question.kind}"`)
  return { userId: signIn.profile.id, address }
}
