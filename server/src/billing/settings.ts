import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { z } from 'zod'
import { readOperator } from '../pages/operator'
import { parseSettings } from '../settings'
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
  APP_STORE_ISSUER_ID: z.string().trim(),
  APP_STORE_KEY_ID: z.string().trim(),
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

/** A store with none of its settings is off. One with only some of them is an error. */
export function createBillingServices(environment: NodeJS.ProcessEnv): BillingServices {
  const storeClients: BillingServices['storeClients'] = {}

  if (hasAnySetting(appStoreSettingsSchema, environment)) {
    const settings = parseSettings(appStoreSettingsSchema, environment)
    storeClients.apple = createAppStoreClient({
      apiUrls: {
        Production: settings.APP_STORE_API_URL,
        Sandbox: settings.APP_STORE_SANDBOX_API_URL
      },
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_PRIVATE_KEY_FILE,
      rootCertificate: settings.APP_STORE_ROOT_CERTIFICATE_FILE
    })
  }

  if (hasAnySetting(googlePlaySettingsSchema, environment)) {
    const settings = parseSettings(googlePlaySettingsSchema, environment)
    storeClients.google = createGooglePlayClient({
      apiUrl: settings.GOOGLE_PLAY_API_URL,
      serviceAccount: settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE
    })
  }

  return { storeClients, operator: readOperator(environment) }
}

function hasAnySetting(schema: z.ZodObject, environment: NodeJS.ProcessEnv): boolean {
  return Object.keys(schema.shape).some((name) => environment[name])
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
