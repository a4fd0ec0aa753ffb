import { expect, request } from '@playwright/test'
import { BROWSER_URL, PHONE_URL, STARTUP_TIMEOUT_MS, TESTED_CLIENTS } from './stack'

const URL_BY_CLIENT: Record<string, string> = { browser: `${BROWSER_URL}/app/`, phone: PHONE_URL }

/** The global setup. Playwright itself waits only for the API. */
export default async function waitForClients(): Promise<void> {
  const context = await request.newContext({ failOnStatusCode: true })
  for (const client of TESTED_CLIENTS) {
    await expect(() => context.get(URL_BY_CLIENT[client])).toPass({ timeout: STARTUP_TIMEOUT_MS })
  }
  await context.dispose()
}
