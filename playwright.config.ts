import { defineConfig } from '@playwright/test'
import { buildLaunchOptions } from './e2e/support/chromium'
import {
  API_URL,
  BROWSER_URL,
  DATA_DIRECTORY,
  PHONE_URL,
  RESULT_DIRECTORY,
  STARTUP_TIMEOUT_MS,
  TEST_PORT_OFFSET,
  TESTED_CLIENTS,
} from './e2e/support/stack'

const projects = [
  {
    name: 'phone',
    testDir: 'e2e/phone',
    use: { baseURL: PHONE_URL, viewport: { width: 390, height: 844 }, hasTouch: true },
  },
  {
    name: 'browser',
    testDir: 'e2e/browser',
    use: { baseURL: BROWSER_URL, viewport: { width: 1280, height: 800 } },
  },
]

export default defineConfig({
  projects: projects.filter((project) => TESTED_CLIENTS.includes(project.name)),
  // Playwright empties this directory before it starts the stack, whose data is inside it.
  outputDir: RESULT_DIRECTORY,
  globalSetup: './e2e/support/waitForClients.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: buildLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node scripts/dev.mjs --no-seed --build --only server,${TESTED_CLIENTS.join(',')}`,
    env: {
      SCORELARK_PORT_OFFSET: String(TEST_PORT_OFFSET),
      SCORELARK_DATA_DIRECTORY: DATA_DIRECTORY,
      SCORELARK_DATABASE_URL: '',
      SCORELARK_LOG_LEVEL: 'WARNING',
    },
    url: `${API_URL}/health`,
    timeout: STARTUP_TIMEOUT_MS,
  },
})
