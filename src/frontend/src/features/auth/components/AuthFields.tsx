import { MIN_PASSWORD_LENGTH } from '@scorelark/client-core'
import { Eye, EyeOff } from 'lucide-react'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField, type FormFieldProps } from '@/components/FormField'
import { IconButton } from '@/components/IconButton'

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>
) {
  const { t } = useTranslation()
  return <FormField {...props} label={t('auth.email')} type="email" autoComplete="email" />
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FormFieldProps<Values> & { isNew?: boolean }) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FormField
      {...props}
      type={isVisible ? 'text' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  )
}
