import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

export function usePageTitle(title: string): void {
  const { t } = useTranslation('browser')
  useEffect(() => {
    document.title = t('pageTitle', { title })
  }, [t, title])
}
