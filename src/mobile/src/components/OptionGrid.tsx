import { radii, spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { createStyles, stateStyles } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { Option, OptionGroupProps } from './options'
import { Section } from './Section'

const MAX_TWO_COLUMN_FONT_SCALE = 1.15

interface OptionGridProps<Value> extends OptionGroupProps<Value> {
  options: (Option<Value> & { icon: LucideIcon; description: string })[]
}

/** A labelled choice among cards, in two columns unless the system text is large. */
export function OptionGrid<Value>({ label, options, value, onChange }: OptionGridProps<Value>) {
  const styles = useStyles()
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%'
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.card,
              { flexBasis },
              option.value === value && styles.selected,
              pressed && stateStyles.pressed,
            ]}
          >
            <View style={styles.icons}>
              <Icon icon={option.icon} color="primary" size={22} />
              {option.value === value && <Icon icon={CircleCheck} color="primary" size={18} />}
            </View>
            <AppText variant="secondaryStrong">{option.label}</AppText>
            <AppText variant="caption" color="textMuted">
              {option.description}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Section>
  )
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
}))
