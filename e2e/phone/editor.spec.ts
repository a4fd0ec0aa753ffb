import { expect, test, type Page } from '@playwright/test'
import * as browserApp from '../browser/helpers'
import { BROWSER_URL, TESTED_CLIENTS } from '../support/stack'
import { getCurrentRevision } from '../support/transcriptions'
import { getButton } from './app'
import { readExportedPitches, sortPitches } from './editorExports'
import {
  createScore,
  getCenter,
  getMeasureNumber,
  getNotation,
  openScore,
  selectView,
  type TestScore,
} from './viewerApp'

interface NoteFields {
  pitchMidi: number
  startTick: number
  durationTicks?: number
}

/** Replaces the transcribed notes, so that a test's expectations do not depend on the model. */
async function replaceNotes({ account, id, revision }: TestScore, notes: NoteFields[]) {
  const defaults = { type: 'putNote', partId: revision.parts[0].id, staff: 1, durationTicks: 480 }
  const operations = [
    ...revision.notes.map((note) => ({ type: 'deleteNote', id: note.id })),
    { type: 'setKey', key: { fifths: 0, mode: 'major' } },
    ...notes.map((note, index) => ({ ...defaults, id: `x${index}`, ...note })),
  ]
  await account.api.post(`/transcriptions/${id}/revisions`, {
    data: { baseRevisionNumber: 1, operations },
  })
}

/** Creates a piano score whose only notes are E4 and then G4. */
async function createTwoNoteScore() {
  const score = await createScore('ode_to_joy')
  await replaceNotes(score, [
    { pitchMidi: 64, startTick: 0 },
    { pitchMidi: 67, startTick: 480 },
  ])
  return score
}

async function raiseFirstNote(page: Page) {
  await getButton(page, 'Edit').click()
  await getButton(page, 'Next note').click()
  await getButton(page, 'Raise a semitone').click()
}

async function saveEdits(page: Page, expectedNumber: number) {
  await getButton(page, 'Save').click()
  await expect(page.getByText(`Saved as revision ${expectedNumber}`)).toBeVisible()
}

test('acceptance 9: a raised note is saved as the next revision and is in the MIDI export', async ({
  page,
}) => {
  const score = await createScore('ode_to_joy')
  const [note] = score.revision.notes
  const expectedPitches = await readExportedPitches(score, 'midi')
  expectedPitches[expectedPitches.indexOf(note.pitchMidi)] += 1
  await openScore(page, score)
  await selectView(page, 'Piano Roll')
  const { x, y } = await getCenter(page.getByTestId(`note-${note.id}`))
  await page.touchscreen.tap(x, y)
  await getButton(page, 'Edit').click()

  await getButton(page, 'Raise a semitone').click()
  await saveEdits(page, 2)

  expect((await getCurrentRevision(score.account, score.id)).number).toBe(2)
  expect(await readExportedPitches(score, 'midi')).toEqual(sortPitches(expectedPitches))
})

test('notation, tap label, piano roll and exports agree on an edited pitch', async ({ page }) => {
  const score = await createTwoNoteScore()
  await openScore(page, score)
  const system = getNotation(page).locator('.score-system').first()
  const countStepsAboveBottomLine = () =>
    system.evaluate((element) => {
      const getCenterY = (box: DOMRect) => box.y + box.height / 2
      const lines = [...element.querySelectorAll('.vf-stave > path')].slice(0, 5)
      const [topY, , , , bottomY] = lines.map((line) => getCenterY(line.getBoundingClientRect()))
      const noteY = getCenterY(element.querySelector('.vf-notehead')!.getBoundingClientRect())
      return Math.round((8 * (bottomY - noteY)) / (bottomY - topY))
    })

  await raiseFirstNote(page)

  // The bottom line of the treble staff is E4. The notation changes before the save.
  await expect.poll(countStepsAboveBottomLine).toBe(1)
  await saveEdits(page, 3)
  await selectView(page, 'Piano Roll')
  const [f4, g4] = [
    await getCenter(page.getByTestId('note-x0')),
    await getCenter(page.getByTestId('note-x1')),
  ]
  const c4 = await getCenter(page.getByTestId('piano-roll').getByText('C4'))
  expect((c4.y - f4.y) / ((f4.y - g4.y) / 2)).toBeCloseTo(5, 0)
  await page.touchscreen.tap(f4.x, f4.y)
  await expect(page.getByTestId('note-label')).toContainText('F4 · Piano')
  for (const format of ['midi', 'musicxml', 'guitarpro'] as const) {
    expect(await readExportedPitches(score, format), format).toEqual([65, 67])
  }
})

test('a tie and the cursor cross from one chunk and system into the next', async ({ page }) => {
  const score = await createScore('ode_to_joy')
  const { measures } = score.revision
  await replaceNotes(score, [{ pitchMidi: 72, startTick: 0, durationTicks: measures[8].endTick }])
  await openScore(page, score)
  const notation = getNotation(page)
  await getButton(page, 'Edit').click()
  await getButton(page, 'Next note').click()

  const noteheads = notation.locator('.score-selected')
  await expect(noteheads).toHaveCount(9)
  const wholeTieCount = await notation.locator('.score-engraving .vf-stavetie').count()
  const halfTieCount = await notation.locator('.score-half-tie').count()
  expect(halfTieCount).toBeGreaterThan(0)
  expect(wholeTieCount + halfTieCount / 2).toBe(8)

  await getButton(page, 'Play').click()
  await expect.poll(() => getMeasureNumber(page), { timeout: 90_000 }).toBeGreaterThan(4)
  const getSecondSystemTop = async () =>
    (await notation.locator('.score-system').nth(1).boundingBox())!.y
  const getCursorOffset = async () =>
    (await notation.locator('.score-cursor').boundingBox())!.y - (await getSecondSystemTop())
  await expect.poll(getCursorOffset).toBeGreaterThan(0)
})

test('a chord typed loosely is engraved in its proper form', async ({ page }) => {
  await openScore(page, await createScore('greensleeves'))
  await getButton(page, 'Edit').click()
  await getButton(page, 'Chord symbol').click()

  await page.getByLabel('Chord', { exact: true }).fill('bb7')
  await getButton(page, 'Done').click()

  await expect(getNotation(page).locator('.score-system').first()).toContainText('B♭7')
})

test('edits made on the phone and in the browser at once are both kept', async ({
  page,
  browser,
}) => {
  test.skip(!TESTED_CLIENTS.includes('browser'), 'SCORELARK_CLIENTS leaves out the browser version')
  const score = await createTwoNoteScore()
  const desktop = await browser.newPage({
    baseURL: BROWSER_URL,
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
  })
  await browserApp.signIn(desktop, score.account, `/transcriptions/${score.id}`)
  await Promise.all([browserApp.waitForNotation(desktop), openScore(page, score)])
  await raiseFirstNote(page)
  for (const key of ['e', 'ArrowRight', 'ArrowRight', 'ArrowUp']) await desktop.keyboard.press(key)
  await saveEdits(desktop, 3)

  await getButton(page, 'Save').click()
  await expect(page.getByText('This score was changed somewhere else')).toBeVisible()
  await saveEdits(page, 4)

  const { notes } = await getCurrentRevision(score.account, score.id)
  expect(notes.map((note) => note.pitchMidi)).toEqual([65, 68])
  await desktop.close()
})
