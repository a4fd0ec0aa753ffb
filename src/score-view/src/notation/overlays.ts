import { containsMeasure, type MeasureRange } from '@scorelark/client-core/score'
import { createDiv, setPixelStyle } from '../dom'
import type { MeasureBox } from './geometry'
import type { System } from './SystemList'

/** How far the cursor and the loop reach beyond the outer staves. */
export const OVERHANG_PX = 8

export interface Overlays {
  selectedNoteIds: Set<string>
  uncertainNoteIds: Set<string>
  loop: MeasureRange | null
}

function drawNoteMarks({ noteheads }: MeasureBox, noteIds: Set<string>, className: string) {
  return noteheads
    .filter((notehead) => noteIds.has(notehead.noteId))
    .map((notehead) => {
      const mark = createDiv(`score-note-mark ${className}`)
      setPixelStyle(mark, { left: notehead.x, top: notehead.y })
      return mark
    })
}

function drawLoopRegion(measure: MeasureBox, loop: MeasureRange): HTMLElement {
  const region = createDiv('score-loop')
  setPixelStyle(region, {
    left: measure.left,
    top: measure.top - OVERHANG_PX,
    width: measure.right - measure.left,
    height: measure.bottom - measure.top + 2 * OVERHANG_PX,
  })
  if (measure.measureIndex === loop.firstMeasureIndex) {
    createDiv('score-loop-handle score-loop-start', region)
  }
  if (measure.measureIndex === loop.lastMeasureIndex) {
    createDiv('score-loop-handle score-loop-end', region)
  }
  return region
}

/** Replaces the loop region and the note highlights of `system`. */
export function drawOverlays({ element, engraving }: System, overlays: Overlays): void {
  if (!engraving) return
  element.querySelector(':scope > .score-overlays')?.remove()
  const layer = createDiv('score-overlays', element)
  for (const measure of engraving.measures) {
    if (overlays.loop && containsMeasure(overlays.loop, measure.measureIndex)) {
      layer.append(drawLoopRegion(measure, overlays.loop))
    }
    layer.append(
      ...drawNoteMarks(measure, overlays.uncertainNoteIds, 'score-uncertain'),
      ...drawNoteMarks(measure, overlays.selectedNoteIds, 'score-selected')
    )
  }
}
