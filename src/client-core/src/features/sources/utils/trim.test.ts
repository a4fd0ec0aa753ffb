import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildDefaultTrim, formatTrim, parseTrim } from './trim'

const VIDEO_DURATION_SEC = 900

test('1:00 to 3:00 selects two minutes', () => {
  expect(parseTrim({ startText: '1:00', endText: '3:00' }, VIDEO_DURATION_SEC)).toEqual({
    trim: { startSec: 60, endSec: 180 },
    problem: null,
  })
})

test.each([
  ['3:00', '1:00', 'The end has to come after the start.'],
  ['10:00', '16:00', 'The video ends at 15:00.'],
  ['0:00', '10:01', 'The limit is 10 minutes.'],
  ['1:00', '1:02', 'at least 3 seconds'],
  ['', '1:00', 'Enter a time like 1:30.'],
])('%j to %j is refused with %j', (startText, endText, expectedMessage) => {
  expect(parseTrim({ startText, endText }, VIDEO_DURATION_SEC).problem).toContain(expectedMessage)
})

test('the default trim starts at the position in the link', () => {
  expect(buildDefaultTrim(VIDEO_DURATION_SEC, 90)).toEqual({ startSec: 90, endSec: 690 })
})

test('the default trim is valid for every video of at least 3 s', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 3, max: 86_400 }),
      fc.nat({ max: 90_000 }),
      (durationSec, startSec) => {
        const trimText = formatTrim(buildDefaultTrim(durationSec, startSec))

        expect(parseTrim(trimText, durationSec).problem).toBeNull()
      }
    )
  )
})

test('any text gives a span that a slider can show', () => {
  const text = fc.oneof(fc.string(), fc.nat({ max: 2000 }).map(String))
  fc.assert(
    fc.property(text, text, (startText, endText) => {
      const { startSec, endSec } = parseTrim({ startText, endText }, VIDEO_DURATION_SEC).trim
      const bounds = [0, startSec, endSec, VIDEO_DURATION_SEC]

      expect(bounds).toEqual(bounds.toSorted((first, second) => first - second))
    })
  )
})
