import { SearchX } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { LinkButton } from '@/components/Button'
import { StateView } from '@/components/StateView'
import { AppLayout } from '@/layout/AppLayout'
import { routes } from '@/routes'

export function NotFoundPage() {
  const { t } = useTranslation(['browser', 'shared'])
  return (
    <AppLayout title={t('notFound.title')}>
      <StateView icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
        <LinkButton href={routes.songbook}>{t('shared:processing.backToSongbook')}</LinkButton>
      </StateView>
    </AppLayout>
  )
}
