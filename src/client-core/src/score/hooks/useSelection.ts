import { describeNotes, type SelectionLabel } from '../labels'
import { selectNotes, selectScore, selectUncertainNotes } from '../session/state'
import type { Note } from '../types'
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
  return useScoreState(selectNotes)
}

export function useHasSelection(): boolean {
  return useScoreState((state) => selectNotes(state).length > 0)
}

export function useSelection(): SelectionControls {
  const { store, selection } = useScoreSession()
  const score = useScoreState(selectScore)
  const uncertainCount = useScoreState((state) => selectUncertainNotes(state).length)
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
    uncertainCount,
    showsUncertain,
    toggleUncertain: () => store.setState({ showsUncertain: !showsUncertain }),
    selectNextUncertain: () => selection.selectNextUncertain(),
  }
}
