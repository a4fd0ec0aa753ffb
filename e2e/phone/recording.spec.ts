import { join } from 'node:path'
import { expect, test } from '@playwright/test'
import type { TranscriptionPage } from '../../src/client-core/src/api/types'
import { createAccount } from '../support/accounts'
import { buildMicrophoneLaunchOptions } from '../support/chromium'
import { writeClip } from '../support/clips'
import { RESULT_DIRECTORY } from '../support/stack'
import { getJson, JOB_TIMEOUT_MS } from '../support/transcriptions'
import {
  blockStatusSocket,
  getButton,
  getDialog,
  signIn,
  submitAsPiano,
  waitForNotation,
  withPollsDelayed,
} from './app'

const MICROPHONE_FILE = join(RESULT_DIRECTORY, 'microphone.wav')
const TWENTY_SECONDS_OR_MORE = /^(0:[2-5]|[1-9]:\d)\d$/

test.use({
  launchOptions: buildMicrophoneLaunchOptions(MICROPHONE_FILE),
  permissions: ['microphone'],
})

test('acceptance 2: a 20 s recording becomes a score with one piano part', async ({ page }) => {
  writeClip('ode_to_joy', 30, MICROPHONE_FILE)
  const account = await createAccount('free')
  await blockStatusSocket(page)
  await signIn(page, account)

  await getButton(page, 'New transcription').click()
  await getButton(page, 'Start recording').click()
  await getButton(getDialog(page, 'Microphone'), 'Allow').click()
  await expect(page.getByRole('progressbar', { name: 'Input level' })).not.toHaveAttribute(
    'aria-valuenow',
    '0'
  )
  await expect(page.getByRole('timer')).toHaveText(TWENTY_SECONDS_OR_MORE, {
    timeout: JOB_TIMEOUT_MS,
  })
  await getButton(page, 'Stop recording').click()
  await withPollsDelayed(page, async () => {
    await submitAsPiano(page)
    await expect(page.getByRole('heading', { name: 'Queued' })).toBeVisible()
  })

  await waitForNotation(page)
  const { items } = await getJson<TranscriptionPage>(account, '/transcriptions')
  expect(items).toMatchObject([
    { sourceKind: 'recording', status: 'ready', parts: [{ instrument: 'piano' }] },
  ])
  expect(items[0].durationSec).toBeGreaterThanOrEqual(20)
})
