import { useEditor } from '@scorelark/client-core/score'
import { Keyboard } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useEditorCommands } from '@/features/editor/hooks/useEditorCommands'
import { useNoteCommands } from '@/features/editor/hooks/useNoteCommands'
import { CommandButton } from '@/features/shortcuts/components/CommandButton'
import { ShortcutsDialog } from '@/features/shortcuts/components/ShortcutsDialog'
import { useShortcuts } from '@/features/shortcuts/hooks/useShortcuts'
import { usePlaybackCommands } from '../hooks/usePlaybackCommands'
import { useViewCommands } from '../hooks/useViewCommands'

/** Binds the viewer's keyboard shortcuts, and renders the button that lists them. */
export function ViewerShortcuts() {
  const { t } = useTranslation('browser', { keyPrefix: 'shortcuts' })
  const { isEditing, canEdit } = useEditor()
  const [isListOpen, setIsListOpen] = useState(false)

  const openList = { keys: ['?', 'Shift+?'], label: t('title'), run: () => setIsListOpen(true) }
  const viewingGroups = [
    { title: t('playback'), commands: Object.values(usePlaybackCommands()) },
    { title: t('view'), commands: [...Object.values(useViewCommands()), openList] },
  ]
  const editingGroups = [
    { title: t('editing'), commands: Object.values(useEditorCommands()) },
    { title: t('selectedNotes'), commands: Object.values(useNoteCommands()) },
  ]
  const allGroups = [...viewingGroups, ...editingGroups]
  useShortcuts((isEditing ? allGroups : viewingGroups).flatMap((group) => group.commands))

  return (
    <>
      <CommandButton command={openList} icon={Keyboard} className="viewer-wide-only" />
      {isListOpen && (
        <ShortcutsDialog
          groups={canEdit || isEditing ? allGroups : viewingGroups}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  )
}
