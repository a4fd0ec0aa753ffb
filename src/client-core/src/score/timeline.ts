import { clamp, findFloorIndex, interpolateLinearly } from './numbers'
import type { Beat, Measure, MeasureRange, Timeline } from './types'

export const TICKS_PER_QUARTER = 480

export function convertTickToSeconds(timeline: Timeline, tick: number): number {
  return interpolateLinearly(timeline.beats, tick, 'tick', 'timeSec')
}

export function convertSecondsToTick(timeline: Timeline, timeSec: number): number {
  return Math.round(interpolateLinearly(timeline.beats, timeSec, 'timeSec', 'tick'))
}

/** Returns where the cursor is at the player's position, which can be outside the measures. */
export function convertPositionToTick(timeline: Timeline, positionSec: number): number {
  const { measures } = timeline
  // The first beat can precede the audio, where the player cannot go.
  const tick = positionSec > 0 ? convertSecondsToTick(timeline, positionSec) : 0
  return clamp(tick, measures[0].startTick, measures[measures.length - 1].endTick - 1)
}

export function findMeasureAtTick({ measures }: Timeline, tick: number): Measure {
  return measures[findFloorIndex(measures, tick, (measure) => measure.startTick)]
}

export function findMeasureAtTime(timeline: Timeline, timeSec: number): Measure {
  return findMeasureAtTick(timeline, convertPositionToTick(timeline, timeSec))
}

function findBeatIndex(timeline: Timeline, tick: number): number {
  return findFloorIndex(timeline.beats, tick, (beat) => beat.tick)
}

/** Returns the beats of `measure`, including those that precede a pickup. */
export function listMeasureBeats(timeline: Timeline, measure: Measure): Beat[] {
  return timeline.beats.slice(
    findBeatIndex(timeline, measure.downbeatTick),
    findBeatIndex(timeline, measure.endTick)
  )
}

export function containsMeasure(range: MeasureRange, measureIndex: number): boolean {
  return range.firstMeasureIndex <= measureIndex && measureIndex <= range.lastMeasureIndex
}
