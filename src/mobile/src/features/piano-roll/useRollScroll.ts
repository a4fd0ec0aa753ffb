import {
  getNoteRectangle,
  selectCursorTick,
  useScoreSession,
  useSelectedNotes,
  type RollLayout,
} from '@scorelark/client-core/score'
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/** Where the roll keeps the playhead, as a fraction of its width. */
export const PLAYHEAD_FRACTION = 0.3
/** Notes are mounted in steps of this width, from one step before the viewport to two after it. */
const TILE_WIDTH = 160

export interface Size {
  width: number
  height: number
}

export interface RollScroll extends Size {
  x: SharedValue<number>
  y: SharedValue<number>
  initialX: number
  maxX: number
  maxY: number
  /** Scales the drawing during a pinch, until the layout has the new zoom. */
  pinchScale: SharedValue<number>
  /** When the user last scrolled, as a `Date.now()` value. */
  userScrollTimeMs: SharedValue<number>
}

export function useRollScroll(layout: RollLayout, { width, height }: Size): RollScroll {
  const { store } = useScoreSession()
  const maxX = Math.max(0, layout.width - width)
  const maxY = Math.max(0, layout.height - height)
  const [initialX] = useState(() => {
    const cursorX = selectCursorTick(store.getState()) * layout.tickWidth
    return clamp(cursorX - PLAYHEAD_FRACTION * width, 0, maxX)
  })
  const scroll = {
    x: useSharedValue(initialX),
    y: useSharedValue(maxY / 2),
    pinchScale: useSharedValue(1),
    userScrollTimeMs: useSharedValue(0),
    initialX,
    maxX,
    maxY,
    width,
    height,
  }
  useKeepCenter(layout, scroll)
  useRevealSelection(layout, scroll)
  return scroll
}

/** Keeps the middle of the viewport on the same beat and pitch when the zoom changes. */
function useKeepCenter({ tickWidth, rowHeight }: RollLayout, scroll: RollScroll) {
  const { x, y, pinchScale, maxX, maxY, width, height } = scroll
  const previousScale = useRef({ tickWidth, rowHeight })
  useLayoutEffect(() => {
    const centerX = ((x.get() + width / 2) * tickWidth) / previousScale.current.tickWidth
    const centerY = ((y.get() + height / 2) * rowHeight) / previousScale.current.rowHeight
    previousScale.current = { tickWidth, rowHeight }
    x.set(clamp(centerX - width / 2, 0, maxX))
    y.set(clamp(centerY - height / 2, 0, maxY))
    pinchScale.set(1)
  }, [tickWidth, rowHeight, x, y, pinchScale, maxX, maxY, width, height])
}

function useRevealSelection(layout: RollLayout, { x, y, maxX, maxY, width, height }: RollScroll) {
  const note = useSelectedNotes().at(-1)
  const revealNote = useEffectEvent(() => {
    if (!note || !layout.parts.has(note.partId)) return
    const rectangle = getNoteRectangle(layout, note)
    if (rectangle.x + rectangle.width <= x.get() || rectangle.x >= x.get() + width) {
      x.set(clamp(rectangle.x - PLAYHEAD_FRACTION * width, 0, maxX))
    }
    if (rectangle.y < y.get() || rectangle.y + rectangle.height > y.get() + height) {
      y.set(clamp(rectangle.y - height / 2, 0, maxY))
    }
  })
  useEffect(() => revealNote(), [note, height])
}

/** Returns the horizontal interval to draw, which changes only once per tile of scrolling. */
export function useDrawnInterval({ x, initialX, width }: RollScroll): {
  left: number
  right: number
} {
  const [tileIndex, setTileIndex] = useState(Math.floor(initialX / TILE_WIDTH))
  useAnimatedReaction(
    () => Math.floor(x.get() / TILE_WIDTH),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setTileIndex, index)
    }
  )
  return { left: (tileIndex - 1) * TILE_WIDTH, right: (tileIndex + 2) * TILE_WIDTH + width }
}
