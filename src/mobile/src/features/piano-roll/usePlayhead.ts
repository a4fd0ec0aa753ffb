import {
  convertSecondsToTick,
  estimatePositionSec,
  selectCursorTick,
  selectScore,
  useScoreSession,
  useScoreState,
  type RollLayout,
  type ScoreState,
} from '@scorelark/client-core/score'
import { useEffect } from 'react'
import {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { PLAYHEAD_FRACTION, type RollScroll } from './useRollScroll'

/** Longer than the interval between two statuses of the player. */
const PLAYHEAD_TIMING = { duration: 500, easing: Easing.linear, reduceMotion: ReduceMotion.Never }
/** A larger difference from the expected position is a seek or the return of a loop. */
const MAX_DRIFT_SEC = 0.1
const FOLLOW_DELAY_MS = 2500

function movePlayhead(playheadTick: SharedValue<number>, state: ScoreState, previous: ScoreState) {
  const { status } = state
  if (status === previous.status && state.editor === previous.editor) return
  const isPlaying = status.state === 'playing' && status.timestampMs <= Date.now()
  const driftSec = Math.abs(estimatePositionSec(status) - estimatePositionSec(previous.status))
  if (!isPlaying || driftSec > MAX_DRIFT_SEC) playheadTick.set(selectCursorTick(state))
  if (!isPlaying) return
  const targetSec = estimatePositionSec(status) + (status.rate * PLAYHEAD_TIMING.duration) / 1000
  playheadTick.set(
    withTiming(convertSecondsToTick(selectScore(state).revision, targetSec), PLAYHEAD_TIMING)
  )
}

/** Animates the playhead between the player's statuses, and scrolls the roll along with it. */
export function usePlayhead({ tickWidth }: RollLayout, scroll: RollScroll): SharedValue<number> {
  const { store } = useScoreSession()
  const isPlaying = useScoreState((state) => state.status.state === 'playing')
  const playheadTick = useSharedValue(selectCursorTick(store.getState()))
  useEffect(
    () => store.subscribe((state, previous) => movePlayhead(playheadTick, state, previous)),
    [store, playheadTick]
  )

  const { x, maxX, width, userScrollTimeMs } = scroll
  useAnimatedReaction(
    () => playheadTick.get(),
    (tick, previousTick) => {
      if (previousTick === null || tick === previousTick) return
      const playheadX = tick * tickWidth
      const needsScroll = isPlaying
        ? Date.now() - userScrollTimeMs.get() > FOLLOW_DELAY_MS
        : playheadX < x.get() || playheadX > x.get() + width
      if (needsScroll) x.set(clamp(playheadX - PLAYHEAD_FRACTION * width, 0, maxX))
    }
  )
  return playheadTick
}
