import { signInSchema, useSession, useSignIn } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Link } from 'wouter'
import { Banner, ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmailField, PasswordField } from '@/features/auth/components/AuthFields'
import { addReturnPath, useReturnPath } from '@/features/auth/hooks/useReturnPath'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { AuthLayout } from '@/layout/AuthLayout'
import { routes } from '@/routes'

export default function SignInPage() {
  const { t } = useTranslation(['shared', 'browser'])
  const { isExpired } = useSession()
  const returnPath = useReturnPath()
  const signIn = useSignIn()
  const { control, formProps } = useSchemaForm(
    signInSchema,
    { email: '', password: '' },
    signIn.mutate
  )

  return (
    <AuthLayout title={t('auth.signIn')} intro={t('browser:auth.signInIntro')}>
      <form {...formProps}>
        {isExpired && <Banner tone="info">{t('auth.sessionExpired')}</Banner>}
        <EmailField control={control} name="email" />
        <PasswordField control={control} name="password" label={t('auth.password')} />
        <p>
          <Link to={routes.forgotPassword}>{t('auth.forgotPassword')}</Link>
        </p>
        <ErrorBanner error={signIn.error} />
        <Button type="submit" isPending={signIn.isPending}>
          {t('auth.signIn')}
        </Button>
      </form>
      <p className="muted">
        {t('browser:auth.noAccount')}{' '}
        <Link to={addReturnPath(routes.signUp, returnPath)}>{t('auth.signUp')}</Link>
      </p>
    </AuthLayout>
  )
}
