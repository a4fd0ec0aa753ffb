import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { useTheme, type Tone } from '../../theme'

const SIZE = 152
const STROKE_WIDTH = 10
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

interface ProgressRingProps {
  percent: number
  tone: Tone
  children: ReactNode
}

export function ProgressRing({ percent, tone, children }: ProgressRingProps) {
  const { colors } = useTheme()
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - percent / 100)),
  }))
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors[tone]}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
  // An SVG circle starts on its right; the arc starts at the top.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
