import { getErrorMessage, useIsOnline } from '@scorelark/client-core'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { StateView } from './StateView'

interface ErrorStateProps {
  error: unknown
  onRetry?: () => void
}

/** A failed query with no cached data. Offline it has no button: queries refetch on reconnect. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation(['shared', 'mobile'])
  if (!useIsOnline()) {
    return (
      <StateView
        icon={WifiOff}
        tone="warning"
        title={t('offline.title')}
        message={t('mobile:offline.notCached')}
      />
    )
  }
  return (
    <StateView
      icon={CloudAlert}
      tone="danger"
      title={t('mobile:loadFailed')}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.tryAgain'), onPress: onRetry }}
    />
  )
}
