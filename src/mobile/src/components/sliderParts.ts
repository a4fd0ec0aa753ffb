import { MIN_TOUCH_TARGET } from '@scorelark/client-core'
import type { ViewProps } from 'react-native'
import { clamp } from 'react-native-reanimated'
import { createStyles } from '../theme'

export const THUMB_SIZE = 20
/** A horizontal movement of this many points starts a drag; a vertical one scrolls instead. */
export const DRAG_THRESHOLD: [number, number] = [-4, 4]
const TRACK_HEIGHT = 4
const ACCESSIBILITY_STEP_COUNT = 20

export interface SliderRange {
  min: number
  max: number
  step?: number
}

export function snapToRange(value: number, { min, max, step }: SliderRange): number {
  return clamp(step ? min + Math.round((value - min) / step) * step : value, min, max)
}

export function getFraction(value: number, { min, max }: SliderRange): number {
  return max > min ? clamp((value - min) / (max - min), 0, 1) : 0
}

export interface AdjustableValue {
  label: string
  value: number
  valueText?: string
  onChange: (value: number) => void
}

/** The props that let a screen reader announce and adjust a slider. */
export function buildAdjustableProps(
  { label, value, valueText, onChange }: AdjustableValue,
  range: SliderRange
): ViewProps {
  const increment = Math.max(range.step ?? 0, (range.max - range.min) / ACCESSIBILITY_STEP_COUNT)
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    // The native accessibility value holds integers only.
    'aria-valuemin': Math.round(range.min),
    'aria-valuemax': Math.round(range.max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1
      onChange(snapToRange(value + direction * increment, range))
    },
  }
}

export const useSliderStyles = createStyles((colors) => ({
  touchArea: {
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.border },
  fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}))
