import {
  getExportAccess,
  useAccount,
  useIsOnline,
  type Transcription,
} from '@scorelark/client-core'
import { useEditor } from '@scorelark/client-core/score'
import { Download, Ellipsis, History, Lock, Pencil, RefreshCw, Share2 } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionMenu } from '@/components/ActionMenu'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { EditorActions } from '@/features/editor/components/EditorActions'
import { HistoryDialog } from '@/features/editor/components/HistoryDialog'
import { ExportDialog } from '@/features/exports/components/ExportDialog'
import { FullVersionDialog } from '@/features/exports/components/FullVersionDialog'
import { ShareDialog } from '@/features/share-links/components/ShareDialog'
import { RerunDialog } from '@/features/transcriptions/components/RerunDialog'
import { useEntryActions } from '@/features/transcriptions/hooks/useEntryActions'

export function OwnerActions({ transcription }: { transcription: Transcription }) {
  const { t } = useTranslation(['shared', 'score', 'browser'])
  const isDisabled = !useIsOnline()
  const { data: account } = useAccount()
  const { isEditing, startEditing } = useEditor()
  const entryActions = useEntryActions(transcription)
  const [dialogName, setDialogName] = useState<'share' | 'export' | 'history' | 'rerun' | null>(
    null
  )
  if (isEditing) return <EditorActions />

  const canExport = account && getExportAccess(account, transcription) === 'allowed'
  const buttonProps = { className: 'button--collapsible', isCompact: true, isDisabled }
  const dialogProps = { transcription, onClose: () => setDialogName(null) }
  const menuActions = [
    {
      label: t('score:history.title'),
      icon: History,
      isDisabled,
      onAction: () => setDialogName('history'),
    },
    {
      label: t('browser:rerun.title'),
      icon: RefreshCw,
      isDisabled,
      onAction: () => setDialogName('rerun'),
    },
    ...entryActions.actions,
  ]

  return (
    <>
      <Button {...buttonProps} variant="outline" icon={Pencil} onPress={startEditing}>
        {t('actions.edit')}
      </Button>
      <Button
        {...buttonProps}
        variant="outline"
        icon={Share2}
        onPress={() => setDialogName('share')}
      >
        {t('actions.share')}
      </Button>
      <Button
        {...buttonProps}
        variant="outline"
        icon={canExport ? Download : Lock}
        onPress={() => setDialogName('export')}
      >
        {t('actions.export')}
      </Button>
      <ActionMenu actions={menuActions}>
        <IconButton icon={Ellipsis} label={t('actions.more')} variant="outline" />
      </ActionMenu>
      {dialogName === 'share' && <ShareDialog {...dialogProps} />}
      {dialogName === 'export' && canExport && <ExportDialog {...dialogProps} />}
      {dialogName === 'export' && !canExport && <FullVersionDialog {...dialogProps} />}
      {dialogName === 'history' && <HistoryDialog onClose={dialogProps.onClose} />}
      {dialogName === 'rerun' && <RerunDialog {...dialogProps} />}
      {entryActions.dialog}
    </>
  )
}
