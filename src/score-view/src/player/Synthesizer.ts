import type { Patch, SequenceChannel } from '@scorelark/client-core/score'
import type { WorkletSynthesizer } from 'spessasynth_lib'

declare global {
  interface Navigator {
    audioSession?: { type: string }
  }
}

export interface SoundAssets {
  /** The library computes large tables when it is evaluated, so it loads after the notation. */
  WorkletSynthesizer: typeof WorkletSynthesizer
  processorUrl: string
  soundBank: ArrayBuffer
}

export interface Channel extends Patch {
  id: string
}

/** A note whose times are on the audio clock. */
export interface ScheduledNote {
  channel: Channel
  pitchMidi: number
  velocity: number
  startTime: number
  endTime: number
}

export interface Synthesizer {
  /** Seconds on the audio clock. */
  readonly currentTime: number
  /** Seconds until a rendered sample is heard, which is considerable over Bluetooth. */
  readonly outputLatency: number
  /** Starts the audio clock and decodes the samples that `channels` use. */
  activate(channels: SequenceChannel[]): Promise<void>
  /** Lets the audio clock stop once the last notes have faded. */
  deactivate(): void
  setMuted(channel: Channel, isMuted: boolean): void
  scheduleNote(note: ScheduledNote): void
  cancelNotes(): void
}

const CHANNELS_PER_PORT = 16
const DRUM_CHANNEL = 9
const VOLUME_CONTROLLER = 7
const FULL_VOLUME = 127
const VELOCITY_LAYER_SIZE = 16
const SUSPEND_DELAY_MS = 3000
/** Keeps a full ensemble from clipping. Levels are in decibels. */
const LIMITER_OPTIONS = { threshold: -10, knee: 6, ratio: 12 }

export class SoundFontSynthesizer implements Synthesizer {
  private context: AudioContext | undefined
  private synth: WorkletSynthesizer | undefined
  private loading: Promise<WorkletSynthesizer> | undefined
  private suspendTimer: number | undefined
  private readonly midiChannels = new Map<string, number>()
  private readonly decodedSampleKeys = new Set<string>()

  constructor(private readonly loadAssets: () => Promise<SoundAssets>) {}

  get currentTime(): number {
    return this.context?.currentTime ?? 0
  }

  get outputLatency(): number {
    return this.context?.outputLatency ?? 0
  }

  /** Loads the processor and the sound bank once; a failed attempt can be repeated. */
  load(): Promise<WorkletSynthesizer> {
    this.loading ??= this.createSynth().catch((error: unknown) => {
      this.loading = undefined
      throw error
    })
    return this.loading
  }

  async activate(channels: SequenceChannel[]): Promise<void> {
    // This type ignores an iPhone's silent switch. It also stops other apps' music, so a preload
    // must not set it.
    if (navigator.audioSession) navigator.audioSession.type = 'playback'
    // Safari resumes a context only within the user's gesture, so nothing is awaited before it.
    const [, synth] = await Promise.all([this.getContext().resume(), this.load()])
    clearTimeout(this.suspendTimer)
    await this.decodeSamples(synth, channels)
  }

  deactivate(): void {
    clearTimeout(this.suspendTimer)
    this.suspendTimer = window.setTimeout(() => {
      if (this.synth && this.context?.state === 'running') void this.context.suspend()
    }, SUSPEND_DELAY_MS)
  }

  setMuted(channel: Channel, isMuted: boolean): void {
    const volume = isMuted ? 0 : FULL_VOLUME
    this.synth?.controllerChange(this.getMidiChannel(channel), VOLUME_CONTROLLER, volume)
  }

  scheduleNote({ channel, pitchMidi, velocity, startTime, endTime }: ScheduledNote): void {
    this.synth?.noteOn(this.getMidiChannel(channel), pitchMidi, velocity, { time: startTime })
    this.synth?.noteOff(this.getMidiChannel(channel), pitchMidi, { time: endTime })
  }

  cancelNotes(): void {
    this.synth?.clearEventQueue()
    this.synth?.stopAll()
  }

  dispose(): void {
    this.synth?.destroy()
    void this.context?.close()
  }

  private getContext(): AudioContext {
    this.context ??= new AudioContext({ latencyHint: 'balanced' })
    return this.context
  }

  private async createSynth(): Promise<WorkletSynthesizer> {
    const context = this.getContext()
    const { WorkletSynthesizer, processorUrl, soundBank } = await this.loadAssets()
    await context.audioWorklet.addModule(processorUrl)
    const synth = new WorkletSynthesizer(context, { eventsEnabled: false })
    await synth.soundBankManager.addSoundBank(soundBank, 'instruments')
    await synth.isReady
    const limiter = new DynamicsCompressorNode(context, LIMITER_OPTIONS)
    synth.connect(limiter)
    limiter.connect(context.destination)
    this.synth = synth
    this.deactivate()
    return synth
  }

  /** A compressed sample is decoded on the audio thread at its first note, which would drop out. */
  private async decodeSamples(synth: WorkletSynthesizer, channels: SequenceChannel[]) {
    const previousCount = this.decodedSampleKeys.size
    for (const channel of channels) {
      this.setMuted(channel, true)
      const midiChannel = this.getMidiChannel(channel)
      for (const [, , pitchMidi, velocity] of channel.notes) {
        const key = `${midiChannel}:${pitchMidi}:${Math.floor(velocity / VELOCITY_LAYER_SIZE)}`
        if (!this.decodedSampleKeys.has(key)) synth.noteOn(midiChannel, pitchMidi, velocity)
        this.decodedSampleKeys.add(key)
      }
    }
    if (this.decodedSampleKeys.size === previousCount) return
    synth.stopAll(true)
    // The processor answers in order, so this reply follows the decoding.
    await synth.getSnapshot()
  }

  private getMidiChannel({ id, midiProgram, isDrums }: Channel): number {
    const key = `${id}:${midiProgram}:${isDrums}`
    let midiChannel = this.midiChannels.get(key)
    if (midiChannel === undefined) {
      midiChannel = findFreeMidiChannel(new Set(this.midiChannels.values()), isDrums)
      this.midiChannels.set(key, midiChannel)
      this.synth?.programChange(midiChannel, midiProgram)
    }
    return midiChannel
  }
}

function findFreeMidiChannel(usedChannels: Set<number>, isDrums: boolean): number {
  for (let midiChannel = 0; ; midiChannel += 1) {
    const isDrumChannel = midiChannel % CHANNELS_PER_PORT === DRUM_CHANNEL
    if (isDrumChannel === isDrums && !usedChannels.has(midiChannel)) return midiChannel
  }
}
