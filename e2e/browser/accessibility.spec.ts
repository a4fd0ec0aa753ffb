import { AxeBuilder } from '@axe-core/playwright'
import { expect, test, type Page } from '@playwright/test'
import { createAccount } from '../support/accounts'
import { writeSilence } from '../support/clips'
import { JOB_TIMEOUT_MS } from '../support/transcriptions'
import {
  getButton,
  getHeading,
  getSongbookTitles,
  openScore,
  selectMenuItem,
  selectRadio,
  submitLogin,
} from './helpers'

/** Expects no serious axe violation, and no content that is wider than the window. */
async function checkPage(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }))
  expect.soft(seriousViolations).toEqual([])

  const overflowPx = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)
  expect.soft(overflowPx).toBeLessThanOrEqual(0)
}

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'dark', viewport: { width: 390, height: 844 } },
] as const

for (const display of DISPLAYS) {
  test.describe(`${display.colorScheme} at ${display.viewport.width} px`, () => {
    // axe would measure the colours of a running transition.
    test.use({ ...display, contextOptions: { reducedMotion: 'reduce' } })

    test('the pages around the score are accessible', async ({ page }, testInfo) => {
      await page.goto('/app/new')
      await getButton(page, 'Sign in').click()
      await expect(page.getByText('Enter your password.')).toBeVisible()
      await checkPage(page)

      await submitLogin(page, await createAccount('free'))
      await page
        .locator('input[type=file]')
        .setInputFiles(writeSilence(5, testInfo.outputPath('silence.mp3')))
      await getButton(page, 'More options').click()
      await checkPage(page)

      await getButton(page, 'Transcribe').click()
      await expect(getButton(page, 'Retry')).toBeVisible({ timeout: JOB_TIMEOUT_MS })
      await checkPage(page)

      await page.getByRole('link', { name: 'Songbook' }).click()
      await expect(getSongbookTitles(page)).toHaveCount(1)
      await checkPage(page)

      await selectMenuItem(page, 'Account menu', 'Account')
      await expect(getHeading(page, 'Plan')).toBeVisible()
      await checkPage(page)
    })

    test('the viewer, the export and the editor are accessible', async ({ page }) => {
      await openScore(page, 'pro', 'when_the_saints')
      await checkPage(page)

      await getButton(page, 'Export').click()
      await expect(page.getByRole('img', { name: 'Preview of page 1' })).toBeVisible({
        timeout: JOB_TIMEOUT_MS,
      })
      await checkPage(page)

      await getButton(page, 'Close').click()
      await selectRadio(page, 'Piano Roll')
      await expect(page.locator('.score-roll canvas')).toBeVisible()
      await getButton(page, 'Edit').click()
      await getButton(page, 'Next note').click()
      await checkPage(page)

      await page.getByRole('tab', { name: 'Score' }).click()
      await checkPage(page)
    })
  })
}
