import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { addHours } from 'date-fns/addHours'
import Fastify from 'fastify'
import { jwtVerify } from 'jose'

const CLIENT_EMAIL = 'receipts@example.com'
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.keyhako/purchases'

/** Serves the OAuth token endpoint and the subscription calls on a loopback port. */
export async function startFakeGooglePlay(directory, getNow) {
  const accountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const records = new Map()
  const accessTokenExpiries = new Map()
  const server = Fastify({ forceCloseConnections: true })
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => new URLSearchParams(body)
  )

  server.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion'), accountKeys.publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${server.listeningOrigin}/token`,
      requiredClaims: ['iat', 'exp'],
      currentDate: getNow()
    })
    const isValidGrant =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope.endsWith('/auth/androidpublisher')
    if (!isValidGrant) return reply.status(400).send({ error: 'invalid_grant' })
    const accessToken = randomUUID()
    accessTokenExpiries.set(`Bearer ${accessToken}`, addHours(getNow(), 1))
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 }
  })

  async function onRequest({ headers }, reply) {
    const isAuthorized = accessTokenExpiries.get(headers.authorization) > getNow()
    if (!isAuthorized) return reply.status(401).send()
  }

  server.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, { onRequest }, (request, reply) => {
    const record = records.get(request.params.token)
    if (!record) return reply.status(400).send({ error: { code: 400, message: 'Invalid Value' } })
    record.requestCount += 1
    return record.sendResponse ? record.sendResponse(reply) : record.resource
  })

  server.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:tokenAndMethod`,
    { onRequest },
    ({ params }, reply) => {
      const [token, method] = params.tokenAndMethod.split(':')
      const { resource, failsAcknowledgement } = records.get(token)
      if (failsAcknowledgement) return reply.status(503).send()
      if (method !== 'acknowledge' || params.productId !== resource.lineItems[0].productId) {
        return reply.status(404).send()
      }
      resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      return reply.status(204).send()
    }
  )

  /** Returns the store's record, which a test edits to renew, refund or override the response. */
  function createPurchase(expiresAt, fields = {}) {
    const resource = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId: 'app.keyhako.premium.yearly', expiryTime: expiresAt.toISOString() }],
      ...fields
    }
    const record = {
      store: 'google',
      receipt: `test.AO-J1_${randomUUID()}`,
      resource,
      requestCount: 0
    }
    records.set(record.receipt, record)
    return record
  }

  const url = await server.listen({ host: '127.0.0.1', port: 0 })
  const settings = {
    GOOGLE_PLAY_API_URL: url,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: join(directory, 'service-account.json')
  }
  const serviceAccount = {
    type: 'service_account',
    client_email: CLIENT_EMAIL,
    private_key: accountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`
  }
  await writeFile(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE, JSON.stringify(serviceAccount))

  const getAccessTokenCount = () => accessTokenExpiries.size
  return { settings, createPurchase, getAccessTokenCount, stopStore: () => server.close() }
}
