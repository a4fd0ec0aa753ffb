import { useDeleteEntry } from '@scorelark/client-core'
import { noop } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useLocation } from 'wouter'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { showToast } from '@/components/Toaster'
import { routes } from '@/routes'
import type { EntryDialogProps } from '../types'

export function DeleteDialog({ entry, onClose }: EntryDialogProps) {
  const { t } = useTranslation()
  const [, navigate] = useLocation()
  const deletion = useDeleteEntry()

  function showSongbook() {
    showToast(t('songbook.deleted'))
    navigate(routes.songbook, { replace: true })
  }

  // The dialog unmounts with the deleted row, and `mutate` would then skip its callbacks.
  const deleteEntry = () => deletion.mutateAsync(entry.id).then(showSongbook, noop)

  return (
    <ConfirmDialog
      title={t('songbook.deleteTitle', { title: entry.title })}
      message={t('songbook.deleteMessage')}
      confirmLabel={t('actions.delete')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={deleteEntry}
      onClose={onClose}
    />
  )
}
