import {
  changeNote,
  createNote,
  offsetNote,
  shiftPitch,
  type NewNote,
  type NoteChanges,
  type NoteOffset,
} from '../editor/noteOperations'
import { DRUM_PITCHES } from '../pitches'
import { clamp } from '../numbers'
import { getInstrument, getPart, isDrumPart } from '../parts'
import type { RollRow } from '../piano-roll/rows'
import { TICKS_PER_QUARTER } from '../timeline'
import type { Note, Operation, Part, Score } from '../types'
import { findAdjacentNote, listNotesById, listStaffNotes } from '../viewer/selection'
import type { Editor } from './Editor'
import type { Selection } from './Selection'
import {
  selectCursorTick,
  selectNotes,
  selectRevision,
  selectScore,
  selectShownParts,
  type ScoreStore,
} from './state'

const MAJOR_THIRD_SEMITONES = 4

function getDefaultPitch(score: Score, part: Part): number {
  const { lowestPitchMidi, highestPitchMidi } = getInstrument(score, part)
  const centerPitch = Math.round((lowestPitchMidi + highestPitchMidi) / 2)
  return isDrumPart(score, part) ? DRUM_PITCHES[0] : centerPitch
}

/** Turns the user's commands on the selected notes into operations, each call one undo step. */
export class NoteActions {
  constructor(
    private readonly store: ScoreStore,
    private readonly editor: Editor,
    private readonly selection: Selection
  ) {}

  change(getChanges: (note: Note) => NoteChanges): void {
    const notes = selectNotes(this.store.getState())
    const operations = notes.flatMap((note) => changeNote(note, getChanges(note)) ?? [])
    if (operations.length === 0) return
    const [first] = operations
    const original = notes.find((note) => note.id === first.id) ?? first
    // A note is cut where the next one starts, so notes that move later go last note first.
    if (first.startTick > original.startTick) operations.reverse()
    this.editor.dispatch({ type: 'edit', operations })
    if (first.pitchMidi !== original.pitchMidi) this.selection.auditionNote(first)
  }

  offset(offset: NoteOffset): void {
    const score = selectScore(this.store.getState())
    this.change((note) => offsetNote(score, note, offset))
  }

  move(stepCount: number): void {
    this.offset({ startTicks: stepCount * this.store.getState().stepTicks })
  }

  resize(stepCount: number): void {
    this.offset({ durationTicks: stepCount * this.store.getState().stepTicks })
  }

  remove(): void {
    const notes = selectNotes(this.store.getState())
    const operations = notes.map(({ id }): Operation => ({ type: 'deleteNote', id }))
    // The ids stay selected, so an undo selects the notes again.
    if (operations.length > 0) this.editor.dispatch({ type: 'edit', operations })
  }

  /** Adds a note after the selected one or, without a selection, at the cursor. */
  addNote(): void {
    const state = this.store.getState()
    const selectedNote = selectNotes(state).at(-1)
    if (selectedNote) {
      const startTick = selectedNote.startTick + selectedNote.durationTicks
      return this.insertNote({ ...selectedNote, startTick })
    }
    const [score, tick] = [selectScore(state), selectCursorTick(state)]
    const staff = this.selection.getActiveStaff()
    const notes = listStaffNotes(score.revision, staff)
    const neighbour = findAdjacentNote(notes, tick, -1) ?? notes.at(0)
    const pitchMidi = neighbour?.pitchMidi ?? getDefaultPitch(score, getPart(score, staff.partId))
    this.insertNote({ ...staff, pitchMidi, ...this.getNewNoteTicks(tick) })
  }

  /** Adds a note above the selected one, to form a chord with it. */
  addChordNote(): void {
    const state = this.store.getState()
    const note = selectNotes(state).at(-1)
    if (!note) return
    const pitchMidi = shiftPitch(selectScore(state), note, MAJOR_THIRD_SEMITONES)
    this.insertNote({ ...note, pitchMidi })
  }

  addNoteInRow(row: RollRow, tick: number): void {
    const score = selectScore(this.store.getState())
    const activePart = getPart(score, this.selection.getActiveStaff().partId)
    const part = [activePart, ...selectShownParts(this.store.getState())].find(
      (candidate) => isDrumPart(score, candidate) === (row.kind === 'drum')
    )
    if (!part) return
    const { pitchMidi } = row
    this.insertNote({ partId: part.id, staff: null, pitchMidi, ...this.getNewNoteTicks(tick) })
  }

  private getNewNoteTicks(tick: number) {
    const state = this.store.getState()
    const { endTick } = selectRevision(state)
    const startTick = state.stepTicks * Math.floor(clamp(tick, 0, endTick - 1) / state.stepTicks)
    return { startTick, durationTicks: Math.min(TICKS_PER_QUARTER, endTick - startTick) }
  }

  private insertNote(newNote: NewNote) {
    const operation = createNote(newNote)
    this.editor.dispatch({ type: 'edit', operations: [operation] })
    const note = listNotesById(selectRevision(this.store.getState()), [operation.id]).at(0)
    if (note) this.selection.selectNote(note)
  }
}
