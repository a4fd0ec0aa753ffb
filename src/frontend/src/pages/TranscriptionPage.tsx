import { getErrorCode, useTranscription } from '@scorelark/client-core'
import { ScoreProvider } from '@scorelark/client-core/score'
import { ArrowLeft } from 'lucide-react'
import { Link } from 'react-aria-components'
import { useTranslation } from 'react-i18next'
import { Redirect, useParams } from 'wouter'
import { OwnerActions } from '@/features/viewer/components/OwnerActions'
import { OwnerBanners } from '@/features/viewer/components/OwnerBanners'
import { Viewer } from '@/features/viewer/components/Viewer'
import { useTrackLoader } from '@/features/viewer/hooks/useTrackLoader'
import { routes } from '@/routes'
import { LoadFailurePage } from './LoadFailurePage'
import { LoadingPage } from './LoadingPage'

export default function TranscriptionPage() {
  const { t } = useTranslation()
  const { id } = useParams<{ id: string }>()
  const { data: transcription, error, refetch } = useTranscription(id)
  const loadTrack = useTrackLoader()

  if (!transcription || getErrorCode(error) === 'NOT_FOUND') {
    return error ? <LoadFailurePage error={error} onRetry={refetch} /> : <LoadingPage />
  }
  if (transcription.status === 'deleted') return <Redirect to={routes.songbook} replace />
  if (transcription.status !== 'ready') return <Redirect to={routes.processing(id)} replace />

  return (
    <ScoreProvider
      key={id}
      source={{ kind: 'owned', transcriptionId: id }}
      revisionNumber={transcription.currentRevisionNumber}
      loadTrack={loadTrack}
      isPersisted
    >
      <Viewer
        title={transcription.title}
        homeLink={
          <Link
            href={routes.songbook}
            className="button button--text button--icon"
            aria-label={t('processing.backToSongbook')}
          >
            <ArrowLeft size={18} />
          </Link>
        }
        actions={<OwnerActions transcription={transcription} />}
        banners={<OwnerBanners transcription={transcription} />}
      />
    </ScoreProvider>
  )
}
