import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { addHours } from 'date-fns/addHours'
import { eq } from 'drizzle-orm'
import { afterAll, beforeAll, beforeEach } from 'vitest'
import { startTemporaryServer } from '../../../../../dev/server/temporary-server'
import { users } from '../../../../../server/src/auth/tables'
import { recheckDueSubscriptions } from '../../../../../server/src/billing/recheck'
import {
  billingSettingsSchema,
  createBillingServices
} from '../../../../../server/src/billing/settings'
import { parseSettings } from '../../../../../server/src/settings'
import { createSignedInUser } from '../../../../shared/accounts'
import { startFakeAppStore } from './fake-app-store'
import { startFakeGooglePlay } from './fake-google-play'

export const NO_PREMIUM = { premium: false, premiumUntil: null }

/** Each test's clock starts at day 0. */
export function getDayTime(dayIndex) {
  return addHours(new Date('2030-01-01T00:00:00Z'), dayIndex * 24)
}

export function getPremiumUntilDay(dayIndex) {
  return { premium: true, premiumUntil: getDayTime(dayIndex).toISOString() }
}

export function createReleaseBilling(environment) {
  return createBillingServices(parseSettings(billingSettingsSchema, environment))
}

/** Registers hooks that run the API with the release store clients, pointed at loopback stores. */
export function setUpBillingFixture() {
  const fixture = {
    now: getDayTime(0),

    postReceipt({ store, receipt }, { headers } = fixture.user) {
      const payload = { store, receipt }
      return fixture.api.server.inject({
        method: 'POST',
        url: '/billing/receipt',
        headers,
        payload
      })
    },

    /** Returns the store's record, with its request count reset. */
    async redeemPurchase(store, expiresAt = getDayTime(30)) {
      const purchase = await fixture[store].createPurchase(expiresAt)
      await fixture.postReceipt(purchase)
      purchase.requestCount = 0
      return purchase
    },

    async readPremium({ userId } = fixture.user) {
      const { database } = fixture.api.services
      const [user] = await database.select().from(users).where(eq(users.id, userId))
      return { premium: user.premium, premiumUntil: user.premiumUntil?.toISOString() ?? null }
    },

    runRecheck(now) {
      fixture.now = now
      const { services, server } = fixture.api
      return recheckDueSubscriptions(services, server.log, new AbortController().signal)
    }
  }
  const getNow = () => fixture.now

  beforeAll(async () => {
    fixture.directory = await mkdtemp(join(tmpdir(), 'keyhako-billing-'))
    fixture.apple = await startFakeAppStore(fixture.directory, getNow)
    fixture.google = await startFakeGooglePlay(fixture.directory, getNow)
    const services = createReleaseBilling({
      ...fixture.apple.settings,
      ...fixture.google.settings
    })
    fixture.api = await startTemporaryServer({ ...services, getNow })
  })

  beforeEach(async () => {
    fixture.now = getDayTime(0)
    await fixture.api.services.database.delete(users)
    fixture.user = await createSignedInUser(fixture.api)
  })

  afterAll(async () => {
    await fixture.api.stopServer()
    await Promise.all([fixture.apple.stopStore(), fixture.google.stopStore()])
    await rm(fixture.directory, { recursive: true })
  })

  return fixture
}
