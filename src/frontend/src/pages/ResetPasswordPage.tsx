import { resetPasswordSchema, useResetPassword } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Link, Redirect, useLocation, useSearchParams } from 'wouter'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { showToast } from '@/components/Toaster'
import { PasswordField } from '@/features/auth/components/AuthFields'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { AuthLayout } from '@/layout/AuthLayout'
import { routes } from '@/routes'

export default function ResetPasswordPage() {
  const { t } = useTranslation(['shared', 'browser'])
  const [, navigate] = useLocation()
  const [searchParams] = useSearchParams()
  const token = searchParams.get('token') ?? ''
  const reset = useResetPassword()

  function openSongbook() {
    showToast(t('account.passwordChanged'))
    navigate(routes.songbook, { replace: true })
  }

  const { control, formProps } = useSchemaForm(resetPasswordSchema, { newPassword: '' }, (values) =>
    reset.mutate({ ...values, token }, { onSuccess: openSongbook })
  )

  if (!token) return <Redirect to={routes.forgotPassword} replace />
  return (
    <AuthLayout
      title={t('browser:auth.newPasswordTitle')}
      intro={t('browser:auth.newPasswordIntro')}
    >
      <form {...formProps}>
        <PasswordField control={control} name="newPassword" label={t('auth.newPassword')} isNew />
        <ErrorBanner error={reset.error} />
        <Button type="submit" isPending={reset.isPending}>
          {t('account.changePassword')}
        </Button>
      </form>
      <p>
        <Link to={routes.forgotPassword}>{t('browser:auth.requestNewLink')}</Link>
      </p>
    </AuthLayout>
  )
}
