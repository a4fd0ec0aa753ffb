import { useTranslation } from 'react-i18next'
import { ErrorBanner } from './Banner'
import { Button } from './Button'
import { Dialog, DialogActions } from './Dialog'

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isPending?: boolean
  error?: unknown
  onConfirm: () => void
  onClose: () => void
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isPending,
  error,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation()
  return (
    <Dialog title={title} role="alertdialog" onClose={onClose}>
      <p className="muted">{message}</p>
      <ErrorBanner error={error} />
      <DialogActions>
        <Button variant="outline" autoFocus onPress={onClose}>
          {cancelLabel ?? t('actions.cancel')}
        </Button>
        <Button variant="danger" isPending={isPending} onPress={onConfirm}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  )
}
