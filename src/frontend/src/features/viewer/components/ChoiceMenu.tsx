import { groupOptions, type Choice } from '@scorelark/client-core/score'
import { ChevronsUpDown } from 'lucide-react'
import { Button, MenuTrigger, Popover } from 'react-aria-components'
import { OptionMenu } from '@/components/OptionMenu'
import './ChoiceMenu.css'

/** A row that names a property and its value, and opens the other values. */
export function ChoiceMenu({ choice }: { choice: Choice }) {
  return (
    <MenuTrigger>
      <Button className="button button--compact choice-menu">
        <span>{choice.title}</span>{' '}
        <span className="choice-menu__value grow truncated">{choice.valueLabel}</span>
        <ChevronsUpDown size={14} />
      </Button>
      <Popover className="popover" offset={4}>
        {choice.hint && <p className="popover__hint">{choice.hint}</p>}
        <OptionMenu groups={groupOptions(choice)} selectionMode="single" />
      </Popover>
    </MenuTrigger>
  )
}

export function ChoiceMenus({ choices }: { choices: Choice[] }) {
  return (
    <div>
      {choices.map((choice) => (
        <ChoiceMenu key={choice.id} choice={choice} />
      ))}
    </div>
  )
}
