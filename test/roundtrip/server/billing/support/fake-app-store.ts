import { generateKeyPairSync } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import Fastify from 'fastify'
import { jwtVerify } from 'jose'
import { createCertificate, createChain, signPayload } from './certificate-chain'

export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 }

const ISSUER_ID = 'test-issuer'
const KEY_ID = 'TESTKEY123'

/** Serves Get All Subscription Statuses on one loopback port for each environment. */
export async function startFakeAppStore(directory, getNow) {
  const root = await createCertificate({ name: 'Test Root' })
  const chain = await createChain(root)
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const records = new Map()

  async function isAuthorized({ headers }) {
    const token = await jwtVerify(headers.authorization.replace('Bearer ', ''), apiKeys.publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      requiredClaims: ['iat', 'exp'],
      currentDate: getNow()
    }).catch(() => null)
    return token?.protectedHeader.kid === KEY_ID && token.payload.bid === 'app.keyhako'
  }

  function signTransaction(transaction, signingChain = chain) {
    return signPayload(signingChain, { signedDate: getNow().getTime(), ...transaction })
  }

  function buildEnvironmentServer(environment) {
    const server = Fastify({ forceCloseConnections: true })
    return server.get('/inApps/v1/subscriptions/:id', async (request, reply) => {
      if (!(await isAuthorized(request))) return reply.status(401).send()
      const record = records.get(request.params.id)
      if (record?.transaction.environment !== environment) {
        return reply.status(404).send({ errorCode: 4040010 })
      }
      record.requestCount += 1
      if (record.sendResponse) return record.sendResponse(reply)

      const item = {
        originalTransactionId: request.params.id,
        status: record.status,
        signedTransactionInfo: await signTransaction(record.transaction),
        signedRenewalInfo: await signTransaction(record.renewalInfo)
      }
      return { environment, bundleId: 'app.keyhako', data: [{ lastTransactions: [item] }] }
    })
  }

  /** Returns the store's record, which a test edits to renew, refund or override the response. */
  async function createPurchase(expiresAt, fields = {}) {
    const transaction = {
      originalTransactionId: String(2_000_000_000 + records.size),
      bundleId: 'app.keyhako',
      productId: 'app.keyhako.premium.monthly',
      environment: 'Production',
      expiresDate: expiresAt.getTime(),
      ...fields
    }
    const record = { transaction, status: APPLE_STATUS.active, renewalInfo: {}, requestCount: 0 }
    records.set(transaction.originalTransactionId, record)
    return Object.assign(record, { store: 'apple', receipt: await signTransaction(transaction) })
  }

  const servers = ['Production', 'Sandbox'].map(buildEnvironmentServer)
  const settings = {
    APP_STORE_API_URL: await servers[0].listen({ host: '127.0.0.1', port: 0 }),
    APP_STORE_SANDBOX_API_URL: await servers[1].listen({ host: '127.0.0.1', port: 0 }),
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY_FILE: join(directory, 'key.p8'),
    APP_STORE_ROOT_CERTIFICATE_FILE: join(directory, 'root.cer')
  }
  const privateKeyPem = apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })
  await writeFile(settings.APP_STORE_PRIVATE_KEY_FILE, privateKeyPem)
  await writeFile(settings.APP_STORE_ROOT_CERTIFICATE_FILE, Buffer.from(root.certificate.rawData))

  const stopStore = () => Promise.all(servers.map((server) => server.close()))
  return { settings, root, chain, signTransaction, createPurchase, stopStore }
}
