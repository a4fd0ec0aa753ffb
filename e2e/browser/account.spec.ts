import { randomUUID } from 'node:crypto'
import { expect, test } from '@playwright/test'
import { createAccount } from '../support/accounts'
import { waitForMail } from '../support/mail'
import { getButton, getHeading, selectMenuItem, signIn, submitLogin } from './helpers'

test('a new user signs up and sees an empty songbook', async ({ page }) => {
  await page.goto('/')
  await page.getByRole('link', { name: 'Create account' }).click()

  await submitLogin(
    page,
    { email: `${randomUUID()}@Example.com`, password: randomUUID() },
    'Create account'
  )

  await expect(page.getByText('No transcriptions yet')).toBeVisible()
})

test('the session survives a reload with no token that a script can read', async ({ page }) => {
  await signIn(page, await createAccount('free'))
  const refreshResponse = page.waitForResponse('/auth/refresh')

  await page.reload()

  expect((await refreshResponse).status()).toBe(200)
  await expect(getHeading(page, 'Songbook')).toBeVisible()
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toContain(
    'eyJ'
  )
})

test('signing out also signs out the other tabs and empties the storage', async ({
  page,
  context,
}) => {
  await signIn(page, await createAccount('free'))
  const otherTab = await context.newPage()
  await otherTab.goto('/app/')

  await selectMenuItem(otherTab, 'Account menu', 'Sign out')

  await expect(getHeading(page, 'Sign in')).toBeVisible()
  await expect.poll(() => otherTab.evaluate(() => Object.keys(localStorage))).toEqual([])
})

test('a forgotten password is reset through the mailed link', async ({ page }) => {
  const { email, api } = await createAccount('free')
  const password = randomUUID()
  await page.goto('/app/forgot-password')
  await page.getByLabel('Email').fill(email)
  await getButton(page, 'Send reset link').click()
  const linkPattern = /\/app\/reset-password\S+/
  const [link] = linkPattern.exec(await waitForMail(email, linkPattern))!

  await page.goto(link)
  await page.getByLabel('New password').fill(password)
  await getButton(page, 'Change password').click()

  await expect(getHeading(page, 'Songbook')).toBeVisible()
  await expect(await api.post('/auth/signin', { data: { email, password } })).toBeOK()
})

test('changing the password keeps this browser signed in', async ({ page }) => {
  const account = await createAccount('pro')
  await signIn(page, account, '/account')
  await getButton(page, 'Change password').click()
  await page.getByLabel('Current password').fill(account.password)
  await page.getByLabel('New password').fill(randomUUID())
  await getButton(page, 'Save').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  const refreshResponse = page.waitForResponse('/auth/refresh')

  await page.reload()

  expect((await refreshResponse).status()).toBe(200)
  await expect(page.getByText('0 of 120 minutes')).toBeVisible()
})

test('a password change on another device ends the session and says so', async ({ page }) => {
  const account = await createAccount('free')
  await signIn(page, account)
  await page.goto('about:blank')

  await account.api.put('/account/password', {
    data: { currentPassword: account.password, newPassword: randomUUID() },
  })
  await page.goto('/app/')

  await expect(page.getByText('You were signed out.')).toBeVisible()
})

test('a deleted account can no longer sign in', async ({ page }) => {
  const account = await createAccount('free')
  await signIn(page, account, '/account')

  await getButton(page, 'Delete my account and data').click()
  await getButton(page, 'Delete account').click()
  await submitLogin(page, account)

  await expect(page.getByRole('alert')).toHaveText('The email or password is wrong.')
})
