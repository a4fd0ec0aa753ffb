import { SEMITONES_PER_OCTAVE } from '../pitches'
import { getInstrument, isDrumPart, isTransposingPart, listVisibleParts } from '../parts'
import { TAB_PART_SUFFIX, type NotationLayout } from '../protocol'
import { findMeasureAtTick, TICKS_PER_QUARTER } from '../timeline'
import type { Key, Measure, Note, Revision, Score } from '../types'

/** Widths in staff spaces. */
const QUARTER_NOTE_WIDTH = 3.3
const MIN_NOTE_WIDTH = 1.8
const ACCIDENTAL_NOTE_WIDTH = 3.1
const MIN_MEASURE_WIDTH = 10
const BARLINE_WIDTH = 1.5
const CHARACTER_WIDTH = 1.1
/** A note twice as long gets about a third more space. */
const SPACING_EXPONENT = 0.4
const FIFTH_SEMITONES = 7
const SCALE_LENGTH = 7

function isInKey(pitchMidi: number, key: Key): boolean {
  return (FIFTH_SEMITONES * pitchMidi - key.fifths + 1) % SEMITONES_PER_OCTAVE < SCALE_LENGTH
}

function getMinimumWidth(note: Note, key: Key, isPitched: boolean): number {
  const lyricWidth = note.lyric ? CHARACTER_WIDTH * (note.lyric.length + 1) : 0
  const hasAccidental = isPitched && !isInKey(note.pitchMidi, key)
  return Math.max(lyricWidth, hasAccidental ? ACCIDENTAL_NOTE_WIDTH : 0)
}

function sumColumnWidths(measure: Measure, minimumWidthByTick: Map<number, number>): number {
  const columns = [...minimumWidthByTick].sort(([a], [b]) => a - b)
  return columns.reduce((total, [tick, minimumWidth], index) => {
    const quarterCount = ((columns[index + 1]?.[0] ?? measure.endTick) - tick) / TICKS_PER_QUARTER
    const rhythmWidth = QUARTER_NOTE_WIDTH * quarterCount ** SPACING_EXPONENT
    return total + Math.max(MIN_NOTE_WIDTH, minimumWidth, rhythmWidth)
  }, BARLINE_WIDTH)
}

/** Estimates each measure's width from its rhythm, so that systems are broken before any is drawn. */
function estimateMeasureWidths(revision: Revision, isPitchedByPartId: Map<string, boolean>) {
  const columnsByMeasure = revision.measures.map((measure) => new Map([[measure.startTick, 0]]))
  const addColumn = (measure: Measure, tick: number, width: number) => {
    const columns = columnsByMeasure[measure.index]
    if (tick < measure.endTick) columns.set(tick, Math.max(width, columns.get(tick) ?? 0))
  }
  for (const note of revision.notes) {
    const isPitched = isPitchedByPartId.get(note.partId)
    if (isPitched === undefined) continue
    const measure = findMeasureAtTick(revision, note.startTick)
    addColumn(measure, note.startTick, getMinimumWidth(note, measure.key, isPitched))
    addColumn(measure, note.startTick + note.durationTicks, 0)
  }
  for (const { tick, symbol } of revision.showsChords ? revision.chords : []) {
    addColumn(findMeasureAtTick(revision, tick), tick, CHARACTER_WIDTH * symbol.length)
  }
  return revision.measures.map((measure) =>
    Math.max(
      MIN_MEASURE_WIDTH,
      Math.round(sumColumnWidths(measure, columnsByMeasure[measure.index]))
    )
  )
}

export function buildNotationLayout(
  score: Score,
  view: 'notation' | 'tab',
  hiddenPartIds: string[],
  zoom: number
): NotationLayout {
  const parts = listVisibleParts(score.revision, hiddenPartIds, view === 'tab')
  const isTab = view === 'tab' && parts[0].hasTab
  const staffCounts = parts.map((part) => getInstrument(score, part).staffCount + Number(isTab))
  const isPitchedByPartId = new Map(parts.map((part) => [part.id, !isDrumPart(score, part)]))
  const chordPart = parts.find(
    (part) => !isTransposingPart(score, part) && !isDrumPart(score, part)
  )
  return {
    // OpenSheetMusicDisplay draws no rests in TAB, so the staff above it gives the rhythm.
    xmlPartIds: parts.flatMap(({ id }) => (isTab ? [id, id + TAB_PART_SUFFIX] : id)),
    chordPartId: (chordPart ?? parts[0]).id,
    staffCount: staffCounts.reduce((total, count) => total + count, 0),
    measureWidths: estimateMeasureWidths(score.revision, isPitchedByPartId),
    zoom,
  }
}
