import { zodResolver } from '@hookform/resolvers/zod'
import {
  changePasswordSchema,
  MIN_PASSWORD_LENGTH,
  useChangePassword,
  useIsOnline,
} from '@scorelark/client-core'
import KeyRound from 'lucide-react-native/icons/key-round'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { ErrorBanner } from '../../components/ErrorBanner'
import { FormField } from '../../components/FormField'
import { LinkRow } from '../../components/LinkRow'
import { useToast } from '../../components/Toast'

export function ChangePasswordRow() {
  const { t } = useTranslation()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const change = useChangePassword()
  const [isOpen, setIsOpen] = useState(false)
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  })

  function finishChange() {
    setIsOpen(false)
    form.reset()
    showToast(t('account.passwordChanged'))
  }

  const submitForm = form.handleSubmit((passwords) =>
    change.mutate(passwords, { onSuccess: finishChange })
  )
  const title = t('account.changePassword')
  return (
    <>
      <LinkRow
        icon={KeyRound}
        title={title}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        onClosed={change.reset}
        footer={
          <Button label={t('actions.save')} isLoading={change.isPending} onPress={submitForm} />
        }
      >
        <ErrorBanner error={change.error} />
        <FormField
          control={form.control}
          name="currentPassword"
          label={t('auth.currentPassword')}
          isPassword
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          isPassword
          hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
      </BottomSheet>
    </>
  )
}
