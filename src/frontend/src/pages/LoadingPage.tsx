import { useTranslation } from 'react-i18next'
import { LoadingState } from '@/components/Spinner'
import { AppLayout } from '@/layout/AppLayout'

export function LoadingPage() {
  const { t } = useTranslation('browser')
  return (
    <AppLayout title={t('loading')}>
      <LoadingState />
    </AppLayout>
  )
}
