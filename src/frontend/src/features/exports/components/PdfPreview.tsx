import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { ChevronLeft, ChevronRight } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { LoadingState } from '@/components/Spinner'
import type { ExportFile } from '../api/getExportFile'

export function PdfPreview({ file }: { file: ExportFile }) {
  const { t } = useTranslation(['browser', 'shared'])
  const [pageNumber, setPageNumber] = useState(1)
  const { data: page, isError } = useQuery({
    queryKey: ['pdfPage', file.id, pageNumber],
    async queryFn() {
      const { renderPdfPage } = await import('../utils/renderPdfPage')
      return renderPdfPage(file.content, pageNumber)
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
  })

  if (isError) return <p className="muted">{t('export.previewFailed')}</p>
  if (!page) return <LoadingState message={t('shared:export.preparing')} />

  const { imageUrl, pageCount } = page
  return (
    <>
      <img
        className="export-preview__page"
        src={imageUrl}
        alt={t('export.pageImage', { pageNumber })}
      />
      <div className="row muted tabular">
        <IconButton
          icon={ChevronLeft}
          label={t('export.previousPage')}
          isDisabled={pageNumber === 1}
          onPress={() => setPageNumber(pageNumber - 1)}
        />
        {t('export.page', { pageNumber, pageCount })}
        <IconButton
          icon={ChevronRight}
          label={t('export.nextPage')}
          isDisabled={pageNumber === pageCount}
          onPress={() => setPageNumber(pageNumber + 1)}
        />
      </div>
    </>
  )
}
