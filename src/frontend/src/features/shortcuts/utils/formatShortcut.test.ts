import { expect, test } from 'vitest'
import { formatShortcut } from './formatShortcut'

test.each([
  ['MacIntel', '⌘ Shift Z'],
  ['Win32', 'Ctrl Shift Z'],
])('the platform modifier on %s', (platform, expected) => {
  expect(formatShortcut('$mod+Shift+Z', platform)).toBe(expected)
})

test('an arrow key is shown as an arrow', () => {
  expect(formatShortcut('Shift+ArrowUp', 'Win32')).toBe('Shift ↑')
})

test('the plus key is not taken for a separator', () => {
  expect(formatShortcut('+', 'Win32')).toBe('+')
})
