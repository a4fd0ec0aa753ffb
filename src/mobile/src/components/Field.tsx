import { radii, spacing, typography } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native'
import { createStyles, fontFamilies, useTheme } from '../theme'
import { AppText, MAX_FONT_SCALE } from './AppText'
import { FieldError } from './FieldError'
import { Icon } from './Icon'

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string
  isLabelHidden?: boolean
  error?: string | null
  hint?: string
  icon?: LucideIcon
  trailing?: ReactNode
  style?: StyleProp<ViewStyle>
  ref?: Ref<TextInput>
}

export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const { colors } = useTheme()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="secondaryStrong">{label}</AppText>}
      <View style={[styles.outline, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs + 2 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
