import { changePasswordSchema, useChangePassword } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { FormActions } from '@/components/FormActions'
import { showToast } from '@/components/Toaster'
import { PasswordField } from '@/features/auth/components/AuthFields'
import { useSchemaForm } from '@/hooks/useSchemaForm'

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['shared', 'browser'])
  const change = useChangePassword()

  function confirmChange() {
    showToast(t('account.passwordChanged'))
    onClose()
  }

  const { control, formProps } = useSchemaForm(
    changePasswordSchema,
    { currentPassword: '', newPassword: '' },
    (values) => change.mutate(values, { onSuccess: confirmChange })
  )

  return (
    <Dialog title={t('account.changePassword')} onClose={onClose}>
      <form {...formProps}>
        <p className="muted">{t('browser:auth.newPasswordIntro')}</p>
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('auth.currentPassword')}
          autoFocus
        />
        <PasswordField control={control} name="newPassword" label={t('auth.newPassword')} isNew />
        <FormActions submitLabel={t('actions.save')} mutation={change} onCancel={onClose} />
      </form>
    </Dialog>
  )
}
