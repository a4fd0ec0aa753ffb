import { bindChoice, type Choice } from '../choice'
import { buildStepChoice, listNoteChoices } from '../editor/noteChoices'
import { selectScore } from '../session/state'
import { useScoreSession, useScoreState } from './useScoreSession'
import { useSelectedNotes } from './useSelection'

export const MAX_LYRIC_LENGTH = 40

export interface NoteControls {
  transpose(semitones: number): void
  move(stepCount: number): void
  resize(stepCount: number): void
  remove(): void
  addNote(): void
  addChordNote(): void
  /** The lyric of the first selected note. */
  lyric: string
  setLyric(text: string): void
  /** The properties that apply to the selection, then the step of `move` and `resize`. */
  choices: Choice[]
}

export function useNoteActions(): NoteControls {
  const { store, noteActions } = useScoreSession()
  const score = useScoreState(selectScore)
  const stepTicks = useScoreState((state) => state.stepTicks)
  const notes = useSelectedNotes()
  const firstNote = notes.at(0)
  const noteChoices = (firstNote ? listNoteChoices(score, notes) : []).map((choice) =>
    bindChoice(choice, (changes) => noteActions.change(() => changes))
  )
  const stepChoice = bindChoice(buildStepChoice(stepTicks), (ticks) =>
    store.setState({ stepTicks: ticks })
  )
  return {
    transpose: (semitones) => noteActions.offset({ semitones }),
    move: (stepCount) => noteActions.move(stepCount),
    resize: (stepCount) => noteActions.resize(stepCount),
    remove: () => noteActions.remove(),
    addNote: () => noteActions.addNote(),
    addChordNote: () => noteActions.addChordNote(),
    lyric: firstNote?.lyric ?? '',
    setLyric: (text) =>
      noteActions.change((note) =>
        note.id === firstNote?.id ? { lyric: text.trim() || null } : {}
      ),
    choices: [...noteChoices, stepChoice],
  }
}
