import { useIsOnline } from '@scorelark/client-core'
import { TextCursorInput, Trash2 } from 'lucide-react'
import { lazy, Suspense, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { MenuAction } from '@/components/ActionMenu'
import { DeleteDialog } from '../components/DeleteDialog'
import type { EntryDialogProps } from '../types'

// Keeps the form libraries out of the songbook's bundle.
const RenameDialog = lazy(() => import('../components/RenameDialog'))

/** The menu actions of a songbook entry. Render `dialog` beside the menu. */
export function useEntryActions(entry: EntryDialogProps['entry']) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [dialogName, setDialogName] = useState<'rename' | 'delete' | null>(null)
  const closeDialog = () => setDialogName(null)

  const actions: MenuAction[] = [
    {
      label: t('actions.rename'),
      icon: TextCursorInput,
      isDisabled: !isOnline || entry.isUpload,
      onAction: () => setDialogName('rename'),
    },
    {
      label: t('actions.delete'),
      icon: Trash2,
      isDestructive: true,
      isDisabled: !isOnline && !entry.isUpload,
      onAction: () => setDialogName('delete'),
    },
  ]

  const dialog = (
    <Suspense>
      {dialogName === 'rename' && <RenameDialog entry={entry} onClose={closeDialog} />}
      {dialogName === 'delete' && <DeleteDialog entry={entry} onClose={closeDialog} />}
    </Suspense>
  )

  return { actions, dialog }
}
