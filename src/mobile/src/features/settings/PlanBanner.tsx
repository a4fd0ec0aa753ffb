import { useNavigation } from '@react-navigation/native'
import { describeUsage, type Account } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'

/** Says how the plan limits a new transcription, if it does. */
export function PlanBanner({ account }: { account: Account }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const navigation = useNavigation()
  if (account.plan === 'free') {
    const action = {
      label: t('mobile:settings.upgrade'),
      onPress: () => navigation.navigate('Paywall'),
    }
    return <Banner message={t('settings.demoNotice')} action={action} />
  }
  const { isLimitReached, resetText } = describeUsage(account)
  return isLimitReached && <Banner tone="warning" message={resetText} />
}
