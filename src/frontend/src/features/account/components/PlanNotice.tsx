import { describeUsage, useAccount } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

/** Says how the plan limits the next transcription, if it does. */
export function PlanNotice() {
  const { t } = useTranslation()
  const { data: account } = useAccount()
  if (!account) return null
  if (account.plan === 'free') return <Banner tone="info">{t('settings.demoNotice')}</Banner>
  const { isLimitReached, resetText } = describeUsage(account)
  return isLimitReached && <Banner tone="warning">{resetText}</Banner>
}
