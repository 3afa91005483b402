import fc from 'fast-check'
import { base64url } from 'jose'
import { expect, test } from 'vitest'
import { InvalidReceiptError } from '../../../../server/src/billing/invalid-receipt-error'
import { createStoreCallContext } from '../../../../server/src/billing/store-call-context'
import {
  getDayTime,
  getPremiumUntilDay,
  NO_PREMIUM,
  setUpBillingFixture
} from './support/billing-fixture'
import { createCertificate, createChain } from './support/certificate-chain'
import { APPLE_STATUS } from './support/fake-app-store'

const fixture = setUpBillingFixture()

async function expectInvalidReceipt(receipt) {
  const response = await fixture.postReceipt({ store: 'apple', receipt })
  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_receipt'])
  expect(await fixture.readPremium()).toEqual(NO_PREMIUM)
}

/** The store knows the purchase, so only the signature check can refuse this receipt. */
async function signActivePurchase(chain, fields = {}) {
  const { transaction } = await fixture.apple.createPurchase(getDayTime(30))
  return fixture.apple.signTransaction({ ...transaction, ...fields }, chain)
}

test.each(['Production', 'Sandbox'])('a %s receipt grants premium', async (environment) => {
  const purchase = await fixture.apple.createPurchase(getDayTime(30), { environment })
  expect((await fixture.postReceipt(purchase)).json()).toEqual(getPremiumUntilDay(30))
  expect(await fixture.readPremium()).toEqual(getPremiumUntilDay(30))
})

test.each([
  { bundleId: 'com.example.other' },
  { productId: 'app.keyhako.other' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
  { expiresDate: undefined }
])('a receipt with %o is refused', async (fields) => {
  await expectInvalidReceipt(await signActivePurchase(fixture.apple.chain, fields))
})

test.each([
  ['the leaf lacks its OID', { leaf: { oids: [] } }],
  ['the intermediate lacks its OID', { intermediate: { oids: [] } }],
  ['the intermediate is not a CA', { intermediate: { isAuthority: false } }],
  ['the leaf expired before signing', { leaf: { notAfter: getDayTime(-1) } }],
  ['the intermediate expired before signing', { intermediate: { notAfter: getDayTime(-1) } }]
])('a receipt is refused if %s', async (_name, overrides) => {
  const chain = await createChain(fixture.apple.root, overrides)
  await expectInvalidReceipt(await signActivePurchase(chain))
})

test('a chain under another root with the same name is refused', async () => {
  const chain = await createChain(await createCertificate({ name: 'Test Root' }))
  await expectInvalidReceipt(await signActivePurchase(chain))
})

test('a leaf that the intermediate did not sign is refused', async () => {
  const issuer = await createCertificate({ name: 'Test Intermediate' })
  const chain = await createChain(fixture.apple.root, { leaf: { issuer } })
  await expectInvalidReceipt(await signActivePurchase(chain))
})

test('a chain of two certificates is refused', async () => {
  const { x5c, privateKey } = fixture.apple.chain
  await expectInvalidReceipt(await signActivePurchase({ x5c: x5c.slice(0, 2), privateKey }))
})

test("a payload with another receipt's signature is refused", async () => {
  const [header, payload] = (await signActivePurchase(fixture.apple.chain)).split('.')
  const [, , signature] = (await signActivePurchase(fixture.apple.chain)).split('.')
  await expectInvalidReceipt(`${header}.${payload}.${signature}`)
})

test('an unsigned receipt is refused', async () => {
  const [, payload] = (await signActivePurchase(fixture.apple.chain)).split('.')
  const header = base64url.encode(JSON.stringify({ alg: 'none', x5c: fixture.apple.chain.x5c }))
  await expectInvalidReceipt(`${header}.${payload}.`)
})

test('a receipt with any one character removed is refused', async () => {
  const { services, server } = fixture.api
  const receipt = await signActivePurchase(fixture.apple.chain)
  const property = fc.asyncProperty(fc.nat(receipt.length - 1), async (index) => {
    const verification = services.storeClients.apple.verifyReceipt(
      receipt.slice(0, index) + receipt.slice(index + 1),
      createStoreCallContext(fixture.now, server.log)
    )
    await expect(verification).rejects.toBeInstanceOf(InvalidReceiptError)
  })
  await fc.assert(property, { numRuns: 50 })
})

test('a receipt outlives the certificate that signed it', async () => {
  const chain = await createChain(fixture.apple.root, { leaf: { notAfter: getDayTime(1) } })
  const receipt = await signActivePurchase(chain)
  fixture.now = getDayTime(2)
  const response = await fixture.postReceipt({ store: 'apple', receipt })
  expect(response.json()).toEqual(getPremiumUntilDay(30))
})

test('a receipt saved before a renewal grants the renewed period', async () => {
  const purchase = await fixture.apple.createPurchase(getDayTime(-1))
  purchase.transaction.expiresDate = getDayTime(29).getTime()
  expect((await fixture.postReceipt(purchase)).json()).toEqual(getPremiumUntilDay(29))
})

test.each(['expired', 'billingRetry', 'revoked'])('status %s grants nothing', async (status) => {
  const purchase = await fixture.apple.createPurchase(getDayTime(30))
  purchase.status = APPLE_STATUS[status]
  expect((await fixture.postReceipt(purchase)).json()).toEqual(NO_PREMIUM)
})

test('a revocationDate grants nothing', async () => {
  const revocationDate = fixture.now.getTime()
  const purchase = await fixture.apple.createPurchase(getDayTime(30), { revocationDate })
  expect((await fixture.postReceipt(purchase)).json()).toEqual(NO_PREMIUM)
})

test('the billing grace period grants premium until it ends', async () => {
  const purchase = await fixture.apple.createPurchase(getDayTime(-1))
  purchase.status = APPLE_STATUS.gracePeriod
  purchase.renewalInfo = { gracePeriodExpiresDate: getDayTime(15).getTime() }
  expect((await fixture.postReceipt(purchase)).json()).toEqual(getPremiumUntilDay(15))
})
