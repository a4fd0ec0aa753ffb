import { spacing } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { IconTile } from './IconTile'

export function FeatureList({ features }: { features: { icon: LucideIcon; text: string }[] }) {
  return (
    <View style={styles.list}>
      {features.map(({ icon, text }) => (
        <View key={text} style={styles.feature}>
          <IconTile icon={icon} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
