import { useNavigation } from '@react-navigation/native'
import { useAccount, useIsOnline, type Transcription } from '@scorelark/client-core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '../../components/Toast'
import { DeleteDialog } from './DeleteDialog'
import { RenameDialog } from './RenameDialog'
import { ShareLinkSheet } from './ShareLinkSheet'
import { useFullRerun } from './useFullRerun'

/** The actions on a ready transcription. The caller renders `overlays` once. */
export function useTranscriptionActions(transcription: Transcription) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const isFree = useAccount().data?.plan === 'free'
  const fullRerun = useFullRerun(transcription.id)
  const [overlay, setOverlay] = useState<'share' | 'rename' | 'delete' | null>(null)
  const closeOverlay = () => setOverlay(null)

  const requireConnection = (action: () => void) => () =>
    isOnline ? action() : showToast(t('offline.action'))
  const requirePro = (action: () => void) =>
    requireConnection(() => (isFree ? navigation.navigate('Paywall') : action()))

  return {
    isExportLocked: isFree || transcription.isDemo,
    openExport: requirePro(() =>
      navigation.navigate('Export', { transcriptionId: transcription.id })
    ),
    openShare: requireConnection(() => setOverlay('share')),
    openRename: requireConnection(() => setOverlay('rename')),
    openDelete: requireConnection(() => setOverlay('delete')),
    rerun: requirePro(fullRerun.start),
    overlays: (
      <>
        <ShareLinkSheet
          transcription={transcription}
          isVisible={overlay === 'share'}
          onClose={closeOverlay}
        />
        <RenameDialog
          entry={transcription}
          isVisible={overlay === 'rename'}
          onClose={closeOverlay}
        />
        <DeleteDialog
          entry={transcription}
          isVisible={overlay === 'delete'}
          onClose={closeOverlay}
        />
      </>
    ),
  }
}
