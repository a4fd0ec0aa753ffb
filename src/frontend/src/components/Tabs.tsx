import type { LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Tabs as AriaTabs, Tab, TabList, TabPanel } from 'react-aria-components'
import type { Option, SingleChoiceProps } from './types'
import './Tabs.css'

interface TabOption<Value> extends Option<Value> {
  icon?: LucideIcon
  panel: ReactNode
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, TabOption<Value>>) {
  return (
    <AriaTabs
      className="tabs stack"
      selectedKey={value}
      onSelectionChange={(key) => onChange(key as Value)}
    >
      <TabList className="tabs__list" aria-label={label}>
        {options.map(({ icon: Icon, ...option }) => (
          <Tab key={option.value} id={option.value} className="tabs__tab">
            {Icon && <Icon size={18} />}
            {option.label}
          </Tab>
        ))}
      </TabList>
      {options.map((option) => (
        <TabPanel key={option.value} id={option.value} className="tabs__panel">
          {option.panel}
        </TabPanel>
      ))}
    </AriaTabs>
  )
}
