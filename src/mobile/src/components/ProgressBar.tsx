import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { createStyles, useTheme, type Tone } from '../theme'

const BAR_HEIGHT = 6

interface ProgressBarProps {
  label: string
  percent: number
  tone?: Tone
}

export function ProgressBar({ label, percent, tone = 'primary' }: ProgressBarProps) {
  const styles = useStyles()
  const backgroundColor = useTheme().colors[tone]
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.border },
  fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
}))
