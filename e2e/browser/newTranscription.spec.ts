import { copyFileSync, readFileSync, truncateSync } from 'node:fs'
import { expect, test, type Page } from '@playwright/test'
import type { TranscriptionPage } from '../../src/client-core/src/api/types'
import { createAccount, type TestAccount } from '../support/accounts'
import { getClipFile, writeClip, writeSilence } from '../support/clips'
import { getJson, JOB_TIMEOUT_MS } from '../support/transcriptions'
import {
  getButton,
  getHeading,
  selectMenuItem,
  selectRadio,
  signIn,
  waitForNotation,
} from './helpers'

async function openForm(page: Page) {
  const account = await createAccount('free')
  await signIn(page, account, '/new')
  return account
}

function chooseFile(page: Page, file: string) {
  return page.locator('input[type=file]').setInputFiles(file)
}

async function listJobs(account: TestAccount) {
  return (await getJson<TranscriptionPage>(account, '/transcriptions')).items
}

test('an MP3 dropped on the songbook becomes sheet music with its name', async ({ page }) => {
  await signIn(page, await createAccount('pro'))
  const dataTransfer = await page.evaluateHandle(
    (base64) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
      const transfer = new DataTransfer()
      transfer.items.add(new File([bytes], 'Зелёные_рукава.MP3'))
      return transfer
    },
    readFileSync(getClipFile('greensleeves'), 'base64')
  )

  await getHeading(page, 'Songbook').dispatchEvent('drop', { dataTransfer })
  await selectRadio(page, 'Single Instrument')
  await selectMenuItem(page, 'Choose an instrument', 'Acoustic Guitar')
  await getButton(page, 'Transcribe').click()

  await waitForNotation(page)
  await expect(getHeading(page, 'Зелёные рукава')).toBeVisible()
})

test('a video link is submitted with its trim and options', async ({ page }) => {
  const account = await openForm(page)
  await page.getByRole('tab', { name: 'Link' }).click()
  await page.getByLabel('Video link').fill(' youtu.be/abcdefghijk?si=x ')
  await page.getByRole('textbox', { name: 'Start' }).fill('1:00')
  await page.getByRole('textbox', { name: 'End' }).fill('1:10')
  await selectRadio(page, 'Arrangement')
  await page.getByRole('button', { name: 'Choose an instrument' }).click()
  await page.getByRole('searchbox').fill('acoustic')
  await page.getByRole('menuitemradio').click()
  await selectRadio(page, 'Easy')
  await getButton(page, 'More options').click()
  await page.getByLabel('Tempo (BPM)').fill('126')
  await page.getByRole('button', { name: 'Tuning' }).click()
  await page.getByRole('option', { name: 'Drop D' }).click()

  await getButton(page, 'Transcribe').click()

  await waitForNotation(page)
  const [job] = await listJobs(account)
  expect(job).toMatchObject({
    mode: 'arrangement',
    requestedInstruments: ['acoustic_guitar'],
    difficulty: 'easy',
    tempoBpm: 126,
    tuning: [64, 59, 55, 50, 45, 38],
  })
  expect(await getJson(account, `/sources/${job.sourceId}`)).toMatchObject({
    trimStartSec: 60,
    trimEndSec: 70,
  })
})

test('an unavailable video is explained beside the link', async ({ page }) => {
  await openForm(page)
  await page.getByRole('tab', { name: 'Link' }).click()

  await page.getByLabel('Video link').fill('https://youtu.be/unavailable')

  await expect(page.getByLabel('Video link')).toHaveAccessibleDescription(
    /private, live or no longer available/
  )
})

test('a 60 MB file is refused with its size', async ({ page }, testInfo) => {
  const file = testInfo.outputPath('large.mp3')
  copyFileSync(getClipFile('ode_to_joy'), file)
  truncateSync(file, 60 * 1024 * 1024)
  const account = await openForm(page)

  await chooseFile(page, file)
  await getButton(page, 'Transcribe').click()

  await expect(page.getByRole('alert')).toHaveText('This file is 60 MB. The limit is 50 MB.')
  expect(await listJobs(account)).toEqual([])
})

test('an interrupted upload resumes after a reload and creates one job', async ({
  page,
}, testInfo) => {
  const account = await openForm(page)
  const acceptedRanges: string[] = []
  let isInterrupted = true
  await page.route('/sources/*', async (route) => {
    const range = route.request().headers()['content-range']
    if (range && isInterrupted && acceptedRanges.length > 0) return route.abort()
    if (range) acceptedRanges.push(range)
    await route.continue()
  })
  await chooseFile(page, writeClip('greensleeves', 100, testInfo.outputPath('two chunks.mp3')))
  await getButton(page, 'Transcribe').click()
  await expect(page.getByText('Upload paused.')).toBeVisible()

  await page.reload()
  isInterrupted = false

  await waitForNotation(page)
  expect(acceptedRanges.map((range) => range.split('-')[0])).toEqual(['bytes 0', 'bytes 1048576'])
  expect(await listJobs(account)).toHaveLength(1)
})

test.describe('a job without music', () => {
  test.beforeEach(async ({ page }, testInfo) => {
    await openForm(page)
    await chooseFile(page, writeSilence(5, testInfo.outputPath('silence.mp3')))
    await getButton(page, 'Transcribe').click()
    await expect(page.getByText('We couldn’t hear any music')).toBeVisible({
      timeout: JOB_TIMEOUT_MS,
    })
  })

  test('is queued again by Retry', async ({ page }) => {
    const retryResponse = page.waitForResponse('**/retry')

    await getButton(page, 'Retry').click()

    expect((await retryResponse).status()).toBe(200)
  })

  test('leaves the songbook with Delete', async ({ page }) => {
    await getButton(page, 'Delete').click()
    await getButton(page.getByRole('alertdialog'), 'Delete').click()

    await expect(page.getByText('No transcriptions yet')).toBeVisible()
  })
})
