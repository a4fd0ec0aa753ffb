import { useIsOnline } from '@scorelark/client-core'
import { CircleAlert, RotateCw, WifiOff } from 'lucide-react'
import { Component, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { StateView } from '@/components/StateView'
import { AppLayout } from './AppLayout'

function PageFailure() {
  const { t } = useTranslation('browser')
  const isOnline = useIsOnline()
  return (
    <AppLayout title={t('pageFailure.title')}>
      <StateView
        icon={isOnline ? CircleAlert : WifiOff}
        tone="warning"
        title={t('pageFailure.title')}
        message={t(isOnline ? 'pageFailure.message' : 'pageFailure.offline')}
      >
        <Button icon={RotateCw} isDisabled={!isOnline} onPress={() => window.location.reload()}>
          {t('pageFailure.reload')}
        </Button>
      </StateView>
    </AppLayout>
  )
}

/** Catches a page whose code fails to download or to render. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  render() {
    return this.state.hasFailed ? <PageFailure /> : this.props.children
  }
}
