import { expect, test, type Page } from '@playwright/test'
import { createAccount } from '../support/accounts'
import { writeSilence } from '../support/clips'
import {
  createReadyTranscription,
  JOB_TIMEOUT_MS,
  submitTranscription,
} from '../support/transcriptions'
import {
  blockStatusSocket,
  EMPTY_SONGBOOK_TEXT,
  expectPlaybackToAdvance,
  getButton,
  getDialog,
  restartInAirplaneMode,
  signIn,
  waitForNotation,
  withPollsDelayed,
} from './app'

/** The preview keeps the songbook in localStorage, and result files in the Cache API. */
function hasOfflineCopy(page: Page, transcriptionId: string): Promise<boolean> {
  return page.evaluate(async (id) => {
    const files = await (await caches.open('sandbox')).keys()
    return files.some(({ url }) => url.includes(id)) && JSON.stringify(localStorage).includes(id)
  }, transcriptionId)
}

test('acceptance 10: offline, the songbook and an opened result still work', async ({ page }) => {
  const account = await createAccount('pro')
  const { id } = await createReadyTranscription(account, 'ode_to_joy')
  await signIn(page, account)
  await getButton(page, /ode_to_joy/).click()
  await expect.poll(() => hasOfflineCopy(page, id)).toBe(true)

  await restartInAirplaneMode(page)

  await expect(page.getByText('New transcriptions need a connection.')).toBeVisible()
  await expect(getButton(page, 'New transcription')).toBeDisabled()
  await getButton(page, /ode_to_joy/).click()
  await waitForNotation(page)
  await expectPlaybackToAdvance(page)
})

test('acceptance 11: a job without music shows the reason, and can be retried and deleted', async ({
  page,
}, testInfo) => {
  const account = await createAccount('free')
  const silentFile = writeSilence(5, testInfo.outputPath('silence.mp3'))
  await submitTranscription(account, silentFile, { title: 'Silence', mode: 'multi' })
  await blockStatusSocket(page)
  await signIn(page, account)
  const reason = page.getByText('We couldn’t hear any music')

  await getButton(page, /Silence/).click()
  await expect(reason).toBeVisible({ timeout: JOB_TIMEOUT_MS })

  await withPollsDelayed(page, async () => {
    await getButton(page, 'Retry').click()
    await expect(page.getByRole('heading', { name: 'Queued' })).toBeVisible()
  })
  await expect(reason).toBeVisible({ timeout: JOB_TIMEOUT_MS })

  await getButton(page, 'Delete').click()
  await getButton(getDialog(page, 'Delete “Silence”?'), 'Delete').click()
  await expect(page.getByText(EMPTY_SONGBOOK_TEXT)).toBeVisible()
})

test('swiping a row reveals Rename', async ({ page }) => {
  const account = await createAccount('free')
  await createReadyTranscription(account, 'greensleeves')
  await signIn(page, account)
  const row = getButton(page, /greensleeves/)

  await row.dragTo(row, {
    sourcePosition: { x: 360, y: 30 },
    targetPosition: { x: 100, y: 30 },
    steps: 10,
  })
  await getButton(page, 'Rename').click()
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Lute lesson')
  await getButton(page, 'Save').click()

  await expect(getButton(page, /Lute lesson/)).toBeVisible()
})

test('a view link opens the score without a sign-in', async ({ page }) => {
  const account = await createAccount('pro')
  const { id } = await createReadyTranscription(account, 'greensleeves', { title: 'Greensleeves' })
  const { token } = await (await account.api.post(`/transcriptions/${id}/share-link`)).json()

  await page.goto(`/shared/${token}`)

  await expect(page.getByRole('heading', { name: 'Greensleeves' })).toBeVisible()
  await waitForNotation(page)
})
