import type { Transcription } from '@scorelark/client-core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { FullVersionDialog } from '@/features/exports/components/FullVersionDialog'

export function OwnerBanners({ transcription }: { transcription: Transcription }) {
  const { t } = useTranslation(['score', 'shared'])
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const [isWarningDismissed, setIsWarningDismissed] = useState(false)

  return (
    <>
      {transcription.isDemo && (
        <Banner
          tone="info"
          title={t('demoBanner')}
          isFullWidth
          action={{ label: t('getFullVersion'), onPress: () => setIsDialogOpen(true) }}
        />
      )}
      {transcription.hasLowSampleRate && !isWarningDismissed && (
        <Banner
          tone="warning"
          isFullWidth
          action={{ label: t('editor.dismiss'), onPress: () => setIsWarningDismissed(true) }}
        >
          {t('shared:processing.lowSampleRate')}
        </Banner>
      )}
      {isDialogOpen && (
        <FullVersionDialog transcription={transcription} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  )
}
