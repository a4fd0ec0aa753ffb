import clsx from 'clsx'
import type { LucideIcon } from 'lucide-react'
import type { ReactElement } from 'react'
import { Menu, MenuItem, MenuTrigger, Popover } from 'react-aria-components'
import './Popover.css'

export interface MenuAction {
  label: string
  icon: LucideIcon
  href?: string
  onAction?: () => void
  isDestructive?: boolean
  isDisabled?: boolean
}

interface ActionMenuProps {
  actions: MenuAction[]
  /** The button that opens the menu. */
  children: ReactElement
}

export function ActionMenu({ actions, children }: ActionMenuProps) {
  return (
    <MenuTrigger>
      {children}
      <Popover className="popover" placement="bottom end" offset={4}>
        <Menu className="popover__list">
          {actions.map(({ label, icon: Icon, isDestructive, ...itemProps }) => (
            <MenuItem
              {...itemProps}
              key={label}
              textValue={label}
              className={clsx('popover__item', isDestructive && 'popover__item--destructive')}
            >
              <Icon size={16} />
              {label}
            </MenuItem>
          ))}
        </Menu>
      </Popover>
    </MenuTrigger>
  )
}
