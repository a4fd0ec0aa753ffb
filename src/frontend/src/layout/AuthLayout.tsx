import { AudioLines, Music, Repeat } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Logo } from '@/components/Logo'
import { StaffIllustration } from '@/components/StaffIllustration'
import { usePageTitle } from './usePageTitle'
import './AuthLayout.css'

const FEATURES = [
  { name: 'transcribe', icon: AudioLines },
  { name: 'read', icon: Music },
  { name: 'practise', icon: Repeat },
] as const

interface AuthLayoutProps {
  title: string
  intro: string
  children: ReactNode
}

export function AuthLayout({ title, intro, children }: AuthLayoutProps) {
  const { t } = useTranslation(['shared', 'browser'])
  usePageTitle(title)

  return (
    <div className="auth-layout">
      <header className="auth-layout__brand">
        <Logo />
        <div className="auth-layout__pitch">
          <StaffIllustration />
          <p className="auth-layout__headline">{t('welcome.title')}</p>
          <ul className="auth-layout__details stack">
            {FEATURES.map(({ name, icon: Icon }) => (
              <li key={name}>
                <Icon size={20} />
                {t(`welcome.${name}`)}
              </li>
            ))}
          </ul>
        </div>
        <p className="auth-layout__details muted">{t('browser:auth.formats')}</p>
      </header>
      <main className="auth-layout__main">
        <div>
          <h1>{title}</h1>
          <p className="muted">{intro}</p>
        </div>
        {children}
      </main>
    </div>
  )
}
