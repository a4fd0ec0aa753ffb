import { SwitchButton, SwitchField, Text, type SwitchFieldProps } from 'react-aria-components'
import './Field.css'
import './Switch.css'

export function Switch({
  label,
  hint,
  ...props
}: SwitchFieldProps & { label: string; hint?: string }) {
  return (
    <SwitchField {...props}>
      <SwitchButton className="switch">
        <span className="field grow switch__text">
          <span className="field__label">{label}</span>
          {hint && (
            <Text slot="description" className="muted">
              {hint}
            </Text>
          )}
        </span>
        <span className="switch__track" />
      </SwitchButton>
    </SwitchField>
  )
}
