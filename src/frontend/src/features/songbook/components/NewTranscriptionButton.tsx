import { useIsOnline } from '@scorelark/client-core'
import { Plus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { LinkButton } from '@/components/Button'
import { routes } from '@/routes'

export function NewTranscriptionButton() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  return (
    <LinkButton href={routes.newTranscription} icon={Plus} isDisabled={!isOnline}>
      {t('songbook.newTranscription')}
    </LinkButton>
  )
}
