import { useIsOnline } from '../../client/useIsOnline'
import { selectIsDirty, type Notice } from '../session/state'
import { useScoreSession, useScoreState } from './useScoreSession'

export interface EditorControls {
  isEditing: boolean
  /** Editing needs the owner, a loaded score and a connection. */
  canEdit: boolean
  startEditing(): void
  /** Drops the unsaved edits and leaves the editor. */
  discardEdits(): void
  isDirty: boolean
  isBusy: boolean
  canUndo: boolean
  canRedo: boolean
  undo(): void
  redo(): void
  /** Resolves to the new revision's number, or to null with a `notice` that says why not. */
  save(): Promise<number | null>
  notice: Notice | null
  dismissNotice(): void
}

export function useEditor(): EditorControls {
  const { editor, isOwned } = useScoreSession()
  const isOnline = useIsOnline()
  const values = useScoreState((state) => ({
    isEditing: state.isEditing,
    canEdit: isOwned && isOnline && state.isLoaded,
    isDirty: selectIsDirty(state),
    isBusy: state.isBusy,
    canUndo: state.editor.past.length > 0,
    canRedo: state.editor.future.length > 0,
    notice: state.notice,
  }))
  return {
    ...values,
    startEditing: () => editor.start(),
    discardEdits: () => editor.discard(),
    undo: () => editor.dispatch({ type: 'undo' }),
    redo: () => editor.dispatch({ type: 'redo' }),
    save: () => editor.save(),
    dismissNotice: () => editor.dismissNotice(),
  }
}
