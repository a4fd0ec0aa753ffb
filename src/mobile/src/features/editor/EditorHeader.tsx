import { usePreventRemove } from '@react-navigation/native'
import { spacing, useIsOnline } from '@scorelark/client-core'
import { useEditor } from '@scorelark/client-core/score'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Dialog } from '../../components/Dialog'
import { IconButton } from '../../components/IconButton'
import { OfflineBanner } from '../../components/OfflineBanner'
import { useToast } from '../../components/Toast'
import { ScoreHeader } from '../viewer/ScoreHeader'

export function EditorHeader({ title }: { title: string }) {
  const { t } = useTranslation(['score', 'shared'])
  const showToast = useToast()
  const isOnline = useIsOnline()
  const editor = useEditor()
  const { isDirty, isBusy, notice } = editor
  const [isConfirming, setIsConfirming] = useState(false)

  function requestCancel() {
    if (isDirty) setIsConfirming(true)
    else editor.discardEdits()
  }

  async function saveEdits() {
    const number = await editor.save()
    if (number !== null) showToast(t('editor.saved', { number }))
  }

  // The system's Back leaves the editor for the viewer, as Cancel does.
  usePreventRemove(true, requestCancel)

  const actions = (
    <>
      <IconButton
        icon={Undo2}
        label={t('editor.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        icon={Redo2}
        label={t('editor.redo')}
        isDisabled={!editor.canRedo}
        onPress={editor.redo}
      />
      <Button
        isCompact
        label={t('shared:actions.save')}
        isLoading={isBusy}
        isDisabled={!isDirty || !isOnline}
        onPress={saveEdits}
        style={styles.save}
      />
    </>
  )
  return (
    <>
      <ScoreHeader
        title={t('editor.title')}
        subtitle={title}
        headerLeft={
          <IconButton icon={X} label={t('shared:actions.cancel')} onPress={requestCancel} />
        }
        headerRight={actions}
      />
      <OfflineBanner message={t('editor.offline')} />
      {notice && isOnline && (
        <Banner
          isFullWidth
          {...notice}
          action={{ label: t('editor.dismiss'), onPress: editor.dismissNotice }}
        />
      )}
      <Dialog
        isDestructive
        isVisible={isConfirming}
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        confirmLabel={t('editor.discard')}
        cancelLabel={t('editor.keepEditing')}
        onConfirm={editor.discardEdits}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({ save: { marginLeft: spacing.xs, marginRight: spacing.sm } })
