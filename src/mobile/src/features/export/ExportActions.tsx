import { useIsOnline, type ExportFormat, type ExportRequest } from '@scorelark/client-core'
import Download from 'lucide-react-native/icons/download'
import Mail from 'lucide-react-native/icons/mail'
import Share2 from 'lucide-react-native/icons/share-2'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { ErrorBanner } from '../../components/ErrorBanner'
import { useDeliverExport, type Destination } from './useDeliverExport'

interface ExportActionsProps {
  format: ExportFormat
  /** Null while the form is invalid. */
  request: ExportRequest | null
}

export function ExportActions({ format, request }: ExportActionsProps) {
  const { t } = useTranslation(['shared', 'mobile'])
  const isOnline = useIsOnline()
  const delivery = useDeliverExport()

  function getButtonState(destination: Destination) {
    const isLoading = delivery.isPending && delivery.variables.destination === destination
    return {
      isLoading,
      isDisabled: !isLoading && (!isOnline || !request || delivery.isPending),
      onPress: () => request && delivery.mutate({ request, destination }),
    }
  }

  const secondaryProps = { variant: 'secondary', isCompact: true } as const
  return (
    <>
      <ErrorBanner error={delivery.error} />
      <ButtonRow
        buttons={[
          {
            ...secondaryProps,
            icon: Download,
            label: t('mobile:export.save'),
            ...getButtonState('save'),
          },
          { ...secondaryProps, icon: Mail, label: t('export.mail'), ...getButtonState('mail') },
        ]}
      />
      <Button
        icon={Share2}
        label={t('mobile:export.share', { formatName: t(`export.formats.${format}.name`) })}
        {...getButtonState('share')}
      />
    </>
  )
}
