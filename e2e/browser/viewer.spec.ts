import { randomUUID } from 'node:crypto'
import { expect, test } from '@playwright/test'
import {
  getButton,
  getHeading,
  getSongbookTitles,
  openScore,
  selectMenuItem,
  selectRadio,
  waitForNotation,
} from './helpers'

/** Runs in the page. */
function countOfflineCopies() {
  return new Promise<number>((resolve) => {
    const opening = indexedDB.open('scorelark-results')
    opening.onsuccess = () => {
      const counting = opening.result.transaction('results').objectStore('results').count()
      counting.onsuccess = () => resolve(counting.result)
    }
  })
}

test('Space plays, also after a click on Solo', async ({ page }) => {
  await openScore(page, 'pro', 'when_the_saints')
  const soloButton = getButton(page, 'Solo Bass Guitar')
  await soloButton.click()

  await page.keyboard.press('Space')

  await expect(page.getByRole('timer')).not.toHaveText('0:00')
  await expect(soloButton).toHaveAttribute('aria-pressed', 'true')
})

test('Space operates a control that was reached with Tab', async ({ page }) => {
  await openScore(page, 'pro')
  await getButton(page, 'Solo Acoustic Guitar').focus()

  await page.keyboard.press('Tab')
  await page.keyboard.press('Space')

  await expect(getButton(page, 'Mute Acoustic Guitar')).toHaveAttribute('aria-pressed', 'true')
})

test('the original audio plays in place of the transcription', async ({ page }) => {
  await openScore(page, 'pro')
  const audioResponse = page.waitForResponse('**/audio')
  await selectMenuItem(page, 'Listen to', 'Original')
  await (await audioResponse).finished()

  await getButton(page, 'Play').click()

  await expect(page.getByRole('timer')).not.toHaveText('0:00')
  await expect(getButton(page, 'Listen to Original')).toBeVisible()
})

test('a score that was opened before opens offline, without editing', async ({ page, context }) => {
  await openScore(page, 'pro')
  await expect.poll(() => page.evaluate(countOfflineCopies)).toBe(1)
  await page.getByRole('link', { name: 'Back to songbook' }).click()
  await expect(getSongbookTitles(page)).toHaveCount(1)

  await context.setOffline(true)
  await getSongbookTitles(page).click()

  await waitForNotation(page)
  await expect(getButton(page, 'Edit')).toBeDisabled()
})

test('transcribing again in another mode opens a second score', async ({ page }) => {
  await openScore(page, 'pro')

  await selectMenuItem(page, 'More actions', 'Transcribe again')
  await selectRadio(page, 'Lead Sheet')
  await page.getByRole('textbox', { name: 'Title' }).fill('Melody only')
  await getButton(page, 'Transcribe').click()

  await expect(getHeading(page, 'Melody only')).toBeVisible()
  await page.goto('/app/')
  await expect(page.getByRole('listitem')).toContainText(['Lead Sheet', 'Single Instrument'])
})

test('after a purchase on the phone, a demo is transcribed in full with one click', async ({
  page,
}) => {
  const { account, id } = await openScore(page, 'free')
  await getButton(page, 'Export').click()
  await expect(page.getByRole('dialog')).toContainText(
    'Subscribe under Account in the Scorelark phone app.'
  )

  const receipt = `fake:scorelark_pro_monthly:${randomUUID()}`
  await account.api.post('/billing/receipts', { data: { store: 'appStore', receipt } })
  await getButton(page, 'Transcribe the full piece').click()

  await expect(page).not.toHaveURL(`/app/transcriptions/${id}`)
  await expect(page.getByRole('dialog')).toBeHidden()
  await waitForNotation(page)
  await expect(page.getByText('Demo – first 30 s')).toBeHidden()
})
