import { MIN_TOUCH_TARGET, radii, spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { Pressable, View } from 'react-native'
import { createStyles, stateStyles } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'

interface ChipProps {
  label: string
  onPress: () => void
  role?: 'button' | 'radio' | 'checkbox'
  icon?: LucideIcon
  isSelected?: boolean
  isDisabled?: boolean
}

export function Chip({ label, onPress, role = 'button', icon, isSelected, isDisabled }: ChipProps) {
  const styles = useStyles()
  const color = isSelected ? 'primary' : 'textMuted'
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.touchTarget,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  touchTarget: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}))
