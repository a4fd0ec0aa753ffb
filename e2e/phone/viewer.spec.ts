import { resolve } from 'node:path'
import { pathToFileURL } from 'node:url'
import { expect, test, type Page } from '@playwright/test'
import { ROOT_DIRECTORY } from '../support/stack'
import { waitForStems } from '../support/transcriptions'
import { getButton } from './app'
import { createScore, getMeasureNumber, getNotation, openScore, selectView } from './viewerApp'
import {
  getTrebleFraction,
  probeAudioOutput,
  takeAudioSamples,
  type AudioSample,
} from './viewerAudio'

const MAX_BASS_TREBLE_FRACTION = 1e-3
const MIN_BAND_TREBLE_FRACTION = 5e-3

async function toggleBassSolo(page: Page) {
  await getButton(page, 'Parts').click()
  await page.getByRole('switch', { name: 'Solo Bass Guitar' }).click()
  await getButton(page, 'Close').click()
}

test('acceptance 8: in each view of a band score, a soloed bass sounds alone and is highlighted in time', async ({
  page,
}) => {
  const score = await createScore('when_the_saints')
  const bassPart = score.revision.parts.find((part) => part.instrument === 'bass_guitar')
  const bassNotes = score.revision.notes.filter((note) => note.partId === bassPart?.id)
  await probeAudioOutput(page)
  await openScore(page, score)
  const [scoreFrame] = page.mainFrame().childFrames()
  await selectView(page, 'TAB')
  await expect(getNotation(page).locator('.score-engraving .vf-tabnote').first()).toBeVisible()
  await selectView(page, 'Piano Roll')
  await toggleBassSolo(page)
  // The loop keeps the music going for as long as a slow machine needs.
  await page.getByRole('switch', { name: 'Loop' }).click()

  await getButton(page, 'Play').click()

  const samples: AudioSample[] = []
  const countNotesHeardInTime = async () => {
    samples.push(...(await takeAudioSamples(scoreFrame)))
    return bassNotes.filter(({ id, pitchMidi }) =>
      samples.some(
        (sample) =>
          sample.highlightedNoteIds.includes(id) &&
          sample.strongestPitchMidi % 12 === pitchMidi % 12
      )
    ).length
  }
  await expect.poll(countNotesHeardInTime, { timeout: 90_000 }).toBeGreaterThanOrEqual(2)
  const highlightedIds = samples.flatMap((sample) => sample.highlightedNoteIds)
  expect(bassNotes.map(({ id }) => id)).toEqual(expect.arrayContaining(highlightedIds))
  expect(getTrebleFraction(samples)).toBeLessThan(MAX_BASS_TREBLE_FRACTION)

  await toggleBassSolo(page)
  const measureTreble = async () => getTrebleFraction(await takeAudioSamples(scoreFrame))
  await expect.poll(measureTreble).toBeGreaterThan(MIN_BAND_TREBLE_FRACTION)
})

test('a backing track plays at the chosen tempo and stays within the loop', async ({ page }) => {
  const score = await createScore('amazing_grace')
  await waitForStems(score.account, score.id)
  const starts: { positionSec: number; rate: number }[] = []
  await page.exposeFunction('recordStart', (positionSec: number, rate: number) =>
    starts.push({ positionSec, rate })
  )
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      Reflect.get(window, 'recordStart')(this.currentTime, this.playbackRate)
      return play.call(this)
    }
  })
  await openScore(page, score)
  await page.getByRole('switch', { name: 'Loop' }).click()
  await getButton(page, 'Start the loop a measure later').click()
  await getButton(page, 'Tempo').click()
  await page.getByRole('radio', { name: '150%' }).click()
  await getButton(page, 'Close').click()
  await getButton(page, 'Listen to').click()
  await page.getByRole('radio', { name: 'Without Flute' }).click()

  await getButton(page, 'Play').click()

  await expect.poll(() => starts.length, { timeout: 90_000 }).toBeGreaterThanOrEqual(2)
  const { startSec, endSec } = score.revision.measures[1]
  for (const { positionSec, rate } of starts) {
    expect(rate).toBe(1.5)
    expect(positionSec).toBeGreaterThan(startSec - 0.01)
    expect(positionSec).toBeLessThan(endSec + 0.01)
  }
})

test('a terminated WebView comes back at the tapped measure', async ({ page }) => {
  await openScore(page, await createScore('when_the_saints'))
  const system = getNotation(page).locator('.score-system').nth(4)
  await system.scrollIntoViewIfNeeded()
  await expect(system.locator('.score-engraving')).toBeAttached()
  await system.click()
  await expect.poll(() => getMeasureNumber(page)).toBeGreaterThan(1)
  const measureNumber = await getMeasureNumber(page)
  const detachment = page.waitForEvent('framedetached')

  await page.locator('iframe').evaluate((frame) => frame.setAttribute('src', 'about:blank'))

  await detachment
  await expect(getNotation(page).locator('.score-cursor')).toBeInViewport()
  await expect(getNotation(page).locator('.score-system').first()).not.toBeInViewport()
  expect(await getMeasureNumber(page)).toBe(measureNumber)
})

test('the score page sounds a note from file://, as it must on a phone', async ({ page }) => {
  await probeAudioOutput(page)
  await page.addInitScript(() =>
    Object.assign(window, { ReactNativeWebView: { postMessage() {} } })
  )
  await page.goto(
    pathToFileURL(resolve(ROOT_DIRECTORY, 'src/score-view/dist/score/index.html')).href
  )
  const command = { type: 'audition', patch: { midiProgram: 0, isDrums: false }, pitchMidi: 69 }

  const auditionNote = async () => {
    // This is how Android delivers a message.
    await page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command)
    )
    return (await takeAudioSamples(page.mainFrame())).map((sample) => sample.strongestPitchMidi)
  }

  await expect.poll(auditionNote, { timeout: 90_000 }).toContain(69)
})
