import { useIsOnline } from '@scorelark/client-core'
import { useEditor, useNoteActions, useSelection } from '@scorelark/client-core/score'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/Toaster'
import type { Command } from '@/features/shortcuts/types'

type EditorCommandName =
  'previousNote' | 'nextNote' | 'nextUncertainNote' | 'addNote' | 'undo' | 'redo' | 'save'

export function useEditorCommands(): Record<EditorCommandName, Command> {
  const { t } = useTranslation(['score', 'shared'])
  const isOnline = useIsOnline()
  const { undo, redo, save, canUndo, canRedo, isDirty } = useEditor()
  const { selectPrevious, selectNext, selectNextUncertain, uncertainCount } = useSelection()
  const { addNote } = useNoteActions()

  async function saveEdits() {
    const number = await save()
    if (number !== null) showToast(t('editor.saved', { number }))
  }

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
      run: saveEdits,
      isDisabled: !isDirty || !isOnline,
    },
  }
}
