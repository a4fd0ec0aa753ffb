import { randomUUID } from 'node:crypto'
import { expect, test } from '@playwright/test'
import { createAccount } from '../support/accounts'
import { createReadyTranscription } from '../support/transcriptions'
import { EMPTY_SONGBOOK_TEXT, getButton, signIn, submitLogin } from './app'

test('acceptance 1: a new account sees the empty songbook', async ({ page }) => {
  await page.goto('/')

  await submitLogin(page, 'Create account', {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  })

  await expect(page.getByText(EMPTY_SONGBOOK_TEXT)).toBeVisible()
  await expect(getButton(page, 'New transcription')).toBeEnabled()
})

test('acceptance 12: deleting the account signs out, and the email starts again with an empty songbook', async ({
  page,
}) => {
  const account = await createAccount('free')
  await createReadyTranscription(account, 'ode_to_joy')
  await signIn(page, account)
  await expect(getButton(page, /ode_to_joy/)).toBeVisible()

  await getButton(page, 'Account').click()
  await getButton(page, 'Delete my account and data').click()
  await getButton(page, 'Delete account').click()
  await submitLogin(page, 'Create account', account)

  await expect(page.getByText(EMPTY_SONGBOOK_TEXT)).toBeVisible()
})
