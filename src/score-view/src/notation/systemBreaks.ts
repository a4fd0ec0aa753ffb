import type { MeasureRange } from '@scorelark/client-core/score'

/** The ratio of natural to available width up to which measures are compressed onto one system. */
const MAX_FILL = 1.1
/** The same ratio for systems that are already on screen, so that an edit rarely moves a break. */
const MAX_EDITED_FILL = 1.2
const MAX_MEASURES_PER_SYSTEM = 8

/** Returns the width below which the notes of `system` would collide. */
export function getMinimumWidth(measureWidths: number[], system: MeasureRange): number {
  const widths = measureWidths.slice(system.firstMeasureIndex, system.lastMeasureIndex + 1)
  return widths.reduce((total, width) => total + width, 0) / MAX_EDITED_FILL
}

/** Splits measures into systems that are as evenly filled as possible, the last one included. */
export function breakIntoSystems(measureWidths: number[], systemWidth: number): MeasureRange[] {
  // `best[count]` describes the cheapest layout of the first `count` measures.
  const best = [{ cost: 0, firstMeasureIndex: 0 }]
  for (let count = 1; count <= measureWidths.length; count += 1) {
    best.push({ cost: Infinity, firstMeasureIndex: count - 1 })
    let fill = 0
    for (let first = count - 1; first >= Math.max(0, count - MAX_MEASURES_PER_SYSTEM); first -= 1) {
      fill += measureWidths[first] / systemWidth
      if (fill > MAX_FILL && first < count - 1) break
      const cost = best[first].cost + (1 - fill) ** 2
      if (cost < best[count].cost) best[count] = { cost, firstMeasureIndex: first }
    }
  }
  const systems: MeasureRange[] = []
  for (let count = measureWidths.length; count > 0; count = best[count].firstMeasureIndex) {
    systems.push({ firstMeasureIndex: best[count].firstMeasureIndex, lastMeasureIndex: count - 1 })
  }
  return systems.reverse()
}

export function canKeepSystems(
  systems: MeasureRange[],
  measureWidths: number[],
  systemWidth: number
): boolean {
  const isFitting = (system: MeasureRange) =>
    system.firstMeasureIndex === system.lastMeasureIndex ||
    getMinimumWidth(measureWidths, system) <= systemWidth
  return systems.at(-1)?.lastMeasureIndex === measureWidths.length - 1 && systems.every(isFitting)
}
