import { useEffect, useState } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { stateStyles } from '../theme'
import {
  buildAdjustableProps,
  DRAG_THRESHOLD,
  getFraction,
  snapToRange,
  THUMB_SIZE,
  useSliderStyles,
  type SliderRange,
} from './sliderParts'

interface SliderProps extends SliderRange {
  label: string
  value: number
  valueText?: string
  /** Called during a drag, and once more before `onChangeEnd`. */
  onChange?: (value: number) => void
  /** Called after a drag or a tap. */
  onChangeEnd?: (value: number) => void
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

/** The thumb follows the finger on the UI thread, and ignores `value` until the drag ends. */
export function Slider(props: SliderProps) {
  const { label, value, valueText, onChange, onChangeEnd, isDisabled, style, ...range } = props
  const styles = useSliderStyles()
  const [trackWidth, setTrackWidth] = useState(0)
  const [isDragging, setIsDragging] = useState(false)
  const valueFraction = getFraction(value, range)
  const thumbFraction = useSharedValue(valueFraction)
  useEffect(() => {
    if (!isDragging) thumbFraction.set(valueFraction)
  }, [isDragging, thumbFraction, valueFraction])

  const getValue = (fraction: number) =>
    snapToRange(range.min + fraction * (range.max - range.min), range)
  const commitValue = (newValue: number) => {
    onChange?.(newValue)
    onChangeEnd?.(newValue)
  }
  const reportDrag = (fraction: number) => {
    setIsDragging(true)
    onChange?.(getValue(fraction))
  }
  const reportRelease = (fraction: number) => {
    commitValue(getValue(fraction))
    setIsDragging(false)
  }
  const moveThumb = (x: number) => {
    'worklet'
    thumbFraction.set(clamp((x - THUMB_SIZE / 2) / Math.max(trackWidth, 1), 0, 1))
    return thumbFraction.get()
  }

  const panGesture = usePanGesture({
    enabled: !isDisabled,
    activeOffsetX: DRAG_THRESHOLD,
    onUpdate: (event) => scheduleOnRN(reportDrag, moveThumb(event.x)),
    onDeactivate: () => scheduleOnRN(reportRelease, thumbFraction.get()),
  })
  const tapGesture = useTapGesture({
    enabled: !isDisabled,
    onActivate: (event) => scheduleOnRN(reportRelease, moveThumb(event.x)),
  })
  const gesture = useCompetingGestures(panGesture, tapGesture)
  const fillStyle = useAnimatedStyle(() => ({ width: thumbFraction.get() * trackWidth }))
  const thumbStyle = useAnimatedStyle(() => ({ left: thumbFraction.get() * trackWidth }))

  return (
    <View style={[isDisabled && stateStyles.disabled, style]}>
      <GestureDetector gesture={gesture}>
        <View
          {...buildAdjustableProps({ label, value, valueText, onChange: commitValue }, range)}
          aria-disabled={isDisabled}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </View>
  )
}
