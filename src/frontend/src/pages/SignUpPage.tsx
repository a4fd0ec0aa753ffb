import { signUpSchema, useSignUp } from '@scorelark/client-core'
import { useTranslation } from 'react-i18next'
import { Link } from 'wouter'
import { ErrorBanner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmailField, PasswordField } from '@/features/auth/components/AuthFields'
import { addReturnPath, useReturnPath } from '@/features/auth/hooks/useReturnPath'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { AuthLayout } from '@/layout/AuthLayout'
import { routes } from '@/routes'

export default function SignUpPage() {
  const { t } = useTranslation(['shared', 'browser'])
  const returnPath = useReturnPath()
  const signUp = useSignUp()
  const { control, formProps } = useSchemaForm(
    signUpSchema,
    { email: '', password: '' },
    signUp.mutate
  )

  return (
    <AuthLayout title={t('browser:auth.signUpTitle')} intro={t('browser:auth.signUpIntro')}>
      <form {...formProps}>
        <EmailField control={control} name="email" />
        <PasswordField control={control} name="password" label={t('auth.password')} isNew />
        <ErrorBanner error={signUp.error} />
        <Button type="submit" isPending={signUp.isPending}>
          {t('auth.signUp')}
        </Button>
      </form>
      <p className="muted">
        {t('browser:auth.hasAccount')}{' '}
        <Link to={addReturnPath(routes.signIn, returnPath)}>{t('auth.signIn')}</Link>
      </p>
    </AuthLayout>
  )
}
