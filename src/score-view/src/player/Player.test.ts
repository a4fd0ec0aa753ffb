import {
  estimatePositionSec,
  listRange,
  type PlayerSettings,
  type ScoreViewEvent,
  type SequenceNote,
} from '@scorelark/client-core/score'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { buildRevision } from '../../../client-core/dev/testing/scoreFactories'
import { DEFAULT_SETTINGS, Player } from './Player'
import type { Channel, ScheduledNote, Synthesizer } from './Synthesizer'

/** A chromatic scale from middle C, one note on each beat of 0.5 s, in measures of 2 s. */
const SCALE = listRange(0, 31).map((beat): SequenceNote => [
  beat / 2,
  beat / 2 + 0.4,
  60 + beat,
  80,
])
const SECOND_MEASURE = { firstMeasureIndex: 1, lastMeasureIndex: 1 }

class FakeSynthesizer implements Synthesizer {
  readonly outputLatency = 0
  readonly mutedById = new Map<string, boolean>()
  readonly activate = vi.fn(async () => {})
  readonly deactivate = vi.fn()
  private notes: ScheduledNote[] = []

  get currentTime() {
    return Date.now() / 1000
  }

  setMuted({ id }: Channel, isMuted: boolean) {
    this.mutedById.set(id, isMuted)
  }

  scheduleNote(note: ScheduledNote) {
    this.notes.push(note)
  }

  cancelNotes() {
    this.notes = this.notes.filter((note) => note.startTime < this.currentTime)
  }

  listStartedNotes(channelId: string) {
    return this.notes.filter(
      (note) => note.channel.id === channelId && note.startTime < this.currentTime
    )
  }
}

function createPlayer(settings: Partial<PlayerSettings> = {}, notes = SCALE) {
  const synthesizer = new FakeSynthesizer()
  const events: ScoreViewEvent[] = []
  const player = new Player(synthesizer, (event) => events.push(event))
  const setSettings = (changes: Partial<PlayerSettings>) =>
    player.setSettings({ ...DEFAULT_SETTINGS, ...settings, ...changes })
  player.setTimeline(buildRevision())
  player.setSequence([{ id: 'scale', midiProgram: 0, isDrums: false, notes }])
  setSettings({})
  return {
    player,
    synthesizer,
    setSettings,
    getStatus: () => events.filter((event) => event.type === 'statusChanged').at(-1)!.status,
    listPitches: () => synthesizer.listStartedNotes('scale').map((note) => note.pitchMidi),
    listTrackStarts: () => events.filter((event) => event.type === 'playTrack'),
    async playFor(durationSec: number) {
      await player.play()
      vi.advanceTimersByTime(1000 * durationSec)
    },
  }
}

function listIntervals(notes: ScheduledNote[]): number[] {
  return notes
    .slice(1)
    .map((note, index) => Number((note.startTime - notes[index].startTime).toFixed(3)))
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }))
afterEach(() => void vi.useRealTimers())

test('every note plays once, and playback pauses at the end', async () => {
  const { playFor, listPitches, getStatus } = createPlayer()

  await playFor(20)

  expect(listPitches()).toEqual(listRange(60, 91))
  expect(getStatus()).toMatchObject({ state: 'paused', positionSec: expect.closeTo(16) })
})

test('half speed doubles the intervals and keeps the pitches', async () => {
  const { playFor, listPitches, synthesizer } = createPlayer({ rate: 0.5 })

  await playFor(3)

  expect(listPitches()).toEqual([60, 61, 62])
  expect(listIntervals(synthesizer.listStartedNotes('scale'))).toEqual([1, 1])
})

test('a loop repeats its measure without a gap', async () => {
  const { playFor, listPitches, synthesizer } = createPlayer({ loop: SECOND_MEASURE })

  await playFor(5)

  expect(listPitches()).toEqual([64, 65, 66, 67, 64, 65, 66, 67, 64, 65])
  expect(new Set(listIntervals(synthesizer.listStartedNotes('scale')))).toEqual(new Set([0.5]))
})

test('a note played just before a barline belongs to the next measure of a loop', async () => {
  const earlyNotes = [1.97, 3.97].map((startSec, index): SequenceNote => [
    startSec,
    startSec + 0.1,
    60 + index,
    80,
  ])
  const { playFor, listPitches } = createPlayer({ loop: SECOND_MEASURE }, earlyNotes)

  await playFor(3)

  expect(listPitches()).toEqual([60, 60])
})

test('a seek into a long note sounds the rest of it', async () => {
  const { player, playFor, listPitches } = createPlayer({}, [[0, 8, 48, 80]])
  player.seek(4)

  await playFor(1)

  expect(listPitches()).toEqual([48])
})

test('a count-in before beat 4 counts a measure and three beats, in tempo', async () => {
  const { player, playFor, synthesizer } = createPlayer({ hasCountIn: true })
  player.seek(1.5)

  await playFor(3.7)

  const notes = ['countIn', 'scale'].flatMap((id) => synthesizer.listStartedNotes(id))
  expect(notes.map((note) => note.pitchMidi)).toEqual([76, 77, 77, 77, 76, 77, 77, 63])
  expect(new Set(listIntervals(notes))).toEqual(new Set([0.5]))
})

test('mutes and the metronome change without restarting a note', async () => {
  const { playFor, setSettings, synthesizer, listPitches } = createPlayer()
  await playFor(0.7)

  setSettings({ hasMetronome: true, silentChannelIds: ['scale'] })
  await playFor(0.3)

  expect(Object.fromEntries(synthesizer.mutedById)).toEqual({ metronome: false, scale: true })
  expect(listPitches()).toEqual([60, 61])
})

test('a track takes over from the notes at the same position and rate', async () => {
  const { playFor, setSettings, listPitches, listTrackStarts } = createPlayer({ rate: 0.5 })
  await playFor(2.56)

  setSettings({ trackId: 'original' })
  await playFor(2)

  expect(listTrackStarts()).toMatchObject([{ positionSec: expect.closeTo(1.25), rate: 0.5 }])
  expect(listPitches()).toEqual([60, 61, 62])
})

test('a track returns to the start of the loop', async () => {
  const { playFor, listTrackStarts } = createPlayer({ trackId: 'original', loop: SECOND_MEASURE })

  await playFor(5)

  expect(listTrackStarts()).toMatchObject(Array(3).fill({ positionSec: expect.closeTo(2) }))
})

test('the position follows a track that started late', async () => {
  const { player, playFor, getStatus } = createPlayer({ trackId: 'original' })
  await playFor(1)

  player.syncTrack(1, 0.7, Date.now())

  expect(estimatePositionSec(getStatus())).toBeCloseTo(0.7)
})

test("a track's report from before a seek is ignored", async () => {
  const { player, playFor, getStatus } = createPlayer({ trackId: 'original' })
  await playFor(1)
  player.seek(10)
  await playFor(0.56)

  player.syncTrack(1, 1, Date.now())

  expect(estimatePositionSec(getStatus())).toBeCloseTo(10.5)
})

test('a pause while the sounds load cancels the start', async () => {
  const { player, getStatus } = createPlayer()

  const start = player.play()
  player.pause()
  await start

  expect(getStatus().state).toBe('paused')
})

test('playback can be tried again after the synthesizer failed to load', async () => {
  const { playFor, synthesizer, getStatus } = createPlayer()
  synthesizer.activate.mockRejectedValueOnce(new Error('No audio device'))

  await playFor(0)
  expect(getStatus().state).toBe('paused')
  await playFor(0)
  expect(getStatus().state).toBe('playing')
})
