import { useEditor } from '@scorelark/client-core/score'
import { Check, Redo2, Undo2, X } from 'lucide-react'
import { useState } from 'react'
import { flushSync } from 'react-dom'
import { useTranslation } from 'react-i18next'
import { navigate } from 'wouter/use-browser-location'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { CommandButton } from '@/features/shortcuts/components/CommandButton'
import { useEditorCommands } from '../hooks/useEditorCommands'
import { useLeaveGuard } from '../hooks/useLeaveGuard'
import { useSave } from '../hooks/useSave'

export function EditorActions() {
  const { t } = useTranslation(['score', 'shared'])
  const { isDirty, discardEdits } = useEditor()
  const { isSaving } = useSave()
  const { undo, redo, save } = useEditorCommands()
  const [pendingExit, setPendingExit] = useState<{ url?: string } | null>(null)
  useLeaveGuard(isDirty, (url) => setPendingExit({ url }))

  function discardAndExit() {
    // The guard must be gone before the navigation starts.
    flushSync(discardEdits)
    if (pendingExit?.url) navigate(pendingExit.url)
  }

  return (
    <>
      <CommandButton command={undo} icon={Undo2} />
      <CommandButton command={redo} icon={Redo2} />
      <Button
        className="button--collapsible"
        variant="outline"
        icon={X}
        isCompact
        onPress={() => (isDirty ? setPendingExit({}) : discardEdits())}
      >
        {t('shared:actions.cancel')}
      </Button>
      <Button
        className="button--collapsible"
        icon={Check}
        isCompact
        isPending={isSaving}
        isDisabled={save.isDisabled}
        onPress={save.run}
      >
        {save.label}
      </Button>
      {pendingExit && (
        <ConfirmDialog
          title={t('editor.discardTitle')}
          message={t('editor.discardMessage')}
          confirmLabel={t('editor.discard')}
          cancelLabel={t('editor.keepEditing')}
          onConfirm={discardAndExit}
          onClose={() => setPendingExit(null)}
        />
      )}
    </>
  )
}
