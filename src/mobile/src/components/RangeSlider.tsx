import { MIN_TOUCH_TARGET } from '@scorelark/client-core'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import {
  buildAdjustableProps,
  DRAG_THRESHOLD,
  getFraction,
  snapToRange,
  useSliderStyles,
  type AdjustableValue,
  type SliderRange,
} from './sliderParts'

interface RangeSliderProps extends SliderRange {
  start: AdjustableValue
  end: AdjustableValue
  /** The thumbs stop at this distance from each other. */
  minSpan: number
}

export function RangeSlider({ start, end, minSpan, ...range }: RangeSliderProps) {
  const sliderStyles = useSliderStyles()
  const [trackWidth, setTrackWidth] = useState(0)
  const startOffset = getFraction(start.value, range) * trackWidth
  const endOffset = getFraction(end.value, range) * trackWidth
  const valuePerPoint = (range.max - range.min) / Math.max(trackWidth, 1)
  const selection = { marginLeft: startOffset, width: Math.max(0, endOffset - startOffset) }
  return (
    <View style={[sliderStyles.touchArea, styles.touchArea]}>
      <View
        style={sliderStyles.track}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      >
        <View style={[sliderStyles.fill, selection]} />
      </View>
      <Thumb
        adjustable={start}
        limits={{ ...range, max: Math.max(range.min, end.value - minSpan) }}
        offset={startOffset}
        valuePerPoint={valuePerPoint}
      />
      <Thumb
        adjustable={end}
        limits={{ ...range, min: Math.min(range.max, start.value + minSpan) }}
        offset={endOffset}
        valuePerPoint={valuePerPoint}
      />
    </View>
  )
}

interface ThumbProps {
  adjustable: AdjustableValue
  limits: SliderRange
  offset: number
  valuePerPoint: number
}

function Thumb({ adjustable, limits, offset, valuePerPoint }: ThumbProps) {
  const { value, onChange } = adjustable
  const sliderStyles = useSliderStyles()
  const initialValue = useSharedValue(value)
  const reportDrag = (draggedValue: number) => onChange(snapToRange(draggedValue, limits))
  const gesture = usePanGesture({
    activeOffsetX: DRAG_THRESHOLD,
    onActivate: () => initialValue.set(value),
    onUpdate: (event) =>
      scheduleOnRN(reportDrag, initialValue.get() + event.translationX * valuePerPoint),
  })
  return (
    <View style={[styles.thumbPosition, { left: offset }]}>
      <GestureDetector gesture={gesture}>
        <View {...buildAdjustableProps(adjustable, limits)} style={styles.thumbTouchArea}>
          <View style={sliderStyles.thumb} />
        </View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  touchArea: { paddingHorizontal: MIN_TOUCH_TARGET / 2 },
  thumbPosition: { position: 'absolute' },
  thumbTouchArea: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
})
