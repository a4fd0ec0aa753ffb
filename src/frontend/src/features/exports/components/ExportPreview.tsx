import { formatFileSize } from '@scorelark/client-core'
import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { LoadingState } from '@/components/Spinner'
import { ErrorState, StateView } from '@/components/StateView'
import type { ExportFile } from '../api/getExportFile'
import { FORMAT_ICONS } from './ExportOptions'
import { PdfPreview } from './PdfPreview'

export function ExportPreview({ query }: { query: UseQueryResult<ExportFile> }) {
  const { t } = useTranslation(['browser', 'shared'])
  const { data: file, error, refetch } = query

  if (error) return <ErrorState title={t('export.failed')} error={error} onRetry={refetch} />
  if (!file) return <LoadingState message={t('shared:export.preparing')} />
  if (file.format === 'pdf') return <PdfPreview key={file.id} file={file} />
  return (
    <StateView
      icon={FORMAT_ICONS[file.format]}
      title={file.fileName}
      message={t('export.ready', { size: formatFileSize(file.content.size) })}
    />
  )
}
