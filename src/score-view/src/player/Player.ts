import {
  clamp,
  type Patch,
  type PlayerSettings,
  type PlayerStatus,
  type ScoreViewEvent,
  type SequenceChannel,
  type Timeline,
} from '@scorelark/client-core/score'
import { buildCountIn, buildMetronome, COUNT_IN_CHANNEL, METRONOME_CHANNEL } from './metronome'
import { getPassEndTime, getPassPosition, getPassTime, listPassNotes, type Pass } from './passes'
import type { Synthesizer } from './Synthesizer'

const START_DELAY_SEC = 0.06
const UPDATE_INTERVAL_SEC = 0.25
/** Longer than any engraving blocks the main thread. */
const LOOKAHEAD_SEC = 2
const MAX_TRACK_DRIFT_SEC = 0.05
const END_TOLERANCE_SEC = 0.01
const AUDITION_SEC = 0.5
const AUDITION_VELOCITY = 96

export const DEFAULT_SETTINGS: PlayerSettings = {
  rate: 1,
  loop: null,
  hasMetronome: false,
  hasCountIn: false,
  silentChannelIds: [],
  trackId: null,
}

/**
 * Owns the playback position. It schedules notes and clicks on the synthesizer's clock. While the
 * client plays an audio track instead of the notes, it commands that track and follows its clock.
 */
export class Player {
  private timeline: Timeline = { beats: [], measures: [], durationSec: 0 }
  private metronome = buildMetronome(this.timeline)
  private channels: SequenceChannel[] = []
  private settings = DEFAULT_SETTINGS
  private state: PlayerStatus['state'] = 'paused'
  private pausedPositionSec = 0
  private pass: Pass | null = null
  private scheduledTime = 0
  private isTrackStarted = false
  private trackPlayId = 0
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly synthesizer: Synthesizer,
    private readonly emit: (event: ScoreViewEvent) => void
  ) {}

  setTimeline(timeline: Timeline): void {
    this.timeline = timeline
    this.metronome = buildMetronome(timeline)
  }

  setSequence(channels: SequenceChannel[]): void {
    this.channels = channels
    if (this.pass && this.settings.trackId === null) this.reschedule()
  }

  setSettings(settings: PlayerSettings): void {
    const previous = this.settings
    this.settings = settings
    const isTimingChanged =
      settings.rate !== previous.rate ||
      settings.trackId !== previous.trackId ||
      settings.loop?.firstMeasureIndex !== previous.loop?.firstMeasureIndex ||
      settings.loop?.lastMeasureIndex !== previous.loop?.lastMeasureIndex
    if (!this.pass) return
    if (isTimingChanged) this.startPass(this.getPositionSec())
    else this.applyMutes()
  }

  async play(): Promise<void> {
    if (this.state !== 'paused') return
    this.setState('loading')
    const isActive = await this.activateSynthesizer([this.metronome, ...this.listNoteChannels()])
    this.finishLoading(isActive)
  }

  pause(): void {
    this.pausedPositionSec = this.getPositionSec()
    this.stopPass()
    this.synthesizer.deactivate()
    this.setState('paused')
  }

  seek(positionSec: number): void {
    this.pausedPositionSec = clamp(positionSec, 0, this.timeline.durationSec)
    if (this.pass) this.startPass(this.pausedPositionSec)
    else this.emitStatus()
  }

  async audition(patch: Patch, pitchMidi: number): Promise<void> {
    if (!(await this.activateSynthesizer([]))) return
    if (this.state === 'paused') {
      this.synthesizer.cancelNotes()
      this.synthesizer.deactivate()
    }
    const startTime = this.synthesizer.currentTime
    this.synthesizer.scheduleNote({
      channel: { ...patch, id: 'audition' },
      pitchMidi,
      velocity: AUDITION_VELOCITY,
      startTime,
      endTime: startTime + AUDITION_SEC,
    })
  }

  /** Aligns the position with the client's track, which was at `positionSec` at `timestampMs`. */
  syncTrack(playId: number, positionSec: number, timestampMs: number): void {
    if (!this.pass || !this.isTrackStarted || playId !== this.trackPlayId) return
    const trackTime = getPassTime(this.pass, positionSec) + (Date.now() - timestampMs) / 1000
    const driftSec = this.getAudibleTime() - trackTime
    if (Math.abs(driftSec) <= MAX_TRACK_DRIFT_SEC) return
    this.pass.startTime += driftSec
    this.reschedule()
  }

  private async activateSynthesizer(channels: SequenceChannel[]): Promise<boolean> {
    try {
      await this.synthesizer.activate(channels)
      return true
    } catch (error) {
      this.emit({ type: 'playerFailed', message: String(error) })
      return false
    }
  }

  private finishLoading(isActive: boolean) {
    if (this.state !== 'loading') return
    if (isActive) this.startPass(this.pausedPositionSec, this.settings.hasCountIn)
    else this.setState('paused')
  }

  private startPass(positionSec: number, hasCountIn = false) {
    this.stopPass()
    const { rate } = this.settings
    const range = this.getRange()
    const isInRange =
      range.startSec <= positionSec && positionSec < range.endSec - END_TOLERANCE_SEC
    const startSec = isInRange ? positionSec : range.startSec
    const clicks = hasCountIn ? buildCountIn(this.timeline, startSec) : []
    const countInSec = clicks.length > 0 ? (startSec - clicks[0][0]) / rate : 0
    const startTime = this.synthesizer.currentTime + START_DELAY_SEC + countInSec
    this.pass = { startSec, endSec: range.endSec, startTime, rate }
    this.state = 'playing'
    this.reschedule(startTime)
    for (const [clickSec, releaseSec, pitchMidi, velocity] of clicks) {
      this.synthesizer.scheduleNote({
        channel: COUNT_IN_CHANNEL,
        pitchMidi,
        velocity,
        startTime: getPassTime(this.pass, clickSec),
        endTime: getPassTime(this.pass, releaseSec),
      })
    }
  }

  private stopPass() {
    clearTimeout(this.timer)
    this.synthesizer.cancelNotes()
    if (this.isTrackStarted) this.emit({ type: 'pauseTrack' })
    this.isTrackStarted = false
    this.pass = null
  }

  private reschedule(fromTime = this.synthesizer.currentTime) {
    this.synthesizer.cancelNotes()
    this.scheduledTime = fromTime
    this.applyMutes()
    this.update()
  }

  private update() {
    if (!this.pass) return
    const time = this.getAudibleTime()
    if (time >= getPassEndTime(this.pass)) {
      const nextPass = this.getNextPass(this.pass)
      if (!nextPass) return this.pause()
      this.pass = nextPass
      this.isTrackStarted = false
    }
    const isStarted = time >= this.pass.startTime
    if (isStarted) this.startTrack()
    this.scheduleNotes()
    this.emitStatus()
    const boundaryTime = isStarted ? getPassEndTime(this.pass) : this.pass.startTime
    const delaySec = Math.min(UPDATE_INTERVAL_SEC, boundaryTime - time)
    clearTimeout(this.timer)
    this.timer = setTimeout(() => this.update(), Math.ceil(1000 * delaySec))
  }

  private scheduleNotes() {
    const { currentTime } = this.synthesizer
    // After a stall longer than the lookahead, the missed notes must not all sound at once.
    const fromTime = Math.max(this.scheduledTime, currentTime - UPDATE_INTERVAL_SEC)
    const toTime = currentTime + LOOKAHEAD_SEC
    for (let pass = this.pass; pass && pass.startTime < toTime; pass = this.getNextPass(pass)) {
      for (const channel of [this.metronome, ...this.listNoteChannels()]) {
        const notes = listPassNotes(channel, pass, fromTime, toTime)
        notes.forEach((note) => this.synthesizer.scheduleNote(note))
      }
    }
    this.scheduledTime = toTime
  }

  private startTrack() {
    if (this.settings.trackId === null || this.isTrackStarted) return
    this.isTrackStarted = true
    this.trackPlayId += 1
    const { rate } = this.settings
    const positionSec = this.getPositionSec()
    this.emit({ type: 'playTrack', playId: this.trackPlayId, positionSec, rate })
  }

  private applyMutes() {
    this.synthesizer.setMuted(METRONOME_CHANNEL, !this.settings.hasMetronome)
    for (const channel of this.channels) {
      this.synthesizer.setMuted(channel, this.settings.silentChannelIds.includes(channel.id))
    }
  }

  private listNoteChannels(): SequenceChannel[] {
    return this.settings.trackId === null ? this.channels : []
  }

  private getNextPass(pass: Pass): Pass | null {
    const range = this.getRange()
    const isRepeated = this.settings.loop !== null && range.endSec > range.startSec
    return isRepeated ? { ...range, startTime: getPassEndTime(pass), rate: pass.rate } : null
  }

  private getRange(): { startSec: number; endSec: number } {
    const { measures, durationSec } = this.timeline
    const { loop } = this.settings
    if (!loop || loop.lastMeasureIndex >= measures.length)
      return { startSec: 0, endSec: durationSec }
    return {
      startSec: Math.max(0, measures[loop.firstMeasureIndex].startSec),
      endSec: measures[loop.lastMeasureIndex].endSec,
    }
  }

  private getAudibleTime(): number {
    return this.synthesizer.currentTime - this.synthesizer.outputLatency
  }

  private getPositionSec(): number {
    return this.pass ? getPassPosition(this.pass, this.getAudibleTime()) : this.pausedPositionSec
  }

  private setState(state: PlayerStatus['state']) {
    this.state = state
    this.emitStatus()
  }

  private emitStatus() {
    const startDelaySec = this.pass ? Math.max(0, this.pass.startTime - this.getAudibleTime()) : 0
    const status = {
      state: this.state,
      positionSec: this.getPositionSec(),
      timestampMs: Date.now() + 1000 * startDelaySec,
      rate: this.settings.rate,
      limitSec: this.getRange().endSec,
    }
    this.emit({ type: 'statusChanged', status })
  }
}
