/** The value of a `data-tone` attribute, which selects a text colour and its tint. */
export type Tone = 'neutral' | 'primary' | 'info' | 'warning' | 'danger' | 'success'

export interface Option<Value> {
  value: Value
  label: string
}

/** The props of a control that selects one of several options. */
export interface SingleChoiceProps<Value, OptionType = Option<Value>> {
  label: string
  options: readonly OptionType[]
  value: Value
  onChange: (value: Value) => void
}
