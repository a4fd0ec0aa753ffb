import { expect, test as baseTest, type Page } from '@playwright/test'
import { createAccount } from '../support/accounts'
import { getButton, getHeading, openScore, signIn, submitLogin, waitForNotation } from './helpers'

const test = baseTest.extend<{ visitorPage: Page }>({
  async visitorPage({ browser }, use) {
    const visitorPage = await browser.newPage()
    await use(visitorPage)
    await visitorPage.close()
  },
})

async function createViewLink(page: Page, plan: 'free' | 'pro') {
  await openScore(page, plan)
  await getButton(page, 'Share').click()
  await getButton(page, 'Create link').click()
  return page.getByRole('textbox', { name: 'View link' }).inputValue()
}

test('a visitor reads a shared score without signing in, and cannot edit or export it', async ({
  page,
  visitorPage,
}) => {
  await visitorPage.goto(await createViewLink(page, 'pro'))

  await waitForNotation(visitorPage)
  await expect(visitorPage.getByRole('button', { name: /^(Edit|Export|Listen to)/ })).toHaveCount(0)
})

test('the link of a demo opens after any user signs in', async ({ page, visitorPage }) => {
  await visitorPage.goto(await createViewLink(page, 'free'))

  await visitorPage.getByRole('link', { name: 'Sign in' }).click()
  await submitLogin(visitorPage, await createAccount('free'))

  await waitForNotation(visitorPage)
  await expect(visitorPage.getByText('Demo – first 30 s')).toBeVisible()
})

test('a link also opens for a visitor whose own session has expired', async ({
  page,
  visitorPage,
}) => {
  const url = await createViewLink(page, 'pro')
  const visitor = await createAccount('free')
  await signIn(visitorPage, visitor)
  await visitor.api.delete('/account')

  await visitorPage.goto(url)

  await waitForNotation(visitorPage)
  await expect(visitorPage.getByRole('link', { name: 'Try Scorelark' })).toBeVisible()
})

test('a revoked link says that it no longer works', async ({ page }) => {
  const url = await createViewLink(page, 'pro')
  await getButton(page, 'Stop sharing').click()
  await expect(getButton(page, 'Create link')).toBeVisible()

  await page.goto(url)

  await expect(getHeading(page, 'This link no longer works')).toBeVisible()
})
