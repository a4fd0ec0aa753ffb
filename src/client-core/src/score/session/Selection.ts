import { toggleIds } from '../ids'
import { getPart, getPatch } from '../parts'
import type { ScorePress, ScoreViewCommand } from '../protocol'
import { convertTickToSeconds } from '../timeline'
import type { Note } from '../types'
import { findAdjacentNote, listMeasureNotes, listStaffNotes } from '../viewer/selection'
import {
  selectCursorTick,
  selectNotes,
  selectRevision,
  selectScore,
  selectShownParts,
  selectUncertainNotes,
  type ScoreStore,
} from './state'
import type { Transport } from './Transport'

/** Selecting notes, which sounds them, brings them into view and moves a paused cursor to them. */
export class Selection {
  constructor(
    private readonly store: ScoreStore,
    private readonly sendCommand: (command: ScoreViewCommand) => void,
    private readonly transport: Transport
  ) {}

  /** A press selects a note in the editor and in the piano roll. Any other press seeks. */
  handlePress({ tick, partId, staff, noteId, isAdditive }: ScorePress): void {
    const state = this.store.getState()
    const revision = selectRevision(state)
    const canSelect = state.isEditing || state.view === 'pianoRoll'
    const note = canSelect ? revision.notes.find(({ id }) => id === noteId) : undefined
    const keepsSelection = state.isEditing && (isAdditive || state.isMultiSelecting)
    if (note && keepsSelection) {
      this.store.setState({ selectedNoteIds: toggleIds(state.selectedNoteIds, [note.id]) })
      this.auditionNote(note)
    } else if (note) {
      this.selectNote(note)
    } else {
      if (!keepsSelection) this.clear()
      if (partId && staff) this.store.setState({ activeStaff: { partId, staff } })
      this.transport.seek(convertTickToSeconds(revision, tick))
    }
  }

  selectNote(note: Note): void {
    const state = this.store.getState()
    const { id, partId, staff, startTick } = note
    this.store.setState({ selectedNoteIds: [id], activeStaff: { partId, staff } })
    if (state.status.state === 'paused' && !state.loop) {
      this.transport.seek(convertTickToSeconds(selectRevision(state), startTick))
    }
    this.sendCommand({ type: 'revealNote', noteId: id, tick: startTick })
    this.auditionNote(note)
  }

  auditionNote(note: Pick<Note, 'partId' | 'pitchMidi'>): void {
    const score = selectScore(this.store.getState())
    const patch = getPatch(score, getPart(score, note.partId))
    this.sendCommand({ type: 'audition', patch, pitchMidi: note.pitchMidi })
  }

  /** Steps along the staff of the selection or, without one, from the cursor. */
  selectAdjacent(direction: 1 | -1): void {
    const state = this.store.getState()
    const origin = selectNotes(state).at(direction === 1 ? -1 : 0)
    const notes = listStaffNotes(selectRevision(state), origin ?? this.getActiveStaff())
    const note = findAdjacentNote(notes, origin ?? selectCursorTick(state), direction)
    if (note) this.selectNote(note)
  }

  /** Steps through the uncertain notes on screen, starting over after the last. */
  selectNextUncertain(): void {
    const state = this.store.getState()
    const notes = selectUncertainNotes(state)
    const origin = selectNotes(state).at(-1) ?? selectCursorTick(state)
    const note = findAdjacentNote(notes, origin, 1) ?? findAdjacentNote(notes, 0, 1)
    this.store.setState({ showsUncertain: true })
    if (note) this.selectNote(note)
  }

  selectMeasure(): void {
    const state = this.store.getState()
    const notes = selectNotes(state).flatMap((note) =>
      listMeasureNotes(selectRevision(state), note)
    )
    this.store.setState({ selectedNoteIds: [...new Set(notes.map((note) => note.id))] })
  }

  clear(): void {
    this.store.setState({ selectedNoteIds: [], isMultiSelecting: false })
  }

  /** Returns the staff that was last pressed if it is still on screen, or else the top one. */
  getActiveStaff(): Pick<Note, 'partId' | 'staff'> {
    const { activeStaff } = this.store.getState()
    const parts = selectShownParts(this.store.getState())
    const isShown = activeStaff && parts.some((part) => part.id === activeStaff.partId)
    return isShown ? activeStaff : { partId: parts[0].id, staff: 1 }
  }
}
