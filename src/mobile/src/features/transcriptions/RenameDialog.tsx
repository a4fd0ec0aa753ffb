import { zodResolver } from '@hookform/resolvers/zod'
import { renameSchema, useRenameTranscription } from '@scorelark/client-core'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Dialog } from '../../components/Dialog'
import { FormField } from '../../components/FormField'
import type { EntryDialogProps } from './EntryDialogProps'

export function RenameDialog({ entry, isVisible, onClose }: EntryDialogProps) {
  const { t } = useTranslation()
  const rename = useRenameTranscription()
  const form = useForm({ resolver: zodResolver(renameSchema), values: { title: entry.title } })
  const submitForm = form.handleSubmit(({ title }) =>
    rename.mutate({ id: entry.id, title }, { onSuccess: onClose })
  )
  return (
    <Dialog
      isVisible={isVisible}
      title={t('songbook.renameTitle')}
      confirmLabel={t('actions.save')}
      isLoading={rename.isPending}
      error={rename.error}
      onConfirm={submitForm}
      onCancel={onClose}
      onClosed={() => {
        form.reset()
        rename.reset()
      }}
    >
      <FormField
        control={form.control}
        name="title"
        label={t('settings.title')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  )
}
