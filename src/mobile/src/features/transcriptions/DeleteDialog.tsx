import { StackActions, useNavigation } from '@react-navigation/native'
import { useDeleteEntry } from '@scorelark/client-core'
import { noop } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Dialog } from '../../components/Dialog'
import { useToast } from '../../components/Toast'
import type { EntryDialogProps } from './EntryDialogProps'

/** Deletes a transcription or a queued upload, and then returns to the songbook. */
export function DeleteDialog({ entry, isVisible, onClose }: EntryDialogProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const deletion = useDeleteEntry()

  function finishDeletion() {
    onClose()
    showToast(t('songbook.deleted'))
    navigation.dispatch(StackActions.popTo('Songbook'))
  }

  return (
    <Dialog
      isVisible={isVisible}
      isDestructive
      title={t('songbook.deleteTitle', { title: entry.title })}
      message={t('songbook.deleteMessage')}
      confirmLabel={t('actions.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      // The deletion can unmount this dialog, which would cancel a callback passed to `mutate`.
      // A failure is shown through `deletion.error`.
      onConfirm={() => deletion.mutateAsync(entry.id).then(finishDeletion, noop)}
      onCancel={onClose}
      onClosed={deletion.reset}
    />
  )
}
