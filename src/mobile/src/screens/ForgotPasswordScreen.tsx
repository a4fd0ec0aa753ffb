import { zodResolver } from '@hookform/resolvers/zod'
import { forgotPasswordSchema, useRequestPasswordReset } from '@scorelark/client-core'
import MailCheck from 'lucide-react-native/icons/mail-check'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { ErrorBanner } from '../components/ErrorBanner'
import { FormField } from '../components/FormField'
import { Headline } from '../components/Headline'
import { OfflineBanner } from '../components/OfflineBanner'
import { Screen } from '../components/Screen'
import { StateView } from '../components/StateView'
import { emailInputProps } from '../features/auth/emailInputProps'
import type { ScreenProps } from '../navigation/types'

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation(['shared', 'mobile'])
  const request = useRequestPasswordReset()
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: route.params })
  const submitForm = form.handleSubmit((values) => request.mutate(values))

  if (request.isSuccess) {
    return (
      <Screen
        isScrollable
        footer={<Button label={t('mobile:auth.backToSignIn')} onPress={navigation.goBack} />}
      >
        <StateView
          icon={MailCheck}
          tone="success"
          title={t('mobile:auth.checkInbox')}
          message={t('auth.resetLinkSent', { email: request.variables.email })}
        />
      </Screen>
    )
  }
  const footer = (
    <>
      <ErrorBanner error={request.error} />
      <Button label={t('auth.sendResetLink')} isLoading={request.isPending} onPress={submitForm} />
    </>
  )
  return (
    <Screen isScrollable banner={<OfflineBanner />} footer={footer}>
      <Headline title={t('auth.resetTitle')} message={t('auth.resetIntro')} />
      <FormField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...emailInputProps}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  )
}
