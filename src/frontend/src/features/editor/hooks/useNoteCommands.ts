import {
  SEMITONES_PER_OCTAVE,
  useNoteActions,
  useSelectedNotes,
} from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import type { Command } from '@/features/shortcuts/types'

/** Each name is also the key of the command's label. */
type NoteCommandName =
  | 'raise'
  | 'lower'
  | 'octaveUp'
  | 'octaveDown'
  | 'earlier'
  | 'later'
  | 'shorter'
  | 'longer'
  | 'addToChord'
  | 'delete'

/** The commands that change the selected notes. */
export function useNoteCommands(): Record<NoteCommandName, Command> {
  const { t } = useTranslation('score', { keyPrefix: 'notes' })
  const { transpose, move, resize, addChordNote, remove } = useNoteActions()
  const isDisabled = useSelectedNotes().length === 0

  function buildCommand(name: NoteCommandName, keys: string[], run: () => void) {
    return { label: t(name), keys, run, isDisabled }
  }

  return {
    raise: buildCommand('raise', ['ArrowUp'], () => transpose(1)),
    lower: buildCommand('lower', ['ArrowDown'], () => transpose(-1)),
    octaveUp: buildCommand('octaveUp', ['Shift+ArrowUp'], () => transpose(SEMITONES_PER_OCTAVE)),
    octaveDown: buildCommand('octaveDown', ['Shift+ArrowDown'], () =>
      transpose(-SEMITONES_PER_OCTAVE)
    ),
    earlier: buildCommand('earlier', ['$mod+ArrowLeft'], () => move(-1)),
    later: buildCommand('later', ['$mod+ArrowRight'], () => move(1)),
    shorter: buildCommand('shorter', ['Shift+ArrowLeft'], () => resize(-1)),
    longer: buildCommand('longer', ['Shift+ArrowRight'], () => resize(1)),
    addToChord: buildCommand('addToChord', ['Shift+N'], addChordNote),
    delete: buildCommand('delete', ['Delete', 'Backspace'], remove),
  }
}
