import { Check } from 'lucide-react'
import { Header, Menu, MenuItem, MenuSection } from 'react-aria-components'
import './Popover.css'

interface MenuOption {
  id: string
  label: string
  isSelected: boolean
  select: () => void
}

interface OptionMenuProps {
  groups: { title?: string; options: MenuOption[] }[]
  selectionMode: 'single' | 'multiple'
}

export function OptionMenu({ groups, selectionMode }: OptionMenuProps) {
  const selectedIds = groups
    .flatMap((group) => group.options)
    .filter((option) => option.isSelected)
    .map((option) => option.id)

  return (
    <Menu
      className="popover__list"
      selectionMode={selectionMode}
      selectedKeys={selectedIds}
      escapeKeyBehavior="none"
    >
      {groups.map(({ title = '', options }) => (
        <MenuSection key={title}>
          {title && <Header className="popover__heading">{title}</Header>}
          {options.map(({ id, label, select }) => (
            <MenuItem
              key={id}
              id={id}
              textValue={label}
              className="popover__item"
              onAction={select}
            >
              {label}
              <Check className="popover__check" size={16} />
            </MenuItem>
          ))}
        </MenuSection>
      ))}
    </Menu>
  )
}
