import { MIN_TOUCH_TARGET } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { Pressable } from 'react-native'
import { createStyles, stateStyles } from '../theme'
import { Icon } from './Icon'

const ICON_COLORS = { plain: 'text', tinted: 'primary', filled: 'onPrimary' } as const

interface IconButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  variant?: keyof typeof ICON_COLORS
  /** Makes the button a toggle, which is tinted while it is on. */
  isSelected?: boolean
  isDisabled?: boolean
  isIconFilled?: boolean
  size?: number
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isSelected,
  isDisabled,
  isIconFilled,
  size = MIN_TOUCH_TARGET,
}: IconButtonProps) {
  const styles = useStyles()
  const appearance = isSelected && variant === 'plain' ? 'tinted' : variant
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        pressed && styles.pressed,
        styles[appearance],
        isDisabled && stateStyles.disabled,
      ]}
    >
      <Icon icon={icon} color={ICON_COLORS[appearance]} size={22} isFilled={isIconFilled} />
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  pressed: { ...stateStyles.pressed, backgroundColor: colors.border },
  plain: {},
  tinted: { backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.primary },
}))
