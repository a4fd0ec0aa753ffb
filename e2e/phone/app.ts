import { expect, type FileChooser, type Locator, type Page } from '@playwright/test'
import { API_URL } from '../support/stack'
import { JOB_TIMEOUT_MS } from '../support/transcriptions'

interface Login {
  email: string
  password: string
}

export const EMPTY_SONGBOOK_TEXT = 'No transcriptions yet – record, upload or paste a link.'

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function getDialog(page: Page, name: string | RegExp): Locator {
  return page.getByRole('dialog', { name, exact: true })
}

export async function submitLogin(
  page: Page,
  action: 'Sign in' | 'Create account',
  login: Login
): Promise<void> {
  await getButton(page, action).click()
  await page.getByLabel('Email').fill(login.email)
  await page.getByLabel('Password', { exact: true }).fill(login.password)
  await getButton(page, action).click()
  await expect(page.getByRole('heading', { name: 'Songbook', exact: true })).toBeVisible()
}

export async function signIn(page: Page, login: Login): Promise<void> {
  await page.goto('/')
  await submitLogin(page, 'Sign in', login)
}

/** Picks `file` on the New Source screen. */
export async function pickFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('tab', { name: 'Upload' }).click()
  await getButton(page, 'Choose an MP3').click()
  await (await fileChooser).setFiles(file)
}

export async function submitAsPiano(page: Page): Promise<void> {
  await getButton(page, 'Next').click()
  await page.getByRole('radio', { name: 'Single Instrument' }).click()
  await getButton(page, 'Choose an instrument').click()
  await page.getByRole('radio', { name: 'Piano', exact: true }).click()
  await getButton(page, 'Transcribe').click()
}

export async function waitForNotation(page: Page): Promise<void> {
  const noteheads = page
    .frameLocator('iframe[title="Sheet music"]')
    .locator('.score-engraving .vf-notehead')
  await expect(noteheads.first()).toBeVisible({ timeout: JOB_TIMEOUT_MS })
}

export async function expectPlaybackToAdvance(page: Page): Promise<void> {
  await getButton(page, 'Play').click()
  await expect(page.getByRole('slider', { name: 'Position' })).not.toHaveAttribute(
    'aria-valuenow',
    '0'
  )
}

/** Call before the app opens. It then learns of a job's progress only by polling. */
export async function blockStatusSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
}

/** Delays status polls while `task` runs, so that a short-lived status stays on the screen. */
export async function withPollsDelayed(page: Page, task: () => Promise<void>): Promise<void> {
  let releasePolls = () => {}
  const release = new Promise<void>((resolve) => (releasePolls = resolve))
  await page.route(`${API_URL}/transcriptions{*,/*}`, async (route) => {
    if (route.request().method() === 'GET') await release
    await route.continue()
  })
  await task().finally(releasePolls)
}

/** Cuts off the API and restarts the app. Its own files stay reachable, as they are on a phone. */
export async function restartInAirplaneMode(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'))
  await blockStatusSocket(page)
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }))
  await page.goto('/')
}
