import clsx from 'clsx'
import { Label, RadioButton, RadioField, RadioGroup } from 'react-aria-components'
import type { SingleChoiceProps } from './types'
import './Field.css'
import './SegmentedControl.css'

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  isLabelHidden?: boolean
  className?: string
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isLabelHidden,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <RadioGroup
      className={clsx('field', className)}
      orientation="horizontal"
      aria-label={isLabelHidden ? label : undefined}
      value={value}
      onChange={(newValue) => onChange(newValue as Value)}
    >
      {!isLabelHidden && <Label className="field__label">{label}</Label>}
      <div className="segments">
        {options.map((option) => (
          <RadioField key={option.value} value={option.value} className="segments__field">
            <RadioButton className="segments__button">{option.label}</RadioButton>
          </RadioField>
        ))}
      </div>
    </RadioGroup>
  )
}
