import { renameSchema, useRenameTranscription } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { FormActions } from '@/components/FormActions'
import { FormField } from '@/components/FormField'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import type { EntryDialogProps } from '../types'

export default function RenameDialog({ entry, onClose }: EntryDialogProps) {
  const { t } = useTranslation()
  const rename = useRenameTranscription()
  const { control, formProps } = useSchemaForm(renameSchema, { title: entry.title }, ({ title }) =>
    rename.mutate({ id: entry.id, title }, { onSuccess: onClose })
  )

  return (
    <Dialog title={t('songbook.renameTitle')} onClose={onClose}>
      <form {...formProps}>
        <FormField
          control={control}
          name="title"
          label={t('settings.title')}
          autoComplete="off"
          autoFocus
          onFocus={(event) => event.target.select()}
        />
        <FormActions submitLabel={t('actions.save')} mutation={rename} onCancel={onClose} />
      </form>
    </Dialog>
  )
}
