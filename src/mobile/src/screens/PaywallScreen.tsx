import {
  useAccount,
  useIsOnline,
  usePlans,
  usePurchase,
  useRestorePurchases,
} from '@scorelark/client-core'
import Clock from 'lucide-react-native/icons/clock'
import Download from 'lucide-react-native/icons/download'
import Music from 'lucide-react-native/icons/music'
import Share2 from 'lucide-react-native/icons/share-2'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../components/AppText'
import { Banner } from '../components/Banner'
import { Button } from '../components/Button'
import { FeatureList } from '../components/FeatureList'
import { Headline } from '../components/Headline'
import { IconButton } from '../components/IconButton'
import { Logo } from '../components/Logo'
import { OfflineBanner } from '../components/OfflineBanner'
import { Screen } from '../components/Screen'
import { useToast } from '../components/Toast'
import { BillingErrorBanner } from '../features/billing/BillingErrorBanner'
import { PlanPicker } from '../features/billing/PlanPicker'
import type { ScreenProps } from '../navigation/types'

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation(['mobile', 'shared'])
  const showToast = useToast()
  const isPro = useAccount().data?.plan === 'pro'
  const firstPlanId = usePlans().data?.[0]?.id
  const [selectedPlanId = firstPlanId, setSelectedPlanId] = useState<string>()

  // The server sets the plan once it has verified a purchased or restored receipt.
  useEffect(() => {
    if (!isPro) return
    showToast(t('paywall.active'))
    navigation.goBack()
  }, [isPro, navigation, showToast, t])

  return (
    <Screen
      isScrollable
      headerLeft={
        <IconButton icon={X} label={t('shared:actions.close')} onPress={navigation.goBack} />
      }
      banner={<OfflineBanner message={t('offline.purchase')} />}
      footer={<PurchaseActions planId={selectedPlanId} />}
    >
      <Logo size={56} />
      <Headline align="center" title={t('paywall.title')} message={t('paywall.intro')} />
      <PlanPicker selectedPlanId={selectedPlanId} onSelect={setSelectedPlanId} />
      <FeatureList
        features={[
          { icon: Music, text: t('paywall.benefits.length') },
          { icon: Download, text: t('paywall.benefits.export') },
          { icon: Clock, text: t('paywall.benefits.usage') },
          { icon: Share2, text: t('paywall.benefits.share') },
        ]}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('paywall.terms')}
      </AppText>
    </Screen>
  )
}

function PurchaseActions({ planId }: { planId: string | undefined }) {
  const { t } = useTranslation('mobile')
  const isOnline = useIsOnline()
  const plan = usePlans().data?.find(({ id }) => id === planId)
  const purchase = usePurchase()
  const restoration = useRestorePurchases()

  function purchasePlan() {
    restoration.reset()
    if (plan) purchase.mutate(plan.id)
  }

  function restorePurchases() {
    purchase.reset()
    restoration.mutate()
  }

  const price = plan && t(`paywall.prices.${plan.period}`, { price: plan.priceText })
  return (
    <>
      <BillingErrorBanner error={purchase.error ?? restoration.error} />
      {purchase.data === null && <Banner message={t('paywall.cancelled')} />}
      {restoration.data === null && <Banner message={t('paywall.nothingToRestore')} />}
      <Button
        label={price ? t('paywall.subscribeFor', { price }) : t('paywall.subscribe')}
        isDisabled={!isOnline || !plan || restoration.isPending}
        isLoading={purchase.isPending}
        onPress={purchasePlan}
      />
      <Button
        isCompact
        variant="text"
        label={t('paywall.restore')}
        isDisabled={!isOnline || purchase.isPending}
        isLoading={restoration.isPending}
        onPress={restorePurchases}
      />
    </>
  )
}
