import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { expect, test } from 'vitest'
import { serverSettingsSchema } from '../../../server/src/server-settings'
import { parseSettings } from '../../../server/src/settings'

/** These are only parsed. Nothing connects to them. */
const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.invalid/keyhako',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Keyhako <codes@example.com>'
}
const MODEL_SETTINGS = { LLM_BASE_URL: 'https://model.invalid/v1', LLM_MODEL: 'test-model' }

const parseServerSettings = (settings) =>
  parseSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...settings })

test('one line names every missing setting', () => {
  expect(() => parseSettings(serverSettingsSchema, { LLM_MODEL: 'test-model' })).toThrow(
    new Error(
      'Invalid settings (see .env.example). DATABASE_URL: is not set; AUTH_SECRET: is not set; ' +
        'SMTP_URL: is not set; MAIL_FROM: is not set; LLM_BASE_URL: is not set'
    )
  )
})

test('a group whose variables are absent or blank is off', () => {
  expect(parseServerSettings({ LLM_BASE_URL: '', APP_STORE_KEY_ID: ' ' })).toMatchObject({
    model: null,
    billing: { appStore: null, googlePlay: null }
  })
})

test('surrounding white space is not part of a value', () => {
  expect(parseServerSettings({ HOST: ' 0.0.0.0\r' }).http.HOST).toBe('0.0.0.0')
})

test('TRUSTED_PROXIES is a list of addresses and ranges', () => {
  const { http } = parseServerSettings({ TRUSTED_PROXIES: '::1, 192.0.2.0/24,' })
  expect(http.TRUSTED_PROXIES).toEqual(['::1', '192.0.2.0/24'])
})

test.each([
  ['DATABASE_URL', 'database.invalid/keyhako'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['AUTH_SECRET', 'short'],
  ['SMTP_URL', 'mail.invalid'],
  ['SMTP_URL', 'smtp://user:pass/word@mail.invalid:25'],
  ['MAIL_FROM', 'Keyhako'],
  ['LLM_BASE_URL', 'model.invalid/v1'],
  ['LLM_BASE_URL', 'https://user:secret@model.invalid/v1'],
  ['LLM_API_KEY', 'two\nlines'],
  ['OPERATOR_EMAIL', 'Help desk']
])('%s=%j is rejected by name, without its value', (name, value) => {
  const parseInvalidSettings = () => parseServerSettings({ ...MODEL_SETTINGS, [name]: value })
  expect(parseInvalidSettings).toThrow(`${name}: must`)
  expect(parseInvalidSettings).not.toThrow(value)
})

test('.env.example leaves exactly the required settings uncommented', () => {
  const example = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'))
  expect(Object.keys(example).sort()).toEqual(Object.keys(REQUIRED_SETTINGS).sort())
})
