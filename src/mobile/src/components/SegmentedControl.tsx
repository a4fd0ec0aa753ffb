import { MIN_TOUCH_TARGET, radii, spacing } from '@scorelark/client-core'
import { Pressable, View } from 'react-native'
import { createStyles, stateStyles } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import type { OptionGroupProps } from './options'

const MAX_LABEL_FONT_SCALE = 1.3

interface SegmentedControlProps<Value> extends OptionGroupProps<Value> {
  /** `tab` switches the screen's content; `radio` sets a value of a form. */
  optionRole?: 'tab' | 'radio'
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  optionRole = 'tab',
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  const isTabList = optionRole === 'tab'
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        const color = isSelected ? 'primary' : 'textMuted'
        return (
          <Pressable
            key={option.label}
            role={optionRole}
            aria-label={option.label}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && stateStyles.pressed,
              option.isDisabled && stateStyles.disabled,
            ]}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} color={color} size={18} />}
              <AppText
                variant="secondaryStrong"
                color={color}
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs + 2,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}))
