import { radii, usePlans } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { ChoiceRow } from '../../components/ChoiceRow'
import { List } from '../../components/List'
import { Skeleton } from '../../components/Skeleton'

interface PlanPickerProps {
  selectedPlanId: string | undefined
  onSelect: (planId: string) => void
}

export function PlanPicker({ selectedPlanId, onSelect }: PlanPickerProps) {
  const { t } = useTranslation(['shared', 'mobile'])
  const plans = usePlans()
  if (plans.isPending) return <Skeleton height={126} radius={radii.card} />
  if (!plans.data?.length) {
    const action = { label: t('actions.retry'), onPress: plans.refetch }
    return <Banner tone="danger" message={t('mobile:paywall.plansFailed')} action={action} />
  }
  return (
    <List role="radiogroup" label={t('mobile:paywall.plans')}>
      {plans.data.map(({ id, title, period, priceText }) => (
        <ChoiceRow
          key={id}
          title={title}
          subtitle={t(`mobile:paywall.prices.${period}`, { price: priceText })}
          isChecked={id === selectedPlanId}
          onPress={() => onSelect(id)}
        />
      ))}
    </List>
  )
}
