import { useIsOnline, type Songbook } from '@scorelark/client-core'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Skeleton } from '@/components/Skeleton'
import { ErrorState } from '@/components/StateView'
import { SongbookRow } from './SongbookRow'
import './SongbookList.css'

const SKELETON_TITLE_WIDTHS = ['55%', '70%', '40%', '60%']

function SkeletonRows() {
  const { t } = useTranslation('browser')
  return (
    <div role="status" aria-label={t('loading')}>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <div key={width} className="songbook-row">
          <Skeleton width={40} height={40} />
          <Skeleton width={width} />
        </div>
      ))}
    </div>
  )
}

function ColumnHeadings() {
  const { t } = useTranslation('browser', { keyPrefix: 'songbook.columns' })
  return (
    <div className="songbook-row songbook-row--headings" aria-hidden>
      <span>{t('title')}</span>
      <span>{t('mode')}</span>
      <span>{t('duration')}</span>
      <span>{t('date')}</span>
      <span>{t('status')}</span>
    </div>
  )
}

export function SongbookList({
  songbook,
  emptyState,
}: {
  songbook: Songbook
  emptyState: ReactNode
}) {
  const { t } = useTranslation(['shared', 'browser'])
  const isOnline = useIsOnline()
  const { entries, isLoading, error } = songbook

  if (entries.length === 0) {
    return (
      <div className="songbook-list">
        {isLoading && <SkeletonRows />}
        {error && (
          <ErrorState title={t('songbook.loadFailed')} error={error} onRetry={songbook.refresh} />
        )}
        {!isLoading && !error && emptyState}
      </div>
    )
  }

  return (
    <>
      {isOnline && <ErrorBanner error={error} />}
      <div className="songbook-list">
        <ColumnHeadings />
        <ul aria-label={t('songbook.title')}>
          {entries.map((entry) => (
            <SongbookRow key={entry.id} entry={entry} />
          ))}
        </ul>
      </div>
      {songbook.hasMore && (
        <Button
          variant="outline"
          isPending={songbook.isLoadingMore}
          isDisabled={!isOnline}
          onPress={songbook.loadMore}
        >
          {t('browser:songbook.loadMore')}
        </Button>
      )}
    </>
  )
}
