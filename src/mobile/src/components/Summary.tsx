import { spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconTile } from './IconTile'

export interface SummaryProps {
  icon: LucideIcon
  title: string
  subtitle: string
}

/** The heading of a card: an icon, a bold title and a muted line. */
export function Summary({ icon, title, subtitle }: SummaryProps) {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
