import { spacing } from '@scorelark/client-core'
import { StyleSheet, View } from 'react-native'
import { Chip } from './Chip'
import type { OptionGroupProps } from './options'

export function ChipGroup<Value>({ label, options, value, onChange }: OptionGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
