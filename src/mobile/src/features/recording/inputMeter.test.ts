import { RECORDING_SAMPLE_RATE } from '../../services/microphone'
import { createInputMeter, type MeterReading } from './inputMeter'

function buildSamples(durationSec: number, getSample: (index: number) => number) {
  return Int16Array.from({ length: durationSec * RECORDING_SAMPLE_RATE }, (_, index) =>
    getSample(index)
  )
}

function collectReadings(samples: Int16Array, blockSize = 1024) {
  const readings: MeterReading[] = []
  const addSamples = createInputMeter((reading) => readings.push(reading))
  for (let start = 0; start < samples.length; start += blockSize) {
    addSamples(samples.subarray(start, start + blockSize))
  }
  return readings
}

test.each([1, 1792, 4410, 50_000])('blocks of %i samples give the same readings', (blockSize) => {
  const crescendo = buildSamples(1, (index) => (index / 2) * Math.sin(index))

  expect(collectReadings(crescendo, blockSize)).toEqual(collectReadings(crescendo))
})

test('a two second rest is not reported as quiet input', () => {
  const noteThenRest = buildSamples(3, (index) => (index < RECORDING_SAMPLE_RATE ? 8000 : 0))

  expect(collectReadings(noteThenRest).map(({ quality }) => quality)).not.toContain('quiet')
})

test('digital silence has a level of zero', () => {
  const [reading] = collectReadings(buildSamples(1, () => 0))

  expect(new Set(reading.levels)).toEqual(new Set([0]))
})
