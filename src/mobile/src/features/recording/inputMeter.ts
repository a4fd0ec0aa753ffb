import { RECORDING_SAMPLE_RATE } from '../../services/microphone'

const READINGS_PER_SECOND = 10
const SAMPLES_PER_READING = RECORDING_SAMPLE_RATE / READINGS_PER_SECOND
const HISTORY_LENGTH = 3 * READINGS_PER_SECOND
const FULL_SCALE = 32_768
const FLOOR_DB = -50
const QUIET_PEAK_DB = -38
const CLIPPING_PEAK_DB = -0.1

export interface MeterReading {
  elapsedSec: number
  /** The peak levels of the last three seconds, oldest first, from 0 (`FLOOR_DB`) to 1. */
  levels: number[]
  quality: 'good' | 'quiet' | 'clipping'
}

function rateQuality(peaksDb: number[]): MeterReading['quality'] {
  const loudestDb = Math.max(...peaksDb)
  if (loudestDb >= CLIPPING_PEAK_DB) return 'clipping'
  return peaksDb.length === HISTORY_LENGTH && loudestDb < QUIET_PEAK_DB ? 'quiet' : 'good'
}

function buildReading(sampleCount: number, peaksDb: number[]): MeterReading {
  const padding = new Array<number>(HISTORY_LENGTH - peaksDb.length).fill(0)
  return {
    elapsedSec: sampleCount / RECORDING_SAMPLE_RATE,
    levels: [...padding, ...peaksDb.map((peakDb) => Math.max(0, 1 - peakDb / FLOOR_DB))],
    quality: rateQuality(peaksDb),
  }
}

export const INITIAL_READING = buildReading(0, [])

/** Returns a consumer of sample blocks of any size, which reports ten readings per second of audio. */
export function createInputMeter(
  onReading: (reading: MeterReading) => void
): (samples: Int16Array) => void {
  let sampleCount = 0
  let peak = 0
  let peaksDb: number[] = []
  return (samples) => {
    for (let index = 0; index < samples.length; index += 1) {
      const magnitude = samples[index] < 0 ? -samples[index] : samples[index]
      if (magnitude > peak) peak = magnitude
      sampleCount += 1
      if (sampleCount % SAMPLES_PER_READING !== 0) continue
      peaksDb = [...peaksDb, 20 * Math.log10(peak / FULL_SCALE)].slice(-HISTORY_LENGTH)
      peak = 0
      onReading(buildReading(sampleCount, peaksDb))
    }
  }
}
