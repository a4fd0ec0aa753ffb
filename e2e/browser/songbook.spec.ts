import { expect, test, type Page } from '@playwright/test'
import { createAccount, type TestAccount } from '../support/accounts'
import { writeClip, writeSilence } from '../support/clips'
import { JOB_TIMEOUT_MS, submitTranscription } from '../support/transcriptions'
import { getButton, getSongbookTitles, selectMenuItem, selectRadio, signIn } from './helpers'

const CLIP_DURATION_SEC = 6

function submitPianoClip(account: TestAccount, title: string) {
  const file = writeClip('ode_to_joy', CLIP_DURATION_SEC, test.info().outputPath('piano.mp3'))
  return submitTranscription(account, file, {
    title,
    mode: 'single',
    requestedInstruments: ['piano'],
  })
}

function blockSocket(page: Page) {
  return page.routeWebSocket(/socket\.io/, (socket) => socket.close())
}

async function openSongbook(page: Page, titles: string[]) {
  const account = await createAccount('pro')
  for (const title of titles) await submitPianoClip(account, title)
  await signIn(page, account)
  await expect(getSongbookTitles(page)).toHaveText(titles.toReversed())
  return account
}

test('a search ignores case and accents', async ({ page }) => {
  await openSongbook(page, ['Für Elise', 'Waltz'])

  await page.getByRole('searchbox').fill('FUR')

  await expect(getSongbookTitles(page)).toHaveText(['Für Elise'])
})

test('Show more appends the next page', async ({ page }) => {
  // An event would restart the list's request.
  await blockSocket(page)
  await openSongbook(page, ['Minuet', 'Waltz'])
  await page.route('/transcriptions', (route) =>
    route.continue({ url: `${route.request().url()}?limit=1` })
  )
  await page.reload()
  await expect(getSongbookTitles(page)).toHaveText(['Waltz'])

  await getButton(page, 'Show more').click()

  await expect(getSongbookTitles(page)).toHaveText(['Waltz', 'Minuet'])
})

test('the status filter follows a job that fails while it is selected', async ({ page }) => {
  const account = await openSongbook(page, ['Waltz'])
  await selectRadio(page, 'Failed')
  await expect(page.getByText('Nothing matches')).toBeVisible()

  const file = writeSilence(CLIP_DURATION_SEC, test.info().outputPath('silence.mp3'))
  await submitTranscription(account, file, { title: 'Silence', mode: 'multi' })

  await expect(getSongbookTitles(page)).toHaveText(['Silence'], { timeout: JOB_TIMEOUT_MS })
})

test('without a socket, polling updates the badge', async ({ page }) => {
  await blockSocket(page)
  // Reports the job as queued once, however fast the worker is.
  await page.route(
    '/transcriptions',
    async (route) => {
      const json = await (await route.fetch()).json()
      json.items[0].status = 'queued'
      await route.fulfill({ json })
    },
    { times: 1 }
  )

  await openSongbook(page, ['Waltz'])

  await expect(page.getByRole('listitem')).toContainText('Ready', { timeout: JOB_TIMEOUT_MS })
})

test('a renamed title is shown as plain text', async ({ page }) => {
  const title = '<b>Étude</b> & {{co}} $t(appName)'
  await openSongbook(page, ['Waltz'])

  await selectMenuItem(page, 'More actions for Waltz', 'Rename')
  await page.getByRole('textbox', { name: 'Title' }).fill(title)
  await page.keyboard.press('Enter')

  await expect(getSongbookTitles(page)).toHaveText([title])
  await expect(getButton(page, `More actions for ${title}`)).toBeVisible()
})

test('a deletion removes only its own row', async ({ page }) => {
  await openSongbook(page, ['Minuet', 'Waltz'])

  await selectMenuItem(page, 'More actions for Waltz', 'Delete')
  await getButton(page.getByRole('alertdialog'), 'Delete').click()

  await expect(getSongbookTitles(page)).toHaveText(['Minuet'])
})

test('offline, the songbook can be searched but takes no new transcription', async ({
  page,
  context,
}) => {
  await openSongbook(page, ['Minuet', 'Waltz'])

  await context.setOffline(true)
  await page.getByRole('searchbox').fill('min')

  await expect(page.getByText('You’re offline')).toBeVisible()
  await expect(getSongbookTitles(page)).toHaveText(['Minuet'])
  await expect(page.getByRole('link', { name: 'New transcription' })).toBeDisabled()
})
