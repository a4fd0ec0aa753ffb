import { useAccount } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { DeletionCard } from '@/features/account/components/DeletionCard'
import { PlanCard } from '@/features/account/components/PlanCard'
import { SignInCard } from '@/features/account/components/SignInCard'
import { AppLayout, SubpageHeading } from '@/layout/AppLayout'
import { LoadFailurePage } from './LoadFailurePage'
import { LoadingPage } from './LoadingPage'

export default function AccountPage() {
  const { t } = useTranslation()
  const { data: account, error, refetch } = useAccount()
  if (!account) return error ? <LoadFailurePage error={error} onRetry={refetch} /> : <LoadingPage />

  return (
    <AppLayout title={t('account.title')} isNarrow>
      <SubpageHeading>{t('account.title')}</SubpageHeading>
      <PlanCard account={account} />
      <SignInCard email={account.email} />
      <DeletionCard />
    </AppLayout>
  )
}
