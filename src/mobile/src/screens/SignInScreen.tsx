import { zodResolver } from '@hookform/resolvers/zod'
import {
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
  useSignIn,
  useSignUp,
} from '@scorelark/client-core'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../components/Button'
import { ErrorBanner } from '../components/ErrorBanner'
import { FormField } from '../components/FormField'
import { Headline } from '../components/Headline'
import { OfflineBanner } from '../components/OfflineBanner'
import { Screen } from '../components/Screen'
import { emailInputProps } from '../features/auth/emailInputProps'
import type { ScreenProps } from '../navigation/types'

/** One form for signing in and signing up, so that switching between them keeps the typed text. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { isNewAccount } = route.params
  const { t } = useTranslation(['shared', 'mobile'])
  const intent = isNewAccount ? 'signUp' : 'signIn'
  const mutations = { signUp: useSignUp(), signIn: useSignIn() }
  const mutation = mutations[intent]
  const form = useForm({
    resolver: zodResolver(isNewAccount ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  })
  const submitForm = form.handleSubmit((credentials) => mutation.mutate(credentials))

  function switchIntent() {
    form.clearErrors()
    mutation.reset()
    navigation.setParams({ isNewAccount: !isNewAccount })
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button label={t(`auth.${intent}`)} isLoading={mutation.isPending} onPress={submitForm} />
    </>
  )
  return (
    <Screen isScrollable banner={<OfflineBanner />} footer={footer}>
      <Headline title={t(`mobile:auth.${intent}Title`)} message={t(`mobile:auth.${intent}Intro`)} />
      <FormField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...emailInputProps}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isPassword
        hint={isNewAccount ? t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <View>
        {!isNewAccount && (
          <Button
            isCompact
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        )}
        <Button
          isCompact
          variant="text"
          label={t(isNewAccount ? 'mobile:auth.switchToSignIn' : 'mobile:auth.switchToSignUp')}
          onPress={switchIntent}
        />
      </View>
    </Screen>
  )
}
