import { radii, spacing } from '@scorelark/client-core'
import { StyleSheet, View } from 'react-native'
import { useTheme, type Tone } from '../theme'
import { AppText } from './AppText'

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }) {
  const backgroundColor = useTheme().colors[`${tone}Tint`]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="captionStrong" color={tone} isTabular>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.control },
})
