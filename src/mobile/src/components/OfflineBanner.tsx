import { useIsOnline } from '@scorelark/client-core'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Banner } from './Banner'

/** Renders nothing while the phone is online. */
export function OfflineBanner({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation('mobile')
  if (useIsOnline()) return null
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon={WifiOff}
      title={title}
      message={message ?? t('offline.default')}
    />
  )
}
