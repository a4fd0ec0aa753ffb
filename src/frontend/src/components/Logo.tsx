import { logo } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import './Logo.css'

export function Logo() {
  const { t } = useTranslation()
  return (
    <span className="logo">
      <svg viewBox={logo.viewBox} aria-hidden>
        <path d={logo.path} fill="currentColor" fillRule="evenodd" />
      </svg>
      <span className="logo__name">{t('appName')}</span>
    </span>
  )
}
