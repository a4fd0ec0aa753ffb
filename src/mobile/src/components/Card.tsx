import { radii, spacing } from '@scorelark/client-core'
import { View, type ViewProps } from 'react-native'
import { createStyles } from '../theme'

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles()
  return <View {...viewProps} style={[styles.card, style]} />
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}))
