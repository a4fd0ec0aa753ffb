import { useSession } from '@scorelark/client-core'
import clsx from 'clsx'
import { ArrowLeft } from 'lucide-react'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Link } from 'wouter'
import { LinkButton } from '@/components/Button'
import { Logo } from '@/components/Logo'
import { routes } from '@/routes'
import { AccountMenu } from './AccountMenu'
import { OfflineBanner } from './OfflineBanner'
import { usePageTitle } from './usePageTitle'
import './AppLayout.css'

interface AppLayoutProps {
  title: string
  isNarrow?: boolean
  children: ReactNode
}

export function AppLayout({ title, isNarrow, children }: AppLayoutProps) {
  const { status } = useSession()
  usePageTitle(title)

  useEffect(() => {
    window.scrollTo(0, 0)
  }, [])

  return (
    <>
      <header className="app-header">
        <div className="app-header__bar">
          <Link to={routes.songbook}>
            <Logo />
          </Link>
          {status === 'signedIn' && <AccountMenu />}
        </div>
        <OfflineBanner />
      </header>
      <main className={clsx('app-main', isNarrow && 'app-main--narrow')}>{children}</main>
    </>
  )
}

/** The heading of a page below the songbook, with a link back to it. */
export function SubpageHeading({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  return (
    <div className="subpage-heading">
      <LinkButton href={routes.songbook} variant="text" icon={ArrowLeft} isCompact>
        {t('songbook.title')}
      </LinkButton>
      <h1>{children}</h1>
    </div>
  )
}
