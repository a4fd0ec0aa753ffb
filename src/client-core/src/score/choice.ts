/** A list of options that a client shows as one menu. */
export interface Choice {
  id: string
  title: string
  hint?: string
  /** The label of the selected option; empty when none is selected. */
  valueLabel: string
  options: ChoiceOption[]
}

export interface ChoiceOption {
  id: string
  label: string
  /** The heading above this option and its neighbours in a long list. */
  group?: string
  isSelected: boolean
  select(): void
}

/** A choice whose options hold a value, before it is bound to the action that takes the value. */
export interface ChoiceSpec<Value> {
  id: string
  title: string
  hint?: string
  valueLabel?: string
  options: { label: string; group?: string; isSelected?: boolean; value: Value }[]
}

export function bindChoice<Value>(
  spec: ChoiceSpec<Value>,
  onSelect: (value: Value) => void
): Choice {
  return {
    ...spec,
    valueLabel: spec.options.find((option) => option.isSelected)?.label ?? spec.valueLabel ?? '',
    options: spec.options.map(({ label, group, isSelected = false, value }) => ({
      id: `${spec.id}:${label}`,
      label,
      group,
      isSelected,
      select() {
        if (!isSelected) onSelect(value)
      },
    })),
  }
}

export function groupOptions(choice: Choice): { title?: string; options: ChoiceOption[] }[] {
  const titles = new Set(choice.options.map((option) => option.group))
  return [...titles].map((title) => ({
    title,
    options: choice.options.filter((option) => option.group === title),
  }))
}
