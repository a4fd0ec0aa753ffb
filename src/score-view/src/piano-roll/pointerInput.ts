import {
  buildRollPress,
  convertDragToOffset,
  findNoteAt,
  findRowAt,
  getNoteRectangle,
  type NoteOffset,
  type RollLayout,
  type RollPoint,
  type ScoreSession,
} from '@scorelark/client-core/score'
import { isAdditivePress } from '../dom'

const HIT_TOLERANCE_PX = 4
const RESIZE_HANDLE_PX = 6

interface RollSurface {
  getLayout(): RollLayout
  getPoint(event: MouseEvent): RollPoint
  setDragOffset(offset: Required<NoteOffset> | null): void
}

/** A click selects or seeks. In the editor, a drag moves or resizes and a double click adds. */
export function listenForPointer(
  canvas: HTMLElement,
  session: ScoreSession,
  { getLayout, getPoint, setDragOffset }: RollSurface
): void {
  let drag: { start: RollPoint; isResizing: boolean } | null = null
  let isClickHandled = false

  function findDragTarget(event: PointerEvent) {
    const point = getPoint(event)
    const note = findNoteAt(getLayout(), point, HIT_TOLERANCE_PX)
    if (!note || !session.store.getState().isEditing || event.pointerType === 'touch') return null
    const { x, width } = getNoteRectangle(getLayout(), note)
    return { note, point, isResizing: point.x > x + Math.max(width / 2, width - RESIZE_HANDLE_PX) }
  }

  function getDragOffset(event: PointerEvent) {
    if (!drag) return null
    const { x, y } = getPoint(event)
    const translation = { x: x - drag.start.x, y: y - drag.start.y }
    const { stepTicks } = session.store.getState()
    return convertDragToOffset(getLayout(), translation, stepTicks, drag.isResizing)
  }

  canvas.addEventListener('pointerdown', (event) => {
    const target = isAdditivePress(event) ? null : findDragTarget(event)
    isClickHandled = false
    if (!target) return
    drag = { start: target.point, isResizing: target.isResizing }
    canvas.setPointerCapture(event.pointerId)
    isClickHandled = !session.store.getState().selectedNoteIds.includes(target.note.id)
    if (isClickHandled) session.selection.selectNote(target.note)
  })
  canvas.addEventListener('pointermove', (event) => {
    if (drag) return setDragOffset(getDragOffset(event))
    const target = findDragTarget(event)
    const dragCursor = target?.isResizing ? 'ew-resize' : 'grab'
    canvas.style.cursor = target ? dragCursor : ''
  })
  canvas.addEventListener('pointerup', (event) => {
    const offset = getDragOffset(event)
    if (!offset || !Object.values(offset).some(Boolean)) return
    isClickHandled = true
    session.noteActions.offset(offset)
  })
  canvas.addEventListener('lostpointercapture', () => {
    drag = null
    setDragOffset(null)
  })
  canvas.addEventListener('click', (event) => {
    if (isClickHandled) return
    const press = buildRollPress(getLayout(), getPoint(event), HIT_TOLERANCE_PX)
    session.selection.handlePress({ ...press, isAdditive: isAdditivePress(event) })
  })
  canvas.addEventListener('dblclick', (event) => {
    const [layout, point] = [getLayout(), getPoint(event)]
    if (findNoteAt(layout, point, 0)) return
    session.noteActions.addNoteInRow(findRowAt(layout, point.y), point.x / layout.tickWidth)
  })
}
