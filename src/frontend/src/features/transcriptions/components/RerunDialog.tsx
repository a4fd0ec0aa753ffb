import { useSettingsForm } from '@scorelark/client-core'
import type { SubmitEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { FormActions } from '@/components/FormActions'
import { PlanNotice } from '@/features/account/components/PlanNotice'
import { useRerun } from '../hooks/useRerun'
import type { TranscriptionDialogProps } from '../types'
import { SettingsFields } from './SettingsFields'

export function RerunDialog({ transcription, onClose }: TranscriptionDialogProps) {
  const { t } = useTranslation(['browser', 'shared'])
  const form = useSettingsForm(transcription)
  const rerun = useRerun(transcription.id)

  function submitForm(event: SubmitEvent) {
    event.preventDefault()
    const settings = form.validate()
    if (settings) rerun.start(settings)
  }

  return (
    <Dialog title={t('rerun.title')} size="medium" onClose={onClose}>
      <form className="stack" noValidate onSubmit={submitForm}>
        <p className="muted">{t('rerun.intro')}</p>
        <SettingsFields form={form} />
        <PlanNotice />
        <FormActions
          submitLabel={t('shared:settings.submit')}
          mutation={rerun}
          onCancel={onClose}
        />
      </form>
    </Dialog>
  )
}
