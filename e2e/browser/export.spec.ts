import { readFileSync } from 'node:fs'
import { expect, test, type Page } from '@playwright/test'
import { waitForMail } from '../support/mail'
import { getButton, openScore, selectRadio } from './helpers'

async function downloadFile(page: Page) {
  const downloadEvent = page.waitForEvent('download')
  await getButton(page, 'Download').click()
  const download = await downloadEvent
  return {
    name: download.suggestedFilename(),
    content: readFileSync(await download.path(), 'latin1'),
  }
}

test('a PDF is previewed and then downloaded', async ({ page }) => {
  await openScore(page, 'pro')

  await getButton(page, 'Export').click()

  expect(await downloadFile(page)).toEqual({
    name: 'greensleeves.pdf',
    content: expect.stringMatching(/^%PDF/),
  })
  await expect(page.getByRole('img', { name: 'Preview of page 1' })).toBeVisible()
})

test('an export holds only the selected parts', async ({ page }) => {
  await openScore(page, 'pro', 'when_the_saints')
  await getButton(page, 'Export').click()

  await selectRadio(page, 'MusicXML')
  await page.getByRole('dialog').getByText('Trumpet').click()

  const { content } = await downloadFile(page)
  expect(content).toContain('<part-name>Bass Guitar')
  expect(content).not.toContain('<part-name>Trumpet')
})

test('an export is mailed to its owner', async ({ page }) => {
  const { account } = await openScore(page, 'pro')
  await getButton(page, 'Export').click()
  await selectRadio(page, 'MIDI')

  await getButton(page, 'Email it to me').click()

  expect(await waitForMail(account.email, /attachment/)).toContain('greensleeves.mid')
})
