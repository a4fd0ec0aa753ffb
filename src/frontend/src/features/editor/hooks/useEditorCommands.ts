import { useIsOnline } from '@scorelark/client-core'
import { useEditor, useNoteActions, useSelection } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import type { Command } from '@/features/shortcuts/types'
import { useHasDraft } from '../utils/draftCommit'
import { useSave } from './useSave'

type EditorCommandName =
  'previousNote' | 'nextNote' | 'nextUncertainNote' | 'addNote' | 'undo' | 'redo' | 'save'

export function useEditorCommands(): Record<EditorCommandName, Command> {
  const { t } = useTranslation(['score', 'shared'])
  const isOnline = useIsOnline()
  const { undo, redo, canUndo, canRedo, isDirty } = useEditor()
  const { selectPrevious, selectNext, selectNextUncertain, uncertainCount } = useSelection()
  const { addNote } = useNoteActions()
  const { save } = useSave()
  const hasChanges = useHasDraft() || isDirty

  return {
    previousNote: { keys: ['ArrowLeft'], label: t('selection.previous'), run: selectPrevious },
    nextNote: { keys: ['ArrowRight'], label: t('selection.next'), run: selectNext },
    nextUncertainNote: {
      keys: ['U'],
      label: t('selection.nextUncertain'),
      run: selectNextUncertain,
      isDisabled: uncertainCount === 0,
    },
    addNote: { keys: ['N'], label: t('notes.add'), run: addNote },
    undo: { keys: ['$mod+Z'], label: t('editor.undo'), run: undo, isDisabled: !canUndo },
    redo: {
      keys: ['$mod+Shift+Z', 'Control+Y'],
      label: t('editor.redo'),
      run: redo,
      isDisabled: !canRedo,
    },
    save: {
      keys: ['$mod+S'],
      label: t('shared:actions.save'),
      run: save,
      worksWhileTyping: true,
      isDisabled: !hasChanges || !isOnline,
    },
  }
}
