import type { LucideIcon } from 'lucide-react-native'

export interface Option<Value> {
  value: Value
  label: string
  icon?: LucideIcon
  isDisabled?: boolean
}

export interface OptionGroupProps<Value> {
  /** The group's accessibility label. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}
