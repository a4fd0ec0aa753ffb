import type { LucideIcon } from 'lucide-react'
import { Label, RadioButton, RadioField, RadioGroup } from 'react-aria-components'
import type { Option, SingleChoiceProps } from './types'
import './Field.css'
import './OptionCards.css'

interface CardOption<Value> extends Option<Value> {
  description: string
  icon: LucideIcon
}

export function OptionCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, CardOption<Value>>) {
  return (
    <RadioGroup
      className="field"
      value={value}
      onChange={(newValue) => onChange(newValue as Value)}
    >
      <Label className="field__label">{label}</Label>
      <div className="option-cards">
        {options.map(({ icon: Icon, ...option }) => (
          <RadioField key={option.value} value={option.value}>
            <RadioButton className="option-card">
              <Icon size={20} />
              <span>
                <span className="option-card__label">{option.label}</span>
                <span className="option-card__description">{option.description}</span>
              </span>
            </RadioButton>
          </RadioField>
        ))}
      </div>
    </RadioGroup>
  )
}
