import { listRange } from '../../src/score/numbers'
import { EMPTY_REVISION } from '../../src/score/session/state'
import type { Note, Part, Revision, Score } from '../../src/score/types'
import { buildInstrument } from './apiFactories'

export const MEASURE_TICKS = 1920
/** Test scores are in 4/4 at 120 BPM. */
const BEAT_TICKS = 480
const TICKS_PER_SECOND = 960

function buildPart(id: string, displayName: string, tuning: number[] = []): Part {
  const hasTab = tuning.length > 0
  return {
    id,
    instrument: id,
    displayName,
    sourcePartIds: [id],
    confidence: 1,
    hasTab,
    tuning,
    capo: 0,
  }
}

export const INSTRUMENTS = [
  buildInstrument({ code: 'piano', staffCount: 2 }),
  buildInstrument({ code: 'trumpet', family: 'brass', midiProgram: 56, transpositionSemitones: 2 }),
  buildInstrument({ code: 'bass', family: 'bass', midiProgram: 33, fretCount: 24 }),
  buildInstrument({ code: 'drums', family: 'drums' }),
]

/** Each part has its instrument's code as its id. */
const PARTS = [
  buildPart('piano', 'Piano'),
  buildPart('trumpet', 'Trumpet'),
  buildPart('bass', 'Bass', [43, 38, 33, 28]),
  buildPart('drums', 'Drums'),
]

export function buildNote(id: string, overrides: Partial<Note> = {}): Note {
  const { startTick = 0, durationTicks = BEAT_TICKS } = overrides
  return {
    id,
    partId: 'piano',
    pitchMidi: 60,
    startTick,
    durationTicks,
    startSec: startTick / TICKS_PER_SECOND,
    durationSec: durationTicks / TICKS_PER_SECOND,
    spelling: 'C',
    velocity: 80,
    confidence: 1,
    staff: 1,
    voice: 1,
    stringFret: null,
    lyric: null,
    finger: null,
    technique: null,
    ...overrides,
  }
}

export function buildRevision(overrides: Partial<Revision> = {}, measureCount = 8): Revision {
  const timeSignature = { numerator: 4, denominator: 4 }
  const key = { fifths: 0, mode: 'major' } as const
  const measures = listRange(0, measureCount - 1).map((index) => {
    const [startTick, endTick] = [index * MEASURE_TICKS, (index + 1) * MEASURE_TICKS]
    const [startSec, endSec] = [startTick / TICKS_PER_SECOND, endTick / TICKS_PER_SECOND]
    const span = { downbeatTick: startTick, startTick, endTick, startSec, endSec }
    return { index, number: index + 1, timeSignature, key, ...span }
  })
  const beats = listRange(0, 4 * measureCount).map((index) => ({
    tick: index * BEAT_TICKS,
    timeSec: (index * BEAT_TICKS) / TICKS_PER_SECOND,
  }))
  return {
    ...EMPTY_REVISION,
    number: 1,
    durationSec: measures[measureCount - 1].endSec,
    endTick: measureCount * MEASURE_TICKS,
    tempoBpm: 120,
    timeSignature: '4/4',
    beats,
    measures,
    meterChanges: [{ tick: 0, timeSignature }],
    keyChanges: [{ tick: 0, key }],
    parts: PARTS,
    ...overrides,
  }
}

export function buildScore(overrides: Partial<Revision> = {}): Score {
  return { revision: buildRevision(overrides), instruments: INSTRUMENTS }
}
