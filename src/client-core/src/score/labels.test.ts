import { expect, test } from 'vitest'
import { buildNote, buildScore } from '../../dev/testing/scoreFactories'
import { describeNotes } from './labels'
import { formatKey, formatPitch } from './pitches'

test.each([
  [60, 'C', 'C4'],
  [60, 'B#', 'B♯3'],
  [59, 'Cb', 'C♭4'],
  [70, 'Bb', 'B♭4'],
  [21, 'Bbb', 'B♭♭0'],
])('MIDI %i spelled %s is %s', (pitchMidi, spelling, expected) => {
  expect(formatPitch(pitchMidi, spelling)).toBe(expected)
})

test.each([
  [-7, 'major', 'C♭ major'],
  [-3, 'minor', 'C minor'],
  [7, 'minor', 'A♯ minor'],
] as const)('%i fifths in %s is %s', (fifths, mode, expected) => {
  expect(formatKey({ fifths, mode })).toBe(expected)
})

test('a label gives pitch, part, measure, beat, time and length', () => {
  expect(describeNotes(buildScore(), [buildNote('n1', { startTick: 2640 })])).toEqual({
    title: 'C4 · Piano',
    detail: 'Measure 2, beat 2.5 · 0:02.7 · 0.50 s',
  })
})

test.each([
  ['trumpet', 60, 'C4 concert · Trumpet'],
  ['drums', 38, 'Snare · Drums'],
])('a note of the %s is named as its player needs it', (partId, pitchMidi, expected) => {
  expect(describeNotes(buildScore(), [buildNote('n1', { partId, pitchMidi })])?.title).toBe(
    expected
  )
})
