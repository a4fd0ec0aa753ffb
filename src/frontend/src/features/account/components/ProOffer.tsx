import { Check, Smartphone } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { IconTile } from '@/components/IconTile'

const BENEFITS = ['length', 'exports', 'links'] as const

export function ProOffer() {
  const { t } = useTranslation('browser')
  return (
    <>
      <ul className="field">
        {BENEFITS.map((benefit) => (
          <li key={benefit} className="row muted">
            <IconTile icon={Check} size={24} />
            {t(`pro.benefits.${benefit}`)}
          </li>
        ))}
      </ul>
      <Banner tone="info" icon={Smartphone}>
        {t('pro.howToBuy')}
      </Banner>
    </>
  )
}
