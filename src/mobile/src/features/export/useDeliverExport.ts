import {
  useAccount,
  useCreateExport,
  useMailExport,
  type Export,
  type ExportRequest,
  type Mutation,
} from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useToast } from '../../components/Toast'
import type { OutgoingFile } from '../../services/documents'
import { useServices } from '../../services/ServicesContext'
import { useDownloadFile } from '../../services/useDownloadFile'

export type Destination = 'share' | 'save' | 'mail'

interface Delivery {
  request: ExportRequest
  destination: Destination
}

/** Has the server write the file, and then shares, saves or mails it. */
export function useDeliverExport(): Mutation<Delivery> {
  const { t } = useTranslation(['shared', 'mobile'])
  const { documentPicker, shareSheet } = useServices()
  const showToast = useToast()
  const downloadFile = useDownloadFile()
  const email = useAccount().data?.email
  const { mutateAsync: createExport } = useCreateExport()
  const { mutateAsync: mailExport } = useMailExport()

  async function downloadExport({ id, fileName, mediaType }: Export): Promise<OutgoingFile> {
    const path = await downloadFile(`/exports/${id}/file`, `exports/${id}/${fileName}`)
    return { path, name: fileName, mimeType: mediaType }
  }

  const senders: Record<Destination, (readyExport: Export) => Promise<void>> = {
    async share(readyExport) {
      await shareSheet.shareFile(await downloadExport(readyExport))
    },
    async save(readyExport) {
      const isSaved = await documentPicker.saveFile(await downloadExport(readyExport))
      if (isSaved) showToast(t('mobile:export.saved'))
    },
    async mail({ id }) {
      await mailExport(id)
      showToast(t('export.mailed', { email }))
    },
  }

  return useMutation({
    mutationFn: async ({ request, destination }) =>
      senders[destination](await createExport(request)),
  })
}
