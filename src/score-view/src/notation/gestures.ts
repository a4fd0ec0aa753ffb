import type { MeasureRange, ScorePress } from '@scorelark/client-core/score'
import { getEventPoint, isAdditivePress } from '../dom'
import { getPartId } from './pageFormat'
import type { SystemList } from './SystemList'

export function listenForPresses(list: SystemList, onPress: (press: ScorePress) => void): void {
  list.page.addEventListener('click', (event) => {
    const hit = list.findHit(getEventPoint(event, list.page))
    if (!hit) return
    onPress({
      tick: hit.notehead?.tick ?? hit.tick,
      partId: getPartId(hit.staff.xmlPartId),
      staff: hit.staff.staff,
      noteId: hit.notehead?.noteId ?? null,
      isAdditive: isAdditivePress(event),
    })
  })
}

interface LoopDragListener {
  onMove(edge: keyof MeasureRange, measureIndex: number): void
  onEnd(): void
}

export function listenForLoopDrags(list: SystemList, listener: LoopDragListener): void {
  const { scroller, page } = list
  let edge: keyof MeasureRange | null = null
  scroller.addEventListener('pointerdown', (event) => {
    const { classList } = event.target as Element
    if (!classList.contains('score-loop-handle')) return
    edge = classList.contains('score-loop-start') ? 'firstMeasureIndex' : 'lastMeasureIndex'
    // The handle is redrawn during the drag. The capture also keeps the final click from the page.
    scroller.setPointerCapture(event.pointerId)
  })
  scroller.addEventListener('pointermove', (event) => {
    const hit = edge && list.findHit(getEventPoint(event, page))
    if (edge && hit) listener.onMove(edge, hit.measure.measureIndex)
  })
  for (const type of ['pointerup', 'pointercancel']) {
    scroller.addEventListener(type, () => {
      if (edge) listener.onEnd()
      edge = null
    })
  }
}

function getTouchDistance({ touches }: TouchEvent): number {
  const [first, second] = touches
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY)
}

/** Scales the page under two fingers, and reports the final scale so that it is engraved anew. */
export function listenForPinches(
  { scroller, page }: SystemList,
  onPinch: (scale: number) => void
): void {
  let pinch: { startDistance: number; scale: number } | null = null
  const updatePinch = (event: TouchEvent) => {
    if (event.touches.length !== 2) return
    pinch ??= { startDistance: getTouchDistance(event), scale: 1 }
    pinch.scale = getTouchDistance(event) / pinch.startDistance
    page.style.transformOrigin = `0 ${scroller.scrollTop}px`
    page.style.transform = `scale(${pinch.scale})`
  }
  const endPinch = () => {
    if (!pinch) return
    page.style.transform = ''
    onPinch(pinch.scale)
    pinch = null
  }
  scroller.addEventListener('touchmove', updatePinch, { passive: true })
  scroller.addEventListener('touchend', endPinch, { passive: true })
  scroller.addEventListener('touchcancel', endPinch, { passive: true })
}
