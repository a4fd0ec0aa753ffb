import { expect, test, type Page } from '@playwright/test'
import { getCurrentRevision } from '../support/transcriptions'
import {
  getButton,
  getHeading,
  getSongbookTitles,
  openScore,
  selectMenuItem,
  waitForNotation,
} from './helpers'

async function openEditor(page: Page) {
  const { account, id } = await openScore(page, 'pro', 'ode_to_joy')
  const getRevision = () => getCurrentRevision(account, id)
  const original = await getRevision()
  await getButton(page, 'Edit').click()

  /** The pitch change of each note that differs from the first revision. */
  async function listPitchChanges() {
    const originalPitches = new Map(original.notes.map((note) => [note.id, note.pitchMidi]))
    const { notes } = await getRevision()
    return notes.map((note) => note.pitchMidi - originalPitches.get(note.id)!).filter(Boolean)
  }

  return { account, id, getRevision, listPitchChanges }
}

async function raiseFirstNote(page: Page) {
  await page.keyboard.press('ArrowRight')
  await expect(getButton(page, 'Raise a semitone')).toBeEnabled()
  await page.keyboard.press('ArrowUp')
  await expect(getButton(page, 'Undo')).toBeEnabled()
}

async function saveEdits(page: Page) {
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Edit')).toBeVisible()
}

test('a clicked note is raised and saved with the keyboard', async ({ page }) => {
  const { listPitchChanges } = await openEditor(page)

  await page.locator('.score-engraving .vf-notehead').first().click({ force: true })
  await expect(page.locator('.score-selected')).toBeVisible()
  await page.keyboard.press('ArrowUp')
  await page.keyboard.press('ControlOrMeta+s')

  await expect.poll(listPitchChanges).toEqual([1])
})

test('undo takes back only the last edit', async ({ page }) => {
  const { listPitchChanges } = await openEditor(page)
  await raiseFirstNote(page)
  await page.keyboard.press('Shift+ArrowUp')

  await page.keyboard.press('ControlOrMeta+z')
  await saveEdits(page)

  expect(await listPitchChanges()).toEqual([1])
})

test('a chord that is still being typed is included in the save', async ({ page }) => {
  const { getRevision } = await openEditor(page)
  await page.getByRole('tab', { name: 'Chords' }).click()

  await page.getByLabel('Chord symbol').clear()
  await page.keyboard.type('c-7')
  await saveEdits(page)

  const { chords } = await getRevision()
  expect(chords.map((chord) => chord.symbol)).toContain('Cm7')
})

test('a correction changes the time signature of the whole score', async ({ page }) => {
  const { getRevision } = await openEditor(page)
  await page.getByRole('tab', { name: 'Score' }).click()

  await selectMenuItem(page, 'Time signature', '5/4')
  await expect(getButton(page, 'Time signature 5/4')).toBeVisible()
  await saveEdits(page)

  expect((await getRevision()).timeSignature).toBe('5/4')
})

test('an edit survives a save from another device', async ({ page }) => {
  const { account, id, getRevision, listPitchChanges } = await openEditor(page)
  await raiseFirstNote(page)
  const data = {
    baseRevisionNumber: 1,
    operations: [{ type: 'setComposer', composer: 'Beethoven' }],
  }
  const revisionsPath = `/transcriptions/${id}/revisions`
  // The other device saves just before this save arrives.
  await page.route(
    revisionsPath,
    async (route) => {
      await account.api.post(revisionsPath, { data })
      await route.continue()
    },
    { times: 1 }
  )

  await getButton(page, 'Save').click()
  await expect(page.getByText('This score was changed somewhere else.')).toBeVisible()
  await saveEdits(page)

  expect((await getRevision()).composer).toBe('Beethoven')
  expect(await listPitchChanges()).toEqual([1])
})

test('restoring the first revision takes back a saved edit', async ({ page }) => {
  const { getRevision, listPitchChanges } = await openEditor(page)
  await raiseFirstNote(page)
  await saveEdits(page)

  await selectMenuItem(page, 'More actions', 'Revisions')
  await getButton(page, 'Restore').click()

  await expect.poll(async () => (await getRevision()).number).toBe(3)
  expect(await listPitchChanges()).toEqual([])
})

test('the browser’s Back button asks before it discards edits', async ({ page }) => {
  await openScore(page, 'pro', 'ode_to_joy')
  await page.getByRole('link', { name: 'Back to songbook' }).click()
  await getSongbookTitles(page).click()
  await waitForNotation(page)
  await getButton(page, 'Edit').click()
  await raiseFirstNote(page)

  await page.evaluate(() => history.back())
  await getButton(page.getByRole('alertdialog'), 'Discard').click()

  await expect(getHeading(page, 'Songbook')).toBeVisible()
})

test('without the Navigation API, the back arrow asks before it discards edits', async ({
  page,
}) => {
  await page.addInitScript(() => Object.defineProperty(window, 'navigation', { value: undefined }))
  await openEditor(page)
  await raiseFirstNote(page)

  await page.getByRole('link', { name: 'Back to songbook' }).click()
  await getButton(page.getByRole('alertdialog'), 'Discard').click()

  await expect(getHeading(page, 'Songbook')).toBeVisible()
})

test('the chord field follows playback, and pauses it for typing', async ({ page }) => {
  await openEditor(page)
  await page.getByRole('tab', { name: 'Chords' }).click()
  await getButton(page, 'Play').click()
  await expect(page.getByText(/^Measure [2-9], beat/)).toBeVisible({ timeout: 90_000 })

  await page.getByLabel('Chord symbol').focus()

  await expect(getButton(page, 'Play')).toBeVisible()
})
