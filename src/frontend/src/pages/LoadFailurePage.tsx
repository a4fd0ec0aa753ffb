import { getErrorCode } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { ErrorState } from '@/components/StateView'
import { AppLayout } from '@/layout/AppLayout'
import { NotFoundPage } from './NotFoundPage'

export function LoadFailurePage({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('browser')
  if (getErrorCode(error) === 'NOT_FOUND') return <NotFoundPage />
  return (
    <AppLayout title={t('pageFailure.title')}>
      <ErrorState title={t('pageFailure.title')} error={error} onRetry={onRetry} />
    </AppLayout>
  )
}
