import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildTitleFromFileName, buildTitleFromVideo, titleSchema } from './titles'

test.each([
  ['Für Elise.MP3', 'Für Elise'],
  ['Fu\u0308r Elise.mp3', 'Für Elise'],
  ['ode_to__joy.mp3', 'ode to joy'],
  ['さくら さくら.mp3', 'さくら さくら'],
  ['Op. 27 No. 2', 'Op. 27 No. 2'],
  ['.mp3', 'Untitled'],
  [null, 'Untitled'],
])('the file %j is titled %j', (fileName, expected) => {
  expect(buildTitleFromFileName(fileName)).toBe(expected)
})

test('a video title loses promotional labels but keeps other brackets', () => {
  expect(buildTitleFromVideo('Greensleeves (Live) [Official Video] (HD)')).toBe(
    'Greensleeves (Live)'
  )
})

test('every prefilled title is valid', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (name) => {
      expect(titleSchema.safeParse(buildTitleFromFileName(name)).success).toBe(true)
    })
  )
})

test('an emoji counts as one character', () => {
  expect(titleSchema.safeParse('🎻'.repeat(80)).success).toBe(true)
})

test.each([
  [' \n', 'Enter a title.'],
  ['a'.repeat(81), 'Use 80 characters or fewer.'],
])('the title %j is refused', (title, expectedMessage) => {
  expect(titleSchema.safeParse(title).error?.issues[0].message).toBe(expectedMessage)
})
