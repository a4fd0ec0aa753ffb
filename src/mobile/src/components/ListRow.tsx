import { spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Pressable, View, type Role } from 'react-native'
import { createStyles, stateStyles } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'

export interface ListRowProps {
  title: string
  subtitle?: string
  icon?: LucideIcon
  leading?: ReactNode
  trailing?: ReactNode
  onPress?: () => void
  role?: Role
  isChecked?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
}

/** A row of a `List`. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, onPress, role = 'button', isDestructive, isDisabled } = props
  const styles = useStyles()
  const content = (
    <>
      {props.leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} size={22} />}
      <View style={styles.text}>
        <AppText
          variant={subtitle ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {props.trailing}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Pressable
      role={role}
      aria-checked={props.isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  pressed: { backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}))
