import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Field, type FieldProps } from './Field'
import { IconButton } from './IconButton'

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>
  name: FieldPath<Values>
  isPassword?: boolean
}

/** A `Field` whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  isPassword,
  ...fieldProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  const Input = isPassword ? PasswordField : Field
  return (
    <Input
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}

function PasswordField(fieldProps: FieldProps) {
  const { t } = useTranslation()
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <Field
      {...fieldProps}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  )
}
