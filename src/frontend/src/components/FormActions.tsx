import { useTranslation } from 'react-i18next'
import { ErrorBanner } from './Banner'
import { Button } from './Button'
import { DialogActions } from './Dialog'

interface FormActionsProps {
  submitLabel: string
  mutation: { isPending: boolean; error: unknown }
  onCancel: () => void
}

/** The error and the buttons that end a form in a dialog. */
export function FormActions({ submitLabel, mutation, onCancel }: FormActionsProps) {
  const { t } = useTranslation()
  return (
    <>
      <ErrorBanner error={mutation.error} />
      <DialogActions>
        <Button variant="outline" onPress={onCancel}>
          {t('actions.cancel')}
        </Button>
        <Button type="submit" isPending={mutation.isPending}>
          {submitLabel}
        </Button>
      </DialogActions>
    </>
  )
}
