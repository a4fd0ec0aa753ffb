import { spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '../theme'
import { AppText } from './AppText'
import { Button, type ButtonProps } from './Button'
import { IconTile } from './IconTile'

interface StateViewProps {
  icon: LucideIcon
  tone?: Tone
  title: string
  message?: string
  action?: ButtonProps
}

/** An empty, error or permission state, centred in the space that it is given. */
export function StateView({ icon, tone, title, message, action }: StateViewProps) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 320 },
})
