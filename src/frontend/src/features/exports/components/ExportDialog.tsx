import { useAccount, useExportForm, useMailExport } from '@scorelark/client-core'
import { useScore } from '@scorelark/client-core/score'
import { Download, Mail } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog, DialogActions } from '@/components/Dialog'
import { showToast } from '@/components/Toaster'
import type { TranscriptionDialogProps } from '@/features/transcriptions/types'
import { useExportFile } from '../api/getExportFile'
import { saveFile } from '../utils/saveFile'
import { ExportOptions } from './ExportOptions'
import { ExportPreview } from './ExportPreview'
import './ExportDialog.css'

export function ExportDialog({ transcription, onClose }: TranscriptionDialogProps) {
  const { t } = useTranslation(['shared', 'browser'])
  const { revision } = useScore()
  const email = useAccount().data?.email
  const mail = useMailExport()
  const { request, hasParts, setOptions } = useExportForm(transcription.id, revision.parts)
  const fileQuery = useExportFile(request, `${revision.number} ${transcription.title}`)
  const file = fileQuery.data
  const confirmMail = () => showToast(t('export.mailed', { email }))

  return (
    <Dialog title={t('actions.export')} size="large" onClose={onClose}>
      <div className="export-layout">
        <ExportOptions parts={revision.parts} request={request} onChange={setOptions} />
        <div className="export-preview">
          {hasParts ? (
            <ExportPreview query={fileQuery} />
          ) : (
            <p className="muted" role="alert">
              {t('export.noParts')}
            </p>
          )}
        </div>
      </div>
      <ErrorBanner error={mail.error} />
      <DialogActions>
        <Button
          variant="outline"
          icon={Mail}
          isDisabled={!file}
          isPending={mail.isPending}
          onPress={() => file && mail.mutate(file.id, { onSuccess: confirmMail })}
        >
          {t('export.mail')}
        </Button>
        <Button
          icon={Download}
          isDisabled={!file}
          onPress={() => file && saveFile(file.content, file.fileName)}
        >
          {t('browser:export.download')}
        </Button>
      </DialogActions>
    </Dialog>
  )
}
