import { MIN_TOUCH_TARGET, radii, spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Pressable, StyleSheet, View } from 'react-native'
import { stateStyles, useTheme } from '../theme'
import { AppText, MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE } from './AppText'
import { Icon } from './Icon'

const TONE_ICONS = { info: Info, warning: TriangleAlert, danger: CircleAlert, success: CircleCheck }

interface BannerProps {
  message: string
  title?: string
  tone?: keyof typeof TONE_ICONS
  icon?: LucideIcon
  action?: { label: string; onPress: () => void }
  /** Spans the screen without rounded corners, for `Screen`'s `banner`. */
  isFullWidth?: boolean
}

export function Banner({ message, title, tone = 'info', icon, action, isFullWidth }: BannerProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`]
  const textProps = {
    color: tone,
    maxFontSizeMultiplier: isFullWidth ? MAX_PINNED_FONT_SCALE : MAX_FONT_SCALE,
  }
  return (
    <View style={[styles.banner, isFullWidth && styles.fullWidth, { backgroundColor }]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} color={tone} size={18} />
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        {title !== undefined && (
          <AppText variant="secondaryStrong" {...textProps}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" {...textProps}>
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && stateStyles.pressed]}
        >
          <AppText variant="secondaryStrong" {...textProps} align="right">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  fullWidth: { paddingHorizontal: spacing.lg, borderRadius: 0 },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '45%',
    minHeight: MIN_TOUCH_TARGET,
  },
})
