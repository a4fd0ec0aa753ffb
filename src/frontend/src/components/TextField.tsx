import type { LucideIcon } from 'lucide-react'
import type { ReactNode, Ref } from 'react'
import {
  TextField as AriaTextField,
  FieldError,
  Input,
  Label,
  Text,
  type TextFieldProps as AriaTextFieldProps,
} from 'react-aria-components'
import './Field.css'

export interface TextFieldProps extends AriaTextFieldProps {
  label: string
  hint?: string
  error?: string | null
  placeholder?: string
  icon?: LucideIcon
  trailing?: ReactNode
  ref?: Ref<HTMLInputElement>
}

export function TextField({
  label,
  hint,
  error,
  placeholder,
  icon: Icon,
  trailing,
  ref,
  ...props
}: TextFieldProps) {
  return (
    <AriaTextField
      {...props}
      className="field"
      validationBehavior="aria"
      isInvalid={Boolean(error)}
    >
      <Label className="field__label">{label}</Label>
      <div className="field__control">
        {Icon && <Icon size={18} />}
        <Input ref={ref} placeholder={placeholder} />
        {trailing}
      </div>
      {hint && !error && (
        <Text slot="description" className="muted">
          {hint}
        </Text>
      )}
      <FieldError className="field__error">{error}</FieldError>
    </AriaTextField>
  )
}
