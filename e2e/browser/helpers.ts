import { expect, type Locator, type Page } from '@playwright/test'
import { createAccount } from '../support/accounts'
import type { ClipName } from '../support/clips'
import { createReadyTranscription, JOB_TIMEOUT_MS } from '../support/transcriptions'

interface Login {
  email: string
  password: string
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true })
}

export function getSongbookTitles(page: Page): Locator {
  return page.getByRole('list', { name: 'Songbook' }).getByRole('link')
}

/** The radio inputs are visually hidden, so this clicks the label, as a user does. */
export async function selectRadio(page: Page, label: string): Promise<void> {
  await page.getByRole('radiogroup').getByText(label, { exact: true }).click()
}

export async function selectMenuItem(
  page: Page,
  buttonName: string,
  itemName: string
): Promise<void> {
  await page.getByRole('button', { name: buttonName }).and(page.locator('[aria-haspopup]')).click()
  await page.getByRole('menu').getByText(itemName, { exact: true }).click()
}

export async function submitLogin(page: Page, login: Login, buttonName = 'Sign in'): Promise<void> {
  await expect(getButton(page, buttonName)).toBeVisible()
  await page.getByLabel('Email').fill(login.email)
  await page.getByLabel('Password', { exact: true }).fill(login.password)
  await getButton(page, buttonName).click()
}

/** Opens `path` of the app through the sign-in page that it redirects to. */
export async function signIn(page: Page, login: Login, path = '/'): Promise<void> {
  await page.goto(`/app${path}`)
  await submitLogin(page, login)
  await expect(page).toHaveURL(`/app${path}`)
}

export async function waitForNotation(page: Page): Promise<void> {
  const noteheads = page.locator('.score-scroller[aria-busy=false] .vf-notehead')
  await expect(noteheads.first()).toBeVisible({ timeout: JOB_TIMEOUT_MS })
}

export async function openScore(page: Page, plan: 'free' | 'pro', clip: ClipName = 'greensleeves') {
  const account = await createAccount(plan)
  const { id } = await createReadyTranscription(account, clip)
  await signIn(page, account, `/transcriptions/${id}`)
  await waitForNotation(page)
  return { account, id }
}
