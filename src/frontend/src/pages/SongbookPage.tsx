import { STATUS_FILTERS, useSongbook, type StatusFilter } from '@scorelark/client-core'
import { SearchX } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useLocation } from 'wouter'
import { Button } from '@/components/Button'
import { SearchField } from '@/components/SearchField'
import { SegmentedControl } from '@/components/SegmentedControl'
import { StaffIllustration } from '@/components/StaffIllustration'
import { StateView } from '@/components/StateView'
import { FileDropArea } from '@/features/new-transcription/components/FileDropArea'
import { NewTranscriptionButton } from '@/features/songbook/components/NewTranscriptionButton'
import { SongbookList } from '@/features/songbook/components/SongbookList'
import { AppLayout } from '@/layout/AppLayout'
import { routes } from '@/routes'
import './SongbookPage.css'

export function SongbookPage() {
  const { t } = useTranslation(['shared', 'browser'])
  const [, navigate] = useLocation()
  const [search, setSearch] = useState('')
  const [status, setStatus] = useState<StatusFilter>('all')
  const songbook = useSongbook({ search, status })

  function clearFilters() {
    setSearch('')
    setStatus('all')
  }

  const emptyState =
    search.trim() || status !== 'all' ? (
      <StateView
        icon={SearchX}
        tone="neutral"
        title={t('songbook.noMatchesTitle')}
        message={t('songbook.noMatches')}
      >
        <Button variant="secondary" onPress={clearFilters}>
          {t('songbook.clearFilters')}
        </Button>
      </StateView>
    ) : (
      <StateView
        illustration={<StaffIllustration />}
        title={t('songbook.emptyTitle')}
        message={t('browser:songbook.empty')}
      >
        <NewTranscriptionButton />
      </StateView>
    )

  return (
    <FileDropArea onDrop={(file) => navigate(routes.newTranscription, { state: file })}>
      <AppLayout title={t('songbook.title')}>
        <div className="songbook-heading row row--wrapping">
          <h1>{t('songbook.title')}</h1>
          <NewTranscriptionButton />
        </div>
        <div className="songbook-filters">
          <SearchField label={t('songbook.search')} value={search} onChange={setSearch} />
          <SegmentedControl
            label={t('songbook.filter')}
            isLabelHidden
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: t(`songbook.filters.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </div>
        <SongbookList songbook={songbook} emptyState={emptyState} />
      </AppLayout>
    </FileDropArea>
  )
}
