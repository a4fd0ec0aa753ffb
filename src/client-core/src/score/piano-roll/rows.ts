import { colors } from '../../theme/tokens'
import { DRUM_PITCHES, formatDrum, formatPitch, SEMITONES_PER_OCTAVE } from '../pitches'
import { listRange } from '../numbers'
import type { Note } from '../types'

export interface RollRow {
  pitchMidi: number
  kind: 'whiteKey' | 'blackKey' | 'drum'
  /** Set for each C and each drum. */
  label: string | null
  /** Where the edge between two white keys or drums crosses the row, as a fraction of its height. */
  dividerOffset: number | null
}

/** A keyboard looks the same in both colour schemes. */
export const KEY_COLORS = {
  white: colors.light.surface,
  black: colors.light.text,
  divider: colors.light.border,
  label: colors.light.textMuted,
}

const MIDDLE_C = 60
const PITCH_MARGIN = 1
/** The range grows in steps, so that the rows rarely move while a note is edited. */
const RANGE_STEP = 4
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10]

function buildKeyRow(pitchMidi: number): RollRow {
  const pitchClass = pitchMidi % SEMITONES_PER_OCTAVE
  if (BLACK_PITCH_CLASSES.includes(pitchClass)) {
    return { pitchMidi, kind: 'blackKey', label: null, dividerOffset: 0.5 }
  }
  return {
    pitchMidi,
    kind: 'whiteKey',
    label: pitchClass === 0 ? formatPitch(pitchMidi) : null,
    dividerOffset: BLACK_PITCH_CLASSES.includes(pitchClass - 1) ? null : 1,
  }
}

function listKeyRows(pitches: number[], minRowCount: number): RollRow[] {
  const lowest = RANGE_STEP * Math.floor((Math.min(...pitches) - PITCH_MARGIN) / RANGE_STEP)
  const highest = RANGE_STEP * Math.ceil((Math.max(...pitches) + PITCH_MARGIN) / RANGE_STEP)
  const padding = Math.max(0, Math.ceil((minRowCount - (highest - lowest + 1)) / 2))
  return listRange(Math.max(0, lowest - padding), highest + padding)
    .reverse()
    .map(buildKeyRow)
}

/** Returns the pitches that the `parts` use, from the highest down, then a lane for each drum. */
export function listRows(
  notes: Note[],
  parts: Map<string, { isDrums: boolean }>,
  minRowCount: number
): RollRow[] {
  const [keyPitches, drumPitches] = [new Set<number>(), new Set(DRUM_PITCHES)]
  for (const { partId, pitchMidi } of notes) {
    const part = parts.get(partId)
    if (part) (part.isDrums ? drumPitches : keyPitches).add(pitchMidi)
  }
  const drumPartCount = [...parts.values()].filter((part) => part.isDrums).length
  const drumRows = (drumPartCount > 0 ? [...drumPitches].reverse() : []).map(
    (pitchMidi): RollRow => ({
      pitchMidi,
      kind: 'drum',
      label: formatDrum(pitchMidi),
      dividerOffset: 1,
    })
  )
  if (drumPartCount === parts.size) return drumRows
  const pitches = keyPitches.size > 0 ? [...keyPitches] : [MIDDLE_C]
  return [...listKeyRows(pitches, minRowCount - drumRows.length), ...drumRows]
}
