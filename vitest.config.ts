import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    // The tests often wait on Chromium or PostgreSQL, so they leave no core spare.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/unit/**/*.test.ts'],
          setupFiles: ['test/shared/seed-property-tests.ts'],
          isolate: false,
          testTimeout: 30_000
        }
      },
      {
        test: {
          name: 'roundtrip',
          include: ['test/roundtrip/**/*.test.ts'],
          setupFiles: ['test/shared/seed-property-tests.ts'],
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000
        }
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: ['test/e2e/support/global-setup.ts'],
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } }
        }
      }
    ]
  }
})
