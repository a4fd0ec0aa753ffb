import { MIN_TOUCH_TARGET, radii, spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { Pressable } from 'react-native'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { createStyles, stateStyles } from '../../theme'

/** Text in the bars around the score grows only this much, so that the score keeps its room. */
export const MAX_BAR_FONT_SCALE = 1.2

interface ToolButtonProps {
  icon: LucideIcon
  label: string
  /** The text under the icon. A button with a caption shares its row's width with the others. */
  caption?: string
  isActive?: boolean
  isDisabled?: boolean
  role?: 'button' | 'switch'
  onPress: () => void
}

export function ToolButton(props: ToolButtonProps) {
  const { icon, label, caption, isActive = false, isDisabled, role = 'button', onPress } = props
  const styles = useStyles()
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'switch' ? isActive : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        caption !== undefined && styles.flexible,
        isActive && styles.active,
        pressed && styles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <Icon icon={icon} color={isActive ? 'primary' : 'text'} size={22} />
      {caption !== undefined && (
        <AppText
          variant={isActive ? 'captionStrong' : 'caption'}
          color={isActive ? 'primary' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {caption}
        </AppText>
      )}
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radii.control,
  },
  flexible: { flex: 1, paddingHorizontal: 2, paddingVertical: spacing.xs + 2 },
  active: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.border },
}))
