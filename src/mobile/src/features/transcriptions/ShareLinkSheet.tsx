import {
  useCreateShareLink,
  useRevokeShareLink,
  useShareLink,
  type Transcription,
} from '@scorelark/client-core'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { Banner } from '../../components/Banner'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ErrorBanner } from '../../components/ErrorBanner'
import { Section } from '../../components/Section'
import { useServices } from '../../services/ServicesContext'

interface ShareLinkSheetProps {
  transcription: Transcription
  isVisible: boolean
  onClose: () => void
}

export function ShareLinkSheet({ transcription, isVisible, onClose }: ShareLinkSheetProps) {
  const { t } = useTranslation()
  return (
    <BottomSheet isVisible={isVisible} title={t('share.title')} onClose={onClose}>
      <AppText color="textMuted">
        {t(transcription.isDemo ? 'share.demoDescription' : 'share.description')}
      </AppText>
      <SharingControls transcription={transcription} />
    </BottomSheet>
  )
}

function SharingControls({ transcription: { id, title } }: { transcription: Transcription }) {
  const { t } = useTranslation()
  const link = useShareLink(id)
  const creation = useCreateShareLink()
  const revocation = useRevokeShareLink()
  if (!link.data) {
    return (
      <>
        {revocation.isSuccess && <Banner tone="success" message={t('share.revoked')} />}
        <ErrorBanner error={creation.error} />
        <Button
          icon={Link}
          label={t('share.create')}
          isLoading={link.isPending || creation.isPending}
          onPress={() => creation.mutate(id)}
        />
      </>
    )
  }
  return (
    <>
      <LinkActions url={link.data.url} title={title} />
      <ErrorBanner error={revocation.error} />
      <Button
        variant="dangerSecondary"
        label={t('share.revoke')}
        isLoading={revocation.isPending}
        onPress={() => revocation.mutate(id)}
      />
    </>
  )
}

function LinkActions({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation(['shared', 'mobile'])
  const { clipboard, shareSheet } = useServices()
  const [isCopied, setIsCopied] = useState(false)
  const sharing = useMutation({ mutationFn: () => shareSheet.shareLink({ url, title }) })

  function copyLink() {
    clipboard.setText(url)
    setIsCopied(true)
  }

  return (
    <Section title={t('share.link')}>
      <Card>
        <AppText variant="secondary" selectable>
          {url}
        </AppText>
      </Card>
      <ErrorBanner error={sharing.error} />
      <Button icon={Share2} label={t('mobile:share.send')} onPress={sharing.mutate} />
      <Button
        variant="secondary"
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'share.copied' : 'share.copy')}
        onPress={copyLink}
      />
    </Section>
  )
}
