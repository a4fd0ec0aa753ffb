import { createId } from '../ids'
import { formatPosition } from '../labels'
import { clamp, findFloorIndex } from '../numbers'
import { selectRevision } from '../session/state'
import { t } from '../text'
import { convertPositionToTick, convertTickToSeconds } from '../timeline'
import type { Operation, Revision } from '../types'
import { useScoreSession, useScoreState } from './useScoreSession'
import { useSelectedNotes } from './useSelection'

export const MAX_CHORD_LENGTH = 32

/** Edits the chord symbol on the beat of the selection or, without one, of the cursor. */
export interface ChordControls {
  symbol: string
  positionLabel: string
  /** Sets the symbol as typed, or removes it if `text` is blank. Resolves to any error message. */
  setSymbol(text: string): Promise<string | null>
  moveCursor(beatCount: number): void
}

/** Returns where a chord can be edited: on each beat, and where one already is. */
function listChordTicks({ beats, chords, startTick, endTick }: Revision): number[] {
  const ticks = new Set([startTick, ...[...beats, ...chords].map(({ tick }) => tick)])
  return [...ticks].filter((tick) => startTick <= tick && tick < endTick).sort((a, b) => a - b)
}

function buildChordOperations(revision: Revision, tick: number, symbol: string): Operation[] {
  const chord = revision.chords.find((candidate) => candidate.tick === tick)
  if (symbol === (chord?.symbol ?? '')) return []
  if (chord && symbol === '') return [{ type: 'deleteChord', id: chord.id }]
  const putChord: Operation = { type: 'putChord', id: chord?.id ?? createId(), tick, symbol }
  return revision.showsChords
    ? [putChord]
    : [putChord, { type: 'setChordVisibility', showsChords: true }]
}

export function useChordEditor(): ChordControls {
  const { editor, selection, transport } = useScoreSession()
  const revision = useScoreState(selectRevision)
  // `selectCursorTick` reads the clock, so during playback it would make React render in a loop.
  const positionSec = useScoreState((state) => state.status.positionSec)
  const cursorTick = convertPositionToTick(revision, positionSec)
  const selectedTick = useSelectedNotes().at(0)?.startTick
  const ticks = listChordTicks(revision)
  const index = findFloorIndex(ticks, selectedTick ?? cursorTick, (tick) => tick)
  return {
    symbol: revision.chords.find((chord) => chord.tick === ticks[index])?.symbol ?? '',
    positionLabel: formatPosition(revision, ticks[index]),
    async setSymbol(text) {
      const operations = buildChordOperations(revision, ticks[index], text.trim())
      if (operations.length === 0) return null
      return editor.applyOnServer(operations, t('chords.invalid', { text: text.trim() }))
    },
    moveCursor(beatCount) {
      const tick = ticks[clamp(index + beatCount, 0, ticks.length - 1)]
      selection.clear()
      transport.seek(convertTickToSeconds(revision, tick))
    },
  }
}
