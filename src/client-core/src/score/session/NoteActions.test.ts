import { expect, test } from 'vitest'
import { openEditor } from '../../../dev/testing/openScoreSession'
import { buildNote, MEASURE_TICKS } from '../../../dev/testing/scoreFactories'
import { selectNotes } from './state'

test('next note climbs a chord, then stays on its staff', async () => {
  const { session, getState } = await openEditor([
    buildNote('root'),
    buildNote('third', { pitchMidi: 64 }),
    buildNote('leftHand', { startTick: 240, staff: 2 }),
    buildNote('later', { startTick: 480 }),
  ])

  session.selection.selectAdjacent(1)
  expect(getState().selectedNoteIds).toEqual(['third'])
  session.selection.selectAdjacent(1)
  expect(getState().selectedNoteIds).toEqual(['later'])
})

test('stepping through uncertain notes starts over after the last', async () => {
  const notes = [buildNote('uncertain', { confidence: 0.3 }), buildNote('sure', { startTick: 480 })]
  const { session, getState } = await openEditor(notes)
  session.selection.selectNote(notes[1])

  session.selection.selectNextUncertain()

  expect(getState().selectedNoteIds).toEqual(['uncertain'])
})

test('a measure moves to the other hand in one undo step', async () => {
  const notes = [0, 480, MEASURE_TICKS].map((startTick) =>
    buildNote(`n${startTick}`, { startTick })
  )
  const { session, getState, getNotes } = await openEditor(notes)
  session.selection.selectMeasure()

  session.noteActions.change(() => ({ staff: 2 }))

  expect(getNotes().map((note) => note.staff)).toEqual([2, 2, 1])
  expect(getState().editor.past).toHaveLength(1)
})

test('a changed pitch is sounded', async () => {
  const { session, commands } = await openEditor([buildNote('n1')])

  session.noteActions.offset({ semitones: -1 })

  expect(commands.at(-1)).toMatchObject({ type: 'audition', pitchMidi: 59 })
})

test('raising a drum note moves it to the next drum of the kit', async () => {
  const hiHat = buildNote('n1', { partId: 'drums', pitchMidi: 42 })
  const { session, getNotes } = await openEditor([hiHat])

  session.noteActions.offset({ semitones: 1 })

  expect(getNotes()[0].pitchMidi).toBe(46)
})

test.each([{ startTicks: -120 }, { durationTicks: -480 }])(
  'an impossible offset %o is no edit',
  async (offset) => {
    const { session, getState } = await openEditor([buildNote('n1')])

    session.noteActions.offset(offset)

    expect(getState().editor.present.operations).toEqual([])
  }
)

test('a lyric keeps the string, and a new pitch leaves it to the server', async () => {
  const note = buildNote('n1', {
    partId: 'bass',
    pitchMidi: 45,
    stringFret: { string: 2, fret: 7 },
  })
  const { session, getState } = await openEditor([note])

  session.noteActions.change(() => ({ lyric: 'la' }))
  session.noteActions.offset({ semitones: 1 })

  expect(getState().editor.present.operations).toMatchObject([{ string: 2 }, { string: null }])
})

test('an added note follows the selected one and takes the selection', async () => {
  const { session, getState } = await openEditor([buildNote('n1', { pitchMidi: 67 })])

  session.noteActions.addNote()

  expect(selectNotes(getState())).toMatchObject([{ pitchMidi: 67, startTick: 480 }])
})

test('without a selection, a note is added where the notation was pressed', async () => {
  const { session, getState } = await openEditor([buildNote('n1')])
  const press = { tick: 960, partId: 'bass', staff: 1, noteId: null, isAdditive: false }
  session.receiveEvent({ type: 'pressed', press })

  session.noteActions.addNote()

  expect(selectNotes(getState())).toMatchObject([{ partId: 'bass', startTick: 960 }])
})
