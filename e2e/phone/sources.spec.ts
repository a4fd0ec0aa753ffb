import { randomUUID } from 'node:crypto'
import { copyFile, truncate } from 'node:fs/promises'
import { expect, test } from '@playwright/test'
import type { Instrument, TranscriptionPage } from '../../src/client-core/src/api/types'
import { createAccount } from '../support/accounts'
import { getClipFile } from '../support/clips'
import { getJson } from '../support/transcriptions'
import {
  expectPlaybackToAdvance,
  getButton,
  getDialog,
  pickFile,
  signIn,
  submitAsPiano,
  submitLogin,
  waitForNotation,
} from './app'

const VIDEO_URL = 'https://youtu.be/abcdefghijk'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

test('a new user uploads an MP3, sees the notation and plays it', async ({ page }) => {
  await page.goto('/')
  await submitLogin(page, 'Create account', {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  })

  await getButton(page, 'New transcription').click()
  await pickFile(page, getClipFile('ode_to_joy'))
  await submitAsPiano(page)

  await waitForNotation(page)
  await expectPlaybackToAdvance(page)
})

test('acceptance 3: without the microphone, Record explains and Upload still works', async ({
  page,
}) => {
  await signIn(page, await createAccount('free'))
  await getButton(page, 'New transcription').click()

  await getButton(page, 'Start recording').click()
  await getButton(getDialog(page, 'Microphone'), 'Don’t allow').click()

  await expect(page.getByText('Recording needs access to your microphone')).toBeVisible()
  await expect(getButton(page, 'Open settings')).toBeVisible()
  await pickFile(page, getClipFile('ode_to_joy'))
  await submitAsPiano(page)
  await waitForNotation(page)
})

test('acceptance 4: a 60 MB MP3 is rejected, and no job is created', async ({ page }, testInfo) => {
  const largeFile = testInfo.outputPath('concert.mp3')
  await copyFile(getClipFile('ode_to_joy'), largeFile)
  await truncate(largeFile, 60 * 1024 * 1024)
  const account = await createAccount('free')
  await signIn(page, account)

  await getButton(page, 'New transcription').click()
  await pickFile(page, largeFile)

  await expect(page.getByRole('alert')).toHaveText('This file is 60 MB. The limit is 50 MB.')
  await expect(getButton(page, 'Next')).toBeHidden()
  expect(await getJson(account, '/transcriptions')).toMatchObject({ items: [] })
})

test('acceptance 5: a trimmed video link gives the detected parts, with TAB for guitar and bass only', async ({
  page,
}) => {
  const account = await createAccount('pro')
  await signIn(page, account)
  await page.evaluate((url) => navigator.clipboard.writeText(url), VIDEO_URL)

  await getButton(page, 'New transcription').click()
  await page.getByRole('tab', { name: 'Link' }).click()
  await getButton(page, 'Paste').click()
  await page.getByRole('textbox', { name: 'Start' }).fill('1:00')
  await page.getByRole('textbox', { name: 'End' }).fill('3:00')
  await getButton(page, 'Next').click()
  await expect(page.getByRole('switch', { name: 'Detect instruments' })).toBeChecked()
  await getButton(page, 'Transcribe').click()
  await waitForNotation(page)

  const { items } = await getJson<TranscriptionPage>(account, '/transcriptions')
  expect(items).toMatchObject([{ mode: 'multi', durationSec: expect.closeTo(120, 0) }])
  await page.getByRole('tab', { name: 'TAB' }).click()
  const scorePage = page.frameLocator('iframe[title="Sheet music"]')
  await expect(scorePage.locator('.score-engraving .vf-tabnote').first()).toBeVisible()
  await getButton(page, 'Parts').click()
  const catalogue = await getJson<Instrument[]>(account, '/instruments')
  const frettedCodes = catalogue
    .filter(({ family }) => family === 'guitar' || family === 'bass')
    .map(({ code }) => code)
  for (const { displayName, instrument, hasTab } of items[0].parts) {
    await expect(
      page.getByRole('switch', { name: `Solo ${displayName}`, exact: true })
    ).toBeVisible()
    expect(hasTab, displayName).toBe(frettedCodes.includes(instrument))
  }
})

test('dragging a trim handle changes the start time', async ({ page }) => {
  await signIn(page, await createAccount('free'))
  await getButton(page, 'New transcription').click()
  await page.getByRole('tab', { name: 'Link' }).click()
  await page.getByRole('textbox', { name: 'Video link' }).fill(VIDEO_URL)

  const endField = page.getByRole('textbox', { name: 'End' })
  await page.getByRole('slider', { name: 'Start handle' }).dragTo(endField, { steps: 10 })

  await expect(page.getByRole('textbox', { name: 'Start' })).toHaveValue(/^[23]:\d\d$/)
})
