import { randomUUID } from 'node:crypto'

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`
}

/** Signs a phone in with the code from the outbox of `api`, and returns the account's id and address. */
export async function signInPhone(phone, api, address = createEmailAddress()) {
  await phone.account.requestCode({ email: address })
  await phone.account.signIn({ email: address, code: api.services.outbox.getLatestCode(address) })
  return { userId: phone.account.state.getState().signedInAccount.id, address }
}
