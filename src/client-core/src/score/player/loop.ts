import { clamp } from '../numbers'
import type { MeasureRange } from '../types'

export const DEFAULT_LOOP_LENGTH = 2

/** Returns a loop of `length` measures from `measureIndex`, cut off at the end of the score. */
export function createLoop(
  measureIndex: number,
  length: number,
  measureCount: number
): MeasureRange {
  const firstMeasureIndex = clamp(measureIndex, 0, measureCount - 1)
  const lastMeasureIndex = Math.min(firstMeasureIndex + length, measureCount) - 1
  return { firstMeasureIndex, lastMeasureIndex }
}

export function getLoopLength(loop: MeasureRange): number {
  return loop.lastMeasureIndex - loop.firstMeasureIndex + 1
}

/** Moves one edge of `loop` to `measureIndex`. An edge that passes the other takes it along. */
export function moveLoopEdge(
  loop: MeasureRange,
  edge: keyof MeasureRange,
  measureIndex: number
): MeasureRange {
  return {
    firstMeasureIndex: Math.min(loop.firstMeasureIndex, measureIndex),
    lastMeasureIndex: Math.max(loop.lastMeasureIndex, measureIndex),
    [edge]: measureIndex,
  }
}
