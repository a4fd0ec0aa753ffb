import { useIsOnline } from '@scorelark/client-core'
import { WifiOff } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

export function OfflineBanner() {
  const { t } = useTranslation(['shared', 'browser'])
  if (useIsOnline()) return null
  return (
    <Banner tone="warning" icon={WifiOff} title={t('offline.title')} isFullWidth>
      {t('browser:offline')}
    </Banner>
  )
}
