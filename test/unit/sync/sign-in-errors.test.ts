import { expect, test } from 'vitest'
import { describeSignInError } from '../../../mobile/src/account/sign-in-error-text'
import { RequestError } from '../../../mobile/src/data/api-client'
import { createI18n } from '../../../mobile/src/i18n/i18n'

const { t } = createI18n('en')

test.each([
  [1, '1 minute'],
  [61, '2 minutes'],
  [3600, '60 minutes'],
  [3601, '2 hours']
])('a throttle of %i s says to try again in %s', (seconds, expectedDelay) => {
  expect(describeSignInError(t, new RequestError('rate_limited', seconds))).toBe(
    `Too many tries. Try again in ${expectedDelay}.`
  )
})

test("a newer server's error code gets the general message", () => {
  expect(describeSignInError(t, new RequestError('unknown_code'))).toBe(
    'The server had a problem. Try again later.'
  )
})
