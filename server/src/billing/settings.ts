import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { combineSettingsSchemas, createOptionalSettingsSchema } from '../settings'
import { createAppStoreClient } from './app-store-client'
import type { ServiceAccount } from './google-access-token'
import { createGooglePlayClient } from './google-play-client'
import type { BillingServices } from './services'

const urlSchema = z.string().pipe(z.url({ protocol: /^https?$/, error: 'must be an HTTP(S) URL' }))

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: urlSchema
})

const appStoreSettingsSchema = z.object({
  APP_STORE_API_URL: urlSchema,
  APP_STORE_SANDBOX_API_URL: urlSchema,
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY_FILE: createFileSchema('an EC private key (.p8)', (contents) =>
    parsePrivateKey(contents, 'ec')
  ),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'an X.509 certificate (DER or PEM)',
    (contents) => new X509Certificate(contents).raw
  )
})

const googlePlaySettingsSchema = z.object({
  GOOGLE_PLAY_API_URL: urlSchema,
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema(
    "a service account's JSON key",
    parseServiceAccount
  )
})

export const billingSettingsSchema = combineSettingsSchemas({
  appStore: createOptionalSettingsSchema(appStoreSettingsSchema),
  googlePlay: createOptionalSettingsSchema(googlePlaySettingsSchema)
})

export function createBillingServices({
  appStore,
  googlePlay
}: z.infer<typeof billingSettingsSchema>): BillingServices {
  const storeClients: BillingServices['storeClients'] = {}
  if (appStore) {
    storeClients.apple = createAppStoreClient({
      apiUrls: {
        Production: appStore.APP_STORE_API_URL,
        Sandbox: appStore.APP_STORE_SANDBOX_API_URL
      },
      issuerId: appStore.APP_STORE_ISSUER_ID,
      keyId: appStore.APP_STORE_KEY_ID,
      privateKey: appStore.APP_STORE_PRIVATE_KEY_FILE,
      rootCertificate: appStore.APP_STORE_ROOT_CERTIFICATE_FILE
    })
  }
  if (googlePlay) {
    storeClients.google = createGooglePlayClient({
      apiUrl: googlePlay.GOOGLE_PLAY_API_URL,
      serviceAccount: googlePlay.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE
    })
  }
  return { storeClients }
}

/** A setting that holds a file's path, and parses to the file's contents. */
function createFileSchema<Value>(
  description: string,
  parseContents: (contents: Buffer) => Value
): z.ZodType<Value> {
  return z.string().transform((path, context) => {
    try {
      return parseContents(readFileSync(path))
    } catch {
      // A parser's own message can quote the secret.
      context.addIssue(`cannot read ${description} from ${path}`)
      return z.NEVER
    }
  })
}

function parsePrivateKey(pem: Buffer | string, expectedType: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem)
  if (key.asymmetricKeyType !== expectedType) throw new Error(`The key type is not ${expectedType}`)
  return key
}

function parseServiceAccount(contents: Buffer): ServiceAccount {
  // TextDecoder drops the byte order mark that some editors add.
  const account = serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(contents)))
  return {
    email: account.client_email,
    privateKey: parsePrivateKey(account.private_key, 'rsa'),
    tokenUrl: account.token_uri
  }
}
