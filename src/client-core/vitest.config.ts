import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    setupFiles: ['dev/testing/setup.ts'],
    silent: 'passed-only',
    testTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 5 } },
  },
})
