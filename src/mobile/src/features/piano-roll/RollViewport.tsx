import {
  buildRollLayout,
  listGridLines,
  listNotesBetween,
  ROLL_KEYBOARD_WIDTH,
  ROLL_RULER_HEIGHT,
  selectScore,
  useScoreState,
} from '@scorelark/client-core/score'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { createStyles } from '../../theme'
import { BeatLines, Lanes, Ruler } from './RollGrid'
import { Keyboard } from './Keyboard'
import { Notes, SelectedNotes, SoundingNotes } from './RollNotes'
import { usePlayhead } from './usePlayhead'
import { useRollGesture } from './useRollGesture'
import { useDrawnInterval, useRollScroll, type Size } from './useRollScroll'

/** Scrolls on the UI thread by moving layers, which hold only the notes around the viewport. */
export function RollViewport({ width, height }: Size) {
  const styles = useStyles()
  const score = useScoreState(selectScore)
  const hiddenPartIds = useScoreState((state) => state.hiddenPartIds)
  const zoom = useScoreState((state) => state.rollZoom)
  const layout = useMemo(
    () => buildRollLayout(score, hiddenPartIds, zoom, height),
    [score, hiddenPartIds, zoom, height]
  )
  const scroll = useRollScroll(layout, { width, height })
  const playheadTick = usePlayhead(layout, scroll)
  const { gesture, drag } = useRollGesture(layout, scroll)
  const { left, right } = useDrawnInterval(scroll)
  const notes = listNotesBetween(layout, left, right)
  const lines = listGridLines(layout, left, right)

  const { x, y, pinchScale } = scroll
  const { tickWidth } = layout
  const horizontalStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -x.get() }] }))
  const verticalStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -y.get() }] }))
  const pinchStyle = useAnimatedStyle(() => ({ transform: [{ scale: pinchScale.get() }] }))
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadTick.get() * tickWidth - x.get() }],
  }))

  return (
    <>
      <View aria-hidden style={styles.ruler}>
        <Animated.View style={[styles.layer, { width: layout.width }, horizontalStyle]}>
          <Ruler layout={layout} lines={lines} />
        </Animated.View>
      </View>
      <View aria-hidden style={styles.keyboard}>
        <Animated.View style={verticalStyle}>
          <Keyboard layout={layout} />
        </Animated.View>
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="roll-grid" style={styles.grid}>
          <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.inert, pinchStyle]}>
            <Animated.View style={verticalStyle}>
              <Lanes layout={layout} />
              <Animated.View style={[styles.layer, { width: layout.width }, horizontalStyle]}>
                <BeatLines lines={lines} />
                <Notes layout={layout} notes={notes} />
                <SoundingNotes layout={layout} notes={notes} playheadTick={playheadTick} />
                <SelectedNotes layout={layout} notes={notes} drag={drag} />
              </Animated.View>
            </Animated.View>
            <Animated.View style={[styles.playhead, playheadStyle]} />
          </Animated.View>
        </View>
      </GestureDetector>
    </>
  )
}

const useStyles = createStyles((colors) => {
  const pane = { position: 'absolute', overflow: 'hidden', borderColor: colors.border } as const
  return {
    ruler: {
      ...pane,
      top: 0,
      left: ROLL_KEYBOARD_WIDTH,
      right: 0,
      height: ROLL_RULER_HEIGHT,
      borderBottomWidth: 1,
    },
    keyboard: {
      ...pane,
      top: ROLL_RULER_HEIGHT,
      bottom: 0,
      width: ROLL_KEYBOARD_WIDTH,
      borderRightWidth: 1,
    },
    grid: { ...pane, top: ROLL_RULER_HEIGHT, bottom: 0, left: ROLL_KEYBOARD_WIDTH, right: 0 },
    inert: { pointerEvents: 'none' },
    layer: { position: 'absolute', top: 0, bottom: 0, left: 0 },
    playhead: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 2,
      backgroundColor: colors.primary,
    },
  }
})
