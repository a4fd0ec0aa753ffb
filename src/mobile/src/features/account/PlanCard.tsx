import { useNavigation } from '@react-navigation/native'
import { describePlan, describeUsage, useIsOnline, type Account } from '@scorelark/client-core'
import Music from 'lucide-react-native/icons/music'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { Section } from '../../components/Section'
import { Summary } from '../../components/Summary'

export function PlanCard({ account }: { account: Account }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const isPro = account.plan === 'pro'
  return (
    <Card>
      <Summary
        icon={isPro ? Sparkles : Music}
        title={t(`account.plans.${account.plan}`)}
        subtitle={describePlan(account)}
      />
      {isPro ? (
        <Usage account={account} />
      ) : (
        <>
          <Section title={t('account.usage')} hint={t('mobile:account.freeUsage')} />
          <Button
            label={t('mobile:account.upgrade')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('Paywall')}
          />
        </>
      )}
    </Card>
  )
}

function Usage({ account }: { account: Account }) {
  const { t } = useTranslation()
  const { text, fraction, resetText, isLimitReached } = describeUsage(account)
  return (
    <>
      <Section title={t('account.usage')} hint={isLimitReached ? text : `${text} · ${resetText}`}>
        <ProgressBar
          label={t('account.usage')}
          percent={100 * fraction}
          tone={isLimitReached ? 'warning' : 'primary'}
        />
      </Section>
      {isLimitReached && <Banner tone="warning" message={resetText} />}
    </>
  )
}
