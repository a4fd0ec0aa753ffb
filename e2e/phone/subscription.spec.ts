import { readFile } from 'node:fs/promises'
import { expect, test } from '@playwright/test'
import { createAccount } from '../support/accounts'
import { writeClip } from '../support/clips'
import { createReadyTranscription, getJson, JOB_TIMEOUT_MS } from '../support/transcriptions'
import { getButton, getDialog, pickFile, signIn, submitAsPiano, waitForNotation } from './app'

test('acceptance 6: a free user gets a 30 s demo whose Export opens the paywall', async ({
  page,
}, testInfo) => {
  await signIn(page, await createAccount('free'))

  await getButton(page, 'New transcription').click()
  await pickFile(page, writeClip('ode_to_joy', 120, testInfo.outputPath('two minutes.mp3')))
  await submitAsPiano(page)
  await waitForNotation(page)

  await expect(page.getByText('Demo – first 30 s')).toBeVisible()
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuemax',
    '30'
  )
  await getButton(page, 'Export (locked)').click()
  await expect(page.getByRole('heading', { name: 'Scorelark Pro' })).toBeVisible()
})

test('acceptance 7: after a purchase, a PDF export opens the share sheet', async ({ page }) => {
  const account = await createAccount('free')
  await createReadyTranscription(account, 'ode_to_joy', { title: 'Ode to Joy' })
  await signIn(page, account)
  await getButton(page, /Ode to Joy/).click()

  await getButton(page, 'Export (locked)').click()
  await getButton(page, /^Subscribe for/).click()
  await getButton(getDialog(page, 'Test store'), 'Buy').click()
  await getButton(page, 'Export (locked)').click()
  await getButton(page, 'Transcribe the full piece').click()
  await expect(page.getByLabel('Preview of the first lines of the score')).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  })
  await getButton(page, 'Share PDF').click()

  expect(await getJson(account, '/account')).toMatchObject({
    plan: 'pro',
    entitlement: { active: true },
  })
  const shareSheet = getDialog(page, 'Share sheet')
  await expect(shareSheet).toContainText('Ode to Joy.pdf', { timeout: JOB_TIMEOUT_MS })
  const download = page.waitForEvent('download')
  await getButton(shareSheet, 'Download').click()
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/)
})
