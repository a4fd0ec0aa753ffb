import { Check } from 'lucide-react'
import { CheckboxButton, CheckboxField } from 'react-aria-components'
import type { Option } from './types'
import './Checkbox.css'

/** One option of a `CheckboxGroup`. */
export function Checkbox({ value, label }: Option<string>) {
  return (
    <CheckboxField value={value}>
      <CheckboxButton className="checkbox">
        <Check className="checkbox__box" size={20} strokeWidth={3} />
        {label}
      </CheckboxButton>
    </CheckboxField>
  )
}
