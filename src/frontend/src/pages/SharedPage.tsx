import { getErrorCode, useSession, useSharedTranscription } from '@scorelark/client-core'
import { ScoreProvider } from '@scorelark/client-core/score'
import { Link2Off, Lock } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Link, useLocation, useParams } from 'wouter'
import { Banner } from '@/components/Banner'
import { LinkButton } from '@/components/Button'
import { Logo } from '@/components/Logo'
import { StateView } from '@/components/StateView'
import { addReturnPath } from '@/features/auth/hooks/useReturnPath'
import { Viewer } from '@/features/viewer/components/Viewer'
import { AppLayout } from '@/layout/AppLayout'
import { routes } from '@/routes'
import { LoadFailurePage } from './LoadFailurePage'
import { LoadingPage } from './LoadingPage'

function SignInRequired() {
  const { t } = useTranslation(['browser', 'shared'])
  const [location] = useLocation()
  return (
    <AppLayout title={t('viewLink.signInTitle')}>
      <StateView
        icon={Lock}
        title={t('viewLink.signInTitle')}
        message={t('viewLink.signInMessage')}
      >
        <LinkButton href={addReturnPath(routes.signIn, location)}>
          {t('shared:auth.signIn')}
        </LinkButton>
        <LinkButton href={addReturnPath(routes.signUp, location)} variant="secondary">
          {t('shared:auth.signUp')}
        </LinkButton>
      </StateView>
    </AppLayout>
  )
}

function HomeButton({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation('browser')
  const isSignedIn = useSession().status === 'signedIn'
  return (
    <LinkButton
      href={isSignedIn ? routes.songbook : routes.signUp}
      variant="secondary"
      isCompact={isCompact}
    >
      {t(isSignedIn ? 'viewLink.openSongbook' : 'viewLink.tryScorelark')}
    </LinkButton>
  )
}

function LinkRevoked() {
  const { t } = useTranslation('browser')
  return (
    <AppLayout title={t('viewLink.revokedTitle')}>
      <StateView
        icon={Link2Off}
        tone="neutral"
        title={t('viewLink.revokedTitle')}
        message={t('viewLink.revokedMessage')}
      >
        <HomeButton />
      </StateView>
    </AppLayout>
  )
}

export default function SharedPage() {
  const { t } = useTranslation(['score', 'shared'])
  const { token } = useParams<{ token: string }>()
  const { data: transcription, error, refetch } = useSharedTranscription(token)

  if (getErrorCode(error) === 'UNAUTHORIZED') return <SignInRequired />
  if (getErrorCode(error) === 'NOT_FOUND') return <LinkRevoked />
  if (!transcription)
    return error ? <LoadFailurePage error={error} onRetry={refetch} /> : <LoadingPage />

  return (
    <ScoreProvider
      key={token}
      source={{ kind: 'shared', token }}
      revisionNumber={transcription.currentRevisionNumber}
    >
      <Viewer
        title={transcription.title}
        homeLink={
          <Link to={routes.songbook} aria-label={t('shared:appName')}>
            <Logo />
          </Link>
        }
        actions={
          <>
            <span className="muted viewer-wide-only">{t('viewOnly')}</span>
            <HomeButton isCompact />
          </>
        }
        banners={transcription.isDemo && <Banner tone="info" title={t('demoBanner')} isFullWidth />}
      />
    </ScoreProvider>
  )
}
