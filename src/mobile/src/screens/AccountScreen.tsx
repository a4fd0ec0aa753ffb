import { radii, useAccount, useIsOnline } from '@scorelark/client-core'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Monitor from 'lucide-react-native/icons/monitor'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import { AppText } from '../components/AppText'
import { ErrorState } from '../components/ErrorState'
import { IconTile } from '../components/IconTile'
import { LinkRow } from '../components/LinkRow'
import { List } from '../components/List'
import { ListRow } from '../components/ListRow'
import { OfflineBanner } from '../components/OfflineBanner'
import { Screen } from '../components/Screen'
import { Section } from '../components/Section'
import { Skeleton } from '../components/Skeleton'
import { ChangePasswordRow } from '../features/account/ChangePasswordRow'
import { DeleteAccountRow } from '../features/account/DeleteAccountRow'
import { PlanCard } from '../features/account/PlanCard'
import { SignOutRow } from '../features/account/SignOutRow'
import { useServices } from '../services/ServicesContext'

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions'

export function AccountScreen() {
  const { t } = useTranslation(['shared', 'mobile'])
  const { appVersion } = useServices().clientAdapters
  const isOnline = useIsOnline()
  const account = useAccount().data
  return (
    <Screen
      isScrollable
      title={t('account.title')}
      banner={<OfflineBanner message={t('mobile:offline.account')} />}
    >
      <AccountSummary />
      <List>
        {account && (
          <LinkRow
            icon={Monitor}
            title={t('mobile:account.openInBrowser')}
            isDisabled={!isOnline}
            onPress={() => Linking.openURL(account.browserUrl)}
          />
        )}
        {account?.plan === 'pro' && (
          <LinkRow
            icon={CreditCard}
            title={t('mobile:account.manageSubscription')}
            isDisabled={!isOnline}
            onPress={() => Linking.openURL(STORE_SUBSCRIPTIONS_URL)}
          />
        )}
        <ChangePasswordRow />
        <SignOutRow />
      </List>
      <List>
        <DeleteAccountRow />
      </List>
      <AppText variant="caption" color="textMuted" align="center">
        {t('mobile:account.version', { version: appVersion })}
      </AppText>
    </Screen>
  )
}

function AccountSummary() {
  const { t } = useTranslation()
  const { data: account, isPending, error, refetch } = useAccount()
  if (isPending) return <Skeleton height={240} radius={radii.card} />
  if (!account) return <ErrorState error={error} onRetry={refetch} />
  return (
    <>
      <Section title={t('auth.email')}>
        <List>
          <ListRow leading={<IconTile icon={UserRound} />} title={account.email} />
        </List>
      </Section>
      <Section title={t('account.plan')}>
        <PlanCard account={account} />
      </Section>
    </>
  )
}
