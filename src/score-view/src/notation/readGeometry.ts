import { TICKS_PER_QUARTER, type Measure } from '@scorelark/client-core/score'
import type {
  GraphicalMeasure,
  GraphicalMusicSheet,
  GraphicalStaffEntry,
  GraphicalVoiceEntry,
  VexFlowGraphicalNote,
} from 'opensheetmusicdisplay'
import type { MeasureBox, Notehead, StaffBox } from './geometry'
import { findNoteTag, type NoteTag } from './noteTags'

const VEXFLOW_STEM_DOWN = -1
/** Staff spaces between the start of a measure's box and its first note. */
const NOTE_CLEARANCE = 1.4

interface Context {
  measure: Measure
  tags: NoteTag[]
  /** OpenSheetMusicDisplay measures in staff spaces. */
  staffSpacePx: number
}

function readTick(entry: GraphicalStaffEntry, { measure }: Context): number {
  const wholeNoteCount = entry.relInMeasureTimestamp.RealValue
  return measure.startTick + Math.round(4 * TICKS_PER_QUARTER * wholeNoteCount)
}

function readStaff(staffMeasure: GraphicalMeasure, { staffSpacePx }: Context): StaffBox {
  const staff = staffMeasure.ParentStaff
  const top = staffMeasure.PositionAndShape.AbsolutePosition.y
  return {
    xmlPartId: staff.ParentInstrument.IdString,
    staff: staff.ParentInstrument.Staves.indexOf(staff) + 1,
    top: staffSpacePx * top,
    bottom: staffSpacePx * (top + staffMeasure.ParentStaffLine.StaffHeight),
  }
}

function readNoteheads(chord: GraphicalVoiceEntry, context: Context): Notehead[] {
  const notes = chord.notes as VexFlowGraphicalNote[]
  const heights = notes.map((note) => note.PositionAndShape.AbsolutePosition.y)
  const centerY = (Math.min(...heights) + Math.max(...heights)) / 2
  return notes.flatMap((note) => {
    const tag = findNoteTag(context.tags, note.sourceNote.NoteheadColorXml)
    if (!tag) return []
    const { x, y } = note.PositionAndShape.AbsolutePosition
    const isStemDown = note.vfnote[0].getStemDirection() === VEXFLOW_STEM_DOWN
    return {
      ...tag,
      x: context.staffSpacePx * x,
      y: context.staffSpacePx * y,
      tick: readTick(chord.parentStaffEntry, context),
      isTieAbove: notes.length > 1 ? y < centerY : isStemDown,
    }
  })
}

function readMeasure(staffMeasures: GraphicalMeasure[], context: Context): MeasureBox {
  const { measure, staffSpacePx } = context
  const { AbsolutePosition: position, Size: size } = staffMeasures[0].PositionAndShape
  const notesLeft = staffSpacePx * (position.x + staffMeasures[0].beginInstructionsWidth)
  const right = staffSpacePx * (position.x + size.width)
  const staves = staffMeasures.map((staffMeasure) => readStaff(staffMeasure, context))
  // A measure rest is centred, so it says nothing about the position of the downbeat.
  const entries = staffMeasures
    .filter((staffMeasure) => !staffMeasure.hasOnlyRests)
    .flatMap((staffMeasure) => staffMeasure.staffEntries)
    .filter((entry) => entry.graphicalVoiceEntries.length > 0)

  const xByTick = new Map([
    [measure.startTick, notesLeft + staffSpacePx],
    [measure.endTick, right],
  ])
  for (const entry of entries) {
    xByTick.set(readTick(entry, context), staffSpacePx * entry.PositionAndShape.AbsolutePosition.x)
  }
  const columns = [...xByTick].map(([tick, x]) => ({ tick, x })).sort((a, b) => a.tick - b.tick)
  const left = Math.min(notesLeft, columns[0].x - NOTE_CLEARANCE * staffSpacePx)
  return {
    measureIndex: measure.index,
    left: Math.max(left, staffSpacePx * position.x),
    right,
    top: staves[0].top,
    bottom: staves[staves.length - 1].bottom,
    columns,
    staves,
    noteheads: entries
      .flatMap((entry) => entry.graphicalVoiceEntries)
      .flatMap((chord) => readNoteheads(chord, context)),
  }
}

/** Copies the positions out of a rendered `sheet`, so that its objects can be freed. */
export function readGeometry(
  sheet: GraphicalMusicSheet,
  measures: Measure[],
  tags: NoteTag[],
  staffSpacePx: number
): MeasureBox[] {
  const boxes = measures.map((measure, offset) =>
    readMeasure(sheet.MeasureList[offset], { measure, tags, staffSpacePx })
  )
  // The cursor crosses a barline at an even pace, towards the next measure's first note.
  boxes.slice(1).forEach((nextBox, offset) => {
    const { columns, top, right } = boxes[offset]
    if (nextBox.top !== top) return
    nextBox.left = right
    columns[columns.length - 1].x = nextBox.columns[0].x
  })
  return boxes
}
