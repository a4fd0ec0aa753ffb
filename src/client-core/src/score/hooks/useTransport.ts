import { bindChoice, type Choice } from '../choice'
import { clamp } from '../numbers'
import { buildAudioSourceChoice, listAudioSources } from '../player/audioSources'
import { getPlaybackDurationSec } from '../player/sequence'
import { selectLoop, selectRevision } from '../session/state'
import { findMeasureAtTime } from '../timeline'
import type { MeasureRange } from '../types'
import { useScoreSession, useScoreState } from './useScoreSession'

export const MIN_SPEED_PERCENT = 50
export const MAX_SPEED_PERCENT = 150
export const SPEED_STEP_PERCENT = 5

export interface TransportControls {
  /** True from the press on Play, also while the sounds load. */
  isPlaying: boolean
  isLoading: boolean
  error: string | null
  dismissError(): void
  durationSec: number
  togglePlayback(): void
  pause(): void
  seek(positionSec: number): void
  skipMeasures(offset: number): void
  speedPercent: number
  setSpeedPercent(percent: number): void
  /** The tempo at the chosen speed. */
  tempoBpm: number
  hasMetronome: boolean
  toggleMetronome(): void
  hasCountIn: boolean
  toggleCountIn(): void
}

export function useTransport(): TransportControls {
  const { store, transport } = useScoreSession()
  const values = useScoreState((state) => ({
    isPlaying: state.status.state !== 'paused',
    isLoading: state.status.state === 'loading' || state.pendingAudioSource !== null,
    error: state.playerError,
    durationSec: getPlaybackDurationSec(selectRevision(state)),
    speedPercent: state.speedPercent,
    tempoBpm: Math.round((selectRevision(state).tempoBpm * state.speedPercent) / 100),
    hasMetronome: state.hasMetronome,
    hasCountIn: state.hasCountIn,
  }))
  return {
    ...values,
    dismissError: () => store.setState({ playerError: null }),
    togglePlayback: () => transport.togglePlayback(),
    pause: () => transport.pause(),
    seek: (positionSec) => transport.seek(positionSec),
    skipMeasures: (offset) => transport.skipMeasures(offset),
    setSpeedPercent: (percent) =>
      store.setState({ speedPercent: clamp(percent, MIN_SPEED_PERCENT, MAX_SPEED_PERCENT) }),
    toggleMetronome: () => store.setState({ hasMetronome: !values.hasMetronome }),
    toggleCountIn: () => store.setState({ hasCountIn: !values.hasCountIn }),
  }
}

/** Changes about four times a second during playback, so only small components should use it. */
export function usePosition(): { positionSec: number; measureNumber: number } {
  return useScoreState((state) => {
    const { positionSec } = state.status
    const measure = findMeasureAtTime(selectRevision(state), positionSec)
    return { positionSec, measureNumber: measure.number }
  })
}

export interface LoopControls {
  loop: MeasureRange | null
  firstMeasureNumber: number
  lastMeasureNumber: number
  toggleLoop(): void
  moveStart(offset: number): void
  moveEnd(offset: number): void
}

export function useLoop(): LoopControls {
  const { transport } = useScoreSession()
  const loop = useScoreState(selectLoop)
  const measures = useScoreState((state) => selectRevision(state).measures)
  return {
    loop,
    firstMeasureNumber: measures[loop?.firstMeasureIndex ?? 0].number,
    lastMeasureNumber: measures[loop?.lastMeasureIndex ?? measures.length - 1].number,
    toggleLoop: () => transport.toggleLoop(),
    moveStart: (offset) => transport.moveLoopEdge('firstMeasureIndex', offset),
    moveEnd: (offset) => transport.moveLoopEdge('lastMeasureIndex', offset),
  }
}

/** A view link gives no access to the audio, so its only option is the transcription. */
export function useAudioSourceChoice(): Choice {
  const { transport, isOwned } = useScoreSession()
  const savedRevision = useScoreState((state) => state.editor.base)
  const selected = useScoreState((state) => state.pendingAudioSource ?? state.audioSource)
  const sources = isOwned ? listAudioSources(savedRevision) : [selected]
  const choice = buildAudioSourceChoice(sources, selected)
  return bindChoice(choice, (source) => void transport.setAudioSource(source))
}
