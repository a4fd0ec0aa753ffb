import { MIN_TOUCH_TARGET, radii, spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { stateStyles, useTheme, type ColorName } from '../theme'
import { AppText, MAX_PINNED_FONT_SCALE } from './AppText'
import { Icon } from './Icon'

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerSecondary'

interface ButtonColors {
  foreground: ColorName
  background?: ColorName
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerSecondary: { foreground: 'danger', background: 'dangerTint' },
}

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: LucideIcon
  isLoading?: boolean
  isDisabled?: boolean
  isCompact?: boolean
  style?: StyleProp<ViewStyle>
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const { background } = VARIANT_COLORS[variant]
  if (isDisabled) return { foreground: 'textMuted', background: background && 'border' }
  return VARIANT_COLORS[variant]
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme()
  const { foreground, background } = getButtonColors(variant, isDisabled)
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        pressed && stateStyles.pressed,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
})
