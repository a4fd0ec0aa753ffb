import { getErrorMessage } from '../../api/errorMessages'
import { clamp } from '../numbers'
import { getTrackId } from '../player/audioSources'
import { createLoop, DEFAULT_LOOP_LENGTH, getLoopLength, moveLoopEdge } from '../player/loop'
import { TrackDriver, type AudioTrack } from '../player/TrackDriver'
import type { PlayerStatus, ScoreViewCommand } from '../protocol'
import { containsMeasure, findMeasureAtTick, findMeasureAtTime } from '../timeline'
import type { AudioSource, Measure, MeasureRange } from '../types'
import { selectCursorTick, selectLoop, selectRevision, type ScoreStore } from './state'

/** The user's playback commands. The player in the score view carries them out. */
export class Transport {
  readonly trackDriver: TrackDriver

  constructor(
    private readonly store: ScoreStore,
    private readonly sendCommand: (command: ScoreViewCommand) => void,
    private readonly loadTrack: (source: AudioSource) => Promise<AudioTrack | null>
  ) {
    this.trackDriver = new TrackDriver(sendCommand)
  }

  togglePlayback(): void {
    if (this.store.getState().status.state !== 'paused') return this.pause()
    this.store.setState({ playerError: null })
    this.assumeStatus({ state: 'loading' })
    this.sendCommand({ type: 'play' })
  }

  pause(): void {
    if (this.store.getState().status.state === 'paused') return
    this.trackDriver.pause()
    this.assumeStatus({ state: 'paused' })
    this.sendCommand({ type: 'pause' })
  }

  /** Seeks to `positionSec`. A loop elsewhere moves along, which is how to practise the next phrase. */
  seek(positionSec: number): void {
    const state = this.store.getState()
    const [revision, loop] = [selectRevision(state), selectLoop(state)]
    const { index } = findMeasureAtTime(revision, positionSec)
    if (loop && !containsMeasure(loop, index)) {
      this.store.setState({
        loop: createLoop(index, getLoopLength(loop), revision.measures.length),
      })
    }
    this.assumeStatus({ positionSec: Math.max(0, positionSec), timestampMs: Date.now() })
    this.sendCommand({ type: 'seek', positionSec })
  }

  skipMeasures(offset: number): void {
    this.seek(this.getMeasure(this.getCursorMeasureIndex() + offset).startSec)
  }

  toggleLoop(): void {
    const state = this.store.getState()
    const measureCount = selectRevision(state).measures.length
    const newLoop = createLoop(this.getCursorMeasureIndex(), DEFAULT_LOOP_LENGTH, measureCount)
    this.store.setState({ loop: state.loop ? null : newLoop })
  }

  moveLoopEdge(edge: keyof MeasureRange, offset: number): void {
    const loop = selectLoop(this.store.getState())
    if (!loop) return
    const { index } = this.getMeasure(loop[edge] + offset)
    this.store.setState({ loop: moveLoopEdge(loop, edge, index) })
  }

  async setAudioSource(audioSource: AudioSource): Promise<void> {
    const isCurrent = getTrackId(audioSource) === getTrackId(this.store.getState().audioSource)
    if (isCurrent) return this.store.setState({ pendingAudioSource: null })
    const isPending = () => this.store.getState().pendingAudioSource === audioSource
    this.store.setState({ pendingAudioSource: audioSource, playerError: null })
    try {
      const track = await this.loadTrack(audioSource)
      if (!isPending()) return track?.release()
      this.trackDriver.replaceTrack(track)
      this.store.setState({ audioSource, pendingAudioSource: null })
    } catch (error) {
      if (!isPending()) return
      this.store.setState({ pendingAudioSource: null, playerError: getErrorMessage(error) })
    }
  }

  /** Shows a command's effect before the player confirms it. */
  private assumeStatus(changes: Partial<PlayerStatus>) {
    this.store.setState(({ status }) => ({ status: { ...status, ...changes } }))
  }

  private getCursorMeasureIndex(): number {
    const state = this.store.getState()
    return findMeasureAtTick(selectRevision(state), selectCursorTick(state)).index
  }

  private getMeasure(index: number): Measure {
    const { measures } = selectRevision(this.store.getState())
    return measures[clamp(index, 0, measures.length - 1)]
  }
}
