import {
  convertSecondsToTick,
  findMeasureAtTick,
  listMeasureBeats,
  listRange,
  type SequenceChannel,
  type SequenceNote,
  type Timeline,
} from '@scorelark/client-core/score'

const HIGH_WOOD_BLOCK = 76
const LOW_WOOD_BLOCK = 77
const CLICK_SEC = 0.05

export const METRONOME_CHANNEL = { id: 'metronome', midiProgram: 0, isDrums: true }
export const COUNT_IN_CHANNEL = { ...METRONOME_CHANNEL, id: 'countIn' }

function buildClick(timeSec: number, isDownbeat: boolean): SequenceNote {
  return isDownbeat
    ? [timeSec, timeSec + CLICK_SEC, HIGH_WOOD_BLOCK, 127]
    : [timeSec, timeSec + CLICK_SEC, LOW_WOOD_BLOCK, 105]
}

export function buildMetronome({ beats, measures }: Timeline): SequenceChannel {
  const downbeatTicks = new Set(measures.map((measure) => measure.downbeatTick))
  const notes = beats
    .slice(0, -1)
    .map((beat) => buildClick(beat.timeSec, downbeatTicks.has(beat.tick)))
  return { ...METRONOME_CHANNEL, notes }
}

/** Counts one full measure, then the beats of the current measure that precede `positionSec`. */
export function buildCountIn(timeline: Timeline, positionSec: number): SequenceNote[] {
  const tick = convertSecondsToTick(timeline, positionSec)
  const measure = findMeasureAtTick(timeline, tick)
  const beatCount = listMeasureBeats(timeline, measure).length
  const beatTicks = (measure.endTick - measure.downbeatTick) / beatCount
  const tickSec = (measure.endSec - measure.startSec) / (measure.endTick - measure.startTick)
  const elapsedBeats = (tick - measure.downbeatTick) / beatTicks
  return listRange(-beatCount, Math.ceil(elapsedBeats) - 1).map((beatOffset) =>
    buildClick(
      positionSec + (beatOffset - elapsedBeats) * beatTicks * tickSec,
      beatOffset % beatCount === 0
    )
  )
}
