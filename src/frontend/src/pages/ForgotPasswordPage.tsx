import { forgotPasswordSchema, useRequestPasswordReset } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Link } from 'wouter'
import { Banner, ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmailField } from '@/features/auth/components/AuthFields'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { AuthLayout } from '@/layout/AuthLayout'
import { routes } from '@/routes'

export default function ForgotPasswordPage() {
  const { t } = useTranslation(['shared', 'browser'])
  const request = useRequestPasswordReset()
  const { control, formProps } = useSchemaForm(forgotPasswordSchema, { email: '' }, request.mutate)

  return (
    <AuthLayout title={t('auth.resetTitle')} intro={t('auth.resetIntro')}>
      <form {...formProps}>
        <EmailField control={control} name="email" />
        <ErrorBanner error={request.error} />
        {request.isSuccess && (
          <Banner tone="success">
            {t('auth.resetLinkSent', { email: request.variables.email })}
          </Banner>
        )}
        <Button type="submit" isPending={request.isPending}>
          {t('auth.sendResetLink')}
        </Button>
      </form>
      <p>
        <Link to={routes.signIn}>{t('browser:auth.backToSignIn')}</Link>
      </p>
    </AuthLayout>
  )
}
