import { useMemo } from 'react'
import { describeNotes, type SelectionLabel } from '../labels'
import { selectScore, selectShownParts } from '../session/state'
import type { Note } from '../types'
import { listNotesById, listUncertainNotes } from '../viewer/selection'
import { useScoreSession, useScoreState } from './useScoreSession'

export interface SelectionControls {
  notes: Note[]
  label: SelectionLabel | null
  selectNext(): void
  selectPrevious(): void
  /** Extends the selection to its measures, on the same staves. */
  selectMeasure(): void
  clear(): void
  isMultiSelecting: boolean
  toggleMultiSelecting(): void
  /** The low-confidence notes in the parts on screen. */
  uncertainCount: number
  showsUncertain: boolean
  toggleUncertain(): void
  selectNextUncertain(): void
}

export function useSelectedNotes(): Note[] {
  const { revision } = useScoreState(selectScore)
  const noteIds = useScoreState((state) => state.selectedNoteIds)
  return useMemo(() => listNotesById(revision, noteIds), [revision, noteIds])
}

export function useSelection(): SelectionControls {
  const { store, selection } = useScoreSession()
  const score = useScoreState(selectScore)
  const parts = useScoreState(selectShownParts)
  const isMultiSelecting = useScoreState((state) => state.isMultiSelecting)
  const showsUncertain = useScoreState((state) => state.showsUncertain)
  const notes = useSelectedNotes()
  return {
    notes,
    label: describeNotes(score, notes),
    selectNext: () => selection.selectAdjacent(1),
    selectPrevious: () => selection.selectAdjacent(-1),
    selectMeasure: () => selection.selectMeasure(),
    clear: () => selection.clear(),
    isMultiSelecting,
    toggleMultiSelecting: () => store.setState({ isMultiSelecting: !isMultiSelecting }),
    uncertainCount: useMemo(() => listUncertainNotes(score.revision, parts).length, [score, parts]),
    showsUncertain,
    toggleUncertain: () => store.setState({ showsUncertain: !showsUncertain }),
    selectNextUncertain: () => selection.selectNextUncertain(),
  }
}
