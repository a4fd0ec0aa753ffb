import { clamp, interpolateLinearly } from '@scorelark/client-core/score'
import type { NoteTag } from './noteTags'

/** Coordinates are pixels from the top left corner of the system's drawing. */
export interface Point {
  x: number
  y: number
}

export interface Notehead extends Point, NoteTag {
  tick: number
  isTieAbove: boolean
}

export interface StaffBox {
  xmlPartId: string
  staff: number
  top: number
  bottom: number
}

export interface MeasureBox {
  measureIndex: number
  /** Where the notes begin, after any clef, key and time signature. */
  left: number
  right: number
  top: number
  bottom: number
  /** The horizontal position of each onset, followed by that of the end of the measure. */
  columns: { tick: number; x: number }[]
  staves: StaffBox[]
  noteheads: Notehead[]
}

export interface Hit {
  measure: MeasureBox
  staff: StaffBox
  tick: number
  notehead: Notehead | undefined
}

const NOTE_HIT_RADIUS_PX = 22

function findNearest<Item>(items: Item[], getDistance: (item: Item) => number): Item {
  return items.reduce(
    (best, item) => (getDistance(item) < getDistance(best) ? item : best),
    items[0]
  )
}

function getIntervalDistance(value: number, start: number, end: number): number {
  return Math.abs(value - clamp(value, start, end))
}

export function findHit(measures: MeasureBox[], { x, y }: Point): Hit {
  const getRowDistance = (box: MeasureBox | StaffBox) => getIntervalDistance(y, box.top, box.bottom)
  const rowTop = findNearest(measures, getRowDistance).top
  const row = measures.filter((box) => box.top === rowTop)
  const measure = findNearest(row, (box) => getIntervalDistance(x, box.left, box.right))
  const getNoteDistance = (notehead: Point) => Math.hypot(notehead.x - x, notehead.y - y)
  const nearNoteheads = row
    .flatMap((box) => box.noteheads)
    .filter((notehead) => getNoteDistance(notehead) <= NOTE_HIT_RADIUS_PX)
  return {
    measure,
    staff: findNearest(measure.staves, getRowDistance),
    tick: findNearest(measure.columns.slice(0, -1), (column) => Math.abs(column.x - x)).tick,
    notehead: findNearest(nearNoteheads, getNoteDistance),
  }
}

export function getCursorX({ columns, left, right }: MeasureBox, tick: number): number {
  const x = interpolateLinearly(columns, tick, 'tick', 'x')
  return clamp(x, left, Math.max(right, columns[columns.length - 1].x))
}
