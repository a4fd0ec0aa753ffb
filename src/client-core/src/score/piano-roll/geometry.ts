import type { NoteOffset } from '../editor/noteOperations'
import { formatPitch } from '../pitches'
import { clamp } from '../numbers'
import { getPartColor, isDrumPart, listVisibleParts } from '../parts'
import type { ScorePress } from '../protocol'
import { TICKS_PER_QUARTER } from '../timeline'
import type { MeasureRange, Note, Revision, Score } from '../types'
import { listRows, type RollRow } from './rows'

/** Coordinates are points from the top left corner of the whole roll, which starts at tick 0. */
export interface RollPoint {
  x: number
  y: number
}

export interface RollRectangle extends RollPoint {
  width: number
  height: number
}

export interface RollLayout {
  revision: Revision
  /** The pitches from the highest down, then a lane for each drum. */
  rows: RollRow[]
  rowHeight: number
  tickWidth: number
  width: number
  height: number
  /** The visible parts by id. */
  parts: Map<string, { name: string; color: string; isDrums: boolean }>
}

export const ROLL_KEYBOARD_WIDTH = 52
export const ROLL_BLACK_KEY_WIDTH = 28
export const ROLL_RULER_HEIGHT = 24

const QUARTER_WIDTH = 40
const MIN_ROW_HEIGHT = 7
const MIN_DRUM_ROW_HEIGHT = 9
const MAX_ROW_HEIGHT = 20
const MAX_ZOOMED_ROW_HEIGHT = 26
const MIN_NOTE_WIDTH = 4
const MAX_DRUM_TICKS = TICKS_PER_QUARTER / 4
const MIN_LABELLED_NOTE = { width: 26, height: 12 }

export function buildRollLayout(
  score: Score,
  hiddenPartIds: string[],
  zoom: number,
  viewportHeight: number
): RollLayout {
  const { revision } = score
  const parts = new Map(
    listVisibleParts(revision, hiddenPartIds).map((part) => [
      part.id,
      {
        name: part.displayName,
        color: getPartColor(score, part),
        isDrums: isDrumPart(score, part),
      },
    ])
  )
  const rows = listRows(revision.notes, parts, viewportHeight / MAX_ROW_HEIGHT)
  const fittingHeight = viewportHeight / rows.length
  const minHeight = rows.at(-1)?.kind === 'drum' ? MIN_DRUM_ROW_HEIGHT : MIN_ROW_HEIGHT
  const zoomedHeight = Math.min(zoom * Math.max(fittingHeight, minHeight), MAX_ZOOMED_ROW_HEIGHT)
  const rowHeight = Math.max(fittingHeight, zoomedHeight)
  const tickWidth = (zoom * QUARTER_WIDTH) / TICKS_PER_QUARTER
  const size = { width: revision.endTick * tickWidth, height: rows.length * rowHeight }
  return { revision, rows, rowHeight, tickWidth, parts, ...size }
}

export function getNoteRectangle(layout: RollLayout, note: Note): RollRectangle {
  const isDrum = layout.parts.get(note.partId)?.isDrums
  const rowIndex = isDrum
    ? layout.rows.findLastIndex((row) => row.pitchMidi === note.pitchMidi)
    : layout.rows[0].pitchMidi - note.pitchMidi
  const durationTicks = isDrum ? Math.min(note.durationTicks, MAX_DRUM_TICKS) : note.durationTicks
  return {
    x: note.startTick * layout.tickWidth,
    y: rowIndex * layout.rowHeight,
    width: Math.max(MIN_NOTE_WIDTH, durationTicks * layout.tickWidth),
    height: layout.rowHeight,
  }
}

/** Returns the name to print inside a note, or null where it would not fit. */
export function getNoteLabel(layout: RollLayout, note: Note): string | null {
  const isLargeEnough =
    layout.rowHeight >= MIN_LABELLED_NOTE.height &&
    note.durationTicks * layout.tickWidth >= MIN_LABELLED_NOTE.width
  const isPitched = !layout.parts.get(note.partId)?.isDrums
  return isLargeEnough && isPitched ? formatPitch(note.pitchMidi, note.spelling) : null
}

/** Returns the notes of the visible parts that reach into the interval from `left` to `right`. */
export function listNotesBetween(layout: RollLayout, left: number, right: number): Note[] {
  const [startTick, endTick] = [left / layout.tickWidth, right / layout.tickWidth]
  return layout.revision.notes.filter(
    (note) =>
      note.startTick <= endTick &&
      note.startTick + note.durationTicks > startTick &&
      layout.parts.has(note.partId)
  )
}

export function isSounding(note: Note, tick: number): boolean {
  return note.startTick <= tick && tick < note.startTick + note.durationTicks
}

export interface GridLine {
  x: number
  /** Set on a barline. */
  measureNumber: number | undefined
}

export function listGridLines(layout: RollLayout, left: number, right: number): GridLine[] {
  const { revision, tickWidth } = layout
  const isVisible = (tick: number) => left <= tick * tickWidth && tick * tickWidth <= right
  const measures = revision.measures.filter((measure) => isVisible(measure.downbeatTick))
  return revision.beats
    .filter((beat) => isVisible(beat.tick))
    .map(({ tick }) => ({
      x: tick * tickWidth,
      measureNumber: measures.find((measure) => measure.downbeatTick === tick)?.number,
    }))
}

/** Returns the note nearest to `point`, if one is within `tolerance` of it. */
export function findNoteAt(layout: RollLayout, point: RollPoint, tolerance: number): Note | null {
  let nearest: { note: Note | null; distance: number } = { note: null, distance: tolerance }
  for (const note of listNotesBetween(layout, point.x - tolerance, point.x + tolerance)) {
    const { x, y, width, height } = getNoteRectangle(layout, note)
    const distance = Math.hypot(
      point.x - clamp(point.x, x, x + width),
      point.y - clamp(point.y, y, y + height)
    )
    if (distance <= nearest.distance) nearest = { note, distance }
  }
  return nearest.note
}

export function buildRollPress(
  layout: RollLayout,
  point: RollPoint,
  tolerance: number
): ScorePress {
  const noteId = findNoteAt(layout, point, tolerance)?.id ?? null
  return { tick: point.x / layout.tickWidth, partId: null, staff: null, noteId, isAdditive: false }
}

export function getLoopInterval(
  layout: RollLayout,
  loop: MeasureRange
): { x: number; width: number } {
  const { measures } = layout.revision
  const x = measures[loop.firstMeasureIndex].startTick * layout.tickWidth
  return { x, width: measures[loop.lastMeasureIndex].endTick * layout.tickWidth - x }
}

export function findRowAt({ rows, rowHeight }: RollLayout, y: number): RollRow {
  return rows[clamp(Math.floor(y / rowHeight), 0, rows.length - 1)]
}

/** Converts the translation of a dragged note, or of its end, to whole rows and steps. */
export function convertDragToOffset(
  layout: RollLayout,
  translation: RollPoint,
  stepTicks: number,
  isResizing: boolean
): Required<NoteOffset> {
  const ticks = stepTicks * Math.round(translation.x / layout.tickWidth / stepTicks)
  if (isResizing) return { semitones: 0, startTicks: 0, durationTicks: ticks }
  const semitones = -Math.round(translation.y / layout.rowHeight)
  return { semitones, startTicks: ticks, durationTicks: 0 }
}
