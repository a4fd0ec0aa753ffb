import { radii } from '@scorelark/client-core'
import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { useTheme, type Tone } from '../theme'
import { Icon } from './Icon'

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const backgroundColor = useTheme().colors[`${tone}Tint`]
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
})
