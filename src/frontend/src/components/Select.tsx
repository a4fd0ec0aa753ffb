import { Check, ChevronDown } from 'lucide-react'
import {
  Select as AriaSelect,
  Button,
  Label,
  ListBox,
  ListBoxItem,
  Popover,
  SelectValue,
  type Key,
} from 'react-aria-components'
import type { SingleChoiceProps } from './types'
import './Field.css'
import './Popover.css'

export function Select<Value extends Key>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <AriaSelect className="field" value={value} onChange={(key) => onChange(key as Value)}>
      <Label className="field__label">{label}</Label>
      <Button className="field__control">
        <SelectValue className="grow truncated">{({ selectedText }) => selectedText}</SelectValue>
        <ChevronDown size={16} />
      </Button>
      <Popover className="popover" offset={4}>
        <ListBox className="popover__list">
          {options.map((option) => (
            <ListBoxItem
              key={option.value}
              id={option.value}
              textValue={option.label}
              className="popover__item"
            >
              {option.label}
              <Check className="popover__check" size={16} />
            </ListBoxItem>
          ))}
        </ListBox>
      </Popover>
    </AriaSelect>
  )
}
