import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { OfflineBanner } from '../../components/OfflineBanner'
import { Screen } from '../../components/Screen'

export function ExportLayout(screenProps: ComponentProps<typeof Screen>) {
  const { t } = useTranslation(['shared', 'mobile'])
  return (
    <Screen
      isScrollable
      title={t('actions.export')}
      banner={<OfflineBanner message={t('mobile:offline.export')} />}
      {...screenProps}
    />
  )
}
