import { expect } from '@playwright/test'
import { API_URL, BROWSER_URL, PHONE_URL, STARTUP_TIMEOUT_MS, TESTED_CLIENTS } from './stack'

const URL_BY_CLIENT: Record<string, string> = { browser: `${BROWSER_URL}/app/`, phone: PHONE_URL }

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url, { method: 'HEAD' }).catch(() => undefined)
  return response?.ok ?? false
}

/** A client that fails to start takes the whole stack down, which ends the wait. */
async function isClientReady(client: string): Promise<boolean> {
  if (!(await isResponding(`${API_URL}/health`))) {
    throw new Error(
      `The stack exited before client=${client} was ready. DEBUG=pw:webserver shows its output.`
    )
  }
  return isResponding(URL_BY_CLIENT[client])
}

/** The global setup. Playwright itself waits only for the API. */
export default async function waitForClients(): Promise<void> {
  for (const client of TESTED_CLIENTS) {
    await expect.poll(() => isClientReady(client), { timeout: STARTUP_TIMEOUT_MS }).toBe(true)
  }
}
