import {
  buildRollPress,
  convertDragToOffset,
  findNoteAt,
  findRowAt,
  getNoteRectangle,
  MAX_ZOOM,
  MIN_ZOOM,
  useScoreSession,
  useScoreState,
  useSelectedNotes,
  type RollLayout,
  type RollPoint,
  type RollRectangle,
} from '@scorelark/client-core/score'
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler'
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { RollScroll } from './useRollScroll'

/** How far from a note a finger may land, in points. */
const TOUCH_TOLERANCE = 14
const RESIZE_HANDLE_WIDTH = 8

/** The translation of the selected notes, or of their ends, while they are dragged. */
export interface NoteDrag extends RollPoint {
  isResizing: boolean
}

function findDrag(rectangles: RollRectangle[], point: RollPoint): NoteDrag | null {
  'worklet'
  for (const { x, y, width, height } of rectangles) {
    const isHit =
      Math.abs(point.x - x - width / 2) <= width / 2 + TOUCH_TOLERANCE &&
      Math.abs(point.y - y - height / 2) <= height / 2 + TOUCH_TOLERANCE
    const handleX = x + Math.max(width - RESIZE_HANDLE_WIDTH, 0.75 * width)
    if (isHit) return { x: 0, y: 0, isResizing: point.x > handleX }
  }
  return null
}

/** A pan scrolls. In the editor, one that starts on a selected note drags the selection. */
function useRollPan(layout: RollLayout, scroll: RollScroll, drag: SharedValue<NoteDrag | null>) {
  const { noteActions } = useScoreSession()
  const isEditing = useScoreState((state) => state.isEditing)
  const stepTicks = useScoreState((state) => state.stepTicks)
  const rectangles = useSelectedNotes()
    .filter((note) => isEditing && layout.parts.has(note.partId))
    .map((note) => getNoteRectangle(layout, note))
  const { x, y, maxX, maxY, userScrollTimeMs } = scroll
  // The gesture's own translation leaves out the distance that it took to activate.
  const touchStart = useSharedValue({ x: 0, y: 0 })
  const { rowHeight } = layout
  const stepWidth = stepTicks * layout.tickWidth

  function commitDrag(finished: NoteDrag) {
    noteActions.offset(convertDragToOffset(layout, finished, stepTicks, finished.isResizing))
    drag.set(null)
  }

  return usePanGesture({
    testID: 'roll-pan',
    maxPointers: 1,
    onBegin: (event) => {
      cancelAnimation(x)
      cancelAnimation(y)
      touchStart.set({ x: event.x, y: event.y })
      drag.set(findDrag(rectangles, { x: event.x + x.get(), y: event.y + y.get() }))
    },
    onUpdate: (event) => {
      const current = drag.get()
      userScrollTimeMs.set(Date.now())
      if (current) {
        drag.set({
          x: stepWidth * Math.round((event.x - touchStart.get().x) / stepWidth),
          y: rowHeight * Math.round((event.y - touchStart.get().y) / rowHeight),
          isResizing: current.isResizing,
        })
      } else {
        x.set(clamp(x.get() - event.changeX, 0, maxX))
        y.set(clamp(y.get() - event.changeY, 0, maxY))
      }
    },
    onDeactivate: (event) => {
      const current = drag.get()
      if (current) return scheduleOnRN(commitDrag, current)
      x.set(withDecay({ velocity: -event.velocityX, clamp: [0, maxX] }))
      y.set(withDecay({ velocity: -event.velocityY, clamp: [0, maxY] }))
    },
  })
}

function useRollPinch({ pinchScale }: RollScroll) {
  const session = useScoreSession()
  const zoom = useScoreState((state) => state.rollZoom)

  function commitZoom(scale: number) {
    session.setZoom(zoom * scale)
    if (session.store.getState().rollZoom === zoom) pinchScale.set(1)
  }

  return usePinchGesture({
    onUpdate: (event) => pinchScale.set(clamp(event.scale, MIN_ZOOM / zoom, MAX_ZOOM / zoom)),
    onDeactivate: () => scheduleOnRN(commitZoom, pinchScale.get()),
  })
}

export function useRollGesture(
  layout: RollLayout,
  scroll: RollScroll
): { gesture: ComposedGesture; drag: SharedValue<NoteDrag | null> } {
  const { selection, noteActions } = useScoreSession()
  const drag = useSharedValue<NoteDrag | null>(null)
  const { x, y } = scroll

  function pressAt(point: RollPoint) {
    selection.handlePress(buildRollPress(layout, point, TOUCH_TOLERANCE))
  }

  function addNoteAt(point: RollPoint) {
    if (findNoteAt(layout, point, 0)) pressAt(point)
    else noteActions.addNoteInRow(findRowAt(layout, point.y), point.x / layout.tickWidth)
  }

  const tap = useTapGesture({
    testID: 'roll-tap',
    onActivate: (event) => scheduleOnRN(pressAt, { x: event.x + x.get(), y: event.y + y.get() }),
  })
  const longPress = useLongPressGesture({
    testID: 'roll-long-press',
    onActivate: (event) => scheduleOnRN(addNoteAt, { x: event.x + x.get(), y: event.y + y.get() }),
  })
  const pan = useRollPan(layout, scroll, drag)
  return { gesture: useCompetingGestures(useRollPinch(scroll), pan, tap, longPress), drag }
}
