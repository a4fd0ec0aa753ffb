import type { Frame, Page } from '@playwright/test'

/** What the synthesizer sent to the speaker at one moment. */
export interface AudioSample {
  totalPower: number
  /** The power above 2.5 kHz, where a bass has almost none and cymbals and brass have much. */
  treblePower: number
  strongestPitchMidi: number
  /** The notes that the piano roll highlighted at the same moment. */
  highlightedNoteIds: string[]
}

declare global {
  interface Window {
    audioSamples: AudioSample[]
  }
}

/** Runs in each frame, and puts an analyser on whatever is connected to the audio output. */
function installAudioProbe() {
  const [FFT_SIZE, TREBLE_HZ, AUDIBLE_POWER, INTERVAL_MS] = [8192, 2500, 1e-6, 50]
  window.audioSamples = []

  function recordSample(analyser: AnalyserNode) {
    const decibels = new Float32Array(analyser.frequencyBinCount)
    analyser.getFloatFrequencyData(decibels)
    const powers = [...decibels].map((value) => 10 ** (value / 10))
    const binHz = analyser.context.sampleRate / FFT_SIZE
    const sumPowers = (firstBin: number) => powers.slice(firstBin).reduce((a, b) => a + b)
    if (sumPowers(0) < AUDIBLE_POWER) return
    const strongestHz = binHz * powers.indexOf(Math.max(...powers))
    const highlights = parent.document.querySelectorAll<HTMLElement>('[data-testid^="sounding-"]')
    window.audioSamples.push({
      totalPower: sumPowers(0),
      treblePower: sumPowers(Math.round(TREBLE_HZ / binHz)),
      strongestPitchMidi: Math.round(69 + 12 * Math.log2(strongestHz / 440)),
      highlightedNoteIds: [...highlights].map(({ dataset }) => dataset.testid!.split('-')[1]),
    })
  }

  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, source: AudioNode, [target, ...options]) {
      if (target instanceof AudioDestinationNode) {
        const analyser = new AnalyserNode(source.context, {
          fftSize: FFT_SIZE,
          smoothingTimeConstant: 0,
        })
        Reflect.apply(connect, source, [analyser])
        setInterval(() => recordSample(analyser), INTERVAL_MS)
      }
      return Reflect.apply(connect, source, [target, ...options])
    },
  })
}

/** Call before the page loads. */
export async function probeAudioOutput(page: Page): Promise<void> {
  await page.addInitScript(installAudioProbe)
}

/** Returns the audible samples since the last call. */
export function takeAudioSamples(frame: Frame): Promise<AudioSample[]> {
  return frame.evaluate(() => window.audioSamples.splice(0))
}

export function getTrebleFraction(samples: AudioSample[]): number {
  const sumField = (field: 'totalPower' | 'treblePower') =>
    samples.reduce((total, sample) => total + sample[field], 0)
  return sumField('treblePower') / sumField('totalPower')
}
