import { ApiError, isTransientError } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { ErrorBanner } from '../../components/ErrorBanner'

/** `error` comes from the store, or from the server after the store has sold the plan. */
export function BillingErrorBanner({ error }: { error: Error | null }) {
  const { t } = useTranslation('mobile')
  if (!error) return null
  if (isTransientError(error)) return <Banner tone="warning" message={t('paywall.unconfirmed')} />
  if (error instanceof ApiError) return <ErrorBanner error={error} />
  if ('code' in error && error.code === 'PURCHASE_PENDING')
    return <Banner message={t('paywall.pending')} />
  return <Banner tone="danger" message={t('paywall.storeFailed')} />
}
