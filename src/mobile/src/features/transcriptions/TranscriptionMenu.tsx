import type { Transcription } from '@scorelark/client-core'
import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import Share2 from 'lucide-react-native/icons/share-2'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../components/Icon'
import { Menu, type MenuItem } from '../../components/Menu'
import { useTranscriptionActions } from './useTranscriptionActions'

interface TranscriptionMenuProps {
  transcription: Transcription
  extraItems?: MenuItem[]
}

export function TranscriptionMenu({ transcription, extraItems = [] }: TranscriptionMenuProps) {
  const { t } = useTranslation()
  const actions = useTranscriptionActions(transcription)
  const lockIcon = actions.isExportLocked && <Icon icon={Lock} color="textMuted" size={18} />
  const items: MenuItem[] = [
    { title: t('actions.export'), icon: Download, trailing: lockIcon, onPress: actions.openExport },
    { title: t('actions.share'), icon: Share2, onPress: actions.openShare },
    { title: t('actions.rename'), icon: TextCursorInput, onPress: actions.openRename },
    ...extraItems,
    { title: t('actions.delete'), icon: Trash, isDestructive: true, onPress: actions.openDelete },
  ]
  return (
    <>
      <Menu title={transcription.title} items={items} />
      {actions.overlays}
    </>
  )
}
