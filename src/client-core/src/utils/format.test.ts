import fc from 'fast-check'
import { afterEach, expect, test, vi } from 'vitest'
import { formatClock, formatDate, formatEta, parseClock } from './format'

afterEach(() => void vi.useRealTimers())

test.each([
  [-1, '0:00'],
  [59.99, '0:59'],
  [65, '1:05'],
  [3665, '1:01:05'],
])('%d s is shown as %s', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(expected)
})

test.each(['1:30', '01:30', '0:01:30', '90', ' 1 : 30 ', '1.30', '1,30', '１：３０'])(
  '%j is read as 90 s',
  (text) => {
    expect(parseClock(text)).toBe(90)
  }
)

test.each(['', '1:', '1:75', '1.5', '-1:00', '1e3', 'soon'])('%j is not a time', (text) => {
  expect(parseClock(text)).toBeNull()
})

test('a formatted time is read back unchanged', () => {
  fc.assert(
    fc.property(fc.nat({ max: 100_000 }), (totalSec) => {
      expect(parseClock(formatClock(totalSec))).toBe(totalSec)
    })
  )
})

test.each([
  [1, 'Almost done'],
  [23, 'About 25 s left'],
  [58, 'About 1 min left'],
  [375, 'About 6 min left'],
])('an estimate of %i s reads %j', (etaSec, expected) => {
  expect(formatEta(etaSec)).toBe(expected)
})

test.each([
  ['2020-03-10T09:05', 'Today, 09:05'],
  ['2020-03-09T23:59', 'Yesterday'],
  ['2020-01-08T12:00', '8 Jan'],
  ['2019-12-24T12:00', '24 Dec 2019'],
])('on 10 March 2020, %s reads %j', (timestamp, expected) => {
  vi.setSystemTime('2020-03-10T12:00')

  expect(formatDate(timestamp)).toBe(expected)
})
