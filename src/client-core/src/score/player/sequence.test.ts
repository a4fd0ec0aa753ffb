import { expect, test } from 'vitest'
import { buildNote, buildScore } from '../../../dev/testing/scoreFactories'
import { listSilentChannelIds } from './mix'
import { buildSequence } from './sequence'

const pedalMarks = [{ partId: 'piano', startSec: 0.1, endSec: 2, startTick: 0, endTick: 1920 }]

test('the pedal holds a note until it lifts', () => {
  const [rightHand] = buildSequence(buildScore({ notes: [buildNote('n1')], pedalMarks }))

  expect(rightHand.notes).toEqual([[0, 2, 60, 80]])
})

test('a held note ends where its key is struck again', () => {
  const notes = [buildNote('n1'), buildNote('n2', { startTick: 960 })]

  const [rightHand] = buildSequence(buildScore({ notes, pedalMarks }))

  expect(rightHand.notes.map(([, endSec]) => endSec)).toEqual([1, 2])
})

test('a solo of the left hand leaves only its notes audible, even if it is muted', () => {
  const notes = [
    buildNote('n1'),
    buildNote('n2', { staff: 2, pitchMidi: 48 }),
    buildNote('n3', { partId: 'bass' }),
  ]
  const score = buildScore({ notes })
  const silentIds = listSilentChannelIds(score, {
    soloedChannelIds: ['piano:2'],
    mutedChannelIds: ['piano:2'],
  })

  const audibleChannels = buildSequence(score).filter(({ id }) => !silentIds.includes(id))

  expect(audibleChannels.flatMap((channel) => channel.notes)).toEqual([[0, 0.5, 48, 80]])
})

test('the solo of a removed part silences nothing', () => {
  const mix = { soloedChannelIds: ['removed:1'], mutedChannelIds: [] }

  expect(listSilentChannelIds(buildScore(), mix)).toEqual([])
})
