import { defineConfig } from 'vitest/config'

const nodeOptions = {
  setupFiles: ['test/shared/seed-property-tests.ts'],
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000
}

const browserOptions = {
  globalSetup: ['test/e2e/support/global-setup.ts'],
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } }
}

export default defineConfig({
  test: {
    // The tests often wait on Chromium or PostgreSQL, so no core is kept spare.
    maxWorkers: '100%',
    projects: [
      { test: { ...nodeOptions, name: 'unit', include: ['test/unit/**/*.test.ts'] } },
      { test: { ...nodeOptions, name: 'roundtrip', include: ['test/roundtrip/**/*.test.ts'] } },
      { test: { ...browserOptions, name: 'e2e', include: ['test/e2e/**/*.test.ts'] } },
      { test: { ...browserOptions, name: 'release', include: ['test/release/**/*.test.ts'] } }
    ]
  }
})
