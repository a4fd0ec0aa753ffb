import type { OptionGroupProps } from './options'
import { Section } from './Section'
import { SegmentedControl } from './SegmentedControl'

/** A labelled choice among two or three values of a form. */
export function SegmentedField<Value>(props: OptionGroupProps<Value>) {
  return (
    <Section title={props.label}>
      <SegmentedControl {...props} optionRole="radio" />
    </Section>
  )
}
