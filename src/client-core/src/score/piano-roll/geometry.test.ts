import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildNote, buildScore } from '../../../dev/testing/scoreFactories'
import {
  buildRollLayout,
  convertDragToOffset,
  findNoteAt,
  findRowAt,
  getNoteRectangle,
  listNotesBetween,
} from './geometry'

const VIEWPORT_HEIGHT = 400

const noteLists = fc
  .uniqueArray(
    fc.record({
      partId: fc.constantFrom('piano', 'drums'),
      pitchMidi: fc.integer({ min: 21, max: 108 }),
      startTick: fc.nat(10_000),
      durationTicks: fc.integer({ min: 60, max: 4000 }),
    }),
    { selector: ({ partId, pitchMidi }) => `${partId}${pitchMidi}`, minLength: 1 }
  )
  .map((fieldsList) => fieldsList.map((fields, index) => buildNote(`n${index}`, fields)))

test('the middle of each drawn note hits that note, in the row of its pitch', () => {
  fc.assert(
    fc.property(noteLists, fc.constantFrom(0.6, 1, 2.4), (notes, zoom) => {
      const layout = buildRollLayout(buildScore({ notes }), [], zoom, VIEWPORT_HEIGHT)

      for (const note of notes) {
        const { x, y, width, height } = getNoteRectangle(layout, note)
        const center = { x: x + width / 2, y: y + height / 2 }
        expect(findNoteAt(layout, center, 14)).toBe(note)
        expect(findRowAt(layout, center.y).pitchMidi).toBe(note.pitchMidi)
      }
    })
  )
})

test('an interval has the visible notes that reach into it', () => {
  const notes = [
    buildNote('before'),
    buildNote('held', { durationTicks: 5000 }),
    buildNote('hidden', { startTick: 4000, partId: 'bass' }),
    buildNote('after', { startTick: 9000 }),
  ]
  const layout = buildRollLayout(buildScore({ notes }), ['bass'], 1, VIEWPORT_HEIGHT)

  const drawnNotes = listNotesBetween(layout, 3000 * layout.tickWidth, 6000 * layout.tickWidth)

  expect(drawnNotes.map(({ id }) => id)).toEqual(['held'])
})

test('a drag snaps to rows and steps', () => {
  const layout = buildRollLayout(buildScore(), [], 1, VIEWPORT_HEIGHT)
  const translation = { x: 250 * layout.tickWidth, y: -1.9 * layout.rowHeight }

  const offset = convertDragToOffset(layout, translation, 120, false)

  expect(offset).toEqual({ semitones: 2, startTicks: 240, durationTicks: 0 })
})
