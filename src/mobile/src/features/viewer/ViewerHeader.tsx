import { useIsOnline, type Transcription } from '@scorelark/client-core'
import { useEditor, useScore } from '@scorelark/client-core/score'
import Download from 'lucide-react-native/icons/download'
import History from 'lucide-react-native/icons/history'
import Lock from 'lucide-react-native/icons/lock'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { IconButton } from '../../components/IconButton'
import { OfflineBanner } from '../../components/OfflineBanner'
import { useToast } from '../../components/Toast'
import { TranscriptionMenu } from '../transcriptions/TranscriptionMenu'
import { useTranscriptionActions } from '../transcriptions/useTranscriptionActions'
import { HistorySheet } from './HistorySheet'
import { ScoreHeader } from './ScoreHeader'

export function ViewerHeader({ transcription }: { transcription: Transcription }) {
  const { t } = useTranslation(['score', 'shared'])
  const showToast = useToast()
  const isOnline = useIsOnline()
  const { isLoaded } = useScore()
  const { startEditing } = useEditor()
  const { isExportLocked, openExport, rerun } = useTranscriptionActions(transcription)
  const [isHistoryVisible, setIsHistoryVisible] = useState(false)
  const [isQualityNoticeDismissed, setIsQualityNoticeDismissed] = useState(false)
  const showOfflineToast = () => showToast(t('shared:offline.action'))

  const historyItem = {
    title: t('history.title'),
    icon: History,
    onPress: isOnline ? () => setIsHistoryVisible(true) : showOfflineToast,
  }
  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('shared:actions.edit')}
        isDisabled={!isLoaded}
        onPress={isOnline ? startEditing : showOfflineToast}
      />
      <IconButton
        icon={isExportLocked ? Lock : Download}
        label={t(isExportLocked ? 'exportLocked' : 'shared:actions.export')}
        onPress={openExport}
      />
      <TranscriptionMenu transcription={transcription} extraItems={isLoaded ? [historyItem] : []} />
    </>
  )

  return (
    <>
      <ScoreHeader title={transcription.title} headerRight={actions} />
      <OfflineBanner message={t('offline')} />
      {transcription.isDemo && (
        <Banner
          isFullWidth
          message={t('demoBanner')}
          action={{ label: t('getFullVersion'), onPress: rerun }}
        />
      )}
      {transcription.hasLowSampleRate && !isQualityNoticeDismissed && (
        <Banner
          isFullWidth
          tone="warning"
          message={t('shared:processing.lowSampleRate')}
          action={{ label: t('editor.dismiss'), onPress: () => setIsQualityNoticeDismissed(true) }}
        />
      )}
      <HistorySheet isVisible={isHistoryVisible} onClose={() => setIsHistoryVisible(false)} />
    </>
  )
}
