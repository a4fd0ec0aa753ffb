import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { useTheme, type ColorName } from '../theme'

interface IconProps {
  icon: LucideIcon
  color?: ColorName
  size?: number
  isFilled?: boolean
}

/** A decorative icon: the control or the text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20, isFilled }: IconProps) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  )
}
